import type {FigureName} from './figures';
import {AGE_FIGURES} from './reportPeriods';
import type {RateLevel, ReportName, ReportRow} from './reports.contract';
import type {DIMENSION_LABELS} from './reports.labels';

export type Dimension = keyof typeof DIMENSION_LABELS;

export interface ReportDefinition {
  /** What the rows are grouped by. */
  dimensions: readonly [Dimension, ...Dimension[]];
  /** The columns in order. The first is charted and ranked by default. */
  figures: readonly [FigureName, ...FigureName[]];
  /** Figures that sum to the first one, charted as its segments. */
  segments?: readonly FigureName[];
  /** The rows are months, newest first, and are never ranked. */
  isTimeSeries?: boolean;
}

const RATE_FIGURES = ['complaintRate', 'complaintCount', 'soldCount'] as const;

export const REPORTS: Record<ReportName, ReportDefinition> = {
  'open-complaints': {
    dimensions: ['status'],
    figures: ['openCount', ...AGE_FIGURES, 'overdueCount'],
    segments: AGE_FIGURES,
  },
  stations: {
    dimensions: ['station'],
    figures: [
      'daysToClose',
      'overdueCount',
      'rating',
      'jobCount',
      'closedCount',
      'ratedCount',
    ],
  },
  batches: {dimensions: ['model', 'mfgMonth'], figures: RATE_FIGURES},
  models: {dimensions: ['model'], figures: RATE_FIGURES},
  'manufacture-months': {
    dimensions: ['mfgMonth'],
    figures: RATE_FIGURES,
    isTimeSeries: true,
  },
  'warranty-cost': {
    dimensions: ['month'],
    figures: [
      'warrantyCost',
      'invoicedAmount',
      'freePartsValue',
      'taxAmount',
      'invoiceCount',
    ],
    segments: ['invoicedAmount', 'freePartsValue'],
    isTimeSeries: true,
  },
  parts: {
    dimensions: ['part'],
    figures: ['partQuantity', 'repairCount', 'partsValue'],
  },
  dealers: {
    dimensions: ['seller'],
    figures: [
      'soldCount',
      'registeredCount',
      'unregisteredCount',
      'registrationRate',
    ],
    segments: ['registeredCount', 'unregisteredCount'],
  },
  amc: {
    dimensions: ['month'],
    figures: ['amcRevenue', 'contractCount', 'payoutsPaid', 'payoutsDue'],
    isTimeSeries: true,
  },
  points: {
    dimensions: ['partner'],
    figures: ['pointsOutstanding', 'pointsEarned', 'pointsRedeemed'],
  },
};

export type RankOrder = 'descending' | 'ascending';

const RATE_LEVEL_RANKS: Record<RankOrder, Record<RateLevel, number>> = {
  descending: {high: 0, normal: 1, small_sample: 2},
  ascending: {normal: 0, high: 1, small_sample: 2},
};
const MISSING_VALUE_RANK = 3;

/** Sorts `rows` by `figure`. Rates from small samples follow the others, and null values come last. */
export function rankRows(
  rows: readonly ReportRow[],
  figure: FigureName,
  order: RankOrder,
): ReportRow[] {
  function getGroupRank({values, rateLevel = 'normal'}: ReportRow): number {
    if (values[figure] === null) {
      return MISSING_VALUE_RANK;
    }
    return figure === 'complaintRate' ? RATE_LEVEL_RANKS[order][rateLevel] : 0;
  }

  function getSortValue({values}: ReportRow): number {
    const value = values[figure] ?? 0;
    return order === 'ascending' ? value : -value;
  }

  return [...rows].sort(
    (first, second) =>
      getGroupRank(first) - getGroupRank(second) ||
      getSortValue(first) - getSortValue(second),
  );
}

/** Unique among the rows of one report. */
export function getRowKey({id, month, status}: ReportRow): string {
  return [id, month, status].join('/');
}
