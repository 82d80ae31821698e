import {daysBetween, type Day, type Instant} from '../../values/dates';
import type {FlagReason} from '../flags/flags.terms';

const DAY_MS = 86_400_000;
const MAX_BACKDATE_DAYS = 7;
const EARLY_AMC_DAYS = 30;

export function addDaysToInstant(instant: Instant, dayCount: number): Instant {
  return new Date(Date.parse(instant) + dayCount * DAY_MS).toISOString();
}

/** Returns `raisedAt` if it is within MAX_BACKDATE_DAYS before `now`, and `now` otherwise. */
export function resolveRaisedAt(
  raisedAt: Instant | null | undefined,
  now: Instant,
): Instant {
  const earliest = addDaysToInstant(now, -MAX_BACKDATE_DAYS);
  return raisedAt && earliest <= raisedAt && raisedAt <= now ? raisedAt : now;
}

interface ComplaintFacts {
  raisedOn: Day;
  hasOpenComplaint: boolean;
  isCoveredWhenRaised: boolean;
  isCoveredOnArrival: boolean;
  /** The start of the AMC that covers the complaint, if the day before it had no cover. */
  amcStartAfterGap: Day | null;
}

export function listComplaintFlags(facts: ComplaintFacts): FlagReason[] {
  const {raisedOn, amcStartAfterGap} = facts;
  const reasons: FlagReason[] = [];
  if (facts.hasOpenComplaint) {
    reasons.push('second_open_complaint');
  }
  if (
    amcStartAfterGap &&
    daysBetween(amcStartAfterGap, raisedOn) < EARLY_AMC_DAYS
  ) {
    reasons.push('early_amc_claim');
  }
  if (facts.isCoveredWhenRaised !== facts.isCoveredOnArrival) {
    reasons.push('backdated_cover');
  }
  return reasons;
}
