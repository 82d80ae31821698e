import {
  AppError,
  listFieldChanges,
  can,
  fieldError,
  found,
  assertNotFuture,
  type MissedSale,
  type Sale,
  type SaleEdit,
} from '@pumpsetu/domain';
import {and, eq} from 'drizzle-orm';
import type {Db} from '../../db/database';
import type {Context} from '../../http/context';
import {clearFlagsOfRecord} from '../flags/flags.service';
import {buildAlreadyRegisteredError} from '../pumps/claimPump';
import {lockPump, type LockedPump} from '../pumps/lockPump';
import {returnToStock, updatePump} from '../pumps/updatePump';
import {awardPoints, undoPoints} from '../rewards/awardPoints';
import {findCurrentSale, type SaleRow} from '../sales/findCurrentSale';
import {getSale} from '../sales/sales.queries';
import {sales} from '../sales/sales.tables';
import {storeSale, type Seller} from '../sales/storeSale';
import {users} from '../users/users.tables';
import {liveWarrantyOf, getOriginId} from '../warranty/liveWarranty';
import {
  assertHasChanges,
  notifyCorrection,
  recordCorrection,
} from './recordCorrection';
import {undoWarranty} from './warrantyCorrections.service';

/** Re-reads the sale under its pump's lock, because a concurrent request may have reversed it. */
async function lockSale(
  db: Db,
  id: string,
): Promise<{pump: LockedPump; sale: SaleRow}> {
  const [row] = await db.select().from(sales).where(eq(sales.id, id));
  const pump = await lockPump(db, found(row).serial);
  const sale = await findCurrentSale(db, pump.serial);
  if (sale?.id !== id) {
    throw new AppError('sale_already_reversed');
  }
  return {pump, sale};
}

async function getSeller(
  db: Db,
  id: string,
  {dealerId}: LockedPump,
): Promise<Seller> {
  const [seller] = await db
    .select({id: users.id, name: users.name, role: users.role})
    .from(users)
    .where(and(eq(users.id, id), users.active));
  if (!seller || !can(seller.role, 'recordSale')) {
    throw fieldError('sellerId', 'dealer_not_active');
  }
  if (seller.role === 'dealer' && dealerId && dealerId !== id) {
    throw fieldError('sellerId', 'left_other_stock');
  }
  return seller;
}

/** Awards the same points as a sale that was recorded before the warranty. */
export async function addMissedSale(
  context: Context,
  serial: string,
  {sellerId, reason, ...input}: MissedSale,
): Promise<Sale> {
  const {db, today} = context;
  assertNotFuture('saleDate', input.saleDate, today);
  const pump = await lockPump(db, serial);
  if (pump.soldBy || pump.replacementFor) {
    throw await buildAlreadyRegisteredError(db, serial);
  }
  const warranty = found(await liveWarrantyOf(db, serial), 'sale_not_missed');
  const seller = await getSeller(db, sellerId, pump);

  const sale = await storeSale(context, {seller, pump, input, reason});
  if (sale.mechanicId) {
    await awardPoints(context, {
      event: 'warranty',
      refId: getOriginId(warranty),
      serial,
      modelCategory: pump.model.category,
      earners: [{id: sale.mechanicId, role: 'mechanic'}],
    });
  }
  await notifyCorrection(context, serial, [sellerId, pump.dealerId]);
  return sale;
}

export async function editSale(
  context: Context,
  id: string,
  {reason, ...edit}: SaleEdit,
): Promise<Sale> {
  const {db, today} = context;
  const {pump, sale} = await lockSale(db, id);
  const {saleDate = sale.saleDate} = edit;
  assertNotFuture('saleDate', saleDate, today);
  const changes = listFieldChanges(sale, edit);
  assertHasChanges(changes);

  await db.update(sales).set(edit).where(eq(sales.id, id));
  await updatePump(db, pump.serial, {saleDate});
  await recordCorrection(context, pump, {
    kind: 'sale_edited',
    recordId: id,
    reason,
    changes,
  });
  return getSale(db, id);
}

export async function reverseSale(
  context: Context,
  id: string,
  reason: string,
): Promise<Sale> {
  const {db, now} = context;
  const {pump} = await lockSale(db, id);
  if (pump.replacedBy) {
    throw new AppError('pump_replaced', {serial: pump.replacedBy});
  }

  await db.update(sales).set({reversedAt: now}).where(eq(sales.id, id));
  await recordCorrection(context, pump, {
    kind: 'sale_reversed',
    recordId: id,
    reason,
  });
  await clearFlagsOfRecord(context, id, reason);
  await undoPoints(context, id, reason);
  const warranty = await liveWarrantyOf(db, pump.serial);
  if (warranty) {
    await undoWarranty(context, warranty, reason);
  }
  await returnToStock(db, pump);
  return getSale(db, id);
}
