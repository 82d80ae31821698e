import {
  INVOICE_STATUSES,
  PAYERS,
  type InvoiceLine,
  type InvoiceParty,
} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {id, instant, rupees} from '../../db/columns';
import {defineSearchIndex} from '../../db/textSearch';
import {branches} from '../branches/branches.tables';
import {complaints} from '../complaints/complaints.tables';
import {jobCards} from '../jobs/jobs.tables';
import {users} from '../users/users.tables';

// Half of a rate with two decimals has three.
const TAX_RATE = {precision: 6, scale: 3, mode: 'number'} as const;

/** Holds all that the printed invoice shows. A trigger keeps an approved one from changing. */
export const invoices = pgTable(
  'invoices',
  {
    id: id(),
    jobCardId: uuid()
      .notNull()
      .unique('invoices_one_per_job')
      .references(() => jobCards.id),
    complaintId: uuid()
      .notNull()
      .references(() => complaints.id),
    ssId: uuid()
      .notNull()
      .references(() => users.id),
    /** The complaint's branch. */
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    status: text({enum: INVOICE_STATUSES}).notNull().default('draft'),
    revision: integer().notNull().default(1),
    payer: text({enum: PAYERS}).notNull(),
    seller: jsonb().$type<InvoiceParty>().notNull(),
    buyer: jsonb().$type<InvoiceParty>().notNull(),
    placeOfSupply: text(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    estimateTotal: rupees().notNull(),
    discount: rupees().notNull(),
    amount: rupees().notNull(),
    cgstRate: numeric(TAX_RATE).notNull(),
    sgstRate: numeric(TAX_RATE).notNull(),
    igstRate: numeric(TAX_RATE).notNull(),
    cgst: rupees().notNull(),
    sgst: rupees().notNull(),
    igst: rupees().notNull(),
    tax: rupees().notNull(),
    total: rupees().notNull(),
    hoRemark: text(),
    number: text().unique('invoices_one_per_number'),
    financialYear: integer(),
    sequence: integer(),
    approvedBy: uuid().references(() => users.id),
    createdAt: instant().notNull(),
    issuedAt: instant(),
    /** What lists sort and filter by. */
    datedAt: instant()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(issued_at, created_at)`),
  },
  table => [
    check('invoices_within_estimate', sql`amount between 0 and estimate_total`),
    uniqueIndex('invoices_series').on(
      table.ssId,
      table.financialYear,
      table.sequence,
    ),
    index('invoices_by_complaint').on(table.complaintId),
    index('invoices_by_date').on(table.datedAt),
    index('invoices_by_station').on(table.ssId, table.datedAt),
    index('invoices_by_status').on(table.status, table.datedAt),
    index('invoices_by_branch').on(table.branchId, table.datedAt),
    // Holds `id` and `total`, so that a station's statement is summed from the index alone.
    index('invoices_payable')
      .on(table.ssId, table.datedAt, table.id, table.total)
      .where(sql`status = 'approved' and payer = 'ho'`),
    defineSearchIndex('invoices_search', table.number),
  ],
);

export type StoredInvoice = typeof invoices.$inferSelect;

/** The 1 of S001, given to a station with its first approved invoice. */
export const stationNumbers = pgTable('station_numbers', {
  ssId: uuid()
    .primaryKey()
    .references(() => users.id),
  number: integer().generatedByDefaultAsIdentity().unique(),
});
