import {NOTICE_TARGETS, type Notice, type NoticeKind} from '@pumpsetu/domain';
import type {Destination, Router} from '../../shared';

interface NoticeTarget {
  destination: Destination;
  openRecord(router: Router, id: string): void;
}

const TARGETS: Record<(typeof NOTICE_TARGETS)[NoticeKind], NoticeTarget> = {
  stock: {
    destination: 'Stock',
    openRecord: router => router.openScreen('Stock', {status: 'dispatched'}),
  },
  pump: {
    destination: 'MyProducts',
    openRecord: (router, serial) => router.openScreen('Pump', {serial}),
  },
  complaint: {
    destination: 'Complaints',
    openRecord: (router, id) => router.openScreen('Complaint', {id}),
  },
  work: {
    destination: 'WorkQueue',
    openRecord: router => router.openScreen('WorkQueue'),
  },
  invoice: {
    destination: 'Invoices',
    openRecord: (router, id) => router.openScreen('Invoice', {id}),
  },
  rewards: {
    destination: 'Rewards',
    openRecord: router => router.openScreen('Rewards'),
  },
  payouts: {
    destination: 'Payouts',
    openRecord: router => router.openScreen('Payouts'),
  },
  statement: {
    destination: 'Statements',
    openRecord: (router, month) => router.openScreen('Statements', {month}),
  },
  spareOrder: {
    destination: 'SpareOrders',
    openRecord: (router, id) => router.openScreen('SpareOrder', {id}),
  },
};

export function getNoticeTarget({kind}: Notice): NoticeTarget {
  return TARGETS[NOTICE_TARGETS[kind]];
}
