import {
  Branch,
  Profile,
  Pump,
  type Complaint,
  type ListedSale,
  type RewardEntry,
  type Role,
  type Warranty,
} from '@pumpsetu/domain';
import {randomUUID} from 'node:crypto';
import {buildRecord} from './buildRecord';

export type StandInUser = Profile & {password: string};

/** A validated request. `user` is undefined on public routes. */
export interface HandlerRequest {
  user: StandInUser;
  params: any;
  query: any;
  body: any;
}

/** Keyed by route, as `GET /serials/:serial`. Omitted response fields get minimal values. */
export type Handlers = Record<string, (request: HandlerRequest) => object>;

export function createState() {
  const users: StandInUser[] = [];
  const pumps: Pump[] = [];

  function createUser(role: Role, overrides: Partial<Profile> = {}) {
    const profile = buildRecord(Profile, {
      id: randomUUID(),
      loginId: `${role}${users.length + 1}`,
      name: `Sample ${role} ${users.length + 1}`,
      mobile: String(9100000001 + users.length),
      role,
      branch: buildRecord(Branch, {name: 'Rajkot'}),
      active: true,
      ...overrides,
    });
    const user = {...profile, password: randomUUID()};
    users.push(user);
    return user;
  }

  function createPump(overrides: Partial<Pump> = {}) {
    const pump = buildRecord(Pump, {
      serial: `PS20A${String(pumps.length + 1).padStart(6, '0')}`,
      model: buildRecord(Pump.entries.model, {
        name: 'V6 Borewell 7.5',
        hp: 7.5,
        stage: 10,
        phase: 3,
        warrantyMonths: 12,
      }),
      ...(overrides.dealerId && {
        status: 'with_dealer',
        whereabouts: 'with_dealer',
      }),
      ...overrides,
    });
    pumps.push(pump);
    return pump;
  }

  return {
    users,
    pumps,
    sales: [] as ListedSale[],
    warranties: [] as Warranty[],
    complaints: [] as Complaint[],
    rewardEntries: [] as RewardEntry[],
    accessTokens: new Map<string, StandInUser>(),
    refreshTokens: new Map<string, StandInUser>(),
    createUser,
    createPump,
  };
}

export type ApiState = ReturnType<typeof createState>;
