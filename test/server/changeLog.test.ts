import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {isAuditField} from '../../src/features/audit/auditFields';
import {ok} from '../support/caller';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const dealer = await server.createUser('dealer');
const model = await server.createModel();
const part = await server.createPart();

const RULE = {
  event: 'sale',
  role: 'dealer',
  modelCategory: 'Borewell',
  points: 10,
  active: true,
};

const WRITES_BY_SUBJECT = {
  user: () =>
    ho.post('/admin/users', {
      role: 'mechanic',
      name: 'Gondal Rewinding',
      mobile: '9400000001',
      branchId: ho.branchId,
      dealerId: dealer.id,
      loginId: 'gondal',
      password: 'first password',
      email: 'shop@example.com',
    }),
  branch: () =>
    ho.post('/admin/branches', {
      name: 'Kota',
      phone: '0744 2000000',
      address: 'Station Road',
    }),
  settings: () =>
    ho.patch('/admin/settings', {
      companyName: 'Sample Pumps',
      gstRate: 12,
      defaultHsn: '8413',
      defaultSac: '9987',
      inspectionDueDays: 3,
      closingDueDays: 9,
    }),
  reward_rule: () => ho.post('/reward-rules', RULE),
  scheme: () =>
    ho.post('/reward-schemes', {
      ...RULE,
      name: 'Rabi bonus',
      startDate: '2027-03-01',
      endDate: '2027-03-31',
    }),
  amc_plan: () =>
    ho.post('/amc-plans', {
      name: 'One year',
      months: 12,
      price: 2000,
      payoutPct: 10,
    }),
  model: () =>
    ho.patch(`/models/${model.id}`, {
      hp: 5,
      stage: 8,
      phase: 1,
      category: 'Openwell',
      warrantyMonths: 18,
      specs: {Head: '80 m'},
    }),
  part: () =>
    ho.patch(`/parts/${part.id}`, {
      price: 650,
      hsn: '8413',
      modelIds: [model.id],
    }),
  news: () =>
    ho.post('/news', {
      type: 'bulletin',
      title: {en: 'Cable kit'},
      body: {en: 'Use kit CJ-204.'},
      pinned: true,
      withdrawn: false,
      publishedAt: '2027-03-02T00:00:00.000Z',
    }),
  import: () =>
    ho.upload(
      '/admin/imports/parts',
      'code,name,price\nP-1,Bush,40',
      'parts.csv',
    ),
};

for (const [subject, sendWrite] of Object.entries(WRITES_BY_SUBJECT)) {
  test(`the app has a label for every field logged under ${subject}`, async () => {
    await ok(sendWrite());
    const {items} = await ok(ho.get(`/admin/change-log?subject=${subject}`));
    assert.equal(items.length, 1);
    assert.deepEqual(
      items[0].changes.filter(({field}) => !isAuditField(field)),
      [],
    );
  });
}
