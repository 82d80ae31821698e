import {amcEndpoints, saleEndpoints} from '@pumpsetu/domain';
import type {DemoContext} from './demoContext';
import {getCyclicItem} from './random';
import type {DemoPump} from './stock';

export interface DemoSale extends DemoPump {
  soldDaysAgo: number;
  customerName: string;
  customerMobile: string;
  location: string;
  isRegistered: boolean;
}

const FARM_NAMES = [
  'Shivam',
  'Gokul',
  'Annapurna',
  'Dharti',
  'Narmada',
  'Vrundavan',
  'Sarita',
];
const FARM_KINDS = ['Farm', 'Dairy', 'Nursery', 'Orchard', 'Agro'];

/** The `customer` login's pumps: expired, about to expire and recently bought. */
const CUSTOMER_PURCHASES_DAYS_AGO = [400, 340, 75];

export function buildDemoSales(
  context: DemoContext,
  pumps: DemoPump[],
): DemoSale[] {
  const {customer, getRandomInt} = context;
  return pumps.map((pump, index) => {
    const sale = {
      ...pump,
      soldDaysAgo: getRandomInt(39_500) / 100,
      customerName: `${getCyclicItem(FARM_NAMES, index)} ${getCyclicItem(FARM_KINDS, index)}`,
      customerMobile: String(9_000_010_000 + index),
      location: `Survey No. ${1 + getRandomInt(400)}, ${pump.territory.town}`,
      isRegistered: getRandomInt(100) < 82,
    };
    const soldDaysAgo = CUSTOMER_PURCHASES_DAYS_AGO[index];
    return soldDaysAgo
      ? {
          ...sale,
          soldDaysAgo,
          customerName: customer.name,
          customerMobile: customer.mobile,
          isRegistered: true,
        }
      : sale;
  });
}

export function scheduleSale(context: DemoContext, sale: DemoSale): void {
  const {serial, soldDaysAgo, customerName, customerMobile, location} = sale;
  const {dealer, mechanic} = sale.territory;
  const body = {
    serial,
    customerName,
    customerMobile,
    saleDate: context.getDay(soldDaysAgo),
    invoiceNo: `B-${Math.round(5000 - soldDaysAgo * 10)}`,
    mechanicMobile: context.getRandomInt(2) ? mechanic?.mobile : undefined,
    warranty: sale.isRegistered ? {location} : undefined,
  };
  context.scheduleTask(soldDaysAgo, () =>
    dealer.callApi(saleEndpoints.create, {body}),
  );
}

export function scheduleAmcContract(
  context: DemoContext,
  sale: DemoSale,
  planId: string,
  daysAgo: number,
): void {
  const {serial, customerName, customerMobile, territory} = sale;
  const seller = context.getRandomInt(3) ? territory.dealer : territory.station;
  const paymentMode = context.getRandomInt(2) ? 'upi' : 'cash';
  context.scheduleTask(daysAgo, () =>
    seller.callApi(amcEndpoints.create, {
      body: {serial, planId, customerName, customerMobile, paymentMode},
    }),
  );
}
