import {
  formatPoints,
  getSchemeStatus,
  listRecentMonths,
  readNumber,
  redeemablePoints,
} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

const anyPointTotals = fc.record({
  balance: fc.integer({min: -20, max: 200}),
  flagged: fc.nat(50),
  requested: fc.nat(50),
});

test('a request is within redeemablePoints exactly when open requests stay within balance minus flagged', () =>
  holds(
    fc.property(
      anyPointTotals,
      fc.integer({min: 1, max: 200}),
      (totals, points) => {
        assert.equal(
          points <= redeemablePoints(totals),
          totals.requested + points <= totals.balance - totals.flagged,
        );
      },
    ),
    3000,
  ));

test('redeemablePoints is never negative', () =>
  holds(fc.property(anyPointTotals, totals => redeemablePoints(totals) >= 0)));

test('formatPoints writes the sign and Indian digit groups', () => {
  assert.deepEqual([10, -10, 0, 123456].map(formatPoints), [
    '+10',
    '−10',
    '0',
    '+1,23,456',
  ]);
});

test('the output of formatPoints parses back to the same number', () =>
  holds(
    fc.property(
      fc.integer(),
      points => readNumber(formatPoints(points)) === points,
    ),
  ));

test('getSchemeStatus includes startDate and endDate in the running period', () => {
  const scheme = {active: true, startDate: '2027-03-01', endDate: '2027-03-31'};
  assert.deepEqual(
    ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map(today =>
      getSchemeStatus(scheme, today),
    ),
    ['upcoming', 'running', 'running', 'ended'],
  );
});

test('getSchemeStatus ignores the dates of an inactive scheme', () => {
  const scheme = {
    active: false,
    startDate: '2027-03-01',
    endDate: '2027-03-31',
  };
  assert.equal(getSchemeStatus(scheme, '2027-03-15'), 'inactive');
});

test('listRecentMonths skips no month when today is the 31st', () => {
  assert.deepEqual(listRecentMonths('2027-03-31', 4), [
    '2027-03',
    '2027-02',
    '2027-01',
    '2026-12',
  ]);
});
