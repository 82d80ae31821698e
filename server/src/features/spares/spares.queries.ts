import {
  AppError,
  calculateSpareOrderTotal,
  formatComplaintNumber,
  formatSpareOrderNumber,
  found,
  parseSpareOrderNumber,
  type Page,
  type SpareOrder,
  type SpareOrdersQuery,
} from '@pumpsetu/domain';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  or,
  type SQL,
} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {
  eqIfGiven,
  matchesWords,
  readPage,
  type Pageable,
} from '../../db/queries';
import type {Context} from '../../http/context';
import {ownScope} from '../../http/ownScope';
import {complaints} from '../complaints/complaints.tables';
import {users} from '../users/users.tables';
import {spareOrderIsWaiting, spareOrders} from './spares.tables';

type SpareOrderRow = typeof spareOrders.$inferSelect &
  Pick<SpareOrder, 'ssName' | 'ssMobile' | 'ssAddress'> & {
    complaintNumber: number | null;
  };

const NEWEST_FIRST = [desc(spareOrders.number)];
// An approved order can wait days for its docket, so undecided orders precede it.
const UNDECIDED_FIRST = [
  desc(eq(spareOrders.status, 'submitted')),
  asc(spareOrders.number),
];

function selectSpareOrders(
  db: Db,
  condition: SQL | undefined,
  sortOrder = NEWEST_FIRST,
): Pageable<SpareOrderRow> & PromiseLike<SpareOrderRow[]> {
  return db
    .select({
      ...getTableColumns(spareOrders),
      ssName: users.name,
      ssMobile: users.mobile,
      ssAddress: users.address,
      complaintNumber: complaints.number,
    })
    .from(spareOrders)
    .innerJoin(users, eq(users.id, spareOrders.ssId))
    .leftJoin(complaints, eq(complaints.id, spareOrders.complaintId))
    .where(condition)
    .orderBy(...sortOrder);
}

function toSpareOrder(row: SpareOrderRow): SpareOrder {
  return {
    ...row,
    number: formatSpareOrderNumber(row.number),
    complaintNumber:
      row.complaintNumber === null
        ? null
        : formatComplaintNumber(row.complaintNumber),
    total: calculateSpareOrderTotal(row.lines),
  };
}

/** Matches the order, complaint or docket number, a part or, for head office, the station's name. */
async function buildSearchCondition(
  {db, user}: Context,
  q: string,
): Promise<SQL | undefined> {
  if (q === '') {
    return undefined;
  }
  // Read first, because the planner would overestimate a subquery and scan every order.
  const stations =
    user.role === 'ho'
      ? await db
          .select({id: users.id})
          .from(users)
          .where(and(eq(users.role, 'ss'), matchesWords(q, [users.name])))
      : [];
  return or(
    eqIfGiven(spareOrders.number, parseSpareOrderNumber(q)),
    matchesWords(q, [spareOrders.searchText, spareOrders.docketNo]),
    inArray(
      spareOrders.ssId,
      stations.map(station => station.id),
    ),
  );
}

export async function listSpareOrders(
  context: Context,
  query: SpareOrdersQuery,
): Promise<Page<SpareOrder>> {
  const condition = and(
    eqIfGiven(spareOrders.ssId, ownScope(context.user, query.ssId)),
    eqIfGiven(spareOrders.status, query.status),
    eqIfGiven(spareOrders.complaintId, query.complaintId),
    query.waiting ? spareOrderIsWaiting : undefined,
    await buildSearchCondition(context, query.q),
  );
  const page = await readPage(
    selectSpareOrders(
      context.db,
      condition,
      query.waiting ? UNDECIDED_FIRST : NEWEST_FIRST,
    ),
    query,
  );
  return {...page, items: page.items.map(toSpareOrder)};
}

/** Throws 404 for an unknown `id`, and 403 for another station's order. */
export async function readSpareOrder(
  {db, user}: Context,
  id: string,
): Promise<SpareOrder> {
  const [row] = await selectSpareOrders(db, eq(spareOrders.id, id));
  const order = toSpareOrder(found(row));
  if (user.role !== 'ho' && order.ssId !== user.id) {
    throw new AppError('not_allowed');
  }
  return order;
}
