import {amcPlanEndpoints} from '@pumpsetu/domain';
import type {DemoContext} from './demoContext';
import {getCyclicItem} from './random';
import {scheduleAmcContract, type DemoSale} from './sales';

const AMC_PLANS = [
  {name: 'Annual Care', months: 12, price: 2000, payoutPct: 10},
  {name: 'Two-Year Care', months: 24, price: 3600, payoutPct: 12.5},
  {name: 'Season Care', months: 6, price: 1200, payoutPct: 8},
];

export async function addDemoAmc(
  context: DemoContext,
  sales: DemoSale[],
): Promise<void> {
  const {ho, customer, getRandomInt} = context;
  const planIds: string[] = [];
  for (const body of AMC_PLANS) {
    planIds.push((await ho.callApi(amcPlanEndpoints.create, {body})).id);
  }
  for (const [index, sale] of sales.entries()) {
    if (sale.customerMobile !== customer.mobile && getRandomInt(100) < 40) {
      const daysAgo = sale.soldDaysAgo - 180 - getRandomInt(150);
      scheduleAmcContract(
        context,
        sale,
        getCyclicItem(planIds, index),
        daysAgo,
      );
    }
  }
}
