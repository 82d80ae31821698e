import type {Flag} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {flagsApi} from '../../../services/api/endpoints/flags.api';
import {
  Button,
  CallButton,
  Callout,
  DecisionBar,
  dotted,
  ReviewPane,
  Row,
  SectionTitle,
  showToast,
  SummaryCard,
  useRouter,
  WhenLoaded,
} from '../../../shared';
import {PumpDetails, usePump} from '../../pumps';

interface FlagReviewProps {
  flag: Flag;
  onDecided(): void;
}

/** Head office's detail pane for an open flag. */
export function FlagReview({flag, onDecided}: FlagReviewProps): ReactElement {
  const {t, timeText} = useTranslator();
  const router = useRouter();
  const {id, serial, enteredByName} = flag;
  const lookup = usePump(serial);

  async function clearFlag(note: string): Promise<void> {
    await flagsApi.clear({params: {id}, body: {note}});
    showToast(t('flags.cleared'));
    onDecided();
  }

  return (
    <ReviewPane
      footer={
        <DecisionBar
          remarkLabel={t('flags.note')}
          approveLabel={t('flags.clear')}
          onApprove={clearFlag}
        />
      }>
      <SectionTitle title={dotted(t(`sync.kind.${flag.recordKind}`), serial)} />
      <Callout
        tone="amber"
        icon="flag-outline"
        message={t(`flags.reason.${flag.reason}`)}
      />
      <SummaryCard
        icon="person-outline"
        title={t('flags.enteredBy', {name: enteredByName})}
        subtitle={dotted(
          t(`common.role.${flag.enteredByRole}`),
          flag.enteredByMobile,
          timeText(flag.createdAt),
        )}
        trailing={
          <CallButton name={enteredByName} number={flag.enteredByMobile} />
        }
      />
      <Row wrap>
        {flag.recordKind === 'complaint' && (
          <Button
            kind="outline"
            label={t('flags.openComplaint')}
            onPress={() => router.openScreen('Complaint', {id: flag.recordId})}
          />
        )}
        <Button
          kind="outline"
          label={t('pumps.action.correct')}
          onPress={() => router.openScreen('Corrections', {serial})}
        />
        <Button
          kind="outline"
          label={t('pumps.history')}
          onPress={() => router.openScreen('Pump', {serial})}
        />
      </Row>
      <WhenLoaded source={lookup}>
        {pump => <PumpDetails pump={pump} />}
      </WhenLoaded>
    </ReviewPane>
  );
}
