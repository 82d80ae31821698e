import type {NoticeKind} from '@pumpsetu/domain';
import type {Context} from '../../http/context';
import {notices} from './inbox.tables';

interface NewNotice {
  kind: NoticeKind;
  /** What the sentence names, in no language: C-10482, a serial, ₹200, a count. */
  label: string;
  /** The id or serial of the record that the entry opens. */
  targetId?: string;
}

/** Puts an entry in each user's inbox, except the inbox of whoever acted. */
export async function notify(
  {db, user, now}: Context,
  userIds: (string | null | undefined)[],
  notice: NewNotice,
): Promise<void> {
  const rows = [...new Set(userIds)].flatMap(userId =>
    userId && userId !== user.id ? [{...notice, userId, createdAt: now}] : [],
  );
  if (rows.length > 0) {
    await db.insert(notices).values(rows);
  }
}
