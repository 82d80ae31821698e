import {
  fieldError,
  isUnsold,
  type DispatchInput,
  type StockCounts,
  type StockMoved,
} from '@pumpsetu/domain';
import {and, count, eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import type {Context} from '../../http/context';
import {notify} from '../inbox/notify';
import {lockPumps} from '../pumps/lockPump';
import {serials} from '../pumps/pumps.tables';
import {recordPumpEvents} from '../pumps/recordPumpEvent';
import {users} from '../users/users.tables';
import {buildStockFilter} from './stock.queries';

export async function countStock({db, user}: Context): Promise<StockCounts> {
  const groups = await db
    .select({status: serials.status, pumpCount: count()})
    .from(serials)
    .where(buildStockFilter(user))
    .groupBy(serials.status);
  const counts = new Map(
    groups.map(({status, pumpCount}) => [status, pumpCount]),
  );
  return {
    toReceive: counts.get('in_stock') ?? 0,
    inStock: counts.get('with_dealer') ?? 0,
  };
}

/** Receives the pumps that match `filter` in one statement, with the lock order of `lockPumps`. */
async function markReceived(
  {db, user, now}: Context,
  filter: SQL,
): Promise<StockMoved> {
  const {rowCount} = await db.execute(sql`
    with received as (
      update serials set status = 'with_dealer'
      where serial in (
        select serial from serials
        where dealer_id = ${user.id} and status = 'in_stock' and ${filter}
        order by serial for no key update)
      returning serial)
    insert into pump_events (serial, kind, actor_id, record_id, at)
    select serial, 'received', ${user.id}, ${user.id}, ${now} from received`);
  return {count: rowCount ?? 0};
}

export function receiveAllPumps(context: Context): Promise<StockMoved> {
  return markReceived(context, sql`true`);
}

export async function receivePumps(
  context: Context,
  serialNumbers: string[],
): Promise<StockMoved> {
  const pumps = await lockPumps(context.db, serialNumbers, 'serials');
  const unassignedPump = pumps.find(
    ({dealerId}) => dealerId !== context.user.id,
  );
  if (unassignedPump) {
    throw fieldError('serials', 'not_sent_to_you', {
      serial: unassignedPump.serial,
    });
  }
  return markReceived(context, inArray(serials.serial, serialNumbers));
}

async function getActiveDealerName(db: Db, id: string): Promise<string> {
  const [dealer] = await db
    .select({name: users.name})
    .from(users)
    .where(and(eq(users.id, id), eq(users.role, 'dealer'), users.active));
  if (!dealer) {
    throw fieldError('dealerId', 'dealer_not_active');
  }
  return dealer.name;
}

export async function dispatchPumps(
  context: Context,
  {serials: serialNumbers, dealerId, reason}: DispatchInput,
): Promise<StockMoved> {
  const {db} = context;
  const details = dealerId
    ? {dealer: await getActiveDealerName(db, dealerId)}
    : null;
  const pumps = await lockPumps(db, serialNumbers, 'serials');
  const soldPump = pumps.find(pump => !isUnsold(pump));
  if (soldPump) {
    throw fieldError('serials', 'no_longer_in_stock', {
      serial: soldPump.serial,
    });
  }
  const movedPumps = pumps.filter(pump => pump.dealerId !== dealerId);
  if (movedPumps.length === 0) {
    return {count: 0};
  }

  await db
    .update(serials)
    .set({status: 'in_stock', dealerId})
    .where(
      inArray(
        serials.serial,
        movedPumps.map(({serial}) => serial),
      ),
    );
  await recordPumpEvents(
    context,
    movedPumps.map(pump => ({
      serial: pump.serial,
      kind: pump.dealerId ? 'moved' : 'dispatched',
      recordId: dealerId,
      reason,
      details,
    })),
  );
  await notify(context, [dealerId], {
    kind: 'stock_dispatched',
    label: String(movedPumps.length),
  });
  return {count: movedPumps.length};
}
