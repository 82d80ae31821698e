import {sql} from 'drizzle-orm';
import {prepared} from '../../db/prepared';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {users} from './users.tables';

interface Customer {
  id: string;
  name: string;
  mobile: string;
}

/** For an upsert: a mobile belongs to one customer. */
export const SAME_CUSTOMER = {
  target: users.mobile,
  targetWhere: sql`role = 'customer'`,
};

const upsertCustomer = prepared('upsert_customer', db =>
  db
    .insert(users)
    .values({
      role: 'customer',
      name: sql.placeholder('name'),
      mobile: sql.placeholder('mobile'),
      branchId: sql.placeholder('branchId'),
      language: sql.placeholder('language'),
      createdAt: sql.placeholder('now'),
    })
    // Changes nothing, but returns the row even when a rival request made it.
    .onConflictDoUpdate({...SAME_CUSTOMER, set: {role: 'customer'}})
    .returning({id: users.id, name: users.name, mobile: users.mobile}),
);

/** A known customer keeps their name. A new one has no login, and joins the actor's branch. */
export function findOrCreateCustomer(
  {db, user: {branchId, language}, now}: Context,
  {name, mobile}: Omit<Customer, 'id'>,
): Promise<Customer> {
  return onlyRow(
    upsertCustomer(db).execute({name, mobile, branchId, language, now}),
  );
}
