import {NOTICE_TARGETS, type Notice, type NoticeKind} from '@pumpsetu/domain';
import type {Destination, Go} from '../../shared';

interface NoticeTarget {
  destination: Destination;
  open(go: Go, id: string): void;
}

const TARGETS: Record<(typeof NOTICE_TARGETS)[NoticeKind], NoticeTarget> = {
  stock: {
    destination: 'Stock',
    open: go => go.to('Stock', {status: 'dispatched'}),
  },
  pump: {
    destination: 'MyProducts',
    open: (go, serial) => go.to('Pump', {serial}),
  },
  complaint: {
    destination: 'Complaints',
    open: (go, id) => go.to('Complaint', {id}),
  },
  work: {destination: 'WorkQueue', open: go => go.to('WorkQueue')},
  invoice: {destination: 'Invoices', open: (go, id) => go.to('Invoice', {id})},
  rewards: {destination: 'Rewards', open: go => go.to('Rewards')},
  payouts: {destination: 'Payouts', open: go => go.to('Payouts')},
  spareOrder: {
    destination: 'SpareOrders',
    open: (go, id) => go.to('SpareOrder', {id}),
  },
};

export function getNoticeTarget({kind}: Notice): NoticeTarget {
  return TARGETS[NOTICE_TARGETS[kind]];
}
