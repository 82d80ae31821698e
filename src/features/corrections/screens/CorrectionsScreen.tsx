import {listCorrections, type Correction} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  BlankState,
  Screen,
  SummaryCard,
  useRouter,
  WhenLoaded,
  type IconName,
} from '../../../shared';
import type {Tone} from '../../../theme';
import {DispatchSheet, PumpCard, usePump} from '../../pumps';

const ICONS: Record<Correction, {icon: IconName; tone: Tone}> = {
  dispatch: {icon: 'paper-plane-outline', tone: 'blue'},
  addSale: {icon: 'cart-outline', tone: 'green'},
  editSale: {icon: 'create-outline', tone: 'blue'},
  reverseSale: {icon: 'arrow-undo-outline', tone: 'red'},
  changeWarranty: {icon: 'create-outline', tone: 'blue'},
  transferWarranty: {icon: 'people-outline', tone: 'violet'},
  voidWarranty: {icon: 'close-circle-outline', tone: 'red'},
  replacePump: {icon: 'swap-horizontal', tone: 'amber'},
  cancelAmc: {icon: 'calendar-outline', tone: 'red'},
};

export function CorrectionsScreen({
  serial,
}: ScreenParams['Corrections']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const lookup = usePump(serial);
  const [isDispatchOpen, setIsDispatchOpen] = useState(false);
  const corrections = lookup.data && listCorrections(lookup.data);

  function openCorrection(correction: Correction): void {
    if (correction === 'dispatch') {
      setIsDispatchOpen(true);
    } else {
      router.replaceScreen('CorrectionForm', {serial, correction});
    }
  }

  function handleSent(): void {
    setIsDispatchOpen(false);
    router.goBack();
  }

  return (
    <Screen title={t('pumps.action.correct')} layout="form">
      <WhenLoaded source={lookup}>
        {pump => <PumpCard pump={pump} />}
      </WhenLoaded>
      {corrections?.map(correction => (
        <SummaryCard
          key={correction}
          {...ICONS[correction]}
          title={t(`corrections.title.${correction}`)}
          subtitle={t(`corrections.effect.${correction}`)}
          onPress={() => openCorrection(correction)}
        />
      ))}
      {corrections?.length === 0 && (
        <BlankState icon="checkmark" title={t('corrections.none')} />
      )}
      {isDispatchOpen && (
        <DispatchSheet
          serials={[serial]}
          onSent={handleSent}
          onClose={() => setIsDispatchOpen(false)}
        />
      )}
    </Screen>
  );
}
