import type {
  Day,
  Page,
  Warranty,
  WarrantyQuery,
  WarrantyStatus,
} from '@pumpsetu/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  isNull,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {
  matchDayRange,
  eqIfGiven,
  matchAny,
  onlyRow,
  readPage,
  type Pageable,
} from '../../db/queries';
import type {Context} from '../../http/context';
import {models} from '../catalog/catalog.tables';
import {serials} from '../pumps/pumps.tables';
import {matchPerson, matchSerial} from '../pumps/pumpSearch';
import {users} from '../users/users.tables';
import {warranties} from './warranty.tables';

function buildStatusFilters(today: Day): Record<WarrantyStatus, SQL> {
  const {voidedAt, endDate} = warranties;
  return {
    active: sql`${voidedAt} is null and ${endDate} >= ${today}`,
    expired: sql`${voidedAt} is null and ${endDate} < ${today}`,
    void: sql`${voidedAt} is not null`,
  };
}

function selectWarranties(
  {db, today}: Context,
  where: SQL | undefined,
): Pageable<Warranty> & PromiseLike<Warranty[]> {
  const {active, expired} = buildStatusFilters(today);
  return db
    .select({
      ...getTableColumns(warranties),
      modelName: models.name,
      customerName: users.name,
      customerMobile: users.mobile,
      status: sql<WarrantyStatus>`case when ${active} then 'active' when ${expired} then 'expired' else 'void' end`,
    })
    .from(warranties)
    .innerJoin(serials, eq(serials.serial, warranties.serial))
    .innerJoin(models, eq(models.id, serials.modelId))
    .innerJoin(users, eq(users.id, warranties.customerId))
    .where(where)
    .orderBy(
      desc(warranties.startDate),
      desc(warranties.createdAt),
      desc(warranties.id),
    );
}

/** A dealer reads the warranties that they registered, and the non-void ones of pumps from their stock. */
function buildAccessFilter({db, user}: Context): SQL | undefined {
  if (user.role === 'ho') {
    return undefined;
  }
  if (user.role === 'customer') {
    return eq(warranties.customerId, user.id);
  }
  const fromOwnStock = db
    .select({serial: serials.serial})
    .from(serials)
    .where(
      and(eq(serials.dealerId, user.id), eq(serials.status, 'registered')),
    );
  return or(
    eq(warranties.registeredBy, user.id),
    and(isNull(warranties.voidedAt), matchAny(warranties.serial, fromOwnStock)),
  );
}

function buildSearchFilter({db}: Context, search: string): SQL | undefined {
  const owners = db
    .select({id: users.id})
    .from(users)
    .where(matchPerson(search, users.name, users.mobile));
  return or(
    matchSerial(search, warranties.serial),
    matchAny(warranties.customerId, owners),
  );
}

export function listWarranties(
  context: Context,
  query: WarrantyQuery,
): Promise<Page<Warranty>> {
  const where = and(
    buildAccessFilter(context),
    query.q ? buildSearchFilter(context, query.q) : undefined,
    query.status && buildStatusFilters(context.today)[query.status],
    matchDayRange(warranties.startDate, query),
    eqIfGiven(users.branchId, query.branchId),
  );
  return readPage(selectWarranties(context, where), query);
}

/** Returns the unredacted warranty, for head office only. */
export function getWarranty(context: Context, id: string): Promise<Warranty> {
  return onlyRow(selectWarranties(context, eq(warranties.id, id)));
}
