import {
  addMonths,
  coverStatus,
  getStockOrigin,
  OwnerInput,
  parseInput,
  assertNotFuture,
  warrantyFlags,
  type Holder,
  type WarrantyInput,
  type WarrantyReceipt,
} from '@pumpsetu/domain';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {raiseFlags} from '../flags/raiseFlags';
import {notify} from '../inbox/notify';
import {attachPhotos} from '../media/attachPhotos';
import {claimPump} from '../pumps/claimPump';
import type {LockedPump} from '../pumps/lockPump';
import {recordPumpEvent} from '../pumps/recordPumpEvent';
import {updatePump} from '../pumps/updatePump';
import {awardPoints} from '../rewards/awardPoints';
import {findCurrentSale} from '../sales/findCurrentSale';
import {findOrCreateCustomer} from '../users/customers';
import type {WarrantyRow} from './liveWarranty';
import {warranties} from './warranty.tables';

/** A customer is always the owner. A dealer names the owner in `input`. */
async function resolveOwner(
  context: Context,
  input: WarrantyInput,
): Promise<Holder & {id: string}> {
  if (context.user.role === 'customer') {
    return context.user;
  }
  const {customerName, customerMobile} = parseInput(OwnerInput, input);
  return findOrCreateCustomer(context, {
    name: customerName,
    mobile: customerMobile,
  });
}

async function storeWarranty(
  context: Context,
  pump: LockedPump,
  customerId: string,
  {serial, purchaseDate, location, billPhotoUrl}: WarrantyInput,
): Promise<WarrantyRow> {
  const {db, user, now} = context;
  const months = pump.model.warrantyMonths;
  const warranty = await onlyRow(
    db
      .insert(warranties)
      .values({
        serial,
        customerId,
        registeredBy: user.id,
        startDate: purchaseDate,
        endDate: addMonths(purchaseDate, months),
        months,
        location,
        billPhotoUrl,
        createdAt: now,
      })
      .returning(),
  );
  const {id} = warranty;
  if (billPhotoUrl) {
    await attachPhotos(
      context,
      [billPhotoUrl],
      {kind: 'warranty', id},
      'billPhotoUrl',
    );
  }
  await updatePump(db, serial, {
    status: 'registered',
    customerId,
    leftFrom: getStockOrigin(pump),
  });
  await recordPumpEvent(context, {serial, kind: 'registered', recordId: id});
  return warranty;
}

export async function registerWarranty(
  context: Context,
  input: WarrantyInput,
): Promise<WarrantyReceipt> {
  const {db, user, today} = context;
  const {serial, purchaseDate} = input;
  assertNotFuture('purchaseDate', purchaseDate, today);

  const pump = await claimPump(context, serial, 'warranty');
  const sale = await findCurrentSale(db, serial);
  const owner = await resolveOwner(context, input);
  const warranty = await storeWarranty(context, pump, owner.id, input);

  const pointsByUser = await awardPoints(context, {
    event: 'warranty',
    refId: warranty.id,
    serial,
    modelCategory: pump.model.category,
    earners: sale?.mechanicId
      ? [user, {id: sale.mechanicId, role: 'mechanic'}]
      : [user],
  });
  await raiseFlags(
    context,
    {serial, recordKind: 'warranty', recordId: warranty.id},
    warrantyFlags({
      registrar: user,
      pump,
      sale,
      purchaseDate,
      ownerMobile: owner.mobile,
    }),
  );
  await notify(context, [pump.dealerId], {
    kind: 'stock_registered_elsewhere',
    label: serial,
    targetId: serial,
  });

  return {
    ...warranty,
    modelName: pump.model.name,
    customerName: owner.name,
    customerMobile: owner.mobile,
    status: coverStatus(warranty, today),
    points: pointsByUser[user.id] ?? 0,
  };
}
