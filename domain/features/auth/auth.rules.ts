import type {Role} from '../../access/roles';
import type {Instant} from '../../values/dates';

const LOCKOUT_THRESHOLD = 5;
const MAX_LOCKOUT_MINUTES = 15;

/** Exponential backoff: 1 minute at LOCKOUT_THRESHOLD failures, doubled by each further one. */
export function getRemainingLockoutSeconds(
  failureCount: number,
  lastFailedAt: Instant,
  now: Instant,
): number {
  if (failureCount < LOCKOUT_THRESHOLD) {
    return 0;
  }
  const lockoutMinutes = Math.min(
    2 ** (failureCount - LOCKOUT_THRESHOLD),
    MAX_LOCKOUT_MINUTES,
  );
  // Clock skew between servers can put `now` before `lastFailedAt`.
  const elapsedMs = Math.max(0, Date.parse(now) - Date.parse(lastFailedAt));
  return Math.max(0, Math.ceil(lockoutMinutes * 60 - elapsedMs / 1000));
}

/** Distinct serials that a user may name in requests per day, excluding their own pumps. */
export const DAILY_SERIAL_QUOTA: Record<Exclude<Role, 'ho'>, number> = {
  customer: 60,
  dealer: 400,
  mechanic: 400,
  ss: 400,
};

export const RESET_CODE = {
  lifetimeMinutes: 10,
  maxAttempts: 5,
  resendIntervalSeconds: 60,
  maxPerDay: 5,
};
