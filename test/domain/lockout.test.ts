import {getRemainingLockoutSeconds} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

const FAILED_AT = '2027-03-01T06:30:00.000Z';
const getLockout = (failureCount, elapsedSeconds) =>
  getRemainingLockoutSeconds(
    failureCount,
    FAILED_AT,
    new Date(Date.parse(FAILED_AT) + elapsedSeconds * 1000).toISOString(),
  );

test('the lockout starts at the fifth failure', () => {
  assert.deepEqual([getLockout(4, 0), getLockout(5, 0)], [0, 60]);
});

test('clock skew does not extend a lockout', () => {
  assert.deepEqual([getLockout(4, -30), getLockout(5, -30)], [0, 60]);
});

test('another failure never shortens the lockout', () =>
  holds(
    fc.property(
      fc.nat(5000),
      fc.nat(900),
      (failureCount, elapsedSeconds) =>
        getLockout(failureCount, elapsedSeconds) <=
        getLockout(failureCount + 1, elapsedSeconds),
    ),
  ));

test('every lockout expires within 15 minutes', () =>
  holds(
    fc.property(
      fc.nat(5000),
      failureCount => getLockout(failureCount, 900) === 0,
    ),
  ));
