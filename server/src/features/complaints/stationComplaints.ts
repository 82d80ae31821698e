import type {ComplaintQuery, PageRequest} from '@pumpsetu/domain';
import {desc, eq, sql, type Column, type SQL} from 'drizzle-orm';
import {prepared} from '../../db/prepared';
import {toPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {SerializedJson} from '../../http/serializedJson';
import {models} from '../catalog/catalog.tables';
import {complaintRowColumns, selectIsOverdue} from './complaintColumns';
import {complaints} from './complaints.tables';

function selectIsoString(column: Column): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const selectPage = prepared('station_complaints', db => {
  const columns = Object.entries({
    ...complaintRowColumns,
    stationName: sql`${sql.placeholder('stationName')}::text`,
    overdue: selectIsOverdue(sql.placeholder('now')),
    createdAt: selectIsoString(complaints.createdAt),
    updatedAt: selectIsoString(complaints.updatedAt),
  }).map(([name, column]) => [name, sql`${column}`.as(name)] as const);
  const rows = db
    .select(Object.fromEntries(columns))
    .from(complaints)
    .innerJoin(models, eq(models.id, complaints.modelId))
    .where(eq(complaints.ssId, sql.placeholder('ssId')))
    .orderBy(desc(complaints.createdAt), desc(complaints.number));
  // As subqueries, limit and offset are opaque to the planner, so it reuses one generic plan.
  return db.select({json: sql<string>`row_to_json(page_row)::text`})
    .from(sql`(${rows}
      limit (select ${sql.placeholder('limit')}::int)
      offset (select ${sql.placeholder('offset')}::int)) as page_row`);
});

export function isUnfilteredStationQuery(
  {user}: Context,
  query: ComplaintQuery,
): boolean {
  const hasFilter = Object.entries(query).some(
    ([name, value]) => value && name !== 'page' && name !== 'size',
  );
  return user.role === 'ss' && !hasFilter;
}

/**
 * The fast path of `listComplaints` for a station's unfiltered list. PostgreSQL
 * builds the JSON, because decoding and re-encoding the rows in Node took most of the request time.
 */
export async function serializeStationComplaints(
  {db, user, now}: Context,
  {page, size}: PageRequest,
): Promise<SerializedJson> {
  const rows = await selectPage(db).execute({
    ssId: user.id,
    stationName: user.name,
    now,
    limit: size + 1,
    offset: (page - 1) * size,
  });
  const {items, hasMore} = toPage(rows, {page, size});
  const itemsJson = items.map(row => row.json).join(',');
  return new SerializedJson(
    `{"items":[${itemsJson}],"page":${page},"size":${size},"hasMore":${hasMore}}`,
  );
}
