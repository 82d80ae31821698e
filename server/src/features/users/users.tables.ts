import {LANGUAGES, ROLES} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {id, instant} from '../../db/columns';
import {defineSearchIndex} from '../../db/textSearch';
import {branches} from '../branches/branches.tables';

export const users = pgTable(
  'users',
  {
    id: id(),
    /** Lower case. Null for a customer whom a dealer entered, until head office issues one. */
    loginId: text(),
    passwordHash: text(),
    passwordIssued: boolean().notNull().default(true),
    name: text().notNull(),
    mobile: text().notNull(),
    role: text({enum: ROLES}).notNull(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    language: text({enum: LANGUAGES}).notNull().default('en'),
    active: boolean().notNull().default(true),
    email: text(),
    gstin: text(),
    address: text(),
    dealerId: uuid().references((): AnyPgColumn => users.id),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex('users_one_per_login').on(table.loginId),
    uniqueIndex('users_one_customer_per_mobile')
      .on(table.mobile)
      .where(sql`role = 'customer'`),
    index('users_by_mobile').on(table.mobile),
    index('users_by_role').on(table.role, table.name, table.id),
    index('users_by_name').on(table.name, table.id),
    index('users_by_branch').on(table.branchId, table.name, table.id),
    index('users_deactivated')
      .on(table.name, table.id)
      .where(sql`not active`),
    defineSearchIndex('users_search', table.name, table.loginId, table.mobile),
  ],
);
