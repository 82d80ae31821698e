import {
  addDays,
  RESET_CODE,
  startOfDay,
  type CodeChannel,
  type Instant,
  type PasswordReset,
} from '@pumpsetu/domain';
import {and, eq, gt, lt, lte, sql} from 'drizzle-orm';
import {randomInt} from 'node:crypto';
import type {PublicContext} from '../../http/context';
import {findUserByLoginId, type StoredUser} from './auth.service';
import {resetCodes} from './auth.tables';
import {buildCodeMessage} from './codeMessage';
import type {CodeMessage} from './codeSenders';
import {hashLoginId, isSameSecret, signClaim} from './digests';
import {replacePassword} from './passwordChange.service';
import {hashPassword} from './passwords';

function subtractSeconds(instant: Instant, seconds: number): Instant {
  return new Date(Date.parse(instant) - seconds * 1000).toISOString();
}

// An HMAC, because an unkeyed hash of six digits is trivial to reverse. Including
// the password hash, mobile and email invalidates the code when any of them changes.
function hashCode(
  code: string,
  user: StoredUser | undefined,
  secret: string,
): string {
  const claim = [code, user?.passwordHash, user?.mobile, user?.email];
  return signClaim(`reset:${JSON.stringify(claim)}`, secret);
}

/**
 * Stores a new code and returns its message, or undefined if there is no recipient
 * or a resend limit applies. An unknown `loginId` gets a row too, to equalize timing.
 */
export async function issueResetCode(
  {db, now, today}: PublicContext,
  {loginId, channel}: {loginId: string; channel: CodeChannel},
  secret: string,
): Promise<CodeMessage | undefined> {
  await db
    .delete(resetCodes)
    .where(lt(resetCodes.sentAt, startOfDay(addDays(today, -1))));
  const user = await findUserByLoginId(db, loginId);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: hashCode(code, user, secret),
    sentAt: now,
    attemptCount: 0,
  };
  const sentTodayCount = sql`case when ${lt(resetCodes.sentAt, startOfDay(today))} then 0 else ${resetCodes.dailySentCount} end`;
  const [storedRow] = await db
    .insert(resetCodes)
    .values({...values, loginIdHash: hashLoginId(loginId), dailySentCount: 1})
    .onConflictDoUpdate({
      target: resetCodes.loginIdHash,
      set: {...values, dailySentCount: sql`${sentTodayCount} + 1`},
      setWhere: and(
        lte(
          resetCodes.sentAt,
          subtractSeconds(now, RESET_CODE.resendIntervalSeconds),
        ),
        lt(sentTodayCount, RESET_CODE.maxPerDay),
      ),
    })
    .returning();
  if (!storedRow || !user?.active) {
    return undefined;
  }
  const recipient = channel === 'email' ? user.email : `+91${user.mobile}`;
  return recipient
    ? buildCodeMessage(recipient, code, user.language)
    : undefined;
}

/** Returns false for an invalid code; throwing would roll back `attemptCount`. */
export async function resetPasswordWithCode(
  {db, now}: PublicContext,
  {loginId, code, newPassword}: PasswordReset,
  secret: string,
): Promise<boolean> {
  const [activeCode] = await db
    .update(resetCodes)
    .set({attemptCount: sql`${resetCodes.attemptCount} + 1`})
    .where(
      and(
        eq(resetCodes.loginIdHash, hashLoginId(loginId)),
        lt(resetCodes.attemptCount, RESET_CODE.maxAttempts),
        gt(
          resetCodes.sentAt,
          subtractSeconds(now, RESET_CODE.lifetimeMinutes * 60),
        ),
      ),
    )
    .returning();
  const user = await findUserByLoginId(db, loginId);
  const isValid =
    activeCode &&
    isSameSecret(hashCode(code, user, secret), activeCode.codeHash);
  if (!isValid || !user?.active) {
    return false;
  }
  await replacePassword(db, user.id, {
    passwordHash: await hashPassword(newPassword),
    passwordIssued: false,
  });
  return true;
}
