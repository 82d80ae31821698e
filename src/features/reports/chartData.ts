import {
  formatFigure,
  formatRowLabel,
  getRowKey,
  RATE_LEVEL_LABELS,
  REPORTS,
  type FigureName,
  type Language,
  type ReportName,
  type ReportRow,
} from '@pumpsetu/domain';
import {ChartColors} from '../../theme';

export const MAX_RANKED_BARS = 10;

const SERIES_COLORS: Partial<Record<FigureName, string>> = {
  age0To2: ChartColors.teal,
  age8To30: ChartColors.amber,
  ageOver30: ChartColors.red,
  freePartsValue: ChartColors.amber,
  unregisteredCount: ChartColors.amber,
};

export interface ChartSeries {
  figure: FigureName;
  color: string;
}

export interface ChartBar {
  key: string;
  row: ReportRow;
  label: string;
  valueText: string;
  /** Set for an unusually high complaint rate. */
  warning: string | undefined;
  /** Each `fraction` is relative to the longest bar. */
  segments: (ChartSeries & {fraction: number})[];
}

export interface BarsProps {
  bars: ChartBar[];
  onPress(row: ReportRow): void;
}

/** The series that are stacked in each bar of `figure`. */
export function listSeries(
  report: ReportName,
  figure: FigureName,
): ChartSeries[] {
  const {figures, segments} = REPORTS[report];
  const stackedFigures =
    segments && figure === figures[0] ? segments : [figure];
  return stackedFigures.map(name => ({
    figure: name,
    color: SERIES_COLORS[name] ?? ChartColors.blue,
  }));
}

/** Omits rates from small samples, which would dominate the scale, unless there are no others. */
export function listChartableRows(
  rows: ReportRow[],
  figure: FigureName,
): ReportRow[] {
  if (figure !== 'complaintRate') {
    return rows;
  }
  const reliableRows = rows.filter(row => row.rateLevel !== 'small_sample');
  return reliableRows.length > 0 ? reliableRows : rows;
}

function getRateColor({rateLevel}: ReportRow): string {
  if (rateLevel === 'high') {
    return ChartColors.red;
  }
  return rateLevel === 'normal' ? ChartColors.blue : ChartColors.gray;
}

export function buildBars(
  rows: ReportRow[],
  figure: FigureName,
  series: ChartSeries[],
  language: Language,
): ChartBar[] {
  const maxValue =
    Math.max(0, ...rows.map(row => row.values[figure] ?? 0)) || 1;
  const isRate = figure === 'complaintRate';
  return rows.map(row => {
    const label = formatRowLabel(row, language);
    const valueText = formatFigure(figure, row.values[figure]);
    const warning =
      isRate && row.rateLevel === 'high'
        ? RATE_LEVEL_LABELS.high[language]
        : undefined;
    return {
      key: getRowKey(row),
      row,
      label,
      valueText,
      warning,
      segments: series.map(({figure: name, color}) => ({
        figure: name,
        color: isRate ? getRateColor(row) : color,
        fraction: Math.max(0, row.values[name] ?? 0) / maxValue,
      })),
    };
  });
}
