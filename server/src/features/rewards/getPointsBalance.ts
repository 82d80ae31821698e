import {eq, sql} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import {onlyRow} from '../../db/queries';
import {rewardEntries} from './rewards.tables';
import {totalPoints} from './standing';

const selectBalance = prepared('select_points_balance', db =>
  db
    .select({balance: totalPoints()})
    .from(rewardEntries)
    .where(eq(rewardEntries.userId, sql.placeholder('userId'))),
);

/** The sum of the ledger entries of `userId`, read by an index-only scan. */
export async function getPointsBalance(
  db: Db,
  userId: string,
): Promise<number> {
  const {balance} = await onlyRow(selectBalance(db).execute({userId}));
  return balance;
}
