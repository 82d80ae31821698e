import type {Instant} from '@pumpsetu/domain';
import type {Db} from '../../server/src/db/database';
import {onlyRow} from '../../server/src/db/queries';
import {hashPassword} from '../../server/src/features/auth/passwords';
import {branches} from '../../server/src/features/branches/branches.tables';
import {settings} from '../../server/src/features/settings/settings.tables';
import {users} from '../../server/src/features/users/users.tables';

export const TEST_PASSWORD = 'pumpsetu-demo';

export const TEST_LOGIN_IDS = [
  'ho',
  'dealer',
  'newdealer',
  'mechanic',
  'station',
  'customer',
];

/** Adds the `ho` login and marks the database, so that `npm run serve` rejects it. */
export async function addHeadOfficeLogin(
  db: Db,
  createdAt: Instant,
): Promise<void> {
  await db.insert(settings).values({holdsTestLogins: true});
  const branch = await onlyRow(
    db
      .insert(branches)
      .values({
        name: 'Rajkot',
        phone: '0281 2000000',
        address: 'Gondal Road, Rajkot',
      })
      .returning(),
  );
  await db.insert(users).values({
    loginId: 'ho',
    role: 'ho',
    name: 'Service Manager',
    mobile: '9000000001',
    passwordHash: await hashPassword(TEST_PASSWORD),
    passwordIssued: false,
    branchId: branch.id,
    createdAt,
  });
}
