import {NEWS_TYPES, ROLES, type NewsText} from '@pumpsetu/domain';
import {boolean, index, jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import {id, instant, position} from '../../db/columns';

export const newsPosts = pgTable(
  'news_posts',
  {
    id: id(),
    position: position(),
    type: text({enum: NEWS_TYPES}).notNull(),
    title: jsonb().$type<NewsText>().notNull(),
    body: jsonb().$type<NewsText>().notNull(),
    pinned: boolean().notNull().default(false),
    roles: text({enum: ROLES}).array().notNull(),
    publishedAt: instant().notNull(),
    withdrawn: boolean().notNull().default(false),
  },
  table => [
    index('news_posts_in_feed_order').on(
      table.pinned,
      table.publishedAt,
      table.position,
    ),
  ],
);
