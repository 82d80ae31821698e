import {
  ADJUSTMENT_CAUSE_LABELS,
  PAYOUT_STATUS_LABELS,
  REWARD_REASON_LABELS,
  type PayoutLine,
  type RewardEntry,
} from '@pumpsetu/domain';
import type {ExportColumn} from '../exportList';

export const PAYOUT_COLUMNS: ExportColumn<PayoutLine>[] = [
  {title: 'date', type: 'instant', getValue: payout => payout.createdAt},
  {title: 'partner', getValue: payout => payout.partnerName},
  {title: 'serial', getValue: payout => payout.serial},
  {title: 'plan', getValue: payout => payout.planName},
  {title: 'amount', type: 'money', getValue: payout => payout.amount},
  {
    title: 'status',
    getValue: ({status}, language) => PAYOUT_STATUS_LABELS[status][language],
  },
  {title: 'paidOn', type: 'day', getValue: payout => payout.paidOn},
  {title: 'reference', getValue: payout => payout.reference},
];

export const LEDGER_COLUMNS: ExportColumn<RewardEntry>[] = [
  {title: 'date', type: 'instant', getValue: entry => entry.createdAt},
  {title: 'partner', getValue: entry => entry.userName},
  {title: 'points', type: 'number', getValue: entry => entry.points},
  {
    title: 'reason',
    getValue: ({cause, reason}, language) =>
      cause
        ? ADJUSTMENT_CAUSE_LABELS[cause][language]
        : REWARD_REASON_LABELS[reason][language],
  },
  {title: 'scheme', getValue: entry => entry.scheme},
  {title: 'serial', getValue: entry => entry.serial},
  {title: 'note', getValue: entry => entry.note},
];
