import {can} from '../../access/permissions';
import type {Role} from '../../access/roles';
import type {PumpViewer} from './personalDetails';
import type {Pump} from './pumps.contract';
import {isUnsold} from './whereabouts';

const PUMP_ACTIONS = [
  'receive',
  'sale',
  'warranty',
  'correct',
  'complaint',
  'amc',
] as const;
export type PumpAction = (typeof PUMP_ACTIONS)[number];

/** A dealer may neither sell nor register a pump that waits in another dealer's stock. */
function isInOtherStock(
  viewer: Pick<PumpViewer, 'id' | 'role'>,
  pump: Pick<Pump, 'status' | 'whereabouts' | 'dealerId'>,
): boolean {
  return (
    viewer.role === 'dealer' &&
    isUnsold(pump) &&
    pump.whereabouts !== 'at_factory' &&
    pump.dealerId !== viewer.id
  );
}

/** Lists the actions that `viewer` may take on `pump`, the most likely first. */
export function listPumpActions(viewer: PumpViewer, pump: Pump): PumpAction[] {
  const {id, role} = viewer;
  const isAmcEligible =
    pump.replacedBy === null && pump.amc?.status !== 'active';

  const isAllowed: Record<PumpAction, boolean> = {
    receive: pump.whereabouts === 'dispatched' && pump.dealerId === id,
    sale: can(role, 'recordSale') && !findClaimError(viewer, pump, 'sale'),
    warranty:
      can(role, 'registerWarranty') &&
      !findClaimError(viewer, pump, 'warranty'),
    correct: can(role, 'administer'),
    complaint: can(role, 'raiseComplaint') && !findComplaintError(viewer, pump),
    amc: can(role, 'sellAmc') && isAmcEligible,
  };
  return PUMP_ACTIONS.filter(action => isAllowed[action]);
}

export type ClaimPurpose = 'sale' | 'warranty';
export type ClaimErrorCode =
  'pump_replaced' | 'already_registered' | 'in_other_stock';

/** Returns the error that forbids `viewer` to sell or register `pump`, or null if it is allowed. */
export function findClaimError(
  viewer: Pick<PumpViewer, 'id' | 'role'>,
  pump: Pick<Pump, 'status' | 'whereabouts' | 'dealerId' | 'replacedBy'>,
  purpose: ClaimPurpose,
): ClaimErrorCode | null {
  if (pump.replacedBy) {
    return 'pump_replaced';
  }
  const isDuplicate =
    purpose === 'sale' ? !isUnsold(pump) : pump.status === 'registered';
  if (isDuplicate) {
    return 'already_registered';
  }
  return isInOtherStock(viewer, pump) ? 'in_other_stock' : null;
}

export type ComplaintErrorCode = 'pump_has_other_owner' | 'pump_replaced';

/** Returns the error that forbids `viewer` to raise a complaint on `pump`, or null if it is allowed. */
export function findComplaintError(
  viewer: Pick<PumpViewer, 'id' | 'role'>,
  pump: Pick<Pump, 'status' | 'customerId' | 'replacedBy'>,
): ComplaintErrorCode | null {
  const hasOtherOwner =
    pump.status === 'registered' && pump.customerId !== viewer.id;
  if (viewer.role === 'customer' && hasOtherOwner) {
    return 'pump_has_other_owner';
  }
  return pump.replacedBy ? 'pump_replaced' : null;
}

/** Lists the actions of `role` whose forms can be queued without a serial lookup. */
export function listOfflineActions(role: Role): PumpAction[] {
  const isAllowed: Partial<Record<PumpAction, boolean>> = {
    sale: can(role, 'recordSale'),
    warranty: can(role, 'registerWarranty'),
    complaint: can(role, 'raiseComplaint'),
  };
  return PUMP_ACTIONS.filter(action => isAllowed[action]);
}
