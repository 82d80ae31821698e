import {
  addDays,
  backInStock,
  coversDay,
  coverStatus,
  getStockOrigin,
  listCorrections,
  listFieldChanges,
  listOfflineActions,
  listPumpActions,
  maskHolder,
  parseInput,
  SaleDetails,
  SerialLines,
  shareLeft,
  warrantyFlags,
  type Pump,
  type PumpViewer,
  type Role,
  type StockTrail,
} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

const dayArbitrary = fc.nat(4000).map(offset => addDays('2020-01-01', offset));
const periodArbitrary = fc
  .tuple(dayArbitrary, fc.nat(1200))
  .map(([startDate, dayCount]) => ({
    startDate,
    endDate: addDays(startDate, dayCount),
  }));

function buildViewer(role: Role): PumpViewer {
  return {id: role, role, mobile: '9000000001', dealerId: null};
}

const FACTORY_PUMP = {
  status: 'in_stock',
  whereabouts: 'at_factory',
  dealerId: null,
  customerId: null,
  replacedBy: null,
  replacementFor: null,
  sale: null,
  warranty: null,
  amc: null,
};
const RECEIVED_PUMP = {
  ...FACTORY_PUMP,
  status: 'with_dealer',
  whereabouts: 'with_dealer',
  dealerId: 'dealer',
};
const SOLD_PUMP = {
  ...RECEIVED_PUMP,
  status: 'sold',
  whereabouts: 'sold',
  sale: {},
};
const REGISTERED_PUMP = {
  ...SOLD_PUMP,
  status: 'registered',
  whereabouts: 'registered',
  customerId: 'customer',
  warranty: {},
};

// Each holds only the fields that the rules read.
const PUMPS = {
  factory: FACTORY_PUMP,
  dispatched: {...FACTORY_PUMP, whereabouts: 'dispatched', dealerId: 'dealer'},
  received: RECEIVED_PUMP,
  otherStock: {...RECEIVED_PUMP, dealerId: null},
  sold: SOLD_PUMP,
  registered: REGISTERED_PUMP,
  registeredWithoutSale: {...REGISTERED_PUMP, sale: null},
  otherOwner: {...REGISTERED_PUMP, customerId: null},
  underAmc: {...SOLD_PUMP, amc: {status: 'active'}},
  replaced: {...SOLD_PUMP, replacedBy: 'NEW1'},
};

test('cover includes both end days and no day outside them', () => {
  holds(
    fc.property(periodArbitrary, period => {
      const days = [
        addDays(period.startDate, -1),
        period.startDate,
        period.endDate,
        addDays(period.endDate, 1),
      ];
      assert.deepEqual(
        days.map(day => coversDay(period, day)),
        [false, true, true, false],
      );
    }),
  );
});

test('the remaining share is positive exactly while the cover is active', () => {
  holds(
    fc.property(periodArbitrary, dayArbitrary, (period, today) => {
      assert.equal(
        shareLeft(period, today) > 0,
        coverStatus(period, today) === 'active',
      );
    }),
  );
});

test('the remaining share never increases', () => {
  holds(
    fc.property(periodArbitrary, dayArbitrary, (period, today) => {
      assert.ok(
        shareLeft(period, addDays(today, 1)) <= shareLeft(period, today),
      );
    }),
  );
});

test('a masked mobile holds only the last four digits', () => {
  holds(
    fc.property(fc.stringMatching(/^[6-9]\d{9}$/), mobile => {
      assert.equal(
        maskHolder({name: '', mobile}).mobile.replace(/\D/g, ''),
        mobile.slice(6),
      );
    }),
  );
});

test('far_from_sale applies beyond 30 days in either direction', () => {
  const registrar = buildViewer('customer');
  holds(
    fc.property(
      dayArbitrary,
      fc.integer({min: -40, max: 40}),
      (saleDate, offset) => {
        const reasons = warrantyFlags({
          registrar,
          pump: {
            status: 'sold',
            dealerId: 'dealer',
            leftFrom: 'with_dealer',
            mfgDate: '2019-01-01',
          },
          sale: {saleDate, customerMobile: registrar.mobile},
          purchaseDate: addDays(saleDate, offset),
          ownerMobile: registrar.mobile,
        });
        assert.deepEqual(
          reasons,
          Math.abs(offset) > 30 ? ['far_from_sale'] : [],
        );
      },
    ),
  );
});

test('pasted serials parse the same with any separator', () => {
  const serialsArbitrary = fc.array(fc.stringMatching(/^[A-Z0-9]{1,12}$/), {
    minLength: 1,
  });
  holds(
    fc.property(
      serialsArbitrary,
      fc.constantFrom('\n', '\r\n', '\t', ', ', ';', '\n\n'),
      (serials, separator) => {
        const text = serials.join(separator).toLowerCase() + separator;
        assert.deepEqual(parseInput(SerialLines, text), serials);
      },
    ),
  );
});

test('applying the listed changes to a record gives the edited record', () => {
  const valueArbitrary = fc.constantFrom('A', 'B');
  const fields = {customerName: valueArbitrary, invoiceNo: valueArbitrary};
  holds(
    fc.property(
      fc.record(fields),
      fc.record(fields, {requiredKeys: []}),
      (record, edit) => {
        const changes = listFieldChanges(record, edit).map(({field, to}) => [
          field,
          to,
        ]);
        assert.deepEqual(
          {...record, ...Object.fromEntries(changes)},
          {...record, ...edit},
        );
      },
    ),
  );
});

test('a pump returns to the stock state that it left', () => {
  const unsoldPumps: StockTrail[] = [
    {status: 'in_stock', dealerId: null, leftFrom: null},
    {status: 'in_stock', dealerId: 'dealer', leftFrom: null},
    {status: 'with_dealer', dealerId: 'dealer', leftFrom: null},
  ];
  for (const pump of unsoldPumps) {
    assert.deepEqual(
      backInStock({
        status: 'sold',
        dealerId: 'dealer',
        leftFrom: getStockOrigin(pump),
      }),
      pump,
    );
  }
});

for (const [role, pumpName, expectedActions] of [
  ['dealer', 'dispatched', ['receive', 'sale', 'warranty', 'complaint', 'amc']],
  ['dealer', 'otherStock', ['complaint', 'amc']],
  ['dealer', 'sold', ['warranty', 'complaint', 'amc']],
  ['dealer', 'underAmc', ['warranty', 'complaint']],
  ['dealer', 'replaced', []],
  ['mechanic', 'received', ['sale']],
  ['mechanic', 'sold', []],
  ['customer', 'factory', ['warranty', 'complaint']],
  ['customer', 'registered', ['complaint']],
  ['customer', 'otherOwner', []],
  ['ss', 'registered', ['amc']],
  ['ho', 'registered', ['correct', 'complaint']],
] as const) {
  test(`role ${role} has actions [${expectedActions}] on pump ${pumpName}`, () => {
    assert.deepEqual(
      listPumpActions(buildViewer(role), PUMPS[pumpName] as Pump),
      expectedActions,
    );
  });
}

test('a station has no action without a lookup', () => {
  assert.deepEqual(listOfflineActions('ss'), []);
});

for (const [pumpName, expectedCorrections] of [
  ['received', ['dispatch']],
  ['sold', ['editSale', 'reverseSale']],
  ['underAmc', ['editSale', 'reverseSale', 'replacePump', 'cancelAmc']],
  [
    'registeredWithoutSale',
    [
      'addSale',
      'changeWarranty',
      'transferWarranty',
      'voidWarranty',
      'replacePump',
    ],
  ],
  ['replaced', ['editSale']],
] as const) {
  test(`pump ${pumpName} has corrections [${expectedCorrections}]`, () => {
    assert.deepEqual(
      listCorrections(PUMPS[pumpName] as Pump),
      expectedCorrections,
    );
  });
}

test('an invoice number is stored with Latin digits', () => {
  assert.equal(parseInput(SaleDetails.entries.invoiceNo, 'AM/૧૨'), 'AM/12');
});
