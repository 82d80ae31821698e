import {
  dayInIndia,
  type ComplaintStatus,
  type CoverPeriod,
} from '@pumpsetu/domain';
import type {Translate, Translator} from '../../i18n';

/** Describes `period` as future, running or ended, relative to the current day. */
export function formatCoverPeriod(
  {t, dayText}: Translator,
  {startDate, endDate}: CoverPeriod,
): string {
  const today = dayInIndia(new Date());
  if (today < startDate) {
    return t('pumps.coverPeriod', {
      from: dayText(startDate),
      to: dayText(endDate),
    });
  }
  return t(today <= endDate ? 'pumps.activeUntil' : 'pumps.endedOn', {
    date: dayText(endDate),
  });
}

/** Describes a complaint's `status` in a sentence for the pump's owner. */
export function formatRepairProgress(
  t: Translate,
  status: ComplaintStatus,
): string {
  return status === 'estimate_approved' || status === 'estimate_rejected'
    ? t(`complaints.status.${status}`)
    : t(`complaints.progress.${status}`);
}
