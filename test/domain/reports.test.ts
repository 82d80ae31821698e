import {
  getPresetRange,
  getRateLevel,
  intersectRanges,
  rankRows,
  type ReportRow,
} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {test} from 'node:test';

// 2 complaints per 100 pumps.
const OVERALL = {complaintCount: 2000, soldCount: 100_000};

for (const [complaintCount, soldCount, expectedLevel] of [
  [1, 1, 'small_sample'],
  [9, 9, 'small_sample'],
  [3, 10, 'normal'],
  [5, 100, 'normal'],
  [20, 100, 'high'],
  [1300, 50_000, 'normal'],
] as const) {
  test(`${complaintCount} complaints on ${soldCount} pumps is ${expectedLevel} against 2 per 100`, () => {
    assert.equal(
      getRateLevel({complaintCount, soldCount}, OVERALL),
      expectedLevel,
    );
  });
}

for (const [preset, from, to] of [
  ['this_month', '2028-03-01', '2028-03-31'],
  ['last_month', '2028-02-01', '2028-02-29'],
  ['three_months', '2028-01-01', '2028-03-31'],
  ['twelve_months', '2027-04-01', '2028-03-31'],
  ['financial_year', '2027-04-01', '2028-03-31'],
] as const) {
  test(`${preset} on 31 March 2028 is ${from} to ${to}`, () => {
    assert.deepEqual(getPresetRange(preset, '2028-03-31'), {from, to});
  });
}

test('financial_year restarts on 1 April', () => {
  assert.equal(
    getPresetRange('financial_year', '2028-04-01').from,
    '2028-04-01',
  );
});

test('intersectRanges treats an omitted bound as open', () => {
  assert.deepEqual(
    intersectRanges(
      {from: '2027-01-10'},
      {from: '2027-01-01', to: '2027-01-31'},
    ),
    {from: '2027-01-10', to: '2027-01-31'},
  );
});

test('rankRows puts null values last in ascending order', () => {
  const rows: ReportRow[] = [null, 4.5, 2].map(rating => ({values: {rating}}));
  assert.deepEqual(
    rankRows(rows, 'rating', 'ascending').map(row => row.values.rating),
    [2, 4.5, null],
  );
});
