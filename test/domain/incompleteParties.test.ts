import {lacksCompanyDetails, lacksStationAddress} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {test} from 'node:test';

const party = {
  name: 'Sample Pumps',
  address: 'Market Yard, Pune',
  gstin: '27AAPFU0939F1ZV',
};

test('an invoice to head office with a GSTIN and an address is complete', () => {
  assert.equal(lacksCompanyDetails({payer: 'ho', buyer: party}), false);
});

for (const fieldName of ['gstin', 'address']) {
  test(`an invoice to head office needs buyer.${fieldName}`, () => {
    const buyer = {...party, [fieldName]: null};
    assert.equal(lacksCompanyDetails({payer: 'ho', buyer}), true);
  });
}

test('an invoice to a customer does not need buyer.gstin', () => {
  const buyer = {...party, gstin: null};
  assert.equal(lacksCompanyDetails({payer: 'customer', buyer}), false);
});

test('a tax invoice needs seller.address', () => {
  assert.equal(lacksStationAddress({seller: {...party, address: null}}), true);
});

test('a plain invoice does not need seller.address', () => {
  const seller = {...party, address: null, gstin: null};
  assert.equal(lacksStationAddress({seller}), false);
});
