import type {ComplaintStatus} from '@pumpsetu/domain';
import type {DemoContext} from './demoContext';
import {getCyclicItem} from './random';
import type {DemoRepair} from './repairs';
import type {DemoSale} from './sales';

const HOME_STATUSES: ComplaintStatus[] = [
  'open',
  'assigned',
  'assigned',
  'accepted',
  'inspected',
  'estimate_rejected',
  'in_repair',
  'invoice_pending',
  'cancelled',
  'estimate_pending',
  'estimate_pending',
];

const OTHER_STATUSES: ComplaintStatus[] = [
  'open',
  'accepted',
  'invoice_pending',
  'estimate_pending',
  'estimate_pending',
];

/** Closed repairs start before this age and unfinished ones after it, so they never overlap. */
const MIN_CLOSED_DAYS_AGO = 20;

function planClosedRepairs(
  {getRandomInt}: DemoContext,
  sales: DemoSale[],
): DemoRepair[] {
  return sales
    .filter(sale => getRandomInt(100) < (sale.isFaulty ? 75 : 12))
    .map(sale => ({
      sale,
      raisedDaysAgo:
        MIN_CLOSED_DAYS_AGO +
        ((sale.soldDaysAgo - MIN_CLOSED_DAYS_AGO) * getRandomInt(95)) / 100,
      finalStatus: 'closed',
    }));
}

function planUnfinishedRepairs(
  context: DemoContext,
  sales: DemoSale[],
): DemoRepair[] {
  return context.territories.flatMap(territory => {
    const candidates = sales
      .filter(sale => sale.territory === territory)
      .reverse();
    const statuses =
      territory === context.homeTerritory ? HOME_STATUSES : OTHER_STATUSES;
    return statuses.map((finalStatus, index) => ({
      sale: getCyclicItem(candidates, (statuses.length - 1 - index) * 5),
      raisedDaysAgo:
        (5 + context.getRandomInt(finalStatus === 'open' ? 90 : 850)) / 100,
      finalStatus,
    }));
  });
}

export function planDemoRepairs(
  context: DemoContext,
  sales: DemoSale[],
): DemoRepair[] {
  const {mobile} = context.customer;
  const customerSales = sales.filter(sale => sale.customerMobile === mobile);
  const otherSales = sales.filter(
    sale =>
      sale.customerMobile !== mobile && sale.soldDaysAgo > MIN_CLOSED_DAYS_AGO,
  );
  return [
    {
      sale: getCyclicItem(customerSales, 0),
      raisedDaysAgo: 6,
      finalStatus: 'closed',
    },
    {
      sale: getCyclicItem(customerSales, 1),
      raisedDaysAgo: 3,
      finalStatus: 'in_repair',
    },
    ...planClosedRepairs(context, otherSales),
    ...planUnfinishedRepairs(context, otherSales),
  ];
}
