import {
  PUMP_EVENTS,
  SERIAL_STATUSES,
  WHEREABOUTS,
  type PumpHistoryEntry,
} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {day, instant, position} from '../../db/columns';
import {defineSearchIndex} from '../../db/textSearch';
import {models} from '../catalog/catalog.tables';
import {users} from '../users/users.tables';

export const serials = pgTable(
  'serials',
  {
    serial: text().primaryKey(),
    modelId: uuid()
      .notNull()
      .references(() => models.id),
    /** `in_stock` with a dealer means dispatched, and not yet received. */
    status: text({enum: SERIAL_STATUSES}).notNull().default('in_stock'),
    /** Who holds the pump and, once it is sold, its selling dealer. */
    dealerId: uuid().references(() => users.id),
    soldBy: uuid().references(() => users.id),
    /** The owner, while a warranty that is not void names one. */
    customerId: uuid().references(() => users.id),
    saleDate: day(),
    mfgDate: day().notNull(),
    /** Where it was when it left stock, so that a correction can put it back. */
    leftFrom: text({enum: WHEREABOUTS}),
    replacedBy: text(),
    replacementFor: text(),
  },
  table => [
    index('serials_by_dealer').on(table.dealerId, table.status, table.serial),
    index('serials_by_customer')
      .on(table.customerId)
      .where(sql`customer_id is not null`),
    index('serials_by_status').on(table.status, table.serial),
    index('serials_by_model').on(table.modelId, table.serial),
    index('serials_dispatched')
      .on(table.serial)
      .where(sql`status = 'in_stock' and dealer_id is not null`),
    // Covers the reports that count sold pumps.
    index('serials_sold')
      .on(table.mfgDate, table.modelId, table.saleDate, table.soldBy)
      .where(sql`sale_date is not null and replacement_for is null`),
    index('serials_sold_by_others')
      .on(table.dealerId)
      .where(sql`sold_by <> dealer_id`),
    defineSearchIndex('serials_search', table.serial),
  ],
);

export const pumpEvents = pgTable(
  'pump_events',
  {
    position: position().primaryKey(),
    serial: text()
      .notNull()
      .references(() => serials.serial),
    kind: text({enum: PUMP_EVENTS}).notNull(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    /** The sale, warranty, contract or dealer that it is about. */
    recordId: uuid(),
    reason: text(),
    details: jsonb().$type<Record<string, string>>(),
    changes: jsonb().$type<PumpHistoryEntry['changes']>(),
    at: instant().notNull(),
  },
  table => [index('pump_events_by_serial').on(table.serial, table.position)],
);
