import {
  SPARE_ORDER_STATUSES,
  type SpareOrderLine,
  type SpareOrderStep,
} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {index, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {id, instant} from '../../db/columns';
import {defineSearchIndex} from '../../db/textSearch';
import {complaints} from '../complaints/complaints.tables';
import {users} from '../users/users.tables';

/** The orders that head office has yet to decide or dispatch. */
export const spareOrderIsWaiting = sql`spare_orders.status in ('submitted', 'approved')`;

export const spareOrders = pgTable(
  'spare_orders',
  {
    id: id(),
    number: integer()
      .generatedByDefaultAsIdentity({startWith: 1001})
      .unique('spare_orders_one_per_number'),
    ssId: uuid()
      .notNull()
      .references(() => users.id),
    complaintId: uuid().references(() => complaints.id),
    lines: jsonb().$type<SpareOrderLine[]>().notNull(),
    /** The complaint number and each line's code and name, denormalized for `spare_orders_search`. */
    searchText: text().notNull().default(''),
    status: text({enum: SPARE_ORDER_STATUSES}).notNull(),
    timeline: jsonb().$type<(SpareOrderStep & {byId: string})[]>().notNull(),
    note: text(),
    remark: text(),
    docketNo: text(),
    carrier: text(),
    createdAt: instant().notNull(),
  },
  table => [
    index('spare_orders_by_station').on(table.ssId, table.number),
    index('spare_orders_by_status').on(table.status, table.number),
    index('spare_orders_by_complaint').on(table.complaintId),
    index('spare_orders_waiting').on(table.number).where(spareOrderIsWaiting),
    defineSearchIndex('spare_orders_search', table.searchText, table.docketNo),
  ],
);
