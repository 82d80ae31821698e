import {
  fieldError,
  isUnsold,
  getStockOrigin,
  type Role,
  type Sale,
  type SaleInput,
} from '@pumpsetu/domain';
import {and, eq, sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import type {Context} from '../../http/context';
import type {LockedPump} from '../pumps/lockPump';
import {pumpEvents, serials} from '../pumps/pumps.tables';
import {
  buildAwardInsert,
  getAwardValues,
  sumByUser,
} from '../rewards/awardPoints';
import {users} from '../users/users.tables';
import {sales} from './sales.tables';

export interface Seller {
  id: string;
  name: string;
  role: Role;
}

interface NewSale {
  seller: Seller;
  pump: LockedPump;
  input: Omit<SaleInput, 'serial' | 'warranty'>;
  /** Set when head office adds the sale on behalf of `seller`. */
  reason?: string;
}

// If several mechanics share `mobile`, the one attached to `dealerId` has priority.
const selectMechanicByMobile = prepared('select_mechanic_by_mobile', db =>
  db
    .select({id: users.id, name: users.name, role: users.role})
    .from(users)
    .where(
      and(
        eq(users.mobile, sql.placeholder('mobile')),
        sql`${users.role} = 'mechanic'`,
        users.active,
      ),
    )
    .orderBy(
      sql`${users.dealerId} is distinct from ${sql.placeholder('dealerId')}`,
      users.createdAt,
    )
    .limit(1),
);

/** Writes the sale, its pump, its history event and its points in one round trip. */
const insertSale = prepared('insert_sale', db => {
  const markSold = db
    .update(serials)
    .set({
      status: sql.placeholder('status').getSQL(),
      dealerId: sql.placeholder('dealerId').getSQL(),
      leftFrom: sql.placeholder('leftFrom').getSQL(),
      soldBy: sql.placeholder('sellerId').getSQL(),
      saleDate: sql.placeholder('saleDate').getSQL(),
    })
    .where(eq(serials.serial, sql.placeholder('serial')));
  const addToHistory = db.insert(pumpEvents).values({
    serial: sql.placeholder('serial'),
    kind: sql.placeholder('kind'),
    actorId: sql.placeholder('actorId'),
    recordId: sql.placeholder('id'),
    reason: sql.placeholder('reason'),
    at: sql.placeholder('createdAt'),
  });
  const addSale = db.insert(sales).values({
    id: sql.placeholder('id'),
    serial: sql.placeholder('serial'),
    modelId: sql.placeholder('modelId'),
    mfgDate: sql.placeholder('mfgDate'),
    sellerId: sql.placeholder('sellerId'),
    sellerRole: sql.placeholder('sellerRole'),
    mechanicId: sql.placeholder('mechanicId'),
    customerName: sql.placeholder('customerName'),
    customerMobile: sql.placeholder('customerMobile'),
    saleDate: sql.placeholder('saleDate'),
    invoiceNo: sql.placeholder('invoiceNo'),
    createdAt: sql.placeholder('createdAt'),
  });
  const awards = buildAwardInsert(db);
  return db
    .with(
      db.$with('pump').as(markSold),
      db.$with('event').as(addToHistory),
      db.$with('sale').as(addSale),
      awards,
    )
    .select()
    .from(awards);
});

async function findMechanic(
  db: Db,
  seller: Seller,
  mobile: SaleInput['mechanicMobile'],
): Promise<Seller | null> {
  if (seller.role === 'mechanic') {
    return seller;
  }
  if (!mobile) {
    return null;
  }
  const [mechanic] = await selectMechanicByMobile(db).execute({
    mobile,
    dealerId: seller.id,
  });
  if (!mechanic) {
    throw fieldError('mechanicMobile', 'unknown_mechanic');
  }
  return mechanic;
}

/** Persists a validated sale and returns it with the points that `seller` earned. */
export async function storeSale(
  context: Context,
  {seller, pump, input, reason}: NewSale,
): Promise<Sale & {points: number}> {
  const {db, user, now} = context;
  const mechanic = await findMechanic(db, seller, input.mechanicMobile);
  const sale: Sale = {
    ...input,
    id: randomUUID(),
    serial: pump.serial,
    modelName: pump.model.name,
    sellerId: seller.id,
    sellerRole: seller.role,
    sellerName: seller.name,
    mechanicId: mechanic?.id ?? null,
    mechanicName: mechanic?.name ?? null,
    createdAt: now,
    reversedAt: null,
  };
  const awardValues = getAwardValues(context, {
    event: 'sale',
    refId: sale.id,
    serial: pump.serial,
    modelCategory: pump.model.category,
    earners: mechanic && mechanic !== seller ? [seller, mechanic] : [seller],
  });
  const entries = await insertSale(db).execute({
    ...awardValues,
    ...sale,
    modelId: pump.modelId,
    mfgDate: pump.mfgDate,
    leftFrom: getStockOrigin(pump),
    status: isUnsold(pump) ? 'sold' : pump.status,
    dealerId: seller.role === 'dealer' ? seller.id : pump.dealerId,
    kind: reason ? 'sale_added' : 'sold',
    actorId: user.id,
    reason,
  });
  return {...sale, points: sumByUser(entries)[seller.id] ?? 0};
}
