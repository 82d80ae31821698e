import {can, type ClaimPurpose} from '@pumpsetu/domain';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {
  BlankState,
  Button,
  dotted,
  Row,
  Screen,
  useRouter,
  type ButtonProps,
} from '../../../shared';

interface ReceiptScreenProps {
  purpose: ClaimPurpose;
  points: number;
  /** Displayed beside Done. */
  nextAction: ButtonProps;
  children: ReactNode;
}

/** Confirms a stored sale or warranty, with the points that it earned. */
export function ReceiptScreen({
  purpose,
  points,
  nextAction,
  children,
}: ReceiptScreenProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const canEarn = can(useProfile().role, 'earnRewards');
  const heading = dotted(
    t(purpose === 'sale' ? 'sales.saved' : 'warranty.saved'),
    points > 0 && t('sync.points', {count: points}),
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heading);
  }, [heading]);

  return (
    <Screen
      title={t(`pumps.action.${purpose}`)}
      layout="form"
      footer={
        <Row gap="md">
          <Button grow kind="outline" {...nextAction} />
          <Button grow label={t('common.done')} onPress={router.goBack} />
        </Row>
      }>
      <BlankState
        icon="checkmark"
        tone="green"
        title={heading}
        hint={canEarn && points === 0 ? t('pumps.noPoints') : undefined}
      />
      {children}
    </Screen>
  );
}
