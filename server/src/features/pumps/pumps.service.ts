import type {Page, Pump, PumpQuery} from '@pumpsetu/domain';
import {and, eq, inArray, isNull, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {eqIfGiven, toPage} from '../../db/queries';
import type {Actor, Context} from '../../http/context';
import {sales} from '../sales/sales.tables';
import {buildStockFilter} from '../stock/stock.queries';
import {users} from '../users/users.tables';
import {listAssignedMobiles} from './listAssignedMobiles';
import {getPumpRow, selectPumps} from './pumps.queries';
import {serials} from './pumps.tables';
import {matchPerson, matchSerial} from './pumpSearch';
import {redactPump} from './redactPump';

export async function getPump(context: Context, serial: string): Promise<Pump> {
  const row = await getPumpRow(context.db, serial);
  return redactPump(context, row, await listAssignedMobiles(context, serial));
}

function buildAccessFilter(user: Actor): SQL | undefined {
  switch (user.role) {
    case 'ho':
      return undefined;
    case 'customer':
      return eq(serials.customerId, user.id);
    case 'dealer':
      return eq(serials.dealerId, user.id);
    default:
      return buildStockFilter(user);
  }
}

function buildStatusFilter(status: PumpQuery['status']): SQL | undefined {
  switch (status) {
    case 'at_factory':
      return sql`${serials.status} = 'in_stock' and ${serials.dealerId} is null`;
    case 'dispatched':
      return sql`${serials.status} = 'in_stock' and ${serials.dealerId} is not null`;
    default:
      return eqIfGiven(serials.status, status);
  }
}

/** Builds one condition each for a match of `search` by serial, owner and buyer. */
function buildSearchConditions(db: Db, user: Actor, search: string): SQL[] {
  const ownerIds = db
    .select({id: users.id})
    .from(users)
    .where(matchPerson(search, users.name, users.mobile));
  const soldSerials = db
    .select({serial: sales.serial})
    .from(sales)
    .where(
      and(
        isNull(sales.reversedAt),
        // A match would reveal the first buyer to a later owner.
        user.role === 'customer'
          ? eq(sales.customerMobile, user.mobile)
          : undefined,
        matchPerson(search, sales.customerName, sales.customerMobile),
      ),
    );
  return [
    matchSerial(search, serials.serial),
    inArray(serials.customerId, ownerIds),
    inArray(serials.serial, soldSerials),
  ];
}

/** Selects only the serials of the requested page, so that the joins run for at most `size + 1` rows. */
export function selectPageSerials({db, user}: Context, query: PumpQuery): SQL {
  const {q, page, size} = query;
  const filters = and(
    buildAccessFilter(user),
    buildStatusFilter(query.status),
    eqIfGiven(serials.dealerId, query.dealerId),
    eqIfGiven(serials.modelId, query.modelId),
  );
  const conditions = q ? buildSearchConditions(db, user, q) : [undefined];

  // A union lets each condition use its own index and limit, which an OR would not.
  const subqueries = conditions.map(condition =>
    db
      .select({serial: serials.serial})
      .from(serials)
      .where(and(filters, condition))
      .orderBy(serials.serial)
      .limit(page * size + 1),
  );
  return sql`(select serial from (${sql.join(subqueries, sql` union `)}) as matches
    order by serial limit ${size + 1} offset ${(page - 1) * size})`;
}

export async function listPumps(
  context: Context,
  query: PumpQuery,
): Promise<Page<Pump>> {
  const rows = await selectPumps(context.db)
    .where(inArray(serials.serial, selectPageSerials(context, query)))
    .orderBy(serials.serial);
  return toPage(
    rows.map(row => redactPump(context, row)),
    query,
  );
}
