import {PAYOUT_STATUSES} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {index, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {day, id, instant, position, rupees} from '../../db/columns';
import {amcContracts} from '../amc/amc.tables';
import {users} from '../users/users.tables';

export const payouts = pgTable(
  'payouts',
  {
    id: id(),
    position: position(),
    amcContractId: uuid()
      .notNull()
      .references(() => amcContracts.id),
    partnerId: uuid()
      .notNull()
      .references(() => users.id),
    amount: rupees().notNull(),
    status: text({enum: PAYOUT_STATUSES}).notNull().default('due'),
    createdAt: instant().notNull(),
    paidAt: instant(),
    paidOn: day(),
    paidBy: uuid().references(() => users.id),
    reference: text(),
  },
  table => [
    // A contract has one payout, and at most one line that offsets it.
    uniqueIndex('payouts_one_per_contract').on(
      table.amcContractId,
      sql`(amount < 0)`,
    ),
    index('payouts_by_partner').on(
      table.partnerId,
      table.createdAt,
      table.position,
    ),
    index('payouts_by_time').on(table.createdAt, table.position),
    index('payouts_by_status').on(
      table.status,
      table.createdAt,
      table.position,
    ),
    index('payouts_due')
      .on(table.partnerId, table.amount)
      .where(sql`status = 'due'`),
  ],
);
