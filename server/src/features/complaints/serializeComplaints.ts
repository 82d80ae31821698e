import type {ComplaintQuery, PageRequest} from '@pumpsetu/domain';
import {eq, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {selectJsonRows} from '../../db/jsonRows';
import {prepared} from '../../db/prepared';
import {onlyRow, toPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {serializePage, type SerializedJson} from '../../http/serializedJson';
import {complaints} from './complaints.tables';
import {
  buildComplaintFilter,
  getComplaintRowFields,
  selectComplaints,
} from './listComplaints';

const NOW = sql.placeholder('now');
const LIMIT = sql.placeholder('limit');
const OFFSET = sql.placeholder('offset');
const JSON_COLUMN = sql<string>`json`;

function selectPageJson(db: Db, where: SQL | undefined, range: SQL): SQL {
  const selection = selectComplaints({db, now: NOW}, where).getSQL();
  return selectJsonRows(sql`${selection} ${range}`, getComplaintRowFields(NOW));
}

function selectStationPageJson(db: Db): SQL {
  const where = eq(complaints.ssId, sql.placeholder('ssId'));
  // As subqueries, the limit and offset are opaque to the planner, so it reuses one generic plan.
  const range = sql`limit (select ${LIMIT}::int) offset (select ${OFFSET}::int)`;
  return selectPageJson(db, where, range);
}

const selectStationRows = prepared('select_station_complaints', db =>
  db
    .select({json: JSON_COLUMN, version: sql<string>`version`})
    .from(selectStationPageJson(db)),
);

const selectStationVersion = prepared('select_station_complaints_version', db =>
  db
    .select({version: sql<string>`coalesce(string_agg(version, ','), '')`})
    .from(selectStationPageJson(db)),
);

/** The page that each station read last, by station id. */
const stationPageCache = new Map<
  string,
  PageRequest & {version: string; body: SerializedJson}
>();

function getRange({page, size}: PageRequest): {limit: number; offset: number} {
  return {limit: size + 1, offset: (page - 1) * size};
}

function serializeRows(
  rows: {json: string}[],
  request: PageRequest,
): SerializedJson {
  const items = rows.map(row => row.json);
  return serializePage(toPage(items, request));
}

/** Reads the page's row versions on every request, and serializes it again only if they changed. */
async function serializeStationPage(
  {db, user, now}: Context,
  {page, size}: PageRequest,
): Promise<SerializedJson> {
  const values = {ssId: user.id, now, ...getRange({page, size})};
  const cachedPage = stationPageCache.get(user.id);
  if (cachedPage?.page === page && cachedPage.size === size) {
    const {version} = await onlyRow(selectStationVersion(db).execute(values));
    if (version === cachedPage.version) {
      return cachedPage.body;
    }
  }
  const rows = await selectStationRows(db).execute(values);
  const version = rows.map(row => row.version).join(',');
  const body = serializeRows(rows, {page, size});
  stationPageCache.set(user.id, {page, size, version, body});
  return body;
}

function hasFilter(query: ComplaintQuery): boolean {
  return Object.entries(query).some(
    ([name, value]) => value && name !== 'page' && name !== 'size',
  );
}

/** PostgreSQL builds the JSON, because decoding and re-encoding the rows would take most of the request time. */
export async function serializeComplaints(
  context: Context,
  query: ComplaintQuery,
): Promise<SerializedJson> {
  const {db, user, now} = context;
  if (user.role === 'ss' && !hasFilter(query)) {
    return serializeStationPage(context, query);
  }
  const where = buildComplaintFilter(context, query);
  const rows = await db
    .select({json: JSON_COLUMN})
    .from(selectPageJson(db, where, sql`limit ${LIMIT} offset ${OFFSET}`))
    .execute({now, ...getRange(query)});
  return serializeRows(rows, query);
}
