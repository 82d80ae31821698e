import {
  calculateInvoiceTotals,
  calculateJobTotal,
  formatInvoiceNumber,
  getFinancialYear,
  getGstTerms,
  MAX_RUPEES,
  toPaise,
} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildGstin} from '../support/complaints';
import {holds} from '../support/seeded';

const GUJARAT = buildGstin('24');
const MAHARASHTRA = buildGstin('27');

const paise = fc.integer({min: 0, max: toPaise(MAX_RUPEES)});
const basisPoints = fc.integer({min: 0, max: 10_000});
const gstin = fc.constantFrom(null, GUJARAT, MAHARASHTRA);

/** The reference implementation: exact integer division, rounded half up. */
function divideHalfUp(dividend: bigint, divisor: bigint) {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

test('the job total equals the chargeable lines plus labour, to the paisa', () => {
  const line = fc.record({
    qty: fc.integer({min: 1, max: 9999}),
    ratePaise: paise,
    chargeable: fc.boolean(),
  });
  holds(
    fc.property(
      fc.array(line, {maxLength: 50}),
      paise,
      (lines, labourPaise) => {
        const expectedPaise = lines
          .filter(({chargeable}) => chargeable)
          .reduce(
            (sum, {qty, ratePaise}) => sum + qty * ratePaise,
            labourPaise,
          );
        const rupeeLines = lines.map(paiseLine => ({
          ...paiseLine,
          rate: paiseLine.ratePaise / 100,
        }));
        assert.equal(
          calculateJobTotal(rupeeLines, labourPaise / 100),
          expectedPaise / 100,
        );
      },
    ),
  );
});

test('within one state, CGST and SGST are each half the rate, rounded half up', () => {
  holds(
    fc.property(paise, basisPoints, (amount, rate) => {
      const terms = getGstTerms(rate / 100, GUJARAT, null);
      const {cgst, sgst, igst} = calculateInvoiceTotals(
        MAX_RUPEES,
        amount / 100,
        terms,
      );
      const expected =
        divideHalfUp(BigInt(amount) * BigInt(rate), 20_000n) / 100;
      assert.deepEqual([cgst, sgst, igst], [expected, expected, 0]);
    }),
  );
});

test('between states, IGST is the full rate, rounded half up', () => {
  holds(
    fc.property(paise, basisPoints, (amount, rate) => {
      const terms = getGstTerms(rate / 100, GUJARAT, MAHARASHTRA);
      const {cgst, sgst, igst} = calculateInvoiceTotals(
        MAX_RUPEES,
        amount / 100,
        terms,
      );
      const expected =
        divideHalfUp(BigInt(amount) * BigInt(rate), 10_000n) / 100;
      assert.deepEqual([cgst, sgst, igst], [0, 0, expected]);
    }),
  );
});

test('the invoice total equals the estimate less the discount plus each tax', () => {
  holds(
    fc.property(
      paise,
      basisPoints,
      gstin,
      gstin,
      (amount, rate, seller, buyer) => {
        const terms = getGstTerms(rate / 100, seller, buyer);
        const {discount, cgst, sgst, igst, total} = calculateInvoiceTotals(
          MAX_RUPEES,
          amount / 100,
          terms,
        );
        const expectedPaise = [MAX_RUPEES, -discount, cgst, sgst, igst]
          .map(toPaise)
          .reduce((sum, value) => sum + value);
        assert.equal(total, expectedPaise / 100);
      },
    ),
  );
});

test('the financial year starts on 1 April', () => {
  assert.deepEqual(
    ['2027-01-01', '2027-03-31', '2027-04-01', '2027-12-31'].map(
      getFinancialYear,
    ),
    [2026, 2026, 2027, 2027],
  );
});

test('an invoice number has 16 of the characters that GST allows', () => {
  holds(
    fc.property(
      fc.integer({min: 1, max: 9999}),
      fc.integer({min: 2000, max: 2099}),
      fc.integer({min: 1, max: 99_999}),
      (station, year, sequence) =>
        assert.match(
          formatInvoiceNumber(station, year, sequence),
          /^[A-Z0-9/-]{16}$/,
        ),
    ),
  );
});
