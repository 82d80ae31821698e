import {
  findChangedColumn,
  findSerialViolation,
  mergeSerial,
  SERIAL_STATUSES,
} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

const createSerialArbitrary = statuses =>
  fc.record({
    modelId: fc.constantFrom('v4', 'v6'),
    mfgDate: fc.constant('2026-04-03'),
    dealerId: fc.constantFrom(null, 'ambika', 'morbi'),
    status: fc.constantFrom(...statuses),
  });

const anyStored = createSerialArbitrary(SERIAL_STATUSES);
const anyImported = createSerialArbitrary(['in_stock', 'with_dealer']);

test('a merge never rewinds the status', () => {
  holds(
    fc.property(anyStored, anyImported, (stored, imported) => {
      const {status} = mergeSerial(stored, imported);
      assert.ok(
        SERIAL_STATUSES.indexOf(status) >=
          SERIAL_STATUSES.indexOf(stored.status),
      );
    }),
  );
});

test('an accepted merge retains the dealer', () => {
  holds(
    fc.property(anyStored, anyImported, (stored, imported) => {
      const merged = mergeSerial(stored, imported);
      fc.pre(stored.dealerId !== null && !findSerialViolation(stored, merged));
      assert.equal(merged.dealerId, stored.dealerId);
    }),
  );
});

test('a merge is idempotent', () => {
  holds(
    fc.property(anyStored, anyImported, (stored, imported) => {
      const merged = mergeSerial(stored, imported);
      assert.equal(
        findChangedColumn(merged, mergeSerial(merged, imported)),
        undefined,
      );
    }),
  );
});
