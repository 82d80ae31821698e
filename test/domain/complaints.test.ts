import {
  AppError,
  applyTransition,
  canTransition,
  COMPLAINT_STEPS,
  getCustomerCharge,
  getNextActor,
  parseComplaintNumber,
  resolveRaisedAt,
  type ComplaintState,
  type ComplaintStatus,
  type TransitionStep,
} from '@pumpsetu/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {holds} from '../support/seeded';

const STEPS = COMPLAINT_STEPS.filter(step => step !== 'raise');
const STATION_STEPS: TransitionStep[] = [
  'accept',
  'inspect',
  'submit_estimate',
  'submit_invoice',
];

function listAllowedSteps(state: ComplaintState) {
  return STEPS.filter(step => canTransition(state, step));
}

/** A random walk from `open` through allowed steps, with its timeline. */
const history = fc
  .array(fc.nat(), {maxLength: 30, size: 'max'})
  .map(choices => {
    let state: ComplaintState = {status: 'open', needsRevision: false};
    const timeline: ComplaintStatus[] = ['open'];
    for (const choice of choices) {
      const steps = listAllowedSteps(state);
      if (steps.length > 0) {
        const result = applyTransition(state, steps[choice % steps.length]);
        timeline.push(...result.events);
        state = result;
      }
    }
    return {state, timeline};
  });

test('every closed complaint passed through each stage in order', () => {
  const closedHistory = history.filter(({state}) => state.status === 'closed');
  holds(
    fc.property(closedHistory, ({timeline}) => {
      const stages = new Set(timeline);
      stages.delete('estimate_rejected');
      assert.deepEqual(
        [...stages],
        [
          'open',
          'assigned',
          'accepted',
          'inspected',
          'estimate_pending',
          'estimate_approved',
          'in_repair',
          'invoice_pending',
          'closed',
        ],
      );
    }),
  );
});

test('a step that is not allowed throws a 422 error', () => {
  holds(
    fc.property(history, fc.constantFrom(...STEPS), ({state}, step) => {
      fc.pre(!canTransition(state, step));
      assert.throws(
        () => applyTransition(state, step),
        error => error instanceof AppError && error.status === 422,
      );
    }),
  );
});

test('cancelling is allowed only in status open', () => {
  holds(
    fc.property(
      history,
      ({state}) => canTransition(state, 'cancel') === (state.status === 'open'),
    ),
  );
});

test('only closed and cancelled complaints allow no step', () => {
  holds(
    fc.property(
      history,
      ({state}) =>
        (listAllowedSteps(state).length === 0) ===
        ['closed', 'cancelled'].includes(state.status),
    ),
  );
});

test('the next actor is the station exactly when a station step is allowed', () => {
  holds(
    fc.property(
      history,
      ({state}) =>
        (getNextActor(state) === 'station') ===
        STATION_STEPS.some(step => canTransition(state, step)),
    ),
  );
});

const NOW = '2027-03-08T06:30:00.000Z';

test('raisedAt is accepted up to exactly 7 days back', () => {
  const raisedAt = '2027-03-01T06:30:00.000Z';
  assert.equal(resolveRaisedAt(raisedAt, NOW), raisedAt);
});

test('an older, future or missing raisedAt resolves to now', () => {
  for (const raisedAt of [
    '2027-03-01T06:29:59.999Z',
    '2027-03-08T06:30:00.001Z',
    undefined,
  ]) {
    assert.equal(resolveRaisedAt(raisedAt, NOW), NOW);
  }
});

test('parseComplaintNumber accepts any case, spacing and digit script', () => {
  for (const text of ['C-10482', 'c 10482', '10482', 'C-૧૦૪૮૨']) {
    assert.equal(parseComplaintNumber(text), 10482);
  }
});

test('parseComplaintNumber returns null for a mobile or a serial', () => {
  assert.deepEqual(['9876543210', 'PS25A1'].map(parseComplaintNumber), [
    null,
    null,
  ]);
});

const approvedJob = {status: 'approved', payer: 'customer', total: 1300};

for (const [title, facts, expected] of [
  ['nothing under cover', {inWarranty: true}, {kind: 'nothing'}],
  [
    'unknown until the estimate is approved',
    {jobCard: {...approvedJob, status: 'pending'}},
    {kind: 'unknown'},
  ],
  [
    'nothing when head office pays for an uncovered job',
    {jobCard: {...approvedJob, payer: 'ho'}},
    {kind: 'nothing'},
  ],
  [
    'the estimate when a covered job is switched to the customer',
    {inWarranty: true, jobCard: approvedJob},
    {kind: 'estimate', amount: 1300},
  ],
  [
    'the total of the approved invoice',
    {jobCard: approvedJob, invoice: {status: 'approved', total: 1534}},
    {kind: 'invoice', amount: 1534},
  ],
] as const) {
  test(`the customer's charge is ${title}`, () => {
    const complaint: any = {
      inWarranty: false,
      jobCard: null,
      invoice: null,
      ...facts,
    };
    assert.deepEqual(getCustomerCharge(complaint), expected);
  });
}
