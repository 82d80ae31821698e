import {
  catalogEndpoints,
  spareOrderEndpoints,
  type SpareOrderStatus,
} from '@pumpsetu/domain';
import type {DemoContext} from './demoContext';
import type {DemoUser} from './demoUser';
import {DEMO_FAULTS} from './faults';
import {getCyclicItem} from './random';

const PART_QUERIES = DEMO_FAULTS.flatMap(fault => fault.partQueries);
const HOME_STATUSES: SpareOrderStatus[] = [
  'approved',
  'dispatched',
  'rejected',
  'received',
];

async function addSpareOrder(
  {ho, getRandomInt}: DemoContext,
  station: DemoUser,
  status: SpareOrderStatus,
): Promise<void> {
  const q = getCyclicItem(PART_QUERIES, getRandomInt(PART_QUERIES.length));
  const {items} = await station.callApi(catalogEndpoints.parts, {
    query: {q, active: true, size: 3},
  });
  const {id} = await station.callApi(spareOrderEndpoints.create, {
    body: {
      lines: items.map(part => ({partId: part.id, qty: 2 + getRandomInt(8)})),
    },
  });
  const params = {id};
  if (status === 'rejected') {
    await ho.callApi(spareOrderEndpoints.reject, {
      params,
      body: {remark: 'These parts were sent with the last order.'},
    });
  }
  if (['approved', 'dispatched', 'received'].includes(status)) {
    await ho.callApi(spareOrderEndpoints.approve, {params, body: {}});
  }
  if (['dispatched', 'received'].includes(status)) {
    await ho.callApi(spareOrderEndpoints.dispatch, {
      params,
      body: {docketNo: `DK${100_000 + getRandomInt(900_000)}`},
    });
  }
  if (status === 'received') {
    await station.callApi(spareOrderEndpoints.receive, {params});
  }
}

export function scheduleSpareOrders(context: DemoContext): void {
  const {homeTerritory, territories, scheduleTask} = context;
  HOME_STATUSES.forEach((status, index) =>
    scheduleTask(2 + index * 4, () =>
      addSpareOrder(context, homeTerritory.station, status),
    ),
  );
  const stations = [...new Set(territories.map(({station}) => station))];
  stations.forEach((station, index) =>
    scheduleTask(0.1 + index * 0.4, () =>
      addSpareOrder(context, station, 'submitted'),
    ),
  );
}
