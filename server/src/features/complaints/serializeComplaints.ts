import type {ComplaintQuery} from '@pumpsetu/domain';
import {eq, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {selectJsonRows} from '../../db/jsonRows';
import {prepared} from '../../db/prepared';
import {toPage} from '../../db/queries';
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
const JSON_FIELD = {json: sql<string>`json`};

function selectPageJson(db: Db, where: SQL | undefined, range: SQL): SQL {
  const selection = selectComplaints({db, now: NOW}, where).getSQL();
  return selectJsonRows(sql`${selection} ${range}`, getComplaintRowFields(NOW));
}

const selectStationPage = prepared('station_complaints', db => {
  const where = eq(complaints.ssId, sql.placeholder('userId'));
  // As subqueries, the limit and offset are opaque to the planner, so it reuses one generic plan.
  const range = sql`limit (select ${LIMIT}::int) offset (select ${OFFSET}::int)`;
  return db.select(JSON_FIELD).from(selectPageJson(db, where, range));
});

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
  const statement =
    user.role === 'ss' && !hasFilter(query)
      ? selectStationPage(db)
      : db
          .select(JSON_FIELD)
          .from(
            selectPageJson(
              db,
              buildComplaintFilter(context, query),
              sql`limit ${LIMIT} offset ${OFFSET}`,
            ),
          );
  const rows = await statement.execute({
    userId: user.id,
    now,
    limit: query.size + 1,
    offset: (query.page - 1) * query.size,
  });
  const items = rows.map(row => row.json);
  return serializePage(toPage(items, query));
}
