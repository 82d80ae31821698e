import type {Context} from '../../http/context';
import {pumpEvents} from './pumps.tables';

type NewPumpEvent = Omit<typeof pumpEvents.$inferInsert, 'actorId' | 'at'>;

export async function recordPumpEvents(
  {db, user, now}: Context,
  events: NewPumpEvent[],
): Promise<void> {
  if (events.length > 0) {
    await db
      .insert(pumpEvents)
      .values(events.map(event => ({...event, actorId: user.id, at: now})));
  }
}

export function recordPumpEvent(
  context: Context,
  event: NewPumpEvent,
): Promise<void> {
  return recordPumpEvents(context, [event]);
}
