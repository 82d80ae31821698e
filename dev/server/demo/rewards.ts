import {
  rewardEndpoints,
  rewardRuleEndpoints,
  schemeEndpoints,
} from '@pumpsetu/domain';
import type {DemoContext} from './demoContext';

const REWARD_RULES = [
  {event: 'sale', role: 'dealer', points: 10},
  {event: 'sale', role: 'dealer', modelCategory: 'Solar', points: 40},
  {event: 'warranty', role: 'dealer', points: 5},
  {event: 'sale', role: 'mechanic', points: 8},
  {event: 'warranty', role: 'mechanic', points: 4},
] as const;

export async function addDemoRewards(context: DemoContext): Promise<void> {
  const {ho, homeTerritory, getDay, scheduleTask} = context;
  for (const body of REWARD_RULES) {
    await ho.callApi(rewardRuleEndpoints.create, {body});
  }
  await ho.callApi(schemeEndpoints.create, {
    body: {
      name: 'Registration drive',
      event: 'warranty',
      points: 15,
      startDate: getDay(200),
      endDate: getDay(140),
    },
  });
  // Limited to a category that `newdealer` does not stock.
  await ho.callApi(schemeEndpoints.create, {
    body: {
      name: 'Openwell bonus',
      event: 'sale',
      modelCategory: 'Openwell',
      points: 25,
      startDate: getDay(75),
      endDate: getDay(-45),
    },
  });

  scheduleTask(90, async () => {
    const {id} = await homeTerritory.dealer.callApi(rewardEndpoints.redeem, {
      body: {points: 300},
    });
    await ho.callApi(rewardEndpoints.settle, {
      params: {id},
      body: {remark: 'Credit note CN-114'},
    });
  });
  scheduleTask(2, () =>
    homeTerritory.dealer.callApi(rewardEndpoints.redeem, {
      body: {points: 250, note: 'Please adjust against my next order.'},
    }),
  );
  scheduleTask(0.5, () =>
    homeTerritory.mechanic.callApi(rewardEndpoints.redeem, {
      body: {points: 100, note: 'Tool kit'},
    }),
  );
}
