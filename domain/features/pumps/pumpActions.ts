import {can} from '../../access/permissions';
import type {PumpViewer} from './personalDetails';
import type {Pump} from './pumps.contract';
import {isUnsold} from './whereabouts';

const PUMP_ACTIONS = [
  'receive',
  'sale',
  'warranty',
  'complaint',
  'amc',
  'correct',
] as const;
export type PumpAction = (typeof PUMP_ACTIONS)[number];

/** A dealer may neither sell nor register a pump that waits in another dealer's stock. */
export function isInOtherStock(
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

/** What this user can do with this pump now, the likeliest first. */
export function pumpActions(viewer: PumpViewer, pump: Pump): PumpAction[] {
  const {id, role} = viewer;
  const inUse = pump.replacedBy === null;
  const claimable = inUse && !isInOtherStock(viewer, pump);
  const registered = pump.status === 'registered';
  const anotherOwners =
    role === 'customer' && registered && pump.customerId !== id;

  const offered: Record<PumpAction, boolean> = {
    receive: pump.whereabouts === 'dispatched' && pump.dealerId === id,
    sale: can(role, 'recordSale') && claimable && isUnsold(pump),
    warranty: can(role, 'registerWarranty') && claimable && !registered,
    complaint: can(role, 'raiseComplaint') && inUse && !anotherOwners,
    amc: can(role, 'sellAmc') && claimable && pump.amc?.status !== 'active',
    correct: can(role, 'administer'),
  };
  return PUMP_ACTIONS.filter(action => offered[action]);
}
