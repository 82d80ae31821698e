import {
  formatRupees,
  listRemainingSpareStatuses,
  mergeSpareLines,
  multiplyRupees,
  type JobLine,
  type Part,
  type SpareOrder,
  type SpareOrderLine,
} from '@pumpsetu/domain';
import type {Translate, Translator} from '../../i18n';
import {dotted, type TimelineStep} from '../../shared';

export function toSpareOrderLine({
  id,
  code,
  name,
  price,
}: Part): SpareOrderLine {
  return {partId: id, qty: 1, code, name, price};
}

/** Converts a job card's catalog parts to order lines. Free-text lines are skipped. */
export function buildLinesFromJobCard(jobLines: JobLine[]): SpareOrderLine[] {
  return mergeSpareLines(
    jobLines.flatMap(({partId, qty, partCode, description, listPrice, rate}) =>
      partId && partCode
        ? [
            {
              partId,
              qty,
              code: partCode,
              name: description,
              price: listPrice ?? rate,
            },
          ]
        : [],
    ),
  );
}

export function formatLineAmount({price, qty}: SpareOrderLine): string {
  return formatRupees(multiplyRupees(price, qty));
}

/** Returns, for example, "2 × Impeller · 3 more parts". */
export function formatLinesSummary(
  t: Translate,
  [firstLine, ...otherLines]: SpareOrderLine[],
): string {
  const count = otherLines.length;
  return dotted(
    firstLine && `${firstLine.qty} × ${firstLine.name}`,
    count > 0 && t('spares.moreParts', {count}),
  );
}

export function buildTimelineSteps(
  order: SpareOrder,
  {t, timeText}: Translator,
): TimelineStep[] {
  const pastSteps = order.timeline.map(
    ({status, at, byName}): TimelineStep => ({
      title: t(`spares.status.${status}`),
      subtitle: dotted(timeText(at), byName),
      state: status === 'rejected' ? 'failed' : 'completed',
    }),
  );
  const upcomingSteps = listRemainingSpareStatuses(order.status).map(
    (status): TimelineStep => ({
      title: t(`spares.status.${status}`),
      state: 'upcoming',
    }),
  );
  return [...pastSteps, ...upcomingSteps];
}
