import type {Rupees} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import type {Context} from '../../http/context';
import {payouts} from './payouts.tables';

/** The seller's share of a contract that they have just sold. */
export async function addPayout(
  {db, user, now}: Context,
  amcContractId: string,
  amount: Rupees,
): Promise<void> {
  await db
    .insert(payouts)
    .values({amcContractId, partnerId: user.id, amount, createdAt: now});
}

/** For a cancelled contract: a due payout is withdrawn, and a paid one gets an offsetting line. */
export async function takeBackPayout(
  {db, now}: Context,
  amcContractId: string,
): Promise<void> {
  const [payout] = await db
    .select()
    .from(payouts)
    .where(eq(payouts.amcContractId, amcContractId))
    .for('update');
  if (payout?.status === 'due') {
    await db
      .update(payouts)
      .set({status: 'withdrawn'})
      .where(eq(payouts.id, payout.id));
  } else if (payout && payout.amount > 0) {
    await db.insert(payouts).values({
      amcContractId,
      partnerId: payout.partnerId,
      amount: -payout.amount,
      createdAt: now,
    });
  }
}
