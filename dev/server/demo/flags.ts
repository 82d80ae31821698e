import {pumpEndpoints, saleEndpoints} from '@pumpsetu/domain';
import type {DemoContext} from './demoContext';
import {getCyclicItem} from './random';

/** Sells two pumps that were never in the seller's stock, which flags both sales. */
export function scheduleFlaggedSales(context: DemoContext): void {
  const {ho, homeTerritory, territories, getDay, scheduleTask} = context;
  const sellers = [
    homeTerritory.mechanic,
    getCyclicItem(territories, 1).dealer,
  ];
  sellers.forEach((seller, index) => {
    const daysAgo = 1 + index * 2;
    scheduleTask(daysAgo, async () => {
      const {items} = await ho.callApi(pumpEndpoints.list, {
        query: {status: 'at_factory', size: 1},
      });
      await seller.callApi(saleEndpoints.create, {
        body: {
          serial: getCyclicItem(items, 0).serial,
          customerName: 'Riverside Farm',
          customerMobile: `900002000${index}`,
          saleDate: getDay(daysAgo),
          invoiceNo: `M-${210 + index}`,
        },
      });
    });
  });
}
