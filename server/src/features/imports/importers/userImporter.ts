import {
  AppError,
  collapseWhitespace,
  formatCount,
  IMPORT_LIMITS,
  type ImportValues,
} from '@pumpsetu/domain';
import {and, eq, type SQL} from 'drizzle-orm';
import {isDeepStrictEqual} from 'node:util';
import type {Db} from '../../../db/database';
import type {Context} from '../../../http/context';
import {branches} from '../../branches/branches.tables';
import {users} from '../../users/users.tables';
import {matchDistinctValues, type Importer} from './importer';
import {saveUsers, type UserFields} from './saveUsers';

function listUsers(db: Db, condition: SQL | undefined): Promise<UserFields[]> {
  const {loginId, name, mobile, role, branchId, language, email} = users;
  return db
    .select({loginId, name, mobile, role, branchId, language, email})
    .from(users)
    .where(condition);
}

async function findBranchIds(db: Db): Promise<Map<string, string>> {
  const rows = await db.select().from(branches);
  return new Map(
    rows.map(({name, id}) => [collapseWhitespace(name).toLowerCase(), id]),
  );
}

function mergeUser(
  stored: UserFields | undefined,
  row: ImportValues<'users'>,
  branchId: string,
): UserFields {
  return {
    loginId: row.login_id,
    name: row.name,
    mobile: row.mobile,
    role: row.role,
    branchId,
    language: row.language ?? stored?.language ?? 'en',
    email: row.email === undefined ? (stored?.email ?? null) : row.email,
  };
}

export function createUserImporter(context: Context): Importer<'users'> {
  const {db} = context;
  const inserts: UserFields[] = [];
  const updates: UserFields[] = [];
  let branchIds = new Map<string, string>();
  let usersByLoginId = new Map<string | null, UserFields>();
  let customersByMobile = new Map<string, UserFields>();

  return {
    async loadBatch(rows) {
      const stored = await listUsers(
        db,
        matchDistinctValues(
          users.loginId,
          rows.map(row => row.login_id),
        ),
      );
      const customers = await listUsers(
        db,
        and(
          eq(users.role, 'customer'),
          matchDistinctValues(
            users.mobile,
            rows.map(row => row.mobile),
          ),
        ),
      );
      usersByLoginId = new Map(stored.map(user => [user.loginId, user]));
      customersByMobile = new Map(customers.map(user => [user.mobile, user]));
      branchIds = await findBranchIds(db);
    },

    planRow(row) {
      const stored = usersByLoginId.get(row.login_id);
      const branchId = branchIds.get(row.branch.toLowerCase());
      if (!branchId) {
        return {column: 'branch', code: 'import_unknown_branch'};
      }
      if (stored && stored.role !== row.role) {
        return {column: 'role', code: 'role_is_fixed'};
      }
      // A customer whom a dealer entered has no login yet, and this row issues it.
      const customer =
        row.role === 'customer' ? customersByMobile.get(row.mobile) : undefined;
      if (customer && customer.loginId !== (stored?.loginId ?? null)) {
        return {column: 'mobile', code: 'mobile_taken'};
      }

      const user = mergeUser(stored ?? customer, row, branchId);
      if (isDeepStrictEqual(user, stored)) {
        return 'unchanged';
      }
      if (stored) {
        updates.push(user);
        return 'updated';
      }
      if (inserts.length === IMPORT_LIMITS.newLogins) {
        throw new AppError('import_too_many_logins', {
          limit: formatCount(IMPORT_LIMITS.newLogins),
        });
      }
      inserts.push(user);
      return 'created';
    },

    saveChanges: onProgress =>
      saveUsers(context, {inserts, updates}, onProgress),
  };
}
