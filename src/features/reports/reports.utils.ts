import {
  getPresetRange,
  isDay,
  PERIOD_PRESETS,
  type Day,
  type DayRange,
  type PeriodPreset,
  type ReportName,
} from '@pumpsetu/domain';

export interface SelectedPeriod {
  /** Undefined for a custom period. */
  preset?: PeriodPreset;
  range: DayRange;
}

export function getSelectedPeriod(
  report: ReportName,
  {period, from = '', to = ''}: ScreenParams['Reports'],
  today: Day,
): SelectedPeriod {
  if (!period && isDay(from) && isDay(to)) {
    return {range: {from, to}};
  }
  // A default period must not hide the oldest open complaints.
  const defaultPreset =
    report === 'open-complaints' ? 'all_time' : 'twelve_months';
  const preset =
    PERIOD_PRESETS.find(value => value === period) ?? defaultPreset;
  return {preset, range: getPresetRange(preset, today)};
}
