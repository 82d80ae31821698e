import {
  addDays,
  amcContractStatus,
  amcEndDate,
  amcPayout,
  daysBetween,
  extendedWarrantyStart,
  MAX_RUPEES,
  sumPayoutsByPartner,
  toPaise,
} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

const anyPaise = fc.integer({min: 0, max: toPaise(MAX_RUPEES)});
const anyBasisPoints = fc.integer({min: 0, max: 10_000});
const anyDay = fc
  .integer({min: 0, max: 15_000})
  .map(offset => addDays('2000-01-01', offset));
const anyMonthCount = fc.integer({min: 1, max: 120});

test('amcPayout rounds half a paisa up', () => {
  assert.equal(amcPayout({price: 1000.05, payoutPct: 10}), 100.01);
  assert.equal(amcPayout({price: 10.05, payoutPct: 10}), 1.01);
  assert.equal(amcPayout({price: 1000.04, payoutPct: 10}), 100);
});

test('amcPayout equals exact integer arithmetic for any price and payoutPct', () =>
  holds(
    fc.property(anyPaise, anyBasisPoints, (paise, basisPoints) => {
      const expectedPaise =
        (BigInt(paise) * BigInt(basisPoints) + 5000n) / 10_000n;
      assert.equal(
        amcPayout({price: paise / 100, payoutPct: basisPoints / 100}),
        Number(expectedPaise) / 100,
      );
    }),
    3000,
  ));

test('amcEndDate clamps to the last day of a shorter month', () => {
  assert.equal(amcEndDate('2024-02-29', {months: 12}), '2025-02-28');
  assert.equal(amcEndDate('2027-08-31', {months: 6}), '2028-02-29');
});

test('amcEndDate adds calendar months to any startDate', () =>
  holds(
    fc.property(anyDay, anyMonthCount, (startDate, months) => {
      const [year, month, day] = startDate.split('-').map(Number);
      const sameDayOfMonth = Date.UTC(year, month - 1 + months, day);
      const lastDayOfMonth = Date.UTC(year, month + months, 0);
      assert.equal(
        Date.parse(amcEndDate(startDate, {months})),
        Math.min(sameDayOfMonth, lastDayOfMonth),
      );
    }),
  ));

test('a contract expires on the day after its endDate', () =>
  holds(
    fc.property(anyDay, anyMonthCount, (startDate, months) => {
      const endDate = amcEndDate(startDate, {months});
      const contract = {startDate, endDate, cancelledAt: null};
      assert.equal(amcContractStatus(contract, endDate), 'active');
      assert.equal(amcContractStatus(contract, addDays(endDate, 1)), 'expired');
    }),
  ));

test('a contract with cancelledAt is cancelled on any day', () =>
  holds(
    fc.property(anyDay, today => {
      const contract = {
        startDate: '2020-01-01',
        endDate: '2021-01-01',
        cancelledAt: '2020-06-01T00:00:00.000Z',
      };
      assert.equal(amcContractStatus(contract, today), 'cancelled');
    }),
  ));

test('extendedWarrantyStart is the day after an active warranty ends', () =>
  holds(
    fc.property(anyDay, fc.nat(800), (today, remainingDays) => {
      const warrantyEnd = addDays(today, remainingDays);
      assert.equal(
        daysBetween(warrantyEnd, extendedWarrantyStart(warrantyEnd, today)!),
        1,
      );
    }),
  ));

test('extendedWarrantyStart is null without an active warranty', () => {
  assert.equal(extendedWarrantyStart('2027-02-28', '2027-03-01'), null);
  assert.equal(extendedWarrantyStart(undefined, '2027-03-01'), null);
});

test('sumPayoutsByPartner is exact to the paisa for each partnerId', () => {
  const anyLine = fc.record({
    partnerId: fc.constantFrom('a', 'b', 'c'),
    paise: fc.integer({min: -999_999, max: 999_999}),
  });
  return holds(
    fc.property(fc.array(anyLine), lines => {
      const expected = new Map<string, number>();
      for (const {partnerId, paise} of lines) {
        expected.set(partnerId, (expected.get(partnerId) ?? 0) + paise);
      }
      const actual = sumPayoutsByPartner(
        lines.map(({partnerId, paise}) => ({partnerId, amount: paise / 100})),
      );
      assert.deepEqual(
        [...actual],
        [...expected].map(([partnerId, paise]) => [partnerId, paise / 100]),
      );
    }),
  );
});
