/** What a user is told of, with the kind of record that the entry opens. */
export const NOTICE_TARGETS = {
  stock_dispatched: 'stock',
  stock_sold_elsewhere: 'pump',
  stock_registered_elsewhere: 'pump',
  pump_corrected: 'pump',

  complaint_raised: 'complaint',
  complaint_assigned: 'complaint',
  complaint_accepted: 'complaint',
  complaint_moved_away: 'work',
  complaint_cancelled: 'complaint',
  complaint_closed: 'complaint',
  estimate_approved: 'complaint',
  estimate_rejected: 'complaint',
  invoice_approved: 'invoice',
  invoice_rejected: 'invoice',
  invoice_paid: 'statement',

  points_adjusted: 'rewards',
  redemption_settled: 'rewards',
  redemption_declined: 'rewards',
  payout_paid: 'payouts',
  amc_cancelled: 'pump',

  spares_approved: 'spareOrder',
  spares_rejected: 'spareOrder',
  spares_dispatched: 'spareOrder',
} as const;
export type NoticeKind = keyof typeof NOTICE_TARGETS;
