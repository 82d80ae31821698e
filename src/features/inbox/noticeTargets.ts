import {NOTICE_TARGETS, type Notice, type NoticeKind} from '@pumpsetu/domain';
import type {Destination, Go} from '../../shared';

interface NoticeTarget {
  destination: Destination;
  openRecord(go: Go, id: string): void;
}

const TARGETS: Record<(typeof NOTICE_TARGETS)[NoticeKind], NoticeTarget> = {
  stock: {
    destination: 'Stock',
    openRecord: go => go.to('Stock', {status: 'dispatched'}),
  },
  pump: {
    destination: 'MyProducts',
    openRecord: (go, serial) => go.to('Pump', {serial}),
  },
  complaint: {
    destination: 'Complaints',
    openRecord: (go, id) => go.to('Complaint', {id}),
  },
  work: {destination: 'WorkQueue', openRecord: go => go.to('WorkQueue')},
  invoice: {
    destination: 'Invoices',
    openRecord: (go, id) => go.to('Invoice', {id}),
  },
  rewards: {destination: 'Rewards', openRecord: go => go.to('Rewards')},
  payouts: {destination: 'Payouts', openRecord: go => go.to('Payouts')},
  statement: {
    destination: 'Statements',
    openRecord: (go, month) => go.to('Statements', {month}),
  },
  spareOrder: {
    destination: 'SpareOrders',
    openRecord: (go, id) => go.to('SpareOrder', {id}),
  },
};

export function getNoticeTarget({kind}: Notice): NoticeTarget {
  return TARGETS[NOTICE_TARGETS[kind]];
}
