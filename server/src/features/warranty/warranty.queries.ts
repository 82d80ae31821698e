import {
  found,
  type Day,
  type Page,
  type Warranty,
  type WarrantyQuery,
  type WarrantyStatus,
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
  readPage,
  type ListSelection,
} from '../../db/queries';
import type {Context} from '../../http/context';
import {models} from '../catalog/catalog.tables';
import {serials} from '../pumps/pumps.tables';
import {matchPerson, matchSerial} from '../pumps/pumpSearch';
import {users} from '../users/users.tables';
import {warranties} from './warranty.tables';

const LATEST_FIRST = [
  desc(warranties.startDate),
  desc(warranties.createdAt),
  desc(warranties.id),
];

function buildStatusFilters(today: Day): Record<WarrantyStatus, SQL> {
  const {voidedAt, endDate} = warranties;
  return {
    active: sql`${voidedAt} is null and ${endDate} >= ${today}`,
    expired: sql`${voidedAt} is null and ${endDate} < ${today}`,
    void: sql`${voidedAt} is not null`,
  };
}

export function selectWarranties(
  {db, today}: Context,
  where: SQL | undefined,
): ListSelection<Warranty> {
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
    .orderBy(...LATEST_FIRST);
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

/**
 * Matches `q` by serial and by owner in separate subqueries, so that each uses
 * its own index and stops after the rows that the requested page needs.
 */
function buildSearchFilter(
  {db}: Context,
  filters: SQL | undefined,
  {q, page, size}: WarrantyQuery,
): SQL {
  const conditions = [
    matchSerial(q, warranties.serial),
    matchPerson(q, users.name, users.mobile),
  ];
  const subqueries = conditions.map(condition =>
    db
      .select({id: warranties.id})
      .from(warranties)
      .innerJoin(users, eq(users.id, warranties.customerId))
      .where(and(filters, condition))
      .orderBy(...LATEST_FIRST)
      .limit(page * size + 1),
  );
  return sql`${warranties.id} in (${sql.join(subqueries, sql` union `)})`;
}

/** Builds the condition of `selectWarranties`. A search matches only the rows up to the requested page. */
export function buildWarrantyFilter(
  context: Context,
  query: WarrantyQuery,
): SQL | undefined {
  const filters = and(
    buildAccessFilter(context),
    query.status && buildStatusFilters(context.today)[query.status],
    matchDayRange(warranties.startDate, query),
    eqIfGiven(users.branchId, query.branchId),
  );
  return query.q ? buildSearchFilter(context, filters, query) : filters;
}

export function listWarranties(
  context: Context,
  query: WarrantyQuery,
): Promise<Page<Warranty>> {
  const where = buildWarrantyFilter(context, query);
  return readPage(selectWarranties(context, where), query);
}

/** Returns the unredacted warranty. The caller must check the user's access. */
export async function getWarranty(
  context: Context,
  id: string,
): Promise<Warranty> {
  const [warranty] = await selectWarranties(context, eq(warranties.id, id));
  return found(warranty);
}
