import {
  AppError,
  can,
  found,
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

function isOut({now}: Context): SQL | undefined {
  return and(not(newsPosts.withdrawn), lte(newsPosts.publishedAt, now));
}

/** Head office writes the posts, so it reads those for every role. */
export function listPosts(
  context: Context,
  query: NewsQuery,
): Promise<Page<NewsPost>> {
  const {role} = context.user;
  const editor = can(role, 'administer');
  return readPage(
    context.db
      .select()
      .from(newsPosts)
      .where(
        and(
          editor ? undefined : arrayContains(newsPosts.roles, [role]),
          editor && query.all ? undefined : isOut(context),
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
}

export async function readPost(
  context: Context,
  id: string,
): Promise<NewsPost> {
  const {role} = context.user;
  const editor = can(role, 'administer');
  const [row] = await context.db
    .select()
    .from(newsPosts)
    .where(and(eq(newsPosts.id, id), editor ? undefined : isOut(context)));
  const post = found(row);
  if (!editor && !post.roles.includes(role)) {
    throw new AppError('not_allowed');
  }
  return post;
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
  return post;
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
  return post;
}
