import {
  found,
  type Notice,
  type Page,
  type PageRequest,
} from '@pumpsetu/domain';
import {and, desc, eq, isNull, sql, type SQL} from 'drizzle-orm';
import {readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {notices} from './inbox.tables';

function buildUnreadFilter(userId: string): SQL | undefined {
  return and(eq(notices.userId, userId), isNull(notices.readAt));
}

export async function countUnreadNotices({db, user}: Context): Promise<number> {
  return db.$count(notices, buildUnreadFilter(user.id));
}

export async function listNotices(
  context: Context,
  query: PageRequest,
): Promise<Page<Notice> & {unread: number}> {
  const {db, user} = context;
  const [page, unread] = await Promise.all([
    readPage(
      db
        .select()
        .from(notices)
        .where(eq(notices.userId, user.id))
        .orderBy(desc(notices.position)),
      query,
    ),
    countUnreadNotices(context),
  ]);
  return {...page, unread};
}

export async function markRead(
  {db, user, now}: Context,
  id: string,
): Promise<Notice> {
  const [notice] = await db
    .update(notices)
    .set({readAt: sql`coalesce(${notices.readAt}, ${now})`})
    .where(and(eq(notices.id, id), eq(notices.userId, user.id)))
    .returning();
  return found(notice);
}

export async function markAllRead({db, user, now}: Context): Promise<void> {
  await db.update(notices).set({readAt: now}).where(buildUnreadFilter(user.id));
}
