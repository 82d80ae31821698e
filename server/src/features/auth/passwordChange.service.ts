import {fieldError, found, type PasswordChange} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import type {Database, Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {users} from '../users/users.tables';
import {endSignInsOf, isPasswordUnchanged} from './auth.service';
import {hashPassword} from './passwords';
import {clearPasswordFailures, verifyPasswordAttempt} from './passwordAttempts';

interface NewPassword {
  passwordHash: string;
  /** Chosen by head office, so Home suggests changing it. */
  passwordIssued: boolean;
  currentSessionId?: string;
}

/** Stores the password, revokes every session except `currentSessionId` and clears any lockout. */
export async function replacePassword(
  db: Db,
  userId: string,
  {currentSessionId, ...password}: NewPassword,
): Promise<void> {
  const {loginId} = await onlyRow(
    db.update(users).set(password).where(eq(users.id, userId)).returning(),
  );
  await endSignInsOf(db, userId, currentSessionId);
  await clearPasswordFailures(db, found(loginId));
}

export async function changePassword(
  context: Context,
  database: Database,
  {currentPassword, newPassword}: PasswordChange,
): Promise<void> {
  const {id, sessionId} = context.user;
  const stored = await onlyRow(
    context.db.select().from(users).where(eq(users.id, id)),
  );
  const isValid = await verifyPasswordAttempt(context, database, {
    loginId: found(stored.loginId),
    knownDevice: true,
    password: currentPassword,
    passwordHash: stored.passwordHash,
  });
  if (!isValid) {
    throw fieldError('currentPassword', 'wrong_password');
  }
  const passwordHash = await hashPassword(newPassword);
  await database.transaction(async db => {
    if (!(await isPasswordUnchanged(db, stored))) {
      throw fieldError('currentPassword', 'wrong_password');
    }
    await replacePassword(db, id, {
      passwordHash,
      passwordIssued: false,
      currentSessionId: sessionId,
    });
  });
}
