import {
  getRateLevel,
  getRatio,
  MIN_COMPLAINT_COUNT,
  type ComplaintSample,
  type FigureValues,
  type ReportQuery,
  type ReportRow,
} from '@pumpsetu/domain';
import {sql, type SQL} from 'drizzle-orm';
import type {Context} from '../../http/context';
import {models} from '../catalog/catalog.tables';
import {complaints} from '../complaints/complaints.tables';
import {buildComplaintFilter} from '../complaints/listComplaints';
import {serials} from '../pumps/pumps.tables';
import {buildSoldPumpFilter} from '../sales/soldPumps';
import type {ReportTable} from './reportTable';
import {addCatalogNames} from './rowNames';

/** Expressions over `model_id` and `mfg_date`, which both `complaints` and `serials` have. */
interface Grouping {
  model: SQL;
  month: SQL;
  /** Groups with fewer complaints are omitted from the rows, but count in the totals. */
  minComplaintCount?: number;
}

const BY_MODEL = sql`model_id`;
const ALL_MODELS = sql`null::uuid`;
const BY_MONTH = sql`date_trunc('month', mfg_date::timestamp)`;
const ALL_MONTHS = sql`null::timestamp`;

type SampleGroup = {
  id: string | null;
  month: string | null;
  complaintCount: number;
  soldCount: number;
};

/**
 * Counts the complaints raised in the period and the pumps sold by its end.
 * The first group holds the totals.
 */
async function listSampleGroups(
  context: Context,
  query: ReportQuery,
  {model, month, minComplaintCount = 0}: Grouping,
): Promise<SampleGroup[]> {
  const {db} = context;
  const complaintFilter = buildComplaintFilter(context, {
    ...query,
    q: '',
    subset: 'not_cancelled',
  });
  const soldFilter = buildSoldPumpFilter(db, {...query, from: undefined});
  const {rows} = await db.execute<SampleGroup>(sql`
    with counts (id, month, complaint_count, sold_count) as (
      select ${model}, ${month}, count(*)::int, 0
      from ${complaints} where ${complaintFilter} group by 1, 2
      union all
      select ${model}, ${month}, 0, count(*)::int
      from ${serials} where ${soldFilter} group by 1, 2
    )
    select id, to_char(month, 'YYYY-MM') as month,
      coalesce(sum(complaint_count), 0)::int as "complaintCount",
      coalesce(sum(sold_count), 0)::int as "soldCount"
    from counts
    group by grouping sets ((), (counts.id, counts.month))
    having grouping(id) = 1 or sum(complaint_count) >= ${minComplaintCount}
    order by grouping(id) desc`);
  return rows;
}

function toRateFigures({
  complaintCount,
  soldCount,
}: ComplaintSample): FigureValues {
  return {
    complaintRate: getRatio(100 * complaintCount, soldCount),
    complaintCount,
    soldCount,
  };
}

async function getComplaintRates(
  context: Context,
  query: ReportQuery,
  grouping: Grouping,
): Promise<ReportTable> {
  const [overall, ...groups] = await listSampleGroups(context, query, grouping);
  if (!overall) {
    throw new Error('listSampleGroups returned no totals row');
  }
  const rows = groups.map((group): ReportRow => ({
    id: group.id ?? undefined,
    month: group.month ?? undefined,
    rateLevel: getRateLevel(group, overall),
    values: toRateFigures(group),
  }));
  return {
    rows:
      grouping.model === BY_MODEL
        ? await addCatalogNames(context.db, models, rows)
        : rows,
    totals: toRateFigures(overall),
  };
}

export function getModelRates(
  context: Context,
  query: ReportQuery,
): Promise<ReportTable> {
  return getComplaintRates(context, query, {
    model: BY_MODEL,
    month: ALL_MONTHS,
  });
}

export function getMonthRates(
  context: Context,
  query: ReportQuery,
): Promise<ReportTable> {
  return getComplaintRates(context, query, {
    model: ALL_MODELS,
    month: BY_MONTH,
  });
}

/** A batch is the pumps of one model that were manufactured in one month. */
export function getBatchRates(
  context: Context,
  query: ReportQuery,
): Promise<ReportTable> {
  return getComplaintRates(context, query, {
    model: BY_MODEL,
    month: BY_MONTH,
    minComplaintCount: MIN_COMPLAINT_COUNT,
  });
}
