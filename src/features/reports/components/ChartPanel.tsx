import {
  FIGURES,
  formatCount,
  REPORTS,
  type FigureName,
  type FigureValues,
  type RankOrder,
  type ReportName,
  type ReportRow,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, Chip, ChipMenu, Panel, Row, useIsWide} from '../../../shared';
import {Radius, Spacing} from '../../../theme';
import {
  buildBars,
  listChartableRows,
  listSeries,
  MAX_RANKED_BARS,
  type ChartSeries,
} from '../chartData';
import type {OpenRecords} from '../hooks/useReport';
import {HorizontalBars} from './HorizontalBars';
import {MonthColumns} from './MonthColumns';

const MAX_MONTH_BARS = 24;

function ChartLegend({series}: {series: ChartSeries[]}): ReactElement {
  const {language} = useTranslator();
  return (
    <View style={styles.legend}>
      {series.map(({figure, color}) => (
        <Row key={figure} gap="xs">
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <AppText size="xs" soft>
            {FIGURES[figure][language]}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

interface ChartPanelProps {
  report: ReportName;
  rows: ReportRow[];
  totals: FigureValues;
  figure: FigureName;
  order: RankOrder;
  onFigureChange(figure: FigureName): void;
  onOrderChange(order: RankOrder): void;
  onOpen: OpenRecords;
}

export function ChartPanel({
  report,
  rows,
  totals,
  figure,
  order,
  onFigureChange,
  onOrderChange,
  onOpen,
}: ChartPanelProps): ReactElement {
  const {t, language} = useTranslator();
  const isWide = useIsWide();
  const {figures, isTimeSeries} = REPORTS[report];
  const series = listSeries(report, figure);
  const chartRows = listChartableRows(rows, figure).slice(
    0,
    isTimeSeries ? MAX_MONTH_BARS : MAX_RANKED_BARS,
  );
  // Ranked rates show only the extremes, so the overall rate is drawn for comparison.
  const baselineRow = {name: t('reports.allPumps'), values: totals};
  const hasBaseline = figure === 'complaintRate' && !isTimeSeries;
  const bars = buildBars(
    hasBaseline ? [...chartRows, baselineRow] : chartRows,
    figure,
    series,
    language,
  );
  const Bars = isTimeSeries && isWide ? MonthColumns : HorizontalBars;

  return (
    <Panel>
      <Row wrap style={styles.controls}>
        <ChipMenu
          label={t('reports.chartFigure')}
          options={figures.map(value => ({
            value,
            label: FIGURES[value][language],
          }))}
          value={figure}
          onChange={onFigureChange}
        />
        {!isTimeSeries && (
          <Chip
            chosen={false}
            icon="swap-vertical"
            label={t(`reports.order.${order}`)}
            onPress={() =>
              onOrderChange(order === 'descending' ? 'ascending' : 'descending')
            }
          />
        )}
      </Row>
      {series.length > 1 && <ChartLegend series={series} />}
      <View role="group" aria-label={FIGURES[figure][language]}>
        <Bars
          bars={bars}
          onPress={row => onOpen(figure, row === baselineRow ? undefined : row)}
        />
      </View>
      {chartRows.length < rows.length && (
        <AppText size="xs" soft>
          {t('reports.chartCoverage', {
            shown: chartRows.length,
            total: formatCount(rows.length),
          })}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  controls: {rowGap: 0},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.md},
  swatch: {width: 10, height: 10, borderRadius: Radius.round},
});
