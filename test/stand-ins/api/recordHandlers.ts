import {
  AppError,
  Complaint,
  found,
  ListedSale,
  RewardEntry,
  Warranty,
} from '@pumpsetu/domain';
import {filter, find, sumBy} from 'lodash-es';
import {randomUUID} from 'node:crypto';
import {MASKED_HOLDER} from '../network';
import {buildRecord} from './buildRecord';
import type {ApiState, Handlers} from './state';

const SALE_POINTS = 10;

/** The routes behind the three queued forms. Business rules are tested on the real server. */
export function createRecordHandlers(state: ApiState): Handlers {
  const {pumps, sales, warranties, complaints, rewardEntries} = state;

  function getPump(serial: string) {
    return found(find(pumps, {serial}), 'serial_not_recognised');
  }

  function setPumpStatus(serial: string, status: 'sold' | 'registered') {
    const pump = getPump(serial);
    if (pump.status === status || pump.status === 'registered') {
      throw new AppError('already_registered', {holder: MASKED_HOLDER});
    }
    Object.assign(pump, {status, whereabouts: status});
  }

  function getBalance(userId: string) {
    return sumBy(filter(rewardEntries, {userId}), 'points');
  }

  return {
    'GET /serials': ({user}) => ({
      items: pumps.filter(pump =>
        [pump.dealerId, pump.customerId].includes(user.id),
      ),
    }),
    'GET /serials/:serial': ({params}) => getPump(params.serial),

    'GET /sales': ({user}) => ({items: filter(sales, {sellerId: user.id})}),
    'POST /sales': ({user, body}) => {
      const {serial} = body;
      setPumpStatus(serial, 'sold');
      const sale = buildRecord(ListedSale, {
        ...body,
        id: randomUUID(),
        sellerId: user.id,
      });
      sales.unshift(sale);
      rewardEntries.unshift(
        buildRecord(RewardEntry, {
          id: randomUUID(),
          userId: user.id,
          reason: 'sale',
          serial,
          points: SALE_POINTS,
        }),
      );
      return {...sale, warranty: null, points: SALE_POINTS};
    },

    'GET /warranties': ({user}) => ({
      items: filter(warranties, {customerId: user.id}),
    }),
    'POST /warranties': ({user, body}) => {
      setPumpStatus(body.serial, 'registered');
      const warranty = buildRecord(Warranty, {
        ...body,
        id: randomUUID(),
        customerId: user.id,
      });
      warranties.unshift(warranty);
      return warranty;
    },

    'GET /complaints': ({user}) => ({
      items: filter(complaints, {raisedBy: user.id}),
    }),
    'GET /complaints/:id': ({params}) =>
      found(find(complaints, {id: params.id})),
    'POST /complaints': ({user, body}) => {
      const complaint = buildRecord(Complaint, {
        ...body,
        id: randomUUID(),
        number: `C-${10001 + complaints.length}`,
        modelName: getPump(body.serial).model.name,
        raisedBy: user.id,
      });
      complaints.unshift(complaint);
      return complaint;
    },

    'POST /media': () => {
      const id = randomUUID();
      return {id, url: `/media/${id}`};
    },

    'GET /rewards': ({user}) => ({
      items: filter(rewardEntries, {userId: user.id}),
      balance: getBalance(user.id),
    }),
    'GET /rewards/summary': ({user}) => ({balance: getBalance(user.id)}),
  };
}
