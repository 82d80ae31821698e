import {FLAG_REASONS, FLAGGED_RECORDS} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {id, instant} from '../../db/columns';
import {serials} from '../pumps/pumps.tables';
import {users} from '../users/users.tables';

export const flags = pgTable(
  'flags',
  {
    id: id(),
    serial: text()
      .notNull()
      .references(() => serials.serial),
    recordKind: text({enum: FLAGGED_RECORDS}).notNull(),
    recordId: uuid().notNull(),
    reason: text({enum: FLAG_REASONS}).notNull(),
    enteredBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    clearedBy: uuid().references(() => users.id),
    clearedAt: instant(),
    note: text(),
  },
  table => [
    index('flags_by_serial').on(table.serial),
    index('flags_open_by_record')
      .on(table.recordId)
      .where(sql`cleared_at is null`),
    index('flags_open')
      .on(table.createdAt)
      .where(sql`cleared_at is null`),
  ],
);
