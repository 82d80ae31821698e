import {
  ADJUSTMENT_CAUSES,
  EARNING_ROLES,
  REDEMPTION_STATUSES,
  REWARD_EVENTS,
  REWARD_REASONS,
} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {day, id, instant, position} from '../../db/columns';
import {users} from '../users/users.tables';

export const rewardRules = pgTable(
  'reward_rules',
  {
    id: id(),
    event: text({enum: REWARD_EVENTS}).notNull(),
    role: text({enum: EARNING_ROLES}).notNull(),
    modelCategory: text(),
    points: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  table => [
    uniqueIndex('reward_rules_one_active')
      .on(table.event, table.role, sql`lower(coalesce(model_category, ''))`)
      .where(sql`active`),
  ],
);

export const rewardSchemes = pgTable(
  'reward_schemes',
  {
    id: id(),
    name: text().notNull(),
    event: text({enum: REWARD_EVENTS}).notNull(),
    role: text({enum: EARNING_ROLES}),
    modelCategory: text(),
    points: integer().notNull(),
    startDate: day().notNull(),
    endDate: day().notNull(),
    active: boolean().notNull().default(true),
  },
  table => [
    uniqueIndex('reward_schemes_one_per_name').on(sql`lower(${table.name})`),
    check('reward_schemes_dates_in_order', sql`start_date <= end_date`),
  ],
);

/** The ledger. A trigger in the `guards` migration keeps it append-only. */
export const rewardEntries = pgTable(
  'reward_entries',
  {
    position: position().primaryKey(),
    id: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    points: integer().notNull(),
    reason: text({enum: REWARD_REASONS}).notNull(),
    cause: text({enum: ADJUSTMENT_CAUSES}),
    refId: uuid().notNull(),
    schemeId: uuid().references(() => rewardSchemes.id),
    serial: text(),
    note: text(),
    /** Who at head office wrote an `adjust` entry. */
    adjustedBy: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  table => [
    // Holds the points too, so that a balance is summed from the index alone.
    index('reward_entries_by_user').on(
      table.userId,
      table.createdAt,
      table.position,
      table.points,
    ),
    index('reward_entries_by_time').on(table.createdAt, table.position),
    index('reward_entries_redeemed')
      .on(table.createdAt, table.position)
      .where(sql`cause = 'redemption'`),
    index('reward_entries_by_user_scheme')
      .on(table.userId, table.schemeId)
      .where(sql`scheme_id is not null`),
    index('reward_entries_by_record').on(table.refId),
    index('reward_entries_by_scheme')
      .on(table.schemeId, table.createdAt, table.position)
      .where(sql`scheme_id is not null`),
  ],
);

export const redemptions = pgTable(
  'redemptions',
  {
    id: id(),
    position: position(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    points: integer().notNull(),
    note: text(),
    status: text({enum: REDEMPTION_STATUSES}).notNull().default('open'),
    remark: text(),
    createdAt: instant().notNull(),
    decidedBy: uuid().references(() => users.id),
    decidedAt: instant(),
  },
  table => [
    index('redemptions_in_order').on(table.position),
    index('redemptions_by_user').on(table.userId, table.position),
    index('redemptions_by_status').on(table.status, table.position),
  ],
);
