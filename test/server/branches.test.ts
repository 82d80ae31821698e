import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');

const input = (name: string) => ({
  name,
  phone: '0281 2000000',
  address: 'Station Road',
});

test('head office adds, changes and finds a branch', async () => {
  const {id} = await ok(ho.post('/admin/branches', input('  Morbi 100% ')));
  await ok(ho.patch(`/admin/branches/${id}`, {phone: '૦૨૮૨૨-૨૦૦૦૦૦'}));
  assert.deepEqual(await ok(ho.get('/admin/branches?q=%25')), {
    items: [
      {id, name: 'Morbi 100%', phone: '02822-200000', address: 'Station Road'},
    ],
    page: 1,
    size: 50,
    hasMore: false,
  });
});

test('a taken name is refused beside its field, in the language of the user', async () => {
  const gujarati = await server.createUser('ho', {language: 'gu'});
  await ok(ho.post('/admin/branches', input('Deesa')));
  const {fields} = await refused(
    gujarati.post('/admin/branches', input('DEESA')),
    422,
    'branch_name_taken',
  );
  assert.equal(fields.name.message, 'આ નામની શાખા પહેલેથી છે.');
});

test('bad input names every wrong field', async () => {
  const {fields} = await refused(
    ho.post('/admin/branches', {name: 'x'.repeat(121), phone: 7}),
    400,
    'invalid_input',
  );
  assert.deepEqual(
    [fields.name.code, fields.phone.code, fields.address.code],
    ['too_long', 'invalid_value', 'required'],
  );
});

test('settings start from their defaults and change field by field', async () => {
  await ok(ho.patch('/admin/settings', {gstin: '27aapfu0939f1zv'}));
  const settings = await ok(
    ho.patch('/admin/settings', {closingDueDays: '૧૦'}),
  );
  assert.deepEqual(
    [settings.gstin, settings.gstRate, settings.closingDueDays],
    ['27AAPFU0939F1ZV', 18, 10],
  );
  await refused(
    ho.patch('/admin/settings', {gstin: '27AAPFU0939F1ZW'}),
    400,
    'invalid_input',
  );
  assert.equal(
    (await ok(ho.patch('/admin/settings', {gstin: ''}))).gstin,
    null,
  );
});
