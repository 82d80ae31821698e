import {MAX_LABEL_COUNT} from '@pumpsetu/domain';
import {range} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  cropLabel,
  decodeQrCodes,
  extractPageTexts,
  extractText,
  rasterizeFirstPage,
} from '../support/pdf';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const {serial} = await server.createPump();

function postLabels(serials: string[], user = ho) {
  return user.post('/admin/labels', {serials});
}

test('a label prints the serial, model, HP, stage and phase', async () => {
  assert.equal(
    await extractText(await ok(postLabels([serial]))),
    `${serial} V6 Borewell 7.5 7.5 HP 10 stage · 3 phase`,
  );
});

test('each cell of a sheet decodes to its serial, in request order', async () => {
  const pumps = await Promise.all(range(24).map(() => server.createPump()));
  const serials = pumps.map(pump => pump.serial).reverse();
  const sheetImage = await rasterizeFirstPage(await ok(postLabels(serials)));
  for (const [index, expected] of serials.entries()) {
    const image = await cropLabel(sheetImage, Math.floor(index / 3), index % 3);
    assert.deepEqual(await decodeQrCodes(image), [expected]);
  }
});

for (const expected of [
  '7',
  '000120',
  '0001234',
  'V6/27-1.A',
  'W_'.repeat(20),
]) {
  test(`serial ${expected} survives QR encoding`, async () => {
    await server.createPump({serial: expected});
    const sheetImage = await rasterizeFirstPage(
      await ok(postLabels([expected])),
    );
    assert.deepEqual(await decodeQrCodes(await cropLabel(sheetImage, 0, 0)), [
      expected,
    ]);
  });
}

test('the 25th label starts a second sheet', async () => {
  const pageTexts = await extractPageTexts(
    await ok(postLabels(Array(25).fill(serial))),
  );
  const labelCounts = pageTexts.map(text => text.match(/ HP /g)?.length);
  assert.deepEqual(labelCounts, [24, 1]);
});

test('unknown serials are named in the error', async () => {
  const error = await refused(
    postLabels(['x1', serial, 'X2', 'X1']),
    422,
    'serials_not_recognised',
  );
  assert.equal(error.message, 'Serials not recognised (2): X1, X2');
});

test('more than MAX_LABEL_COUNT serials are rejected', async () => {
  const {body} = await postLabels(Array(MAX_LABEL_COUNT + 1).fill(serial));
  assert.equal(body.fields.serials.code, 'too_many_labels');
});

for (const role of ['customer', 'dealer', 'mechanic', 'ss'] as const) {
  test(`role ${role} cannot print labels`, async () => {
    await refused(
      postLabels([serial], await server.createUser(role)),
      403,
      'not_allowed',
    );
  });
}
