import {pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {day, instant} from '../../db/columns';
import {invoices} from '../invoices/invoices.tables';
import {users} from '../users/users.tables';

/** Stands apart from the invoice, which never changes once approved. */
export const invoicePayments = pgTable('invoice_payments', {
  invoiceId: uuid()
    .primaryKey()
    .references(() => invoices.id),
  reference: text().notNull(),
  paidOn: day().notNull(),
  paidAt: instant().notNull(),
  paidBy: uuid()
    .notNull()
    .references(() => users.id),
});
