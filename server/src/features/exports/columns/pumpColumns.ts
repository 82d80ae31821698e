import {
  EXPORT_LABELS,
  PUMP_STATUS_LABELS,
  WARRANTY_STATUS_LABELS,
  whereaboutsOf,
  type Language,
  type ListedSale,
  type Warranty,
} from '@pumpsetu/domain';
import type {PumpRow} from '../../pumps/pumps.queries';
import type {ExportColumn} from '../exportList';

export const SERIAL_COLUMNS: ExportColumn<PumpRow>[] = [
  {title: 'serial', getValue: pump => pump.serial},
  {title: 'modelCode', getValue: pump => pump.model.code},
  {title: 'model', getValue: pump => pump.model.name},
  {title: 'mfgDate', type: 'day', getValue: pump => pump.mfgDate},
  {
    title: 'status',
    getValue: (pump, language) =>
      PUMP_STATUS_LABELS[whereaboutsOf(pump)][language],
  },
  {title: 'dealer', getValue: pump => pump.dealerName},
  {title: 'saleDate', type: 'day', getValue: pump => pump.saleDate},
  {
    title: 'customerName',
    getValue: ({owner, sale}) => owner?.name ?? sale?.customerName,
  },
  {
    title: 'customerMobile',
    getValue: ({owner, sale}) => owner?.mobile ?? sale?.customerMobile,
  },
  {title: 'warrantyEnd', type: 'day', getValue: pump => pump.warranty?.endDate},
  {title: 'amcEnd', type: 'day', getValue: pump => pump.amc?.endDate},
];

function formatSaleStatus(sale: ListedSale, language: Language): string {
  if (sale.reversedAt) {
    return EXPORT_LABELS.reversed[language];
  }
  return sale.registered
    ? PUMP_STATUS_LABELS.registered[language]
    : EXPORT_LABELS.unregistered[language];
}

export const SALE_COLUMNS: ExportColumn<ListedSale>[] = [
  {title: 'saleDate', type: 'day', getValue: sale => sale.saleDate},
  {title: 'serial', getValue: sale => sale.serial},
  {title: 'model', getValue: sale => sale.modelName},
  {title: 'customerName', getValue: sale => sale.customerName},
  {title: 'customerMobile', getValue: sale => sale.customerMobile},
  {title: 'invoiceNumber', getValue: sale => sale.invoiceNo},
  {title: 'seller', getValue: sale => sale.sellerName},
  {title: 'mechanic', getValue: sale => sale.mechanicName},
  {title: 'status', getValue: formatSaleStatus},
];

export const WARRANTY_COLUMNS: ExportColumn<Warranty>[] = [
  {title: 'serial', getValue: warranty => warranty.serial},
  {title: 'model', getValue: warranty => warranty.modelName},
  {title: 'customerName', getValue: warranty => warranty.customerName},
  {title: 'customerMobile', getValue: warranty => warranty.customerMobile},
  {title: 'location', getValue: warranty => warranty.location},
  {title: 'startDate', type: 'day', getValue: warranty => warranty.startDate},
  {title: 'endDate', type: 'day', getValue: warranty => warranty.endDate},
  {
    title: 'status',
    getValue: ({status}, language) => WARRANTY_STATUS_LABELS[status][language],
  },
  {
    title: 'registeredAt',
    type: 'instant',
    getValue: warranty => warranty.createdAt,
  },
];
