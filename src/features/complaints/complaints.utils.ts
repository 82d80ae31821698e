import type {ComplaintRow, FaultCategory, Instant} from '@pumpsetu/domain';
import type {Translate} from '../../i18n';
import {dotted, type IconName} from '../../shared';

export const FAULT_ICONS: Record<FaultCategory, IconName> = {
  no_water: 'ban-outline',
  low_discharge: 'trending-down-outline',
  motor_not_starting: 'power-outline',
  tripping: 'thermometer-outline',
  noise: 'volume-high-outline',
  leakage: 'water-outline',
  other: 'help-circle-outline',
};

/** Formats "C-10482 · No water". */
export function formatHeadline(
  t: Translate,
  {number, category}: Pick<ComplaintRow, 'number' | 'category'>,
): string {
  return dotted(number, t(`complaints.category.${category}`));
}

/** Formats the time elapsed since `start` in its largest whole unit, from "1 min" up. */
export function formatAge(t: Translate, start: Instant): string {
  const minutes = Math.floor((Date.now() - Date.parse(start)) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours < 1) {
    return t('complaints.minutes', {total: Math.max(1, minutes)});
  }
  return hours < 24
    ? t('complaints.hours', {count: hours})
    : t('complaints.days', {count: Math.floor(hours / 24)});
}
