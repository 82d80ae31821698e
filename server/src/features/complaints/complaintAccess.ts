import {AppError, can, found} from '@pumpsetu/domain';
import {and, eq, getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {Actor, Context} from '../../http/context';
import {complaints, type StoredComplaint} from './complaints.tables';

/** Builds the condition on `complaints` that selects the rows visible to a user. */
export function buildComplaintVisibility({id, role, mobile}: Actor): SQL {
  const isRaiser = eq(complaints.raisedBy, id);
  switch (role) {
    case 'ho':
      return sql`true`;
    case 'ss':
      return eq(complaints.ssId, id);
    case 'dealer':
      return sql`(${isRaiser} or ${eq(complaints.dealerId, id)})`;
    case 'customer': {
      // A complaint that predates registration is the owner's only if its contact is their mobile.
      const predatesRegistration = sql`${complaints.ownerId} is null and ${eq(complaints.contact, mobile)}
        and ${complaints.serial} in (select owned.serial from serials owned where owned.customer_id = ${id})`;
      return sql`(${isRaiser} or ${eq(complaints.ownerId, id)} or (${predatesRegistration}))`;
    }
    case 'mechanic':
      return sql`false`;
  }
}

export async function canSeeComplaint(
  {db, user}: Context,
  id: string,
): Promise<boolean> {
  const condition = and(eq(complaints.id, id), buildComplaintVisibility(user));
  return (await db.$count(complaints, condition)) > 0;
}

/** Selects the `isVisible` column that `requireVisible` checks. */
export function selectIsVisible(user: Actor): SQL<boolean | null> {
  return sql`${buildComplaintVisibility(user)}`;
}

/** Returns `row`. Throws 404 if it is undefined, and 403 if it is not visible. */
export function requireVisible<Row extends {isVisible: boolean | null}>(
  row: Row | undefined,
): Row {
  if (row && !row.isVisible) {
    throw new AppError('not_allowed');
  }
  return found(row);
}

/** Takes the row lock that serializes all writes to a complaint, its job card and its invoice. */
export async function lockComplaint(
  {db, user}: Context,
  id: string,
): Promise<StoredComplaint> {
  const [complaint] = await db
    .select({...getTableColumns(complaints), isVisible: selectIsVisible(user)})
    .from(complaints)
    .where(eq(complaints.id, id))
    .for('no key update');
  return requireVisible(complaint);
}

/** Head office's remarks are addressed to the station, not to customers or dealers. */
export function canSeeRemarks({role}: Actor): boolean {
  return can(role, 'readJobInternals');
}

/** A dealer who did not sell the pump may see only an address that they entered. */
export function canSeeAddress(
  user: Actor,
  complaint: Pick<StoredComplaint, 'dealerId' | 'addressFromWarranty'>,
): boolean {
  const isOtherDealer =
    user.role === 'dealer' && user.id !== complaint.dealerId;
  return !(isOtherDealer && complaint.addressFromWarranty);
}
