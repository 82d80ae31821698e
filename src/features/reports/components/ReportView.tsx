import {
  DIMENSION_LABELS,
  FIGURES,
  getRowKey,
  REPORTS,
  type ReportName,
  type ReportQuery,
  type ReportRow,
} from '@pumpsetu/domain';
import {noop} from 'lodash-es';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Column,
  RecordList,
  SearchBox,
  type TableColumn,
} from '../../../shared';
import {Spacing} from '../../../theme';
import {MAX_RANKED_BARS} from '../chartData';
import {useReport} from '../hooks/useReport';
import {ChartPanel} from './ChartPanel';
import {FigureLink} from './FigureLink';
import {ReportRowCard, RowHeading} from './ReportRowCard';
import {ReportTotals} from './ReportTotals';

interface ReportViewProps {
  name: ReportName;
  query: ReportQuery;
  controls: ReactNode;
}

export function ReportView({
  name,
  query,
  controls,
}: ReportViewProps): ReactElement {
  const {t, language} = useTranslator();
  const {report, search, sortedRows, matchingRows, openRecords, ...ranking} =
    useReport(name, query);
  const {dimensions, figures, isTimeSeries} = REPORTS[name];
  const isSearchable =
    search.q !== '' || (!isTimeSeries && sortedRows.length > MAX_RANKED_BARS);

  const columns: TableColumn<ReportRow>[] = [
    {
      title: DIMENSION_LABELS[dimensions[0]][language],
      cell: row => <RowHeading row={row} />,
      flex: 2,
    },
    ...figures.map((figure): TableColumn<ReportRow> => ({
      title: FIGURES[figure][language],
      cell: row => (
        <FigureLink figure={figure} row={row} onOpen={openRecords} />
      ),
      align: 'right',
    })),
  ];

  return (
    <RecordList
      rows={{
        ...report,
        data: report.data && matchingRows,
        hasMore: false,
        loadMore: noop,
      }}
      keyOf={getRowKey}
      controls={controls}
      header={
        <Column gap="md" style={styles.header}>
          <AppText size="sm" soft>
            {t(`reports.description.${name}`)}
          </AppText>
          {report.data && sortedRows.length > 0 && (
            <>
              <ReportTotals
                figures={figures}
                totals={report.data.totals}
                onOpen={openRecords}
              />
              <ChartPanel
                report={name}
                rows={sortedRows}
                totals={report.data.totals}
                figure={ranking.figure}
                order={ranking.order}
                onFigureChange={ranking.setFigure}
                onOrderChange={ranking.setOrder}
                onOpen={openRecords}
              />
            </>
          )}
          {isSearchable && (
            <SearchBox search={search} placeholder={t('reports.search')} />
          )}
        </Column>
      }
      card={row => (
        <ReportRowCard row={row} figures={figures} onOpen={openRecords} />
      )}
      columns={columns}
      filtered={sortedRows.length > 0}
      empty={{
        icon: 'bar-chart-outline',
        title: t(name === 'batches' ? 'reports.noBatches' : 'reports.none'),
        hint: t('reports.noneHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({header: {paddingBottom: Spacing.xs}});
