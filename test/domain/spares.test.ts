import {
  calculateSpareOrderTotal,
  canTransitionSpareOrder,
  formatSpareOrderNumber,
  listRemainingSpareStatuses,
  mergeSpareLines,
  parseSpareOrderNumber,
  SPARE_ORDER_STATUSES,
} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

const PRICES = {impeller: 500, seal: 0.1, bearing: 840.35};
const orderLines = fc.array(
  fc
    .tuple(
      fc.constantFrom(...Object.entries(PRICES)),
      fc.integer({min: 1, max: 9999}),
    )
    .map(([[partId, price], qty]) => ({partId, price, qty})),
);

test('a spare order has exactly four transitions', () => {
  const transitions = SPARE_ORDER_STATUSES.flatMap(from =>
    SPARE_ORDER_STATUSES.filter(to => canTransitionSpareOrder(from, to)).map(
      to => `${from} → ${to}`,
    ),
  );
  assert.deepEqual(transitions, [
    'submitted → approved',
    'submitted → rejected',
    'approved → dispatched',
    'dispatched → received',
  ]);
});

test('the remaining statuses follow the happy path', () => {
  assert.deepEqual(listRemainingSpareStatuses('submitted'), [
    'approved',
    'dispatched',
    'received',
  ]);
});

test('merging leaves one line per part, in order of first appearance', () => {
  holds(
    fc.property(orderLines, lines => {
      assert.deepEqual(
        mergeSpareLines(lines).map(line => line.partId),
        [...new Set(lines.map(line => line.partId))],
      );
    }),
  );
});

test('merging preserves the total', () => {
  holds(
    fc.property(orderLines, lines => {
      assert.equal(
        calculateSpareOrderTotal(mergeSpareLines(lines)),
        calculateSpareOrderTotal(lines),
      );
    }),
  );
});

test('a formatted order number parses back', () => {
  holds(
    fc.property(fc.integer({min: 1, max: 999_999_999}), number => {
      assert.equal(
        parseSpareOrderNumber(formatSpareOrderNumber(number)),
        number,
      );
    }),
  );
});

test('a number that overflows a 32-bit integer is not an order number', () => {
  assert.equal(parseSpareOrderNumber('9876543210'), undefined);
});
