import {
  fieldError,
  type Instant,
  type Role,
  type User,
  type UserChanges,
  type UserInput,
} from '@pumpsetu/domain';
import {and, eq, isNull, ne, sql} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {refusing} from '../../db/queries';
import type {Context} from '../../http/context';
import {recordChange, type AuditContext} from '../audit/recordChange';
import {replacePassword} from '../auth/passwordChange.service';
import {hashPassword} from '../auth/passwords';
import {SAME_CUSTOMER} from './customers';
import {lockUser, readUser} from './users.queries';
import {users} from './users.tables';

const refuseClashes = refusing({
  users_one_per_login: () => fieldError('loginId', 'login_id_taken'),
  users_one_customer_per_mobile: () => fieldError('mobile', 'mobile_taken'),
  users_branch_id_branches_id_fk: () =>
    fieldError('branchId', 'unknown_branch'),
});

/** What the change log shows of a user: names in place of ids, and no secret. */
function logged(user: User): Record<string, unknown> {
  return {
    name: user.name,
    role: user.role,
    loginId: user.loginId,
    mobile: user.mobile,
    branch: user.branchName,
    dealer: user.dealerName,
    language: user.language,
    email: user.email,
    gstin: user.gstin,
    address: user.address,
    active: user.active,
  };
}

async function checkDealer(
  db: Db,
  role: Role,
  dealerId: string,
): Promise<void> {
  if (role !== 'mechanic') {
    throw fieldError('dealerId', 'only_mechanics_attach');
  }
  const dealers = await db.$count(
    users,
    and(eq(users.id, dealerId), eq(users.role, 'dealer'), users.active),
  );
  if (dealers === 0) {
    throw fieldError('dealerId', 'not_a_dealer');
  }
}

async function checkAnotherHeadOffice(db: Db, id: string): Promise<void> {
  // Two who deactivate each other take turns, so the second sees the first.
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtext('pumpsetu.head_office'))`,
  );
  const others = await db.$count(
    users,
    and(eq(users.role, 'ho'), ne(users.id, id), users.active),
  );
  if (others === 0) {
    throw fieldError('active', 'last_head_office');
  }
}

async function checkChanges(
  db: Db,
  user: User,
  {role, dealerId, active, loginId, password}: UserChanges,
): Promise<void> {
  if (role && role !== user.role) {
    throw fieldError('role', 'role_is_fixed');
  }
  // A first login needs both halves.
  if (!user.loginId && Boolean(loginId) !== Boolean(password)) {
    throw fieldError(loginId ? 'password' : 'loginId', 'required');
  }
  if (dealerId && dealerId !== user.dealerId) {
    await checkDealer(db, user.role, dealerId);
  }
  if (active === false && user.role === 'ho') {
    await checkAnotherHeadOffice(db, user.id);
  }
}

/** A customer whom a dealer entered under this mobile gets the login, and stays the same user. */
export async function insertUser(
  db: Db,
  {
    password,
    createdAt,
    ...details
  }: UserInput & {createdAt: Instant; passwordIssued?: boolean},
): Promise<User> {
  const values = {...details, passwordHash: await hashPassword(password)};
  const [stored] = await db
    .insert(users)
    .values({...values, createdAt})
    .onConflictDoUpdate({
      ...SAME_CUSTOMER,
      set: {active: true, ...values},
      setWhere: isNull(users.loginId),
    })
    .returning({id: users.id})
    .catch(refuseClashes);
  if (!stored) {
    throw fieldError('mobile', 'mobile_taken');
  }
  return readUser(db, stored.id);
}

export function recordNewUser(
  context: AuditContext,
  user: User,
): Promise<void> {
  return recordChange(context, {
    subject: 'user',
    label: user.name,
    after: logged(user),
  });
}

export async function createUser(
  context: Context,
  input: UserInput,
): Promise<User> {
  const {db, now} = context;
  if (input.dealerId) {
    await checkDealer(db, input.role, input.dealerId);
  }
  const user = await insertUser(db, {...input, createdAt: now});
  await recordNewUser(context, user);
  return user;
}

export async function updateUser(
  context: Context,
  id: string,
  changes: UserChanges,
): Promise<User> {
  const {db} = context;
  const {password, ...details} = changes;
  const passwordHash = password && (await hashPassword(password));
  const before = await lockUser(db, id);
  await checkChanges(db, before, changes);
  await db
    .update(users)
    .set({...details, id})
    .where(eq(users.id, id))
    .catch(refuseClashes);
  if (passwordHash) {
    await replacePassword(db, id, {
      passwordHash,
      passwordIssued: true,
      currentSessionId: context.user.sessionId,
    });
  }
  const user = await readUser(db, id);
  await recordChange(context, {
    subject: 'user',
    label: user.name,
    before: logged(before),
    after: {...logged(user), password: password && 'issued'},
  });
  return user;
}
