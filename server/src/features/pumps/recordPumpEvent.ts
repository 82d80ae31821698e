import type {PumpEventKind} from '@pumpsetu/domain';
import type {Context} from '../../http/context';
import {pumpEvents} from './pumps.tables';

interface NewPumpEvent {
  serial: string;
  kind: PumpEventKind;
  recordId?: string;
  reason?: string;
  details?: Record<string, string>;
}

export async function recordPumpEvent(
  {db, user, now}: Context,
  event: NewPumpEvent,
): Promise<void> {
  await db.insert(pumpEvents).values({...event, actorId: user.id, at: now});
}
