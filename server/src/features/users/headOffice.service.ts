import type {Instant, UserInput} from '@pumpsetu/domain';
import {desc, eq} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import {branches} from '../branches/branches.tables';
import {insertUser, recordNewUser} from './users.service';

const DEFAULT_BRANCH_NAME = 'Head office';

async function findOrCreateDefaultBranch(
  db: Db,
  phone: string,
): Promise<string> {
  const [existingBranch] = await db
    .select()
    .from(branches)
    .orderBy(desc(eq(branches.name, DEFAULT_BRANCH_NAME)), branches.name)
    .limit(1);
  const branch =
    existingBranch ??
    (await onlyRow(
      db
        .insert(branches)
        .values({name: DEFAULT_BRANCH_NAME, phone, address: ''})
        .returning(),
    ));
  return branch.id;
}

/** For the CLI, which has no signed-in actor: the audit entry names the new user. */
export async function createHeadOfficeUser(
  db: Db,
  details: Pick<UserInput, 'loginId' | 'name' | 'mobile' | 'password'>,
  now: Instant,
): Promise<void> {
  const user = await insertUser(db, {
    ...details,
    role: 'ho',
    branchId: await findOrCreateDefaultBranch(db, details.mobile),
    passwordIssued: false,
    createdAt: now,
  });
  await recordNewUser({db, user, now}, user);
}
