import type {FlagReason} from '@pumpsetu/domain';
import type {Context} from '../../http/context';
import {flags} from './flags.tables';

type FlaggedRecord = Pick<
  typeof flags.$inferInsert,
  'serial' | 'recordKind' | 'recordId'
>;

/** Lists an accepted record under head office's To check, once per reason. */
export async function raiseFlags(
  {db, user, now}: Context,
  record: FlaggedRecord,
  reasons: FlagReason[],
): Promise<void> {
  if (reasons.length > 0) {
    await db.insert(flags).values(
      reasons.map(reason => ({
        ...record,
        reason,
        enteredBy: user.id,
        createdAt: now,
      })),
    );
  }
}
