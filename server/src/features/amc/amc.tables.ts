import {PAYMENT_MODES} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {day, id, instant, percent, rupees} from '../../db/columns';
import {defineSearchIndex} from '../../db/textSearch';
import {serials} from '../pumps/pumps.tables';
import {users} from '../users/users.tables';

export const amcPlans = pgTable('amc_plans', {
  id: id(),
  name: text().notNull(),
  months: integer().notNull(),
  price: rupees().notNull(),
  payoutPct: percent().notNull(),
  active: boolean().notNull().default(true),
});

/** A constraint in the `guards` migration keeps live contracts from overlapping. */
export const amcContracts = pgTable(
  'amc_contracts',
  {
    id: id(),
    serial: text()
      .notNull()
      .references(() => serials.serial),
    planId: uuid()
      .notNull()
      .references(() => amcPlans.id),
    planName: text().notNull(),
    price: rupees().notNull(),
    payoutPct: percent().notNull(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    customerName: text().notNull(),
    customerMobile: text().notNull(),
    startDate: day().notNull(),
    endDate: day().notNull(),
    paymentMode: text({enum: PAYMENT_MODES}).notNull(),
    createdAt: instant().notNull(),
    cancelledAt: instant(),
    cancelReason: text(),
  },
  table => [
    index('amc_contracts_by_serial').on(table.serial, table.endDate),
    index('amc_contracts_by_seller').on(table.sellerId, table.createdAt),
    // Includes endDate, so that the expired filter skips active contracts without heap reads.
    index('amc_contracts_by_time').on(table.createdAt, table.id, table.endDate),
    index('amc_contracts_by_end').on(table.endDate),
    index('amc_contracts_cancelled')
      .on(table.createdAt)
      .where(sql`cancelled_at is not null`),
    defineSearchIndex(
      'amc_contracts_search',
      table.serial,
      table.customerName,
      table.customerMobile,
    ),
  ],
);
