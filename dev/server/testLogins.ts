import type {Instant, Role} from '@pumpsetu/domain';
import type {Db} from '../../server/src/db/database';
import {onlyRow} from '../../server/src/db/queries';
import {hashPassword} from '../../server/src/features/auth/passwords';
import {branches} from '../../server/src/features/branches/branches.tables';
import {settings} from '../../server/src/features/settings/settings.tables';
import {users} from '../../server/src/features/users/users.tables';

export const TEST_PASSWORD = 'pumpsetu-demo';

interface TestLogin {
  loginId: string;
  role: Role;
  name: string;
  mobile: string;
}

export const TEST_LOGINS: TestLogin[] = [
  {loginId: 'ho', role: 'ho', name: 'Service Manager', mobile: '9000000001'},
  {
    loginId: 'dealer',
    role: 'dealer',
    name: 'Ambika Machinery',
    mobile: '9000000002',
  },
  {
    loginId: 'mechanic',
    role: 'mechanic',
    name: 'Sample Mechanic',
    mobile: '9000000003',
  },
  {
    loginId: 'station',
    role: 'ss',
    name: 'Gondal Pump Care',
    mobile: '9000000004',
  },
  {
    loginId: 'customer',
    role: 'customer',
    name: 'Sample Customer',
    mobile: '9000000005',
  },
];

/** Adds the logins and marks the database, so that `npm run serve` refuses it. */
export async function addTestLogins(
  db: Db,
  logins: TestLogin[],
  createdAt: Instant,
): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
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
  await db.insert(users).values(
    logins.map(login => ({
      ...login,
      passwordHash,
      passwordIssued: false,
      branchId: branch.id,
      createdAt,
    })),
  );
}
