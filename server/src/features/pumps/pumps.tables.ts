import {PUMP_EVENTS, SERIAL_STATUSES} from '@pumpsetu/domain';
import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {day, instant, position} from '../../db/columns';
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
    dealerId: uuid().references(() => users.id),
    soldBy: uuid().references(() => users.id),
    /** The owner, while a warranty that is not void names one. */
    customerId: uuid().references(() => users.id),
    saleDate: day(),
    mfgDate: day().notNull(),
  },
  table => [
    index('serials_by_dealer').on(table.dealerId, table.status, table.serial),
    index('serials_by_customer').on(table.customerId),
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
    /** The sale, warranty or contract that it is about. */
    recordId: uuid(),
    reason: text(),
    details: jsonb().$type<Record<string, string>>(),
    at: instant().notNull(),
  },
  table => [index('pump_events_by_serial').on(table.serial, table.position)],
);
