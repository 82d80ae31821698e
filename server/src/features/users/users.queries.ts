import {
  found,
  readMobile,
  toLatinDigits,
  type Page,
  type User,
  type UserQuery,
} from '@pumpsetu/domain';
import {and, eq, getTableColumns, or, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {eqIfGiven, matchesWords, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {users} from './users.tables';

const USER = {
  ...getTableColumns(users),
  branchName: sql<string>`(select name from branches where id = users.branch_id)`,
  dealerName: sql<
    string | null
  >`(select name from users dealer where dealer.id = users.dealer_id)`,
};

function matchesSearch(q: string): SQL | undefined {
  const mobile = readMobile(q);
  if (mobile) {
    return or(eq(users.mobile, mobile), eq(users.loginId, mobile));
  }
  const latin = toLatinDigits(q);
  return matchesWords(/^\d+$/.test(latin) ? latin : q, [
    users.name,
    users.loginId,
    users.mobile,
  ]);
}

export function listUsers(
  {db}: Context,
  query: UserQuery,
): Promise<Page<User>> {
  // The matches of a name are adjacent in `users_by_name`, so an ordered scan would
  // read most of the table before it reached them. Ordering by an expression prevents one.
  const sortKey = query.q ? sql`${users.name} || ''` : users.name;
  return readPage(
    db
      .select(USER)
      .from(users)
      .where(
        and(
          eqIfGiven(users.role, query.role),
          eqIfGiven(users.branchId, query.branchId),
          eqIfGiven(users.active, query.active),
          matchesSearch(query.q),
        ),
      )
      .orderBy(sortKey, users.id),
    query,
  );
}

export async function readUser(db: Db, id: string): Promise<User> {
  const [user] = await db.select(USER).from(users).where(eq(users.id, id));
  return found(user);
}

/** Reads a user and holds off other changes to them until the transaction ends. */
export async function lockUser(db: Db, id: string): Promise<User> {
  const [user] = await db
    .select(USER)
    .from(users)
    .where(eq(users.id, id))
    .for('no key update');
  return found(user);
}
