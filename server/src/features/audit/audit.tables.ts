import {AUDIT_SUBJECTS, type FieldChange} from '@pumpsetu/domain';
import {boolean, index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant, position} from '../../db/columns';
import {defineSearchIndex} from '../../db/textSearch';
import {users} from '../users/users.tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    position: position().primaryKey(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    subject: text({enum: AUDIT_SUBJECTS}).notNull(),
    label: text().notNull(),
    created: boolean().notNull(),
    changes: jsonb().$type<FieldChange[]>().notNull(),
    at: instant().notNull(),
  },
  table => [
    index('audit_entries_by_subject').on(table.subject, table.position),
    defineSearchIndex('audit_entries_search', table.label),
  ],
);
