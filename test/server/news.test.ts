import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {newsPosts} from '../../server/src/features/news/news.tables';
import {ok, refused} from '../support/caller';
import {START_TIME, startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(server.stop);
beforeEach(async () => {
  server.setTime(START_TIME);
  await server.db.delete(newsPosts);
});
const ho = await server.createUser('ho');
const dealer = await server.createUser('dealer');
const customer = await server.createUser('customer');

function buildPostInput(title: string, overrides: object = {}) {
  return {
    type: 'announcement',
    title: {en: title},
    body: {en: 'Details follow.'},
    ...overrides,
  };
}

function createPost(title: string, overrides?: object) {
  return ok(ho.post('/news', buildPostInput(title, overrides)));
}

async function listTitles(user: TestUser, query = ''): Promise<string[]> {
  return (await ok(user.get(`/news?${query}`))).items.map(
    post => post.title.en,
  );
}

test('posts are listed pinned first, then newest first', async () => {
  const {id} = await createPost('Oldest');
  await createPost('Older');
  await createPost('Newest');
  await ok(ho.patch(`/news/${id}`, {pinned: true}));
  assert.deepEqual(await listTitles(dealer), ['Oldest', 'Newest', 'Older']);
});

test('a post is listed only for its roles', async () => {
  await createPost('Dealer scheme', {roles: ['dealer']});
  assert.deepEqual(await listTitles(dealer), ['Dealer scheme']);
  assert.deepEqual(await listTitles(customer), []);
});

test('reading a post for another role responds 403', async () => {
  const {id} = await createPost('Dealer scheme', {roles: ['dealer']});
  await refused(customer.get(`/news/${id}`), 403, 'not_allowed');
});

test('only head office can list a withdrawn post', async () => {
  const {id} = await createPost('Old prices');
  await ok(ho.patch(`/news/${id}`, {withdrawn: true}));
  assert.deepEqual(await listTitles(dealer, 'all=true'), []);
  assert.deepEqual(await listTitles(ho, 'all=true'), ['Old prices']);
});

test('reading a withdrawn post responds 404', async () => {
  const {id} = await createPost('Old prices', {withdrawn: true});
  await refused(dealer.get(`/news/${id}`), 404, 'not_found');
});

test('a post is hidden until its publishedAt', async () => {
  const publishedAt = new Date(Date.parse(START_TIME) + 60_000).toISOString();
  await createPost('Holi offer', {publishedAt});
  assert.deepEqual(await listTitles(dealer), []);
  server.setTime(publishedAt);
  assert.deepEqual(await listTitles(dealer), ['Holi offer']);
});

test('an edit preserves the omitted fields', async () => {
  const post = await createPost('Scheme', {roles: ['dealer'], pinned: true});
  assert.deepEqual(await ok(ho.patch(`/news/${post.id}`, {type: 'scheme'})), {
    ...post,
    type: 'scheme',
  });
});

test('a blank translation is not stored', async () => {
  const {title} = await createPost('Bonus', {
    title: {en: 'Bonus', hi: ' ', gu: 'બોનસ'},
  });
  assert.deepEqual(title, {en: 'Bonus', gu: 'બોનસ'});
});

test('the English title is required', async () => {
  const input = buildPostInput('', {title: {gu: 'બોનસ'}});
  const {fields} = await refused(ho.post('/news', input), 400, 'invalid_input');
  assert.equal(fields['title.en'].code, 'required');
});

test('search matches a translated title', async () => {
  await createPost('Bonus', {title: {en: 'Bonus', gu: 'રવી બોનસ'}});
  await createPost('Holiday');
  assert.deepEqual(await listTitles(dealer, 'q=બોનસ'), ['Bonus']);
});

test('posts are filtered by type', async () => {
  await createPost('Cable joints', {type: 'bulletin'});
  await createPost('Holiday');
  assert.deepEqual(await listTitles(dealer, 'type=bulletin'), ['Cable joints']);
});

test('a dealer cannot publish', async () => {
  await refused(
    dealer.post('/news', buildPostInput('Offer')),
    403,
    'not_allowed',
  );
});

test("help contacts hold the user's branch and only head office's public fields", async () => {
  const branch = await server.createBranch({name: 'Morbi'});
  const mechanic = await server.createUser('mechanic', {branchId: branch.id});
  const headOffice = {
    companyName: 'Setu Pumps',
    phone: '1800 200 0000',
    address: 'Rajkot',
  };
  await ok(ho.patch('/admin/settings', headOffice));
  assert.deepEqual(await ok(mechanic.get('/help/contacts')), {
    branch,
    headOffice,
  });
});
