import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {day, id, instant} from '../../db/columns';
import {users} from '../users/users.tables';

/** One row per sign-in. Deleting it ends that sign-in at once. */
export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The newest refresh token that has been used, counted from 1. */
    usedGeneration: integer().notNull().default(0),
    refreshedAt: instant().notNull(),
  },
  table => [index('sessions_by_user').on(table.userId)],
);

/** Consecutive failed password attempts per login ID, including unknown IDs. */
export const passwordFailures = pgTable(
  'password_failures',
  {
    loginIdHash: text().notNull(),
    /** True for the counter of clients that present the device cookie. */
    knownDevice: boolean().notNull(),
    failureCount: integer().notNull(),
    lastFailedAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.loginIdHash, table.knownDevice]}),
    index('password_failures_by_age').on(table.lastFailedAt),
  ],
);

/** The latest "Forgot password" code for one login ID. */
export const resetCodes = pgTable(
  'reset_codes',
  {
    loginIdHash: text().primaryKey(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    sentAt: instant().notNull(),
    dailySentCount: integer().notNull(),
  },
  table => [index('reset_codes_by_age').on(table.sentAt)],
);

/** The serials counted towards a user's DAILY_SERIAL_QUOTA on `day`. */
export const serialLookups = pgTable('serial_lookups', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  day: day().notNull(),
  serials: text().array().notNull(),
});
