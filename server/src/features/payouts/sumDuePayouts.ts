import type {Rupees} from '@pumpsetu/domain';
import {and, eq} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {eqIfGiven, onlyRow, sumWhere} from '../../db/queries';
import {payouts} from './payouts.tables';

/** The net amount due to `partnerId`, or to all partners if it is omitted. Reads no paid rows. */
export async function sumDuePayouts(
  db: Db,
  partnerId?: string,
): Promise<Rupees> {
  const {amount} = await onlyRow(
    db
      .select({amount: sumWhere(payouts.amount)})
      .from(payouts)
      .where(
        and(eq(payouts.status, 'due'), eqIfGiven(payouts.partnerId, partnerId)),
      ),
  );
  return amount;
}
