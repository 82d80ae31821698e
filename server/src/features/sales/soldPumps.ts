import {EARNING_ROLES, type SaleQuery} from '@pumpsetu/domain';
import {and, eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {matchDayRange} from '../../db/queries';
import {serials} from '../pumps/pumps.tables';
import {users} from '../users/users.tables';

/** A replaced pump counts as registered, because its cover moved to the new serial. */
export const isPumpRegistered = sql`(${serials.status} = 'registered' or ${serials.replacedBy} is not null)`;

/**
 * Matches one row of `serials` per sale that is not reversed. A pump stores its
 * sale's date and seller, so counting sales needs no join to `sales`.
 */
export function buildSoldPumpFilter(
  db: Db,
  {from, to, branchId}: Pick<SaleQuery, 'from' | 'to' | 'branchId'>,
): SQL | undefined {
  return and(
    // A replacement inherits `saleDate` but has no sale of its own.
    sql`${serials.saleDate} is not null and ${serials.replacementFor} is null`,
    matchDayRange(serials.saleDate, {from, to}),
    branchId ? buildSellerBranchFilter(db, branchId) : undefined,
  );
}

function buildSellerBranchFilter(db: Db, branchId: string): SQL {
  const sellerIds = db
    .select({id: users.id})
    .from(users)
    .where(
      and(eq(users.branchId, branchId), inArray(users.role, EARNING_ROLES)),
    );
  return inArray(serials.soldBy, sellerIds);
}
