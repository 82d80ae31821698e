import {
  addMonths,
  sumRupees,
  toMonth,
  type FigureName,
  type FigureValues,
  type Report,
  type ReportRow,
} from '@pumpsetu/domain';

export type ReportTable = Pick<Report, 'rows' | 'totals'>;

/** Sums one property of `items`. The result is exact for values with up to two decimals. */
export function sumProperty<Key extends string>(
  items: Partial<Record<NoInfer<Key>, number | null>>[],
  key: Key,
): number {
  return sumRupees(items.map(item => item[key] ?? 0));
}

export function sumFigures(
  rows: ReportRow[],
  figures: readonly FigureName[],
): FigureValues {
  const rowValues = rows.map(row => row.values);
  return Object.fromEntries(
    figures.map(figure => [figure, sumProperty(rowValues, figure)]),
  );
}

/** Every month from the earliest to the latest of `groups`, so that a chart has no gaps. */
export function listSpannedMonths(groups: {month: string}[]): string[] {
  const sortedMonths = groups.map(group => group.month).sort();
  const lastMonth = sortedMonths.at(-1) ?? '';
  const months: string[] = [];
  let month = sortedMonths[0];
  while (month && month <= lastMonth) {
    months.push(month);
    month = toMonth(addMonths(`${month}-01`, 1));
  }
  return months;
}
