import {
  AppError,
  can,
  found,
  getNewsStatus,
  ROLES,
  type NewsInput,
  type NewsPost,
  type NewsQuery,
  type Page,
} from '@pumpsetu/domain';
import {
  and,
  arrayContains,
  desc,
  eq,
  lte,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import {eqIfGiven, matchesWords, onlyRow, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {recordChange} from '../audit/recordChange';
import {newsPosts} from './news.tables';

const titles = sql`concat_ws(' ', ${newsPosts.title}->>'en', ${newsPosts.title}->>'hi', ${newsPosts.title}->>'gu')`;

function isPublished({now}: Context): SQL | undefined {
  return and(not(newsPosts.withdrawn), lte(newsPosts.publishedAt, now));
}

function toNewsPost(
  row: typeof newsPosts.$inferSelect,
  {now}: Context,
): NewsPost {
  return {...row, status: getNewsStatus(row, now)};
}

/** Head office writes the posts, so it reads those for every role. */
export async function listPosts(
  context: Context,
  query: NewsQuery,
): Promise<Page<NewsPost>> {
  const {role} = context.user;
  const isEditor = can(role, 'administer');
  const page = await readPage(
    context.db
      .select()
      .from(newsPosts)
      .where(
        and(
          isEditor ? undefined : arrayContains(newsPosts.roles, [role]),
          isEditor && query.all ? undefined : isPublished(context),
          eqIfGiven(newsPosts.type, query.type),
          matchesWords(query.q, [titles]),
        ),
      )
      .orderBy(
        desc(newsPosts.pinned),
        desc(newsPosts.publishedAt),
        desc(newsPosts.position),
      ),
    query,
  );
  return {...page, items: page.items.map(row => toNewsPost(row, context))};
}

export async function readPost(
  context: Context,
  id: string,
): Promise<NewsPost> {
  const {role} = context.user;
  const isEditor = can(role, 'administer');
  const [row] = await context.db
    .select()
    .from(newsPosts)
    .where(
      and(eq(newsPosts.id, id), isEditor ? undefined : isPublished(context)),
    );
  const post = found(row);
  if (!isEditor && !post.roles.includes(role)) {
    throw new AppError('not_allowed');
  }
  return toNewsPost(post, context);
}

export async function createPost(
  context: Context,
  {roles = [...ROLES], publishedAt, ...input}: NewsInput,
): Promise<NewsPost> {
  const post = await onlyRow(
    context.db
      .insert(newsPosts)
      .values({...input, roles, publishedAt: publishedAt ?? context.now})
      .returning(),
  );
  await recordChange(context, {
    subject: 'news',
    label: post.title.en,
    after: {...input, roles},
  });
  return toNewsPost(post, context);
}

export async function updatePost(
  context: Context,
  id: string,
  changes: Partial<NewsInput>,
): Promise<NewsPost> {
  const before = await readPost(context, id);
  const post = await onlyRow(
    context.db
      .update(newsPosts)
      .set({...changes, id})
      .where(eq(newsPosts.id, id))
      .returning(),
  );
  await recordChange(context, {
    subject: 'news',
    label: post.title.en,
    before,
    after: post,
  });
  return toNewsPost(post, context);
}
