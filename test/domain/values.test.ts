import {
  addDays,
  addMonths,
  dayInIndia,
  daysBetween,
  field,
  formatInstant,
  formatRupees,
  gstinCheckCharacter,
  isDay,
  isGstin,
  parseInput,
  percentOf,
  readMobile,
  readNumber,
  scriptRuns,
  startOfDay,
  sumRupees,
  toPaise,
} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

const paise = fc.integer({min: 0, max: 999_999_999});
const days = fc
  .integer({min: 0, max: 20_000})
  .map(count => addDays('2000-01-01', count));
const inDigits = (text: string, digits: string) =>
  text.replace(/\d/g, digit => digits[Number(digit)]);
const digitSets = fc.constantFrom('0123456789', '०१२३४५६७८९', '૦૧૨૩૪૫૬૭૮૯');

test('money is written the Indian way, and reads back in any digits', () => {
  assert.deepEqual([123456.5, 1300, 0.05, -200].map(formatRupees), [
    '₹1,23,456.50',
    '₹1,300',
    '₹0.05',
    '−₹200',
  ]);
  holds(
    fc.property(
      paise,
      digitSets,
      (amount, digits) =>
        parseInput(
          field.rupees,
          inDigits(formatRupees(amount / 100), digits),
        ) ===
        amount / 100,
    ),
  );
});

test('sums and percentages agree with exact arithmetic', () => {
  assert.equal(percentOf(100.25, 9), 9.02);
  holds(
    fc.property(
      fc.array(paise),
      amounts =>
        toPaise(sumRupees(amounts.map(amount => amount / 100))) ===
        amounts.reduce((a, b) => a + b, 0),
    ),
  );
  holds(
    fc.property(
      paise,
      fc.integer({min: 0, max: 100_000}),
      (amount, thousandths) => {
        const exact =
          (BigInt(amount) * BigInt(thousandths) * 2n + 100_000n) / 200_000n;
        return (
          toPaise(percentOf(amount / 100, thousandths / 1000)) === Number(exact)
        );
      },
    ),
  );
});

test('a doubtful number is refused, not guessed', () => {
  assert.equal(readNumber('Rs. 500/-'), 500);
  assert.deepEqual(['7,5', '0,500', '1.2.3', '1e3', ''].map(readNumber), [
    null,
    null,
    null,
    null,
    null,
  ]);
});

test('a mobile reads the same however it is typed', () => {
  const numbers = fc
    .integer({min: 6_000_000_000, max: 9_999_999_999})
    .map(String);
  holds(
    fc.property(
      numbers,
      fc.constantFrom('', '0', '+91 ', '91-', '\u202a+91 '),
      fc.constantFrom('', ' ', '-'),
      digitSets,
      (number, prefix, gap, digits) =>
        readMobile(
          inDigits(prefix + number.slice(0, 5) + gap + number.slice(5), digits),
        ) === number,
    ),
  );
  assert.deepEqual(['12345', '5000000000', '90000000001'].map(readMobile), [
    null,
    null,
    null,
  ]);
});

test('the day changes at midnight in India', () => {
  assert.equal(dayInIndia('2027-02-28T19:00:00Z'), '2027-03-01');
  assert.equal(
    formatInstant('2027-02-28T19:00:00Z', 'en'),
    '1 Mar 2027, 12:30 am',
  );
  assert.equal(
    formatInstant('2027-03-01T01:40:00Z', 'gu'),
    '1 માર્ચ 2027, સવારે 7:10',
  );
  holds(
    fc.property(
      days,
      day =>
        dayInIndia(startOfDay(day)) === day &&
        dayInIndia(new Date(Date.parse(startOfDay(day)) - 1)) ===
          addDays(day, -1),
    ),
  );
});

test('adding months keeps the day, or takes the last of a shorter month', () => {
  assert.equal(addMonths('2027-03-01', 12), '2028-03-01');
  assert.equal(addMonths('2024-02-29', 12), '2025-02-28');
  assert.equal(isDay('2027-02-29'), false);
  holds(
    fc.property(days, fc.integer({min: 1, max: 120}), (day, months) => {
      const end = addMonths(day, months);
      const sameOrLast =
        end.slice(8) === day.slice(8) || addDays(end, 1).endsWith('-01');
      return (
        sameOrLast && Math.round(daysBetween(day, end) / 30.4375) === months
      );
    }),
  );
});

test('a GSTIN with one wrong digit fails its check', () => {
  assert.equal(gstinCheckCharacter('27AAPFU0939F1Z'), 'V');
  const right = '27AAPFU0939F1ZV';
  holds(
    fc.property(fc.constantFrom(0, 1, 7, 8, 9, 10), fc.nat(9), (at, digit) => {
      const typed = right.slice(0, at) + digit + right.slice(at + 1);
      return isGstin(typed) === (typed === right);
    }),
  );
});

test('text splits by script and loses nothing', () => {
  assert.deepEqual(
    scriptRuns('M/s અંબિકા मशीनरी').map(run => run.script),
    ['latin', 'gujarati', 'devanagari'],
  );
  holds(
    fc.property(
      fc.string({unit: 'binary'}),
      text =>
        scriptRuns(text)
          .map(run => run.text)
          .join('') === text,
    ),
  );
});
