import {NOTICE_TARGETS, type Notice, type NoticeKind} from '@pumpsetu/domain';
import type {Destination, Go} from '../../shared';

interface Target {
  looksLike: Destination;
  open(go: Go, id: string): void;
}

const TARGETS: Record<(typeof NOTICE_TARGETS)[NoticeKind], Target> = {
  stock: {looksLike: 'Stock', open: go => go.to('Stock', {status: 'in_stock'})},
  pump: {
    looksLike: 'MyProducts',
    open: (go, serial) => go.to('Pump', {serial}),
  },
  complaint: {
    looksLike: 'Complaints',
    open: (go, id) => go.to('Complaint', {id}),
  },
  work: {looksLike: 'WorkQueue', open: go => go.to('WorkQueue')},
  invoice: {looksLike: 'Invoices', open: (go, id) => go.to('Invoice', {id})},
  rewards: {looksLike: 'Rewards', open: go => go.to('Rewards')},
  payouts: {looksLike: 'Payouts', open: go => go.to('Payouts')},
  spareOrder: {
    looksLike: 'SpareOrders',
    open: (go, id) => go.to('SpareOrder', {id}),
  },
};

export function targetOf({kind}: Notice): Target {
  return TARGETS[NOTICE_TARGETS[kind]];
}
