import {
  AppError,
  found,
  type Flag,
  type FlagClearing,
  type Page,
  type PageRequest,
} from '@pumpsetu/domain';
import {and, eq, getTableColumns, isNull, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {matchesWords, readPage, type Pageable} from '../../db/queries';
import type {Context} from '../../http/context';
import {users} from '../users/users.tables';
import {flags} from './flags.tables';

const isOpen = isNull(flags.clearedAt);

function selectFlags(
  db: Db,
  where: SQL | undefined,
): Pageable<Flag> & PromiseLike<Flag[]> {
  return db
    .select({
      ...getTableColumns(flags),
      enteredByName: users.name,
      enteredByRole: users.role,
      enteredByMobile: users.mobile,
    })
    .from(flags)
    .innerJoin(users, eq(users.id, flags.enteredBy))
    .where(where)
    .orderBy(flags.createdAt, flags.id);
}

export function listFlags(
  {db}: Context,
  query: PageRequest & {q: string},
): Promise<Page<Flag>> {
  const matches = matchesWords(query.q, [
    flags.serial,
    users.name,
    users.mobile,
  ]);
  return readPage(selectFlags(db, and(isOpen, matches)), query);
}

/** The pump's flags that nobody has cleared, oldest first. */
export async function flagsOfPump(db: Db, serial: string): Promise<Flag[]> {
  return selectFlags(db, and(isOpen, eq(flags.serial, serial)));
}

async function clearWhere(
  {db, user, now}: Context,
  which: SQL,
  note: FlagClearing['note'],
): Promise<boolean> {
  const {rowCount} = await db
    .update(flags)
    .set({clearedBy: user.id, clearedAt: now, note})
    .where(and(isOpen, which));
  return Boolean(rowCount);
}

export async function clearFlag(
  context: Context,
  id: string,
  {note}: FlagClearing,
): Promise<Flag> {
  const wasOpen = await clearWhere(context, eq(flags.id, id), note);
  const [flag] = await selectFlags(context.db, eq(flags.id, id));
  if (flag && !wasOpen) {
    throw new AppError('flag_already_cleared');
  }
  return found(flag);
}

/** A reversed sale or a void warranty leaves nothing to check. */
export async function clearFlagsOfRecord(
  context: Context,
  recordId: string,
  reason: string,
): Promise<void> {
  await clearWhere(context, eq(flags.recordId, recordId), reason);
}
