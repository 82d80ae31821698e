import {index, integer, pgTable, uuid} from 'drizzle-orm/pg-core';
import {id, instant} from '../../db/columns';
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
