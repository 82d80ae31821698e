import {
  branchEndpoints,
  gstinCheckCharacter,
  settingsEndpoints,
  userEndpoints,
  type Role,
} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {TEST_PASSWORD} from '../testLogins';
import {signInDemoUser, type DemoUser} from './demoUser';

/** A dealer with the mechanic and the station that serve its customers. */
export interface Territory {
  town: string;
  dealer: DemoUser;
  mechanic?: DemoUser;
  station: DemoUser;
}

export interface DemoUsers {
  ho: DemoUser;
  customer: DemoUser;
  newDealer: DemoUser;
  /** The territory of the `dealer`, `mechanic` and `station` logins. */
  homeTerritory: Required<Territory>;
  territories: Territory[];
}

const GUJARAT_STATE_CODE = '24';

// A station without `stateCode` has no GSTIN, and one outside Gujarat bills IGST.
// prettier-ignore
const OTHER_BRANCHES = [
  {town: 'Morbi', stateCode: GUJARAT_STATE_CODE, station: 'Morbi Motor Works', dealers: ['Umiya Agro Agency', 'ખોડિયાર મશીનરી સ્ટોર']},
  {town: 'Deesa', station: 'Deesa Rewinding', dealers: ['Banas Pump House']},
  {town: 'Kota', stateCode: '08', station: 'Kota Pump Service', dealers: ['किसान मशीनरी स्टोर', 'Hadoti Tubewell Traders']},
];

function buildGstin(stateCode: string, index: number): string {
  const prefix = `${stateCode}AAAAA${String(index).padStart(4, '0')}A1Z`;
  return prefix + gstinCheckCharacter(prefix);
}

/** Expects the `ho` login to exist. */
export async function addDemoUsers(app: FastifyInstance): Promise<DemoUsers> {
  const ho = await signInDemoUser(app, 'ho');
  let userCount = 1;

  async function addUser(
    role: Role,
    loginId: string,
    name: string,
    details: {
      branchId?: string;
      dealerId?: string;
      gstin?: string;
      address?: string;
    } = {},
  ): Promise<DemoUser> {
    userCount += 1;
    const mobile = String(9_000_000_000 + userCount);
    await ho.callApi(userEndpoints.create, {
      body: {
        role,
        loginId,
        name,
        mobile,
        password: TEST_PASSWORD,
        branchId: ho.branchId,
        ...details,
      },
    });
    return signInDemoUser(app, loginId);
  }

  await ho.callApi(settingsEndpoints.update, {
    body: {
      companyName: 'PumpSetu Pumps Pvt. Ltd.',
      address: 'Plot 14, Industrial Estate, Gondal Road, Rajkot 360004',
      phone: '1800 000 0000',
      gstin: buildGstin(GUJARAT_STATE_CODE, 0),
    },
  });

  const dealer = await addUser('dealer', 'dealer', 'Ambika Machinery');
  const mechanic = await addUser('mechanic', 'mechanic', 'Sample Mechanic', {
    dealerId: dealer.id,
  });
  const station = await addUser('ss', 'station', 'Gondal Pump Care', {
    gstin: buildGstin(GUJARAT_STATE_CODE, 1),
    address: 'Station Road, Gondal 360311',
  });
  const customer = await addUser('customer', 'customer', 'Sample Customer');
  const newDealer = await addUser('dealer', 'newdealer', 'Jalaram Traders');
  const homeTerritory = {town: 'Gondal', dealer, mechanic, station};
  const territories: Territory[] = [homeTerritory];

  for (const [index, {town, stateCode, ...names}] of OTHER_BRANCHES.entries()) {
    const {id: branchId} = await ho.callApi(branchEndpoints.create, {
      body: {
        name: town,
        phone: `1800 000 000${index + 1}`,
        address: `Market Yard, ${town}`,
      },
    });
    const branchStation = await addUser(
      'ss',
      `station${index + 2}`,
      names.station,
      {
        branchId,
        gstin: stateCode && buildGstin(stateCode, index + 2),
        address: `Industrial Area, ${town}`,
      },
    );
    for (const name of names.dealers) {
      const loginId = `dealer${territories.length + 1}`;
      territories.push({
        town,
        dealer: await addUser('dealer', loginId, name, {branchId}),
        station: branchStation,
      });
    }
  }
  return {ho, customer, newDealer, homeTerritory, territories};
}
