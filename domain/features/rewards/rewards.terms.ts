export const REWARD_EVENTS = ['sale', 'warranty'] as const;
export type RewardEvent = (typeof REWARD_EVENTS)[number];

export const EARNING_ROLES = ['dealer', 'mechanic'] as const;

export const REWARD_REASONS = [...REWARD_EVENTS, 'scheme', 'adjust'] as const;

/** What wrote an `adjust` entry. */
export const ADJUSTMENT_CAUSES = ['manual', 'reversal', 'redemption'] as const;

export const REDEMPTION_STATUSES = ['open', 'settled', 'declined'] as const;

/** The most points that one rule, scheme, adjustment or redemption moves. */
export const MAX_POINTS = 1_000_000;
