import {json, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    reply: json().notNull(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.key]})],
);
