import {
  amcEndDate,
  amcPayout,
  AppError,
  coverStatus,
  extendedWarrantyStart,
  fieldError,
  type AmcContract,
  type AmcContractInput,
} from '@pumpsetu/domain';
import {and, eq, isNull} from 'drizzle-orm';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {notify} from '../inbox/notify';
import {addPayout, takeBackPayout} from '../payouts/contractPayouts';
import {coverOn} from '../pumps/cover';
import {lockPump} from '../pumps/lockPump';
import {recordPumpEvent} from '../pumps/recordPumpEvent';
import {readAmcContract} from './amc.queries';
import {amcContracts, amcPlans} from './amc.tables';

export async function createAmcContract(
  context: Context,
  input: AmcContractInput,
): Promise<AmcContract> {
  const {db, user, now, today} = context;
  const {serial, replacedBy} = await lockPump(db, input.serial);
  if (replacedBy) {
    throw fieldError('serial', 'pump_replaced', {serial: replacedBy});
  }
  const {warranty, amc} = await coverOn(db, serial, today);
  if (amc && coverStatus(amc, today) === 'active') {
    throw fieldError('serial', 'amc_already_active', {endDate: amc.endDate});
  }
  const startDate = input.startDate ?? today;
  if (
    startDate !== today &&
    startDate !== extendedWarrantyStart(warranty?.endDate, today)
  ) {
    throw fieldError('startDate', 'amc_start_not_allowed');
  }
  const [plan] = await db
    .select()
    .from(amcPlans)
    .where(eq(amcPlans.id, input.planId));
  if (!plan?.active) {
    throw fieldError('planId', 'amc_plan_unavailable');
  }

  const {id} = await onlyRow(
    db
      .insert(amcContracts)
      .values({
        ...input,
        planName: plan.name,
        price: plan.price,
        payoutPct: plan.payoutPct,
        sellerId: user.id,
        startDate,
        endDate: amcEndDate(startDate, plan),
        createdAt: now,
      })
      .returning({id: amcContracts.id}),
  );
  await addPayout(context, id, amcPayout(plan));
  await recordPumpEvent(context, {serial, kind: 'amc_started', recordId: id});
  return readAmcContract(context, id);
}

export async function cancelAmcContract(
  context: Context,
  id: string,
  reason: string,
): Promise<AmcContract> {
  const {db, now} = context;
  const {serial: initialSerial} = await readAmcContract(context, id);
  await lockPump(db, initialSerial);
  // A replacement that held the lock may have moved the contract to another pump.
  const {serial, sellerId} = await readAmcContract(context, id);
  const {customerId} = await lockPump(db, serial);
  const {rowCount} = await db
    .update(amcContracts)
    .set({cancelledAt: now, cancelReason: reason})
    .where(and(eq(amcContracts.id, id), isNull(amcContracts.cancelledAt)));
  if (rowCount === 0) {
    throw new AppError('amc_already_cancelled');
  }
  await takeBackPayout(context, id);
  await recordPumpEvent(context, {
    serial,
    kind: 'amc_cancelled',
    recordId: id,
    reason,
  });
  await notify(context, [sellerId, customerId], {
    kind: 'amc_cancelled',
    label: serial,
    targetId: serial,
  });
  return readAmcContract(context, id);
}
