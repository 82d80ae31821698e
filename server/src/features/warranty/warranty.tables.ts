import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {day, id, instant} from '../../db/columns';
import {defineSearchIndex} from '../../db/textSearch';
import {serials} from '../pumps/pumps.tables';
import {users} from '../users/users.tables';

export const warranties = pgTable(
  'warranties',
  {
    id: id(),
    serial: text()
      .notNull()
      .references(() => serials.serial),
    customerId: uuid()
      .notNull()
      .references(() => users.id),
    registeredBy: uuid()
      .notNull()
      .references(() => users.id),
    startDate: day().notNull(),
    endDate: day().notNull(),
    months: integer().notNull(),
    billPhotoUrl: text(),
    location: text().notNull(),
    createdAt: instant().notNull(),
    voidedAt: instant(),
    /**
     * A transfer or replacement voids one row and adds another, so that a row
     * holds one owner's details. Points and flags stay with this first row.
     */
    originId: uuid(),
  },
  table => [
    uniqueIndex('warranties_one_live_per_serial')
      .on(table.serial)
      .where(sql`voided_at is null`),
    index('warranties_by_serial').on(table.serial),
    index('warranties_by_start').on(
      table.startDate,
      table.createdAt,
      table.endDate,
    ),
    index('warranties_by_customer').on(table.customerId, table.createdAt),
    index('warranties_by_registrar').on(table.registeredBy, table.createdAt),
    index('warranties_void')
      .on(table.startDate, table.createdAt)
      .where(sql`voided_at is not null`),
    defineSearchIndex('warranties_search', table.serial),
  ],
);
