import {
  addDays,
  addDaysToInstant,
  dayInIndia,
  fieldError,
  listComplaintFlags,
  resolveRaisedAt,
  type Complaint,
  type ComplaintInput,
  type Day,
  type FlagReason,
} from '@pumpsetu/domain';
import {and, eq} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import type {Actor, Context} from '../../http/context';
import {raiseFlags} from '../flags/raiseFlags';
import {attachPhotos} from '../media/attachPhotos';
import {coverOn, type PumpCover} from '../pumps/cover';
import {lockPump, type LockedPump} from '../pumps/lockPump';
import {findCurrentSale} from '../sales/findCurrentSale';
import {readSettings} from '../settings/settings.service';
import {users} from '../users/users.tables';
import {findOpenComplaint} from './complaints.service';
import {
  complaintEvents,
  complaints,
  type StoredComplaint,
} from './complaints.tables';
import {readComplaint} from './readComplaint';
import {notifyFollowers} from './recordStep';

function assertCanComplain(user: Actor, pump: LockedPump): void {
  const hasOtherOwner = pump.customerId !== null && pump.customerId !== user.id;
  if (user.role === 'customer' && hasOtherOwner) {
    throw fieldError('serial', 'pump_has_other_owner');
  }
  if (pump.replacedBy) {
    throw fieldError('serial', 'pump_replaced', {serial: pump.replacedBy});
  }
}

function toCoverColumns({
  warranty,
  amc,
}: PumpCover): Pick<
  StoredComplaint,
  'inWarranty' | 'coveredBy' | 'coveredUntil'
> {
  if (warranty?.covers) {
    const coveredUntil = warranty.endDate;
    return {inWarranty: true, coveredBy: 'warranty', coveredUntil};
  }
  if (amc?.covers) {
    return {inWarranty: true, coveredBy: 'amc', coveredUntil: amc.endDate};
  }
  return {inWarranty: false, coveredBy: null, coveredUntil: null};
}

async function findUser(
  db: Db,
  id: string | null,
): Promise<Pick<Actor, 'name' | 'branchId'> | undefined> {
  if (!id) {
    return undefined;
  }
  const [user] = await db
    .select({name: users.name, branchId: users.branchId})
    .from(users)
    .where(eq(users.id, id));
  return user;
}

async function resolveParties(
  {db, user}: Context,
  pump: LockedPump,
  input: ComplaintInput,
): Promise<
  Pick<StoredComplaint, 'ownerId' | 'dealerId' | 'customerName' | 'branchId'>
> {
  // An `in_stock` pump may be dispatched to a dealer, who has not received it yet.
  const dealerId = pump.status === 'in_stock' ? null : pump.dealerId;
  const customer =
    user.role === 'customer' ? user : await findUser(db, pump.customerId);
  const branchMember = customer ?? (await findUser(db, dealerId)) ?? user;
  return {
    ownerId: pump.customerId,
    dealerId,
    customerName:
      customer?.name ??
      input.customerName ??
      (await findCurrentSale(db, pump.serial))?.customerName ??
      null,
    branchId: branchMember.branchId,
  };
}

async function findFlagReasons(
  context: Context,
  serial: string,
  raisedOn: Day,
  {covered, warranty, amc}: PumpCover,
): Promise<FlagReason[]> {
  const {db, today} = context;
  const isCoveredOn = async (day: Day): Promise<boolean> =>
    day === raisedOn ? covered : (await coverOn(db, serial, day)).covered;
  const isAmcAfterGap =
    amc?.covers &&
    !warranty?.covers &&
    !(await isCoveredOn(addDays(amc.startDate, -1)));
  return listComplaintFlags({
    raisedOn,
    hasOpenComplaint: (await findOpenComplaint(context, serial)).exists,
    isCoveredWhenRaised: covered,
    isCoveredOnArrival: await isCoveredOn(today),
    amcStartAfterGap: isAmcAfterGap ? amc.startDate : null,
  });
}

async function listHeadOfficeIds(db: Db): Promise<string[]> {
  const rows = await db
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.role, 'ho'), eq(users.active, true)));
  return rows.map(row => row.id);
}

export async function createComplaint(
  context: Context,
  input: ComplaintInput,
): Promise<Complaint> {
  const {db, user, now} = context;
  const {serial} = input;
  const pump = await lockPump(db, serial);
  assertCanComplain(user, pump);

  const raisedAt = resolveRaisedAt(input.raisedAt, now);
  const raisedOn = dayInIndia(raisedAt);
  const cover = await coverOn(db, serial, raisedOn);
  const flagReasons = await findFlagReasons(context, serial, raisedOn, cover);
  const {closingDueDays} = await readSettings(db);

  const complaint = await onlyRow(
    db
      .insert(complaints)
      .values({
        ...input,
        ...toCoverColumns(cover),
        ...(await resolveParties(context, pump, input)),
        modelId: pump.modelId,
        mfgDate: pump.mfgDate,
        address: input.address ?? cover.warranty?.location,
        addressFromWarranty: !input.address,
        raisedBy: user.id,
        raisedAt,
        createdAt: now,
        updatedAt: now,
        closingDueAt: addDaysToInstant(now, closingDueDays),
      })
      .returning(),
  );
  const {id} = complaint;
  await db.insert(complaintEvents).values({
    complaintId: id,
    step: 'raise',
    status: 'open',
    actorId: user.id,
    at: now,
  });
  const record = {kind: 'complaint', id} as const;
  await attachPhotos(context, input.photoUrls, record, 'photoUrls');
  await raiseFlags(
    context,
    {serial, recordKind: 'complaint', recordId: id},
    flagReasons,
  );
  await notifyFollowers(context, complaint, 'complaint_raised', [
    complaint.dealerId,
    ...(await listHeadOfficeIds(db)),
  ]);
  return readComplaint(context, id);
}
