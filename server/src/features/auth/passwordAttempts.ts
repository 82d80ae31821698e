import {
  addDays,
  AppError,
  getRemainingLockoutSeconds,
  startOfDay,
  type Instant,
} from '@pumpsetu/domain';
import {and, eq, lt} from 'drizzle-orm';
import type {Database, Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import type {PublicContext} from '../../http/context';
import {passwordFailures} from './auth.tables';
import {hashLoginId} from './digests';
import {passwordMatches} from './passwords';

interface PasswordAttempt {
  loginId: string;
  knownDevice: boolean;
  password: string;
  passwordHash: string | null | undefined;
}

type FailureCounter = typeof passwordFailures.$inferSelect;

function assertNotLockedOut(
  {failureCount, lastFailedAt}: FailureCounter,
  now: Instant,
): void {
  const retryAfter = getRemainingLockoutSeconds(
    failureCount,
    lastFailedAt,
    now,
  );
  if (retryAfter > 0) {
    throw new AppError('sign_in_throttled', {
      retryAfter,
      minutes: Math.ceil(retryAfter / 60),
    });
  }
}

/**
 * Verifies `password` and updates the failure counter; throws during a lockout.
 * Hashing runs outside the transaction so that it occupies no connection. The
 * lockout is rechecked under a row lock, so concurrent attempts cannot exceed it.
 */
export async function verifyPasswordAttempt(
  {db, now, today}: PublicContext,
  database: Database,
  {loginId, knownDevice, password, passwordHash}: PasswordAttempt,
): Promise<boolean> {
  const loginIdHash = hashLoginId(loginId);
  const counterFilter = and(
    eq(passwordFailures.loginIdHash, loginIdHash),
    eq(passwordFailures.knownDevice, knownDevice),
  );
  await db
    .delete(passwordFailures)
    .where(lt(passwordFailures.lastFailedAt, startOfDay(addDays(today, -1))));
  const [existingCounter] = await db
    .select()
    .from(passwordFailures)
    .where(counterFilter);
  if (existingCounter) {
    assertNotLockedOut(existingCounter, now);
  }

  const isValid = await passwordMatches(password, passwordHash);
  await database.transaction(async transaction => {
    // The no-op update locks and returns an existing row.
    const counter = await onlyRow(
      transaction
        .insert(passwordFailures)
        .values({loginIdHash, knownDevice, failureCount: 0, lastFailedAt: now})
        .onConflictDoUpdate({
          target: [passwordFailures.loginIdHash, passwordFailures.knownDevice],
          set: {loginIdHash},
        })
        .returning(),
    );
    assertNotLockedOut(counter, now);
    if (isValid) {
      await transaction.delete(passwordFailures).where(counterFilter);
    } else {
      await transaction
        .update(passwordFailures)
        .set({failureCount: counter.failureCount + 1, lastFailedAt: now})
        .where(counterFilter);
    }
  });
  return isValid;
}

export async function clearPasswordFailures(
  db: Db,
  loginId: string,
): Promise<void> {
  await db
    .delete(passwordFailures)
    .where(eq(passwordFailures.loginIdHash, hashLoginId(loginId)));
}
