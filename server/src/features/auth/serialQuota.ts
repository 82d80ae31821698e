import {
  addDays,
  AppError,
  DAILY_SERIAL_QUOTA,
  startOfDay,
} from '@pumpsetu/domain';
import {and, eq, inArray, or, sql} from 'drizzle-orm';
import {prepared} from '../../db/prepared';
import type {Context} from '../../http/context';
import {serials} from '../pumps/pumps.tables';
import {serialLookups} from './auth.tables';

const userId = sql.placeholder('userId');

const selectOwnSerials = prepared('select_own_serials', db =>
  db
    .select({serial: serials.serial})
    .from(serials)
    .where(
      and(
        sql`${serials.serial} = any(${sql.placeholder('requestedSerials')})`,
        or(
          inArray(serials.dealerId, [userId, sql.placeholder('dealerId')]),
          eq(serials.soldBy, userId),
          eq(serials.customerId, userId),
        ),
      ),
    ),
);

// The new serials, plus the stored ones if they are from the same day.
const mergedSerials = sql`array(
  select unnest(excluded.serials)
  union select unnest(${serialLookups.serials}) where ${serialLookups.day} = excluded.day
)`;

/** Returns no row, and stores nothing, if the merged set would exceed `quota`. */
const upsertLookups = prepared('upsert_serial_lookups', db =>
  db
    .insert(serialLookups)
    .values({
      userId,
      day: sql.placeholder('today'),
      serials: sql`${sql.placeholder('foreignSerials')}`,
    })
    .onConflictDoUpdate({
      target: serialLookups.userId,
      set: {day: sql`excluded.day`, serials: mergedSerials},
      setWhere: sql`cardinality(${mergedSerials}) <= ${sql.placeholder('quota')}`,
    })
    .returning({day: serialLookups.day}),
);

async function listForeignSerials(
  {db, user}: Context,
  requestedSerials: string[],
): Promise<string[]> {
  const ownRows = await selectOwnSerials(db).execute({
    userId: user.id,
    dealerId: user.dealerId,
    requestedSerials,
  });
  const ownSerials = new Set(ownRows.map(row => row.serial));
  return [...new Set(requestedSerials)].filter(
    serial => !ownSerials.has(serial),
  );
}

function createQuotaError({now, today}: Context): AppError {
  const resetsAt = startOfDay(addDays(today, 1));
  const retryAfter = Math.ceil((Date.parse(resetsAt) - Date.parse(now)) / 1000);
  return new AppError('serial_limit_reached', {retryAfter});
}

/**
 * Prevents enumeration: serials are sequential and a lookup names the holder.
 * The user's own pumps and repeated serials do not count towards the quota.
 */
export async function consumeSerialQuota(
  context: Context,
  requestedSerials: string[],
): Promise<void> {
  const {db, user, today} = context;
  if (user.role === 'ho') {
    return;
  }
  const foreignSerials = await listForeignSerials(context, requestedSerials);
  if (foreignSerials.length === 0) {
    return;
  }
  const quota = DAILY_SERIAL_QUOTA[user.role];
  if (foreignSerials.length > quota) {
    throw createQuotaError(context);
  }
  const [storedRow] = await upsertLookups(db).execute({
    userId: user.id,
    today,
    foreignSerials,
    quota,
  });
  if (!storedRow) {
    throw createQuotaError(context);
  }
}
