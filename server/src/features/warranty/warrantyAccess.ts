import {maySeeDetails} from '@pumpsetu/domain';
import {and, eq, isNull} from 'drizzle-orm';
import type {Context} from '../../http/context';
import {listAssignedMobiles} from '../pumps/listAssignedMobiles';
import {serials} from '../pumps/pumps.tables';
import {users} from '../users/users.tables';
import {warranties} from './warranty.tables';

export async function canSeeWarrantyDetails(
  context: Context,
  warrantyId: string,
): Promise<boolean> {
  const [warranty] = await context.db
    .select({
      serial: warranties.serial,
      mobile: users.mobile,
      enteredBy: warranties.registeredBy,
      sellingDealerId: serials.dealerId,
    })
    .from(warranties)
    .innerJoin(users, eq(users.id, warranties.customerId))
    // After a void, `serials.dealerId` may be a dealer who never sold to this owner.
    .leftJoin(
      serials,
      and(eq(serials.serial, warranties.serial), isNull(warranties.voidedAt)),
    )
    .where(eq(warranties.id, warrantyId));
  if (!warranty) {
    return false;
  }
  const assignedMobiles = await listAssignedMobiles(context, warranty.serial);
  return maySeeDetails(context.user, {
    ...warranty,
    viewerAssigned: assignedMobiles.includes(warranty.mobile),
  });
}
