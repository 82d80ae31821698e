import type {PumpViewer} from './personalDetails';
import type {SerialStatus, Whereabouts} from './pumps.terms';

interface Placed {
  status: SerialStatus;
  dealerId: string | null;
}

export interface StockTrail extends Placed {
  /** Where the pump was when it left stock; null while it is there. */
  leftFrom: Whereabouts | null;
}

export function isUnsold({status}: Pick<Placed, 'status'>): boolean {
  return status === 'in_stock' || status === 'with_dealer';
}

export function whereaboutsOf({status, dealerId}: Placed): Whereabouts {
  if (status !== 'in_stock') {
    return status;
  }
  return dealerId ? 'dispatched' : 'at_factory';
}

/** The dealer whose stock a user works from: their own, or a mechanic's dealer's. */
export function stockKeeperOf(user: Omit<PumpViewer, 'mobile'>): string | null {
  return user.role === 'dealer' ? user.id : user.dealerId;
}

/** The pump is in this partner's stock, or was until it was sold. */
export function cameFromStockOf(
  partner: Omit<PumpViewer, 'mobile'>,
  pump: StockTrail,
): boolean {
  return (
    pump.dealerId !== null &&
    pump.dealerId === stockKeeperOf(partner) &&
    pump.leftFrom !== 'at_factory'
  );
}

/** Where a pump goes once no sale or warranty holds it. */
export function backInStock({dealerId, leftFrom}: StockTrail): StockTrail {
  if (!dealerId || leftFrom === 'at_factory') {
    return {status: 'in_stock', dealerId: null, leftFrom: null};
  }
  const status = leftFrom === 'dispatched' ? 'in_stock' : 'with_dealer';
  return {status, dealerId, leftFrom: null};
}

/** Returns the `leftFrom` value to store when `pump` is sold or registered. */
export function getStockOrigin(pump: StockTrail): Whereabouts | null {
  return isUnsold(pump) ? whereaboutsOf(pump) : pump.leftFrom;
}
