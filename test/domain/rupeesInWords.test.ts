import {formatRupeesInWords, toRupees} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

for (const [amount, expected] of [
  [0, 'Zero'],
  [0.07, 'Zero and Seven Paise'],
  [19, 'Nineteen'],
  [118.29, 'One Hundred Eighteen and Twenty Nine Paise'],
  [1534, 'One Thousand Five Hundred Thirty Four'],
  [1_00_005.5, 'One Lakh Five and Fifty Paise'],
  [1_17_90_000, 'One Crore Seventeen Lakh Ninety Thousand'],
] as const) {
  test(`${amount} is spelled "${expected}"`, () => {
    assert.equal(formatRupeesInWords(amount), `Rupees ${expected} Only`);
  });
}

test('amounts that differ in one digit are spelled differently', () => {
  holds(
    fc.property(fc.nat(2_000_000_000), fc.nat(9), (paise, exponent) => {
      assert.notEqual(
        formatRupeesInWords(toRupees(paise)),
        formatRupeesInWords(toRupees(paise + 10 ** exponent)),
      );
    }),
  );
});
