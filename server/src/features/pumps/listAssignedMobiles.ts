import {and, eq, isNull, lte, sql} from 'drizzle-orm';
import type {Context} from '../../http/context';
import {complaints} from '../complaints/complaints.tables';
import {sales} from '../sales/sales.tables';
import {users} from '../users/users.tables';

/**
 * For a station, lists the mobile of whoever held `serial` when each of its
 * assigned complaints was raised. Empty for every other role.
 */
export async function listAssignedMobiles(
  {db, user}: Context,
  serial: string,
): Promise<string[]> {
  if (user.role !== 'ss') {
    return [];
  }
  const rows = await db
    .select({
      mobile: sql<string>`coalesce(${users.mobile}, ${sales.customerMobile}, ${complaints.contact})`,
    })
    .from(complaints)
    .leftJoin(users, eq(users.id, complaints.ownerId))
    .leftJoin(
      sales,
      and(
        eq(sales.serial, complaints.serial),
        isNull(sales.reversedAt),
        lte(sales.createdAt, complaints.createdAt),
      ),
    )
    .where(and(eq(complaints.serial, serial), eq(complaints.ssId, user.id)));
  return rows.map(row => row.mobile);
}
