import {
  buildRecordsLink,
  rankRows,
  REPORTS,
  type FigureName,
  type RankOrder,
  type Report,
  type ReportName,
  type ReportQuery,
  type ReportRow,
} from '@pumpsetu/domain';
import {useMemo, useState} from 'react';
import {useRecord} from '../../../services/api';
import {reportsApi} from '../../../services/api/endpoints/reports.api';
import {useRouter, useSearch, type Loading, type Search} from '../../../shared';

/** Opens the list behind `figure`, for `row` or for the report's totals. */
export type OpenRecords = (figure: FigureName, row?: ReportRow) => void;

interface ReportState {
  report: Loading<Report>;
  /** The figure that is charted and ranked. */
  figure: FigureName;
  setFigure(figure: FigureName): void;
  order: RankOrder;
  setOrder(order: RankOrder): void;
  search: Search;
  sortedRows: ReportRow[];
  /** The `sortedRows` that match `search`. */
  matchingRows: ReportRow[];
  openRecords: OpenRecords;
}

function filterRows(rows: ReportRow[], q: string): ReportRow[] {
  const words = q.toLowerCase().split(/\s+/);
  return rows.filter(({name = '', detail = ''}) => {
    const text = `${name} ${detail}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}

export function useReport(name: ReportName, query: ReportQuery): ReportState {
  const router = useRouter();
  const {figures, isTimeSeries} = REPORTS[name];
  const report = useRecord(reportsApi.get, {params: {report: name}, query});
  const [figure, setFigure] = useState(figures[0]);
  const [order, setOrder] = useState<RankOrder>('descending');
  const search = useSearch();

  const sortedRows = useMemo(() => {
    const rows = report.data?.rows ?? [];
    return isTimeSeries ? rows : rankRows(rows, figure, order);
  }, [report.data, isTimeSeries, figure, order]);
  const matchingRows = useMemo(
    () => filterRows(sortedRows, search.q),
    [sortedRows, search.q],
  );

  function openRecords(pressedFigure: FigureName, row?: ReportRow): void {
    if (report.data) {
      const {today} = report.data;
      const link = buildRecordsLink(name, pressedFigure, {query, today, row});
      router.openScreen(link.list, link.filters);
    }
  }

  return {
    report,
    figure,
    setFigure,
    order,
    setOrder,
    search,
    sortedRows,
    matchingRows,
    openRecords,
  };
}
