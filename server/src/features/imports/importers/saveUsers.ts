import {AppError, type IssuedLogin} from '@pumpsetu/domain';
import {sql, type SQL} from 'drizzle-orm';
import type {Db} from '../../../db/database';
import {refusing} from '../../../db/queries';
import type {Context} from '../../../http/context';
import {generatePassword, hashPassword} from '../../auth/passwords';
import type {users} from '../../users/users.tables';
import {splitIntoBatches} from '../batches';
import {assertRowCount, saveInBatches, type ProgressListener} from './importer';

export type UserFields = Pick<
  typeof users.$inferSelect,
  'loginId' | 'name' | 'mobile' | 'role' | 'branchId' | 'language' | 'email'
>;

type NewUser = UserFields & {passwordHash: string};

// Leaves two of libuv's four threads free for sign-ins.
const HASH_CONCURRENCY = 2;

const rethrowAsConflict = refusing({
  users_one_per_login: () => new AppError('import_conflict'),
  users_one_customer_per_mobile: () => new AppError('import_conflict'),
});

function toRecordSet(batch: UserFields[]): SQL {
  return sql`json_to_recordset(${JSON.stringify(batch)}) as imported(
    "loginId" text, name text, mobile text, role text, "branchId" uuid,
    language text, email text, "passwordHash" text)`;
}

/** As in `createUser`, a customer without a login is matched by mobile. */
async function insertUsers(
  {db, now}: Context,
  batch: NewUser[],
): Promise<void> {
  const statement = sql`
    insert into users (
      login_id, name, mobile, role, branch_id, language, email, password_hash, created_at)
    select *, ${now} from ${toRecordSet(batch)}
    on conflict (mobile) where role = 'customer' do update set
      login_id = excluded.login_id, name = excluded.name, branch_id = excluded.branch_id,
      language = excluded.language, email = excluded.email,
      password_hash = excluded.password_hash, active = true
    where users.login_id is null`;
  assertRowCount(
    await db.execute(statement).catch(rethrowAsConflict),
    batch.length,
  );
}

async function updateUsers(db: Db, batch: UserFields[]): Promise<void> {
  const statement = sql`
    update users set
      name = imported.name, mobile = imported.mobile, branch_id = "branchId",
      language = imported.language, email = imported.email
    from ${toRecordSet(batch)}
    where login_id = "loginId"`;
  assertRowCount(
    await db.execute(statement).catch(rethrowAsConflict),
    batch.length,
  );
}

async function issueLogin(
  user: UserFields,
): Promise<{newUser: NewUser; login: IssuedLogin}> {
  const password = generatePassword();
  return {
    newUser: {...user, passwordHash: await hashPassword(password)},
    login: {
      loginId: user.loginId ?? '',
      name: user.name,
      mobile: user.mobile,
      password,
    },
  };
}

export async function saveUsers(
  context: Context,
  {inserts, updates}: Record<'inserts' | 'updates', UserFields[]>,
  onProgress: ProgressListener,
): Promise<IssuedLogin[]> {
  // Hashing is the slow step, so it finishes before any row is locked.
  const issued = [];
  for (const batch of splitIntoBatches(inserts, HASH_CONCURRENCY)) {
    issued.push(...(await Promise.all(batch.map(issueLogin))));
    onProgress(batch.length);
  }
  for (const batch of splitIntoBatches(issued.map(({newUser}) => newUser))) {
    await insertUsers(context, batch);
  }
  await saveInBatches(updates, onProgress, batch =>
    updateUsers(context.db, batch),
  );
  return issued.map(({login}) => login);
}
