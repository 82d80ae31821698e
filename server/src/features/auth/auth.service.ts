import {
  addDays,
  AppError,
  found,
  startOfDay,
  type Profile,
  type SignInInput,
} from '@pumpsetu/domain';
import {and, eq, gte, lte, ne} from 'drizzle-orm';
import type {Database, Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import type {PublicContext} from '../../http/context';
import {readProfile, saveLanguage} from '../profile/profile.service';
import {users} from '../users/users.tables';
import {sessions} from './auth.tables';
import {verifyPasswordAttempt} from './passwordAttempts';
import type {Grant} from './refreshTokens';

// A farmer may open the app only when the pump fails.
const IDLE_DAYS_ALLOWED = 400;

export interface SignIn {
  grant: Grant;
  profile: Profile;
}

export type StoredUser = typeof users.$inferSelect;

export async function findUserByLoginId(
  db: Db,
  loginId: string,
): Promise<StoredUser | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.loginId, loginId));
  return user;
}

/** Locks the user row, so that a concurrent reset is either detected or waits for this transaction. */
export async function isPasswordUnchanged(
  db: Db,
  verifiedUser: StoredUser,
): Promise<boolean> {
  const {passwordHash} = await onlyRow(
    db
      .select()
      .from(users)
      .where(eq(users.id, verifiedUser.id))
      .for('no key update'),
  );
  return passwordHash === verifiedUser.passwordHash;
}

export async function signIn(
  context: PublicContext,
  database: Database,
  input: SignInInput & {knownDevice: boolean},
): Promise<SignIn> {
  const user = await findUserByLoginId(context.db, input.loginId);
  const isValid = await verifyPasswordAttempt(context, database, {
    ...input,
    passwordHash: user?.passwordHash,
  });
  if (!isValid || !user) {
    throw new AppError('invalid_login');
  }
  if (!user.active) {
    throw new AppError('account_disabled');
  }
  return database.transaction(async db => {
    if (!(await isPasswordUnchanged(db, user))) {
      throw new AppError('invalid_login');
    }
    if (input.language) {
      await saveLanguage(db, user.id, input.language);
    }
    const session = await onlyRow(
      db
        .insert(sessions)
        .values({userId: user.id, refreshedAt: context.now})
        .returning(),
    );
    return {
      grant: {sessionId: session.id, generation: 1},
      profile: await readProfile(db, user.id),
    };
  });
}

/** A token works until its successor is used. Used after that it was copied, and the sign-in ends. */
export async function refreshSignIn(
  {db, now, today}: PublicContext,
  {sessionId, generation}: Grant,
): Promise<SignIn> {
  const [session] = await db
    .update(sessions)
    .set({usedGeneration: generation, refreshedAt: now})
    .where(
      and(
        eq(sessions.id, sessionId),
        lte(sessions.usedGeneration, generation),
        gte(
          sessions.refreshedAt,
          startOfDay(addDays(today, -IDLE_DAYS_ALLOWED)),
        ),
      ),
    )
    .returning();
  if (!session) {
    await endSignIn(db, sessionId);
  }
  const profile = await readProfile(db, found(session, 'not_signed_in').userId);
  if (!profile.active) {
    throw new AppError('account_disabled');
  }
  return {grant: {sessionId, generation: generation + 1}, profile};
}

export async function endSignIn(db: Db, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function endSignInsOf(
  db: Db,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
      ),
    );
}
