import {createScanDeduplicator, field, serialInCode} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as v from 'valibot';
import {holds} from '../support/seeded';

const anySerial = fc.stringMatching(/^[A-Z0-9][A-Z0-9/_.-]{0,39}$/);

test('a code gives its serial in every form that a label has', () => {
  for (const code of [
    'PS25A004817',
    ' ps25a 004817\r\n',
    'PS૨૫A૦૦૪૮૧૭',
    'https://pumps.example/p/PS25A004817',
    'https://pumps.example/p/ps25a004817/?utm_source=label#top',
    'https://pumps.example/verify?model=V6&serial=PS25A004817#top',
    'https://pumps.example/verify?hsn=8413&sn=PS25A+004817',
    'https://pumps.example/verify?sn=7&serial=PS25A%20004817',
    'https://pumps.example/#/verify?sn=PS25A004817',
    'HTTPS://PUMPS.EXAMPLE:8443?SN=PS25A004817',
    'www.pumps.example/PS25A004817',
  ]) {
    assert.equal(serialInCode(code), 'PS25A004817', code);
  }
});

test('a bare serial keeps its leading zeros and its slashes', () => {
  assert.equal(serialInCode('000120'), '000120');
  assert.equal(serialInCode('v6/25/0042'), 'V6/25/0042');
});

test('a code of another kind gives no serial', () => {
  for (const code of [
    '',
    'https://pumps.example',
    'https://pumps.example/?ref=box',
    'https://pumps.example/verify?serial=',
    'https://pumps.example/p/%E0%A4',
    'upi://pay?pa=shop@bank&am=500',
    'WIFI:S:Shop;T:WPA;P:12345678;;',
    'tel:02812000000',
    '9'.repeat(41),
  ]) {
    assert.equal(serialInCode(code), undefined, code);
  }
});

test('any serial survives a link that the URL class builds', () =>
  holds(
    fc.property(
      anySerial,
      fc.constantFrom('serial', 'sn'),
      fc.string(),
      (serial, name, noise) => {
        const inQuery = new URL('https://pumps.example/verify');
        inQuery.searchParams.set('from', noise);
        inQuery.searchParams.set(name, serial);
        const inPath = new URL(encodeURIComponent(serial), inQuery);
        inPath.searchParams.set('from', noise);
        assert.equal(serialInCode(inQuery.href), serial);
        assert.equal(serialInCode(inPath.href), serial);
      },
    ),
  ));

test('any text gives a serial in its stored form, or none', () =>
  holds(
    fc.property(
      fc.oneof(
        fc.string({unit: 'binary'}),
        fc.webUrl({withQueryParameters: true, withFragments: true}),
      ),
      code => {
        const serial = serialInCode(code);
        assert.equal(serial && v.parse(field.serial, serial), serial);
      },
    ),
  ));

function createDeduplicatorWithHandledCode(code: string) {
  const deduplicator = createScanDeduplicator();
  deduplicator.recordDetection(code, 0);
  deduplicator.markHandled(code);
  return deduplicator;
}

test('a code is reported until it is marked handled', () => {
  const deduplicator = createScanDeduplicator();
  assert.equal(deduplicator.recordDetection('A', 0), true);
  assert.equal(deduplicator.recordDetection('A', 100), true);
});

test('a handled code is ignored while it stays in view', () => {
  const deduplicator = createDeduplicatorWithHandledCode('A');
  for (let nowMs = 1000; nowMs <= 20_000; nowMs += 1000) {
    assert.equal(deduplicator.recordDetection('A', nowMs), false);
  }
});

test('a handled code does not block a different code', () => {
  const deduplicator = createDeduplicatorWithHandledCode('A');
  assert.equal(deduplicator.recordDetection('B', 100), true);
});

test('a handled code is reported again after leaving the view', () => {
  const deduplicator = createDeduplicatorWithHandledCode('A');
  assert.equal(deduplicator.recordDetection('A', 5000), true);
});

test('camera downtime does not count as leaving the view', () => {
  const deduplicator = createDeduplicatorWithHandledCode('A');
  deduplicator.restartTimers(60_000);
  assert.equal(deduplicator.recordDetection('A', 60_100), false);
});
