import {
  coverStatus,
  maskHolder,
  maySeeDetails,
  stockKeeperOf,
  whereaboutsOf,
  type Holder,
  type Pump,
} from '@pumpsetu/domain';
import type {Context} from '../../http/context';
import type {PumpRow} from './pumps.queries';

export function getHolder({owner, sale}: PumpRow): Holder | null {
  return (
    owner ?? (sale && {name: sale.customerName, mobile: sale.customerMobile})
  );
}

/** Null unless `mobile` is the current buyer's or owner's, because a returned pump can go to another dealer. */
export function getSellingDealerId(
  {sale, owner, dealerId}: PumpRow,
  mobile: string,
): string | null {
  return mobile === sale?.customerMobile || mobile === owner?.mobile
    ? dealerId
    : null;
}

/**
 * Nulls or masks the fields of `row` that the user may not read. Access to the
 * buyer and to the owner is checked separately. `assignedMobiles` lists the
 * people whose complaints are assigned to the user.
 */
export function redactPump(
  {user, today}: Context,
  row: PumpRow,
  assignedMobiles: string[] = [],
): Pump {
  const {sale, warranty, owner, amc, dealerId} = row;
  const holder = getHolder(row);
  const canSeePerson = (mobile: string, enteredBy: string): boolean =>
    maySeeDetails(user, {
      mobile,
      enteredBy,
      sellingDealerId: getSellingDealerId(row, mobile),
      viewerAssigned: assignedMobiles.includes(mobile),
    });

  const canSeeBuyer =
    sale !== null && canSeePerson(sale.customerMobile, sale.sellerId);
  const canSeeHolder =
    warranty && owner
      ? canSeePerson(owner.mobile, warranty.registeredBy)
      : canSeeBuyer;
  const canSeeSale = sale ? canSeeBuyer : canSeeHolder;
  const canSeeDealer =
    user.role === 'ho' || canSeeHolder || dealerId === stockKeeperOf(user);

  return {
    serial: row.serial,
    status: row.status,
    whereabouts: whereaboutsOf(row),
    mfgDate: row.mfgDate,
    modelId: row.model.id,
    model: row.model,
    replacedBy: row.replacedBy,
    replacementFor: row.replacementFor,
    dealerId: canSeeDealer ? dealerId : null,
    dealerName: canSeeDealer ? row.dealerName : null,
    soldBy: canSeeSale ? row.soldBy : null,
    saleDate: canSeeSale ? row.saleDate : null,
    sale: canSeeSale ? sale : null,
    customerId: canSeeHolder ? row.customerId : null,
    holder: holder && !canSeeHolder ? maskHolder(holder) : holder,
    holderShown: canSeeHolder,
    warranty: warranty && {
      ...warranty,
      status: coverStatus(warranty, today),
      location: canSeeHolder ? warranty.location : null,
      billPhotoUrl: canSeeHolder ? warranty.billPhotoUrl : null,
    },
    amc: amc && {
      id: amc.id,
      planName: amc.planName,
      startDate: amc.startDate,
      endDate: amc.endDate,
      status: coverStatus(amc, today),
      canReadCertificate: canSeePerson(amc.customerMobile, amc.sellerId),
    },
  };
}
