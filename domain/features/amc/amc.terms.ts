export const AMC_STATUSES = ['active', 'expired', 'cancelled'] as const;
export type AmcStatus = (typeof AMC_STATUSES)[number];

export const PAYMENT_MODES = ['cash', 'upi', 'other'] as const;

/** A customer is a lead this many days before and after their cover ends. */
export const LEAD_WINDOW_DAYS = 60;
