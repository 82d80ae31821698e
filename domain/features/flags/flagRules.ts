import {daysBetween, type Day} from '../../values/dates';
import {cameFromStockOf, type PumpViewer, type StockTrail} from '../pumps';
import {FLAG_REASONS, type FlagReason} from './flags.terms';

const MAX_DAYS_FROM_SALE = 30;

export function saleFlags(seller: PumpViewer, pump: StockTrail): FlagReason[] {
  return cameFromStockOf(seller, pump) ? [] : ['not_from_stock'];
}

interface Registration {
  registrar: PumpViewer;
  pump: StockTrail & {mfgDate: Day};
  sale: {saleDate: Day; customerMobile: string} | undefined;
  purchaseDate: Day;
  ownerMobile: string;
}

export function warrantyFlags({
  registrar,
  pump,
  sale,
  purchaseDate,
  ownerMobile,
}: Registration): FlagReason[] {
  const applies: Partial<Record<FlagReason, boolean>> = {
    not_from_stock:
      registrar.role === 'dealer' && !cameFromStockOf(registrar, pump),
    before_manufacture: purchaseDate < pump.mfgDate,
    far_from_sale:
      sale &&
      Math.abs(daysBetween(sale.saleDate, purchaseDate)) > MAX_DAYS_FROM_SALE,
    owner_differs: sale && sale.customerMobile !== ownerMobile,
  };
  return FLAG_REASONS.filter(reason => applies[reason]);
}
