import type {CompanySettings} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {boolean, check, jsonb, pgTable} from 'drizzle-orm/pg-core';

export const settings = pgTable(
  'settings',
  {
    only: boolean('only_row').primaryKey().default(true),
    /** Only what head office has set; the rest are the domain's defaults. */
    company: jsonb().$type<Partial<CompanySettings>>().notNull().default({}),
    holdsTestLogins: boolean().notNull().default(false),
  },
  table => [check('settings_one_row', sql`${table.only}`)],
);
