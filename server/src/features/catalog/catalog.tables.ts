import {DEFAULT_WARRANTY_MONTHS} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {rupees} from '../../db/columns';

export const catalogIds = pgSequence('catalog_ids');

// Every phone downloads every id. Random ones would add 230 KB that no compression removes.
const countedId = sql`('ca7a1090-0000-8000-8000-' || lpad(to_hex(nextval('catalog_ids')), 12, '0'))::uuid`;

/** One row. Triggers give it a new stamp with every write to the three tables below. */
export const catalogState = pgTable('catalog_state', {
  stamp: uuid().primaryKey().defaultRandom(),
});

export const models = pgTable('models', {
  id: uuid().primaryKey().default(countedId),
  code: text().notNull().unique('models_one_per_code'),
  name: text().notNull(),
  hp: numeric({precision: 6, scale: 2, mode: 'number'}).notNull(),
  stage: integer().notNull(),
  phase: integer().$type<1 | 3>().notNull(),
  category: text().notNull(),
  warrantyMonths: integer().notNull().default(DEFAULT_WARRANTY_MONTHS),
  specs: jsonb().$type<Record<string, string>>().notNull().default({}),
  imageUrl: text(),
});

export const parts = pgTable('parts', {
  id: uuid().primaryKey().default(countedId),
  code: text().notNull().unique('parts_one_per_code'),
  name: text().notNull(),
  price: rupees().notNull(),
  hsn: text(),
  active: boolean().notNull().default(true),
});

export const partFits = pgTable(
  'part_fits',
  {
    partId: uuid()
      .notNull()
      .references(() => parts.id),
    modelId: uuid()
      .notNull()
      .references(() => models.id),
  },
  table => [
    primaryKey({columns: [table.partId, table.modelId]}),
    index('part_fits_by_model').on(table.modelId),
  ],
);
