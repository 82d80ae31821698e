import {ROLES} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {index, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {day, id, instant} from '../../db/columns';
import {defineSearchIndex} from '../../db/textSearch';
import {serials} from '../pumps/pumps.tables';
import {users} from '../users/users.tables';

export const sales = pgTable(
  'sales',
  {
    id: id(),
    serial: text()
      .notNull()
      .references(() => serials.serial),
    /** `modelId` and `mfgDate` are copied from the serial, so that the list's filters need no join. */
    modelId: uuid().notNull(),
    mfgDate: day().notNull(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    sellerRole: text({enum: ROLES}).notNull(),
    /** The mechanic who helped a dealer, or who made the sale. */
    mechanicId: uuid().references(() => users.id),
    customerName: text().notNull(),
    customerMobile: text().notNull(),
    saleDate: day().notNull(),
    invoiceNo: text().notNull(),
    createdAt: instant().notNull(),
    reversedAt: instant(),
  },
  table => [
    uniqueIndex('sales_one_live_per_serial')
      .on(table.serial)
      .where(sql`reversed_at is null`),
    index('sales_by_serial').on(table.serial),
    index('sales_by_date').on(table.saleDate, table.createdAt, table.mfgDate),
    index('sales_by_model').on(table.modelId, table.saleDate, table.mfgDate),
    index('sales_by_seller').on(table.sellerId, table.saleDate),
    index('sales_by_mechanic')
      .on(table.mechanicId, table.saleDate)
      .where(sql`mechanic_id is not null`),
    index('sales_by_buyer_mobile').on(table.customerMobile),
    defineSearchIndex(
      'sales_search',
      table.customerName,
      table.invoiceNo,
      table.serial,
    ),
  ],
);
