import {findMainCover, sortOwnPumps} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {test} from 'node:test';

const TODAY = '2027-01-08';
const EXPIRED = {startDate: '2025-01-01', endDate: '2026-01-01'};
const ACTIVE = {startDate: '2026-06-01', endDate: '2027-06-01'};
const FUTURE = {startDate: '2027-06-02', endDate: '2028-06-02'};

test('sortOwnPumps orders pumps in repair, then covered, then expired', () => {
  const pumps = [
    {serial: 'EXPIRED', warranty: EXPIRED, amc: null},
    {serial: 'COVERED', warranty: ACTIVE, amc: null},
    {serial: 'REPAIR', warranty: EXPIRED, amc: null},
  ];
  assert.deepEqual(
    sortOwnPumps(pumps, ['REPAIR'], TODAY).map(pump => pump.serial),
    ['REPAIR', 'COVERED', 'EXPIRED'],
  );
});

test('findMainCover prefers an active AMC to an expired warranty', () => {
  const pump = {serial: 'A', warranty: EXPIRED, amc: ACTIVE};
  assert.equal(findMainCover(pump, TODAY)?.kind, 'amc');
});

test('findMainCover prefers an active warranty to a future AMC', () => {
  const pump = {serial: 'A', warranty: ACTIVE, amc: FUTURE};
  assert.equal(findMainCover(pump, TODAY)?.kind, 'warranty');
});
