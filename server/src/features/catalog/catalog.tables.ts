import {
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {id, rupees} from '../../db/columns';

export const models = pgTable('models', {
  id: id(),
  code: text().notNull().unique('models_one_per_code'),
  name: text().notNull(),
  hp: numeric({precision: 6, scale: 2, mode: 'number'}).notNull(),
  stage: integer().notNull(),
  phase: integer().$type<1 | 3>().notNull(),
  category: text().notNull(),
  warrantyMonths: integer().notNull().default(12),
  specs: jsonb().$type<Record<string, string>>().notNull().default({}),
  imageUrl: text(),
});

export const parts = pgTable('parts', {
  id: id(),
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
