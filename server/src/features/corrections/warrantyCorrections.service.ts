import {
  addMonths,
  AppError,
  fieldError,
  found,
  listFieldChanges,
  assertNotFuture,
  type Warranty,
  type WarrantyChange,
  type WarrantyTransfer,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import type {Db} from '../../db/database';
import type {Context} from '../../http/context';
import {clearFlagsOfRecord} from '../flags/flags.service';
import {lockPump, type LockedPump} from '../pumps/lockPump';
import {recordPumpEvent} from '../pumps/recordPumpEvent';
import {returnToStock, updatePump} from '../pumps/updatePump';
import {undoPoints} from '../rewards/awardPoints';
import {findCurrentSale} from '../sales/findCurrentSale';
import {findOrCreateCustomer} from '../users/customers';
import {
  liveWarrantyOf,
  getOriginId,
  type WarrantyRow,
} from '../warranty/liveWarranty';
import {getWarranty} from '../warranty/warranty.queries';
import {warranties} from '../warranty/warranty.tables';
import {
  assertHasChanges,
  recordCorrection,
  notifyCorrection,
} from './recordCorrection';

/** Re-reads the warranty under its pump's lock, because a concurrent request may have voided it. */
async function lockWarranty(
  db: Db,
  id: string,
): Promise<{pump: LockedPump; warranty: WarrantyRow}> {
  const [row] = await db.select().from(warranties).where(eq(warranties.id, id));
  const pump = await lockPump(db, found(row).serial);
  const warranty = await liveWarrantyOf(db, pump.serial);
  if (warranty?.id !== id) {
    throw new AppError('warranty_already_void');
  }
  return {pump, warranty};
}

async function markWarrantyVoid({db, now}: Context, id: string): Promise<void> {
  await db.update(warranties).set({voidedAt: now}).where(eq(warranties.id, id));
}

/** Voids `warranty`, reverses its points and clears its flags. The caller updates the pump's status. */
export async function undoWarranty(
  context: Context,
  warranty: WarrantyRow,
  reason: string,
): Promise<void> {
  const {id, serial} = warranty;
  await markWarrantyVoid(context, id);
  await recordPumpEvent(context, {
    serial,
    kind: 'warranty_voided',
    recordId: id,
    reason,
  });
  await clearFlagsOfRecord(context, getOriginId(warranty), reason);
  await undoPoints(context, getOriginId(warranty), reason);
}

/** Voids `warranty`, inserts a copy with `changes` applied, and returns the new id. */
export async function reissueWarranty(
  context: Context,
  warranty: WarrantyRow,
  changes: Partial<WarrantyRow>,
): Promise<string> {
  const id = randomUUID();
  await markWarrantyVoid(context, warranty.id);
  await context.db.insert(warranties).values({
    ...warranty,
    ...changes,
    id,
    originId: getOriginId(warranty),
    createdAt: context.now,
  });
  return id;
}

export async function changeWarranty(
  context: Context,
  id: string,
  change: WarrantyChange,
): Promise<Warranty> {
  const {db, today} = context;
  const {pump, warranty} = await lockWarranty(db, id);
  const {
    reason,
    location = warranty.location,
    startDate = warranty.startDate,
    endDate = startDate === warranty.startDate
      ? warranty.endDate
      : addMonths(startDate, warranty.months),
  } = change;
  assertNotFuture('startDate', startDate, today);
  if (endDate < startDate) {
    throw fieldError('endDate', 'warranty_ends_before_start');
  }
  const corrected = {startDate, endDate, location};
  const changes = listFieldChanges(warranty, corrected);
  assertHasChanges(changes);

  await db.update(warranties).set(corrected).where(eq(warranties.id, id));
  await recordCorrection(context, pump, {
    kind: 'warranty_changed',
    recordId: id,
    reason,
    changes,
  });
  return getWarranty(context, id);
}

export async function voidWarranty(
  context: Context,
  id: string,
  reason: string,
): Promise<Warranty> {
  const {db} = context;
  const {pump, warranty} = await lockWarranty(db, id);
  const {serial} = pump;
  await undoWarranty(context, warranty, reason);
  if (await findCurrentSale(db, serial)) {
    await updatePump(db, serial, {status: 'sold', customerId: null});
  } else {
    await returnToStock(db, pump);
  }
  await notifyCorrection(context, serial, [pump.dealerId, pump.customerId]);
  return getWarranty(context, id);
}

export async function transferWarranty(
  context: Context,
  id: string,
  {customerName, customerMobile, location, reason}: WarrantyTransfer,
): Promise<Warranty> {
  const {db, user} = context;
  const {pump, warranty} = await lockWarranty(db, id);
  const {id: customerId} = await findOrCreateCustomer(context, {
    name: customerName,
    mobile: customerMobile,
  });
  if (customerId === warranty.customerId) {
    throw fieldError('customerMobile', 'same_owner');
  }

  const recordId = await reissueWarranty(context, warranty, {
    customerId,
    location,
    billPhotoUrl: null,
    registeredBy: user.id,
  });
  await updatePump(db, pump.serial, {customerId});
  await recordCorrection(context, pump, {
    kind: 'warranty_transferred',
    recordId,
    reason,
  });
  await notifyCorrection(context, pump.serial, [customerId]);
  return getWarranty(context, recordId);
}
