import {maySeeDetails} from '@pumpsetu/domain';
import {and, eq, isNull} from 'drizzle-orm';
import type {Context} from '../../http/context';
import {serials} from '../pumps/pumps.tables';
import {users} from '../users/users.tables';
import {warranties} from './warranty.tables';

export async function maySeeBill(
  {db, user}: Context,
  warrantyId: string,
): Promise<boolean> {
  const [circle] = await db
    .select({
      mobile: users.mobile,
      enteredBy: warranties.registeredBy,
      sellingDealerId: serials.dealerId,
    })
    .from(warranties)
    .innerJoin(users, eq(users.id, warranties.customerId))
    // A freed serial may go to another dealer, who never sold to this owner.
    .leftJoin(
      serials,
      and(eq(serials.serial, warranties.serial), isNull(warranties.voidedAt)),
    )
    .where(eq(warranties.id, warrantyId));
  return (
    circle !== undefined &&
    maySeeDetails(user, {...circle, viewerAssigned: false})
  );
}
