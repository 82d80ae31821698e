import type {Role} from '@pumpsetu/domain';
import argon2 from 'argon2';
import {randomUUID} from 'node:crypto';
import type {Db} from '../../server/src/db/database';
import {onlyRow} from '../../server/src/db/queries';
import {branches} from '../../server/src/features/branches/branches.tables';
import {
  models,
  partFits,
  parts,
} from '../../server/src/features/catalog/catalog.tables';
import {serials} from '../../server/src/features/pumps/pumps.tables';
import {users} from '../../server/src/features/users/users.tables';
import {createApiClient, ok} from './caller';

const password = randomUUID();
// Verification uses the cost stored in the hash, so a low cost keeps test sign-ins fast.
const passwordHash = argon2.hash(password, {
  memoryCost: 1024,
  timeCost: 2,
  parallelism: 1,
});

/** Returns `url` and `db` with factories for master data. Every factory call inserts a new record. */
export function createTestBackend(url: string, db: Db) {
  const anonymous = createApiClient(url);
  let recordCount = 0;
  let homeBranch: ReturnType<typeof createBranch> | undefined;

  async function createBranch(
    values: Partial<typeof branches.$inferInsert> = {},
  ) {
    const row = await onlyRow(
      db
        .insert(branches)
        .values({
          name: `Branch ${++recordCount}`,
          phone: '0281 2000000',
          address: 'Gondal Road, Rajkot',
          ...values,
        })
        .returning(),
    );
    return row;
  }

  /** A signed-in user: their row, password and tokens, with `get`, `post` and so on. */
  async function createUser(
    role: Role,
    values: Partial<typeof users.$inferInsert> = {},
  ) {
    const number = ++recordCount;
    homeBranch ??= createBranch();
    const row = await onlyRow(
      db
        .insert(users)
        .values({
          role,
          loginId: `${role}${number}`,
          name: `Test ${role} ${number}`,
          mobile: String(9100000000 + number),
          branchId: (await homeBranch).id,
          passwordHash: await passwordHash,
          passwordIssued: false,
          createdAt: new Date(0).toISOString(),
          ...values,
        })
        .returning(),
    );
    const {accessToken, refreshToken} = await ok(
      anonymous.post('/auth/login', {loginId: row.loginId, password}),
    );
    return {
      ...row,
      password,
      accessToken,
      refreshToken,
      ...createApiClient(url, accessToken),
    };
  }

  async function createModel(values: Partial<typeof models.$inferInsert> = {}) {
    const row = await onlyRow(
      db
        .insert(models)
        .values({
          code: `V6-${++recordCount}`,
          name: 'V6 Borewell 7.5',
          hp: 7.5,
          stage: 10,
          phase: 3,
          category: 'Borewell',
          ...values,
        })
        .returning(),
    );
    return row;
  }

  async function createPart({
    modelIds = [],
    ...values
  }: Partial<typeof parts.$inferInsert> & {modelIds?: string[]} = {}) {
    const row = await onlyRow(
      db
        .insert(parts)
        .values({
          code: `IMP-${6000 + ++recordCount}`,
          name: 'Impeller, V6 radial',
          price: 500,
          ...values,
        })
        .returning(),
    );
    for (const modelId of modelIds) {
      await db.insert(partFits).values({partId: row.id, modelId});
    }
    return row;
  }

  /** At the factory; with `dealerId`, received by that dealer. */
  async function createPump(values: Partial<typeof serials.$inferInsert> = {}) {
    const serial = `PS20A${String(++recordCount).padStart(6, '0')}`;
    const modelId = values.modelId ?? (await createModel()).id;
    const row = await onlyRow(
      db
        .insert(serials)
        .values({
          serial,
          modelId,
          mfgDate: '2020-01-01',
          status: values.dealerId ? 'with_dealer' : 'in_stock',
          ...values,
        })
        .returning(),
    );
    return row;
  }

  return {
    url,
    db,
    anonymous,
    createBranch,
    createUser,
    createModel,
    createPart,
    createPump,
  };
}

export type TestBackend = ReturnType<typeof createTestBackend>;
export type TestUser = Awaited<ReturnType<TestBackend['createUser']>>;
