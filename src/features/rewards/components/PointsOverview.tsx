import {can, formatPoints, type RewardSummary} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {
  AppText,
  Callout,
  dotted,
  HeroCard,
  SectionTitle,
  SummaryCard,
  useRouter,
} from '../../../shared';
import {
  formatPointCount,
  formatSchemeBonus,
  REASON_ICONS,
} from '../rewards.utils';
import {AdjustmentSheet} from './AdjustmentSheet';
import {RedeemSheet} from './RedeemSheet';
import {SignedPoints} from './SignedPoints';

interface PointsOverviewProps {
  summary: RewardSummary;
}

/** A partner's balance, reserved points and running schemes. */
export function PointsOverview({summary}: PointsOverviewProps): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const isHeadOffice = can(useProfile().role, 'administer');
  const [isSheetOpen, setSheetOpen] = useState(false);
  const hasSchemes = summary.runningSchemes.length > 0;
  const ActionSheet = isHeadOffice ? AdjustmentSheet : RedeemSheet;
  const action = {
    label: t(isHeadOffice ? 'rewards.adjust' : 'rewards.redeem'),
    onPress: (): void => setSheetOpen(true),
  };

  return (
    <>
      <HeroCard
        label={dotted(t('rewards.balance'), isHeadOffice && summary.name)}
        value={formatPointCount(t, summary.balance)}
        caption={t('rewards.thisMonth', {
          points: formatPoints(summary.thisMonth),
        })}
        action={isHeadOffice || summary.balance > 0 ? action : undefined}
      />
      {summary.requested > 0 && (
        <Callout
          tone="blue"
          icon="hourglass-outline"
          message={t('rewards.requestedNotice', {
            points: formatPointCount(t, summary.requested),
          })}
        />
      )}
      {summary.flagged > 0 && (
        <Callout
          tone="amber"
          icon="flag-outline"
          message={t('rewards.flaggedNotice', {
            points: formatPointCount(t, summary.flagged),
          })}
        />
      )}
      {hasSchemes && <SectionTitle title={t('rewards.runningSchemes')} />}
      {summary.runningSchemes.map(scheme => (
        <SummaryCard
          key={scheme.id}
          {...REASON_ICONS.scheme}
          title={scheme.name}
          subtitle={dotted(
            formatSchemeBonus(t, scheme),
            t('rewards.until', {day: dayText(scheme.endDate)}),
          )}
          trailing={
            <>
              <SignedPoints points={scheme.earned} />
              <AppText size="xs" soft>
                {t('rewards.earned')}
              </AppText>
            </>
          }
          onPress={() => router.setParams({scheme: scheme.name})}
        />
      ))}
      {hasSchemes && <SectionTitle title={t('rewards.ledger')} />}
      {isSheetOpen && (
        <ActionSheet summary={summary} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
