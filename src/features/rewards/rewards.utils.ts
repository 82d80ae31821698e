import {
  formatCount,
  type Redemption,
  type RewardEntry,
  type Scheme,
} from '@pumpsetu/domain';
import type {Translate} from '../../i18n';
import {dotted, type IconName} from '../../shared';
import type {Tone} from '../../theme';

export const REASON_ICONS: Record<
  RewardEntry['reason'],
  {icon: IconName; tone: Tone}
> = {
  sale: {icon: 'cart-outline', tone: 'green'},
  warranty: {icon: 'shield-checkmark-outline', tone: 'blue'},
  scheme: {icon: 'gift-outline', tone: 'violet'},
  adjust: {icon: 'swap-horizontal-outline', tone: 'gray'},
};

/** "1,240 points" */
export function formatPointCount(t: Translate, points: number): string {
  return t('rewards.pointCount', {
    count: Math.abs(points),
    points: formatCount(points),
  });
}

export function formatEntryTitle(
  t: Translate,
  {reason, cause, scheme}: RewardEntry,
): string {
  if (cause) {
    return dotted(t(`rewards.cause.${cause}`), scheme);
  }
  return scheme ?? t(`rewards.reason.${reason}`);
}

/** "25 points extra per sale · Borewell" */
export function formatSchemeBonus(
  t: Translate,
  {event, points, modelCategory}: Scheme,
): string {
  return dotted(
    t(`rewards.bonus.${event}`, {points: formatPointCount(t, points)}),
    modelCategory,
  );
}

/** A declined request without a `remark` was declined automatically. */
export function formatDecisionRemark(
  t: Translate,
  {status, remark}: Redemption,
): string | null {
  return remark ?? (status === 'declined' ? t('rewards.autoDeclined') : null);
}
