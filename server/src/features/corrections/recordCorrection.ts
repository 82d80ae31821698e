import {
  AppError,
  type PumpEventKind,
  type PumpHistoryEntry,
} from '@pumpsetu/domain';
import type {Context} from '../../http/context';
import {notify} from '../inbox/notify';
import type {LockedPump} from '../pumps/lockPump';
import {recordPumpEvent} from '../pumps/recordPumpEvent';

type FieldChanges = PumpHistoryEntry['changes'];

interface CorrectionEvent {
  kind: PumpEventKind;
  recordId: string;
  reason: string;
  changes?: FieldChanges;
}

export function assertHasChanges(changes: FieldChanges): void {
  if (changes.length === 0) {
    throw new AppError('nothing_corrected');
  }
}

export function notifyCorrection(
  context: Context,
  serial: string,
  userIds: (string | null)[],
): Promise<void> {
  return notify(context, userIds, {
    kind: 'pump_corrected',
    label: serial,
    targetId: serial,
  });
}

/** Appends `event` to the pump's history and notifies its dealer and owner. */
export async function recordCorrection(
  context: Context,
  {serial, dealerId, customerId}: LockedPump,
  event: CorrectionEvent,
): Promise<void> {
  await recordPumpEvent(context, {serial, ...event});
  await notifyCorrection(context, serial, [dealerId, customerId]);
}
