import type {NoticeKind} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {id, instant, position} from '../../db/columns';
import {users} from '../users/users.tables';

export const notices = pgTable(
  'notices',
  {
    id: id(),
    position: position(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<NoticeKind>().notNull(),
    label: text().notNull(),
    targetId: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  table => [
    index('notices_by_user').on(table.userId, table.position),
    index('notices_unread')
      .on(table.userId)
      .where(sql`read_at is null`),
  ],
);
