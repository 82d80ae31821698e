import {JOB_STATUSES, PAYERS} from '@pumpsetu/domain';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {id, instant, rupees} from '../../db/columns';
import {parts} from '../catalog/catalog.tables';
import {complaints} from '../complaints/complaints.tables';
import {users} from '../users/users.tables';

export const jobCards = pgTable('job_cards', {
  id: id(),
  complaintId: uuid()
    .notNull()
    .unique('job_cards_one_per_complaint')
    .references(() => complaints.id),
  ssId: uuid()
    .notNull()
    .references(() => users.id),
  notes: text().notNull(),
  photoUrls: jsonb().$type<string[]>().notNull().default([]),
  labour: rupees().notNull(),
  total: rupees().notNull(),
  status: text({enum: JOB_STATUSES}).notNull().default('draft'),
  revision: integer().notNull().default(1),
  payer: text({enum: PAYERS}).notNull(),
  hoRemark: text(),
  createdAt: instant().notNull(),
  submittedAt: instant(),
  decidedAt: instant(),
});

export type StoredJobCard = typeof jobCards.$inferSelect;

export const jobLines = pgTable(
  'job_lines',
  {
    jobCardId: uuid()
      .notNull()
      .references(() => jobCards.id),
    lineNo: smallint().notNull(),
    /** Null, like its code and list price, on a line of free text. */
    partId: uuid().references(() => parts.id),
    partCode: text(),
    listPrice: rupees(),
    description: text().notNull(),
    qty: integer().notNull(),
    rate: rupees().notNull(),
    chargeable: boolean().notNull(),
  },
  table => [
    primaryKey({columns: [table.jobCardId, table.lineNo]}),
    index('job_lines_by_part').on(table.partId),
  ],
);
