import {
  daysOfMonth,
  maskMobile,
  maySeeDetails,
  readMobile,
  toLatinDigits,
  type ListedSale,
  type ListFilters,
  type Page,
  type SaleQuery,
} from '@pumpsetu/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Db} from '../../db/database';
import {
  matchDayRange,
  eqIfGiven,
  matchAny,
  onlyRow,
  readPage,
  type ListSelection,
} from '../../db/queries';
import {matchText} from '../../db/textSearch';
import type {Context} from '../../http/context';
import {models} from '../catalog/catalog.tables';
import {serials} from '../pumps/pumps.tables';
import {matchPerson, matchSerial} from '../pumps/pumpSearch';
import {users} from '../users/users.tables';
import {sales} from './sales.tables';
import {isPumpRegistered} from './soldPumps';

type SelectedSale = ListedSale & {sellingDealerId: string | null};

const sellers = alias(users, 'sellers');
const mechanics = alias(users, 'mechanics');

const SUBSET_FILTERS = {
  not_reversed: isNull(sales.reversedAt),
  registered: sql<boolean>`${sales.reversedAt} is null and ${isPumpRegistered}`,
  unregistered: sql`${sales.reversedAt} is null and not ${isPumpRegistered}`,
};

export function selectSales(
  db: Db,
  where: SQL | undefined,
): ListSelection<SelectedSale> {
  return db
    .select({
      ...getTableColumns(sales),
      modelName: models.name,
      sellerName: sellers.name,
      mechanicName: mechanics.name,
      sellingDealerId: serials.dealerId,
      registered: SUBSET_FILTERS.registered,
    })
    .from(sales)
    .innerJoin(serials, eq(serials.serial, sales.serial))
    .innerJoin(models, eq(models.id, sales.modelId))
    .innerJoin(sellers, eq(sellers.id, sales.sellerId))
    .leftJoin(mechanics, eq(mechanics.id, sales.mechanicId))
    .where(where)
    .orderBy(desc(sales.saleDate), desc(sales.createdAt), desc(sales.id));
}

/** A dealer also reads mechanics' sales from their stock. A mechanic reads the sales that name them. */
function buildAccessFilter({db, user}: Context): SQL | undefined {
  if (user.role === 'ho') {
    return undefined;
  }
  if (user.role === 'mechanic') {
    return eq(sales.mechanicId, user.id);
  }
  const soldByOthers = db
    .select({serial: serials.serial})
    .from(serials)
    .where(
      and(eq(serials.dealerId, user.id), ne(serials.soldBy, serials.dealerId)),
    );
  return or(
    eq(sales.sellerId, user.id),
    and(isNull(sales.reversedAt), matchAny(sales.serial, soldByOthers)),
  );
}

function buildSearchFilter({user}: Context, search: string): SQL | undefined {
  // A match would confirm a mobile that is masked for a mechanic who only helped.
  const isLimitedToOwnSales =
    user.role === 'mechanic' && readMobile(search) !== null;
  return or(
    matchSerial(search, sales.serial),
    and(
      matchPerson(search, sales.customerName, sales.customerMobile),
      isLimitedToOwnSales ? eq(sales.sellerId, user.id) : undefined,
    ),
    matchText(sales.invoiceNo, toLatinDigits(search)),
  );
}

/** Builds the condition of `selectSales` for the user's access and every filter in `query`. */
export function buildSaleFilter(
  context: Context,
  query: ListFilters<SaleQuery>,
): SQL | undefined {
  return and(
    buildAccessFilter(context),
    query.q ? buildSearchFilter(context, query.q) : undefined,
    matchDayRange(sales.saleDate, query),
    eqIfGiven(sales.sellerId, query.sellerId),
    eqIfGiven(sales.modelId, query.modelId),
    eqIfGiven(sellers.branchId, query.branchId),
    query.mfgMonth
      ? matchDayRange(sales.mfgDate, daysOfMonth(query.mfgMonth))
      : undefined,
    query.subset && SUBSET_FILTERS[query.subset],
  );
}

export async function listSales(
  context: Context,
  query: SaleQuery,
): Promise<Page<ListedSale>> {
  const where = buildSaleFilter(context, query);
  const page = await readPage(selectSales(context.db, where), query);
  const items = page.items.map(sale =>
    maySeeDetails(context.user, {
      mobile: sale.customerMobile,
      enteredBy: sale.sellerId,
      sellingDealerId: sale.sellingDealerId,
      viewerAssigned: false,
    })
      ? sale
      : {...sale, customerMobile: maskMobile(sale.customerMobile)},
  );
  return {...page, items};
}

/** Returns the unredacted sale, for head office only. */
export function getSale(db: Db, id: string): Promise<ListedSale> {
  return onlyRow(selectSales(db, eq(sales.id, id)));
}
