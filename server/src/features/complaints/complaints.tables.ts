import {
  COMPLAINT_STATUSES,
  COMPLAINT_STEPS,
  COVER_SOURCES,
  FAULT_CATEGORIES,
} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {day, id, instant, position} from '../../db/columns';
import {defineSearchIndex} from '../../db/textSearch';
import {branches} from '../branches/branches.tables';
import {models} from '../catalog/catalog.tables';
import {serials} from '../pumps/pumps.tables';
import {users} from '../users/users.tables';

/** The pump's model, people, branch and cover are snapshots taken when it was raised. */
export const complaints = pgTable(
  'complaints',
  {
    id: id(),
    number: integer()
      .generatedByDefaultAsIdentity({startWith: 10_001})
      .unique('complaints_one_per_number'),
    serial: text()
      .notNull()
      .references(() => serials.serial),
    modelId: uuid()
      .notNull()
      .references(() => models.id),
    mfgDate: day().notNull(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    raisedBy: uuid()
      .notNull()
      .references(() => users.id),
    ownerId: uuid().references(() => users.id),
    /** The selling dealer. */
    dealerId: uuid().references(() => users.id),
    customerName: text(),
    category: text({enum: FAULT_CATEGORIES}).notNull(),
    description: text().notNull(),
    photoUrls: jsonb().$type<string[]>().notNull().default([]),
    contact: text().notNull(),
    address: text(),
    /** `address` was copied from the warranty, so it is hidden from a raiser unrelated to the pump. */
    addressFromWarranty: boolean().notNull().default(false),
    inWarranty: boolean().notNull(),
    coveredBy: text({enum: COVER_SOURCES}),
    coveredUntil: day(),
    status: text({enum: COMPLAINT_STATUSES}).notNull().default('open'),
    /** Head office rejected the estimate or invoice, and waits for a new one. */
    needsRevision: boolean().notNull().default(false),
    ssId: uuid().references(() => users.id),
    rating: smallint(),
    /** When it was written, which is before `createdAt` if it was queued offline. */
    raisedAt: instant().notNull(),
    createdAt: instant().notNull(),
    /** The time of its last step. */
    updatedAt: instant().notNull(),
    inspectionDueAt: instant(),
    inspectedAt: instant(),
    closingDueAt: instant().notNull(),
    closedAt: instant(),
    /** Null once closed or cancelled; in the past while overdue. */
    dueAt: instant().generatedAlwaysAs(
      sql`case when status in ('closed', 'cancelled') then null when inspected_at is null then least(inspection_due_at, closing_due_at) else closing_due_at end`,
    ),
  },
  table => [
    // The last two columns let the list skip non-matching rows inside the index.
    index('complaints_by_time').on(
      table.createdAt,
      table.number,
      table.mfgDate,
      table.dueAt,
    ),
    index('complaints_by_station').on(
      table.ssId,
      table.createdAt,
      table.number,
    ),
    index('complaints_by_status').on(table.status, table.createdAt),
    index('complaints_by_branch').on(table.branchId, table.createdAt),
    index('complaints_by_model').on(table.modelId, table.createdAt),
    index('complaints_by_raiser').on(table.raisedBy),
    index('complaints_by_owner').on(table.ownerId),
    index('complaints_by_dealer').on(table.dealerId),
    index('complaints_by_serial').on(table.serial),
    index('complaints_by_contact').on(table.contact),
    index('complaints_by_manufacture').on(table.mfgDate),
    index('complaints_by_closing').on(table.closedAt),
    index('complaints_unfinished_by_station')
      .on(table.ssId, table.dueAt)
      .where(sql`due_at is not null`),
    index('complaints_unfinished_by_status')
      .on(table.status, table.needsRevision, table.updatedAt, table.number)
      .where(sql`due_at is not null`),
    defineSearchIndex(
      'complaints_search',
      table.serial,
      table.contact,
      table.customerName,
    ),
  ],
);

export type StoredComplaint = typeof complaints.$inferSelect;

/** Append-only, by a trigger in the `guards` migration. */
export const complaintEvents = pgTable(
  'complaint_events',
  {
    position: position().primaryKey(),
    complaintId: uuid()
      .notNull()
      .references(() => complaints.id),
    step: text({enum: COMPLAINT_STEPS}).notNull(),
    status: text({enum: COMPLAINT_STATUSES}).notNull(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    /** The station that an assignment chose. */
    ssId: uuid().references(() => users.id),
    remark: text(),
    at: instant().notNull(),
  },
  table => [
    index('complaint_events_by_complaint').on(
      table.complaintId,
      table.position,
    ),
  ],
);
