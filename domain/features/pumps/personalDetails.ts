import type {Role} from '../../access/roles';
import {maskMobile} from '../../values/typed';
import type {Holder} from './pumps.contract';

/** Whoever looks at a pump or acts on it. */
export interface PumpViewer {
  id: string;
  role: Role;
  mobile: string;
  dealerId: string | null;
}

/** The people around one sale, warranty or contract. */
export interface RecordCircle {
  /** The buyer's or owner's own number. No two customers share one. */
  mobile: string;
  enteredBy: string;
  sellingDealerId: string | null;
  /** The viewer is a station that was assigned this person's complaint. */
  viewerAssigned: boolean;
}

/** Whether a buyer's or owner's mobile, address, bill and history may be shown. */
export function maySeeDetails(
  viewer: PumpViewer,
  circle: RecordCircle,
): boolean {
  return (
    viewer.role === 'ho' ||
    (viewer.role === 'customer' && viewer.mobile === circle.mobile) ||
    viewer.id === circle.enteredBy ||
    viewer.id === circle.sellingDealerId ||
    circle.viewerAssigned
  );
}

export function maskHolder({name, mobile}: Holder): Holder {
  return {name, mobile: maskMobile(mobile)};
}
