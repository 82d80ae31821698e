import {fieldError, type PasswordChange} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {users} from '../users/users.tables';
import {endSignInsOf} from './auth.service';
import {hashPassword, passwordMatches} from './passwords';

export async function changePassword(
  {db, user}: Context,
  {currentPassword, newPassword}: PasswordChange,
): Promise<void> {
  const stored = await onlyRow(
    db.select().from(users).where(eq(users.id, user.id)),
  );
  if (!(await passwordMatches(currentPassword, stored.passwordHash))) {
    throw fieldError('currentPassword', 'wrong_password');
  }
  await db
    .update(users)
    .set({passwordHash: await hashPassword(newPassword), passwordIssued: false})
    .where(eq(users.id, user.id));
  await endSignInsOf(db, user.id, user.sessionId);
}
