import {
  AppError,
  fieldError,
  isUnsold,
  photoIdOf,
  whereaboutsOf,
  type Pump,
  type PumpReplacement,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import {refusing} from '../../db/queries';
import type {Context} from '../../http/context';
import {amcContracts} from '../amc/amc.tables';
import {photoAttachments} from '../media/media.tables';
import {coverOn} from '../pumps/cover';
import {lockPump, lockPumps} from '../pumps/lockPump';
import {getPump} from '../pumps/pumps.service';
import {recordPumpEvent} from '../pumps/recordPumpEvent';
import {updatePump} from '../pumps/updatePump';
import {liveWarrantyOf, type WarrantyRow} from '../warranty/liveWarranty';
import {notifyCorrection} from './recordCorrection';
import {reissueWarranty} from './warrantyCorrections.service';

/** Finds the contract of `serial` that has not ended. At most one exists. */
async function findActiveContractId(
  {db, today}: Context,
  serial: string,
): Promise<string | undefined> {
  const {amc} = await coverOn(db, serial, today);
  return amc && amc.endDate >= today ? amc.id : undefined;
}

/** Reissues `warranty` and its bill photo for `newSerial`, and returns the new warranty id. */
async function moveWarranty(
  context: Context,
  warranty: WarrantyRow,
  newSerial: string,
): Promise<string> {
  const recordId = await reissueWarranty(context, warranty, {
    serial: newSerial,
  });
  const photoId = warranty.billPhotoUrl && photoIdOf(warranty.billPhotoUrl);
  if (photoId) {
    await context.db
      .insert(photoAttachments)
      .values({photoId, kind: 'warranty', recordId});
  }
  return recordId;
}

/** Moves the owner, selling dealer and remaining cover from `serial` to `newSerial`. Awards no points. */
export async function replacePump(
  context: Context,
  serial: string,
  {newSerial, reason}: PumpReplacement,
): Promise<Pump> {
  const {db} = context;
  await lockPumps(db, [serial, newSerial], 'newSerial');
  const oldPump = await lockPump(db, serial);
  const newPump = await lockPump(db, newSerial);
  const warranty = await liveWarrantyOf(db, serial);
  const contractId = await findActiveContractId(context, serial);
  if (!warranty && !contractId) {
    throw new AppError('no_cover_to_move');
  }
  const createUnavailableError = (): AppError =>
    fieldError('newSerial', 'no_longer_in_stock', {serial: newSerial});
  if (!isUnsold(newPump) || (await findActiveContractId(context, newSerial))) {
    throw createUnavailableError();
  }

  const warrantyId =
    warranty && (await moveWarranty(context, warranty, newSerial));
  if (contractId) {
    await db
      .update(amcContracts)
      .set({serial: newSerial})
      .where(eq(amcContracts.id, contractId))
      .catch(refusing({amc_contracts_no_overlap: createUnavailableError}));
  }
  await updatePump(db, serial, {
    status: 'sold',
    customerId: null,
    replacedBy: newSerial,
  });
  await updatePump(db, newSerial, {
    status: warranty ? 'registered' : 'sold',
    customerId: oldPump.customerId,
    dealerId: oldPump.dealerId,
    soldBy: oldPump.soldBy,
    saleDate: oldPump.saleDate,
    leftFrom:
      newPump.dealerId === oldPump.dealerId
        ? whereaboutsOf(newPump)
        : 'at_factory',
    replacementFor: serial,
  });

  await recordPumpEvent(context, {
    serial,
    kind: 'replaced_by',
    recordId: warranty?.id ?? contractId,
    reason,
    details: {serial: newSerial},
  });
  await recordPumpEvent(context, {
    serial: newSerial,
    kind: 'replacement_for',
    recordId: warrantyId ?? contractId,
    reason,
    details: {serial},
  });
  await notifyCorrection(context, newSerial, [
    oldPump.customerId,
    oldPump.dealerId,
    newPump.dealerId,
  ]);
  return getPump(context, newSerial);
}
