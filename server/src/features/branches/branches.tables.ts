import {sql} from 'drizzle-orm';
import {pgTable, text, uniqueIndex} from 'drizzle-orm/pg-core';
import {id} from '../../db/columns';

export const branches = pgTable(
  'branches',
  {
    id: id(),
    name: text().notNull(),
    phone: text().notNull(),
    address: text().notNull(),
  },
  table => [uniqueIndex('branches_one_per_name').on(sql`lower(${table.name})`)],
);
