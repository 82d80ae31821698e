import {
  COMPLAINT_STATUS_LABELS,
  EXPORT_LABELS,
  FIGURES,
  found,
  RATE_LEVEL_LABELS,
  REPORT_TITLES,
  REPORTS,
  type Dimension,
  type FigureUnit,
  type FileReply,
  type Language,
  type ReportName,
  type ReportQuery,
  type ReportRow,
  type Translated,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import type {Database} from '../../db/database';
import type {Context} from '../../http/context';
import {branches} from '../branches/branches.tables';
import {getReport} from '../reports/reports.service';
import type {ColumnType, SheetValue} from '../spreadsheets/sheetXml';
import {writeWorkbook, type SheetColumn} from '../spreadsheets/writeWorkbook';

const COLUMN_TYPES: Record<FigureUnit, ColumnType> = {
  count: 'number',
  decimal: 'number',
  percent: 'percent',
  rupees: 'money',
};

const DETAIL_TITLES = {
  model: 'modelCode',
  part: 'partCode',
  station: 'branch',
  seller: 'branch',
  partner: 'branch',
} as const;

function buildDimensionColumns(
  dimension: Dimension,
  language: Language,
): SheetColumn<ReportRow>[] {
  const title = EXPORT_LABELS[dimension][language];
  switch (dimension) {
    case 'status':
      return [
        {
          title,
          type: 'text',
          value: ({status}) =>
            status && COMPLAINT_STATUS_LABELS[status][language],
        },
      ];
    case 'month':
    case 'mfgMonth':
      return [{title, type: 'month', value: row => row.month}];
    default:
      return [
        {title, type: 'text', value: row => row.name},
        {
          title: EXPORT_LABELS[DETAIL_TITLES[dimension]][language],
          type: 'text',
          value: row => row.detail,
        },
      ];
  }
}

function buildColumns(
  report: ReportName,
  language: Language,
): SheetColumn<ReportRow>[] {
  const {dimensions, figures} = REPORTS[report];
  const columns = dimensions.flatMap(dimension =>
    buildDimensionColumns(dimension, language),
  );
  for (const figure of figures) {
    columns.push({
      title: FIGURES[figure][language],
      type: COLUMN_TYPES[FIGURES[figure].unit],
      value: row => row.values[figure],
    });
  }
  if (figures.includes('complaintRate')) {
    columns.push({
      title: EXPORT_LABELS.rateLevel[language],
      type: 'text',
      value: ({rateLevel}) =>
        rateLevel && RATE_LEVEL_LABELS[rateLevel][language],
    });
  }
  return columns;
}

async function getBranchName(
  {db, user}: Context,
  branchId: string | undefined,
): Promise<string> {
  if (!branchId) {
    return EXPORT_LABELS.all[user.language];
  }
  const [branch] = await db
    .select({name: branches.name})
    .from(branches)
    .where(eq(branches.id, branchId));
  return found(branch).name;
}

interface SummaryRow {
  label: Translated;
  value: SheetValue;
}

/** Totals go on a second sheet with the filters, so that the first can be sorted and summed. */
export async function exportReport(
  database: Database,
  context: Context,
  report: ReportName,
  query: ReportQuery,
): Promise<FileReply> {
  const {language} = context.user;
  const title = REPORT_TITLES[report][language];
  const branchName = await getBranchName(context, query.branchId);
  const {rows, totals} = await getReport(database, context, report, query);
  const summaryRows: SummaryRow[] = [
    {label: EXPORT_LABELS.startDate, value: {type: 'day', value: query.from}},
    {label: EXPORT_LABELS.endDate, value: {type: 'day', value: query.to}},
    {label: EXPORT_LABELS.branch, value: branchName},
    {
      label: EXPORT_LABELS.exportedAt,
      value: {type: 'instant', value: context.now},
    },
    ...REPORTS[report].figures.map(figure => ({
      label: FIGURES[figure],
      value: {type: COLUMN_TYPES[FIGURES[figure].unit], value: totals[figure]},
    })),
  ];
  return writeWorkbook<[ReportRow, SummaryRow]>(
    `report-${report}-${context.today}`,
    {name: title, columns: buildColumns(report, language), rows},
    {
      name: EXPORT_LABELS.summary[language],
      columns: [
        {
          title: EXPORT_LABELS.report[language],
          type: 'text',
          value: row => row.label[language],
        },
        {title, type: 'text', value: row => row.value},
      ],
      rows: summaryRows,
    },
  );
}
