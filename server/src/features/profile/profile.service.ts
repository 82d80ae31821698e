import {found, type Language, type Profile} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import {branches} from '../branches/branches.tables';
import {users} from '../users/users.tables';

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  const {user, branch} = await onlyRow(
    db
      .select({user: users, branch: branches})
      .from(users)
      .innerJoin(branches, eq(branches.id, users.branchId))
      .where(eq(users.id, userId)),
  );
  return {...user, loginId: found(user.loginId), branch};
}

export async function saveLanguage(
  db: Db,
  userId: string,
  language: Language,
): Promise<void> {
  await db.update(users).set({language}).where(eq(users.id, userId));
}
