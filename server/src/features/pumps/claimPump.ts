import {
  AppError,
  findClaimError,
  maskHolder,
  whereaboutsOf,
} from '@pumpsetu/domain';
import type {Db} from '../../db/database';
import type {Context} from '../../http/context';
import {lockPump, type LockedPump} from './lockPump';
import {getPumpRow} from './pumps.queries';
import {getHolder} from './redactPump';

/** Builds the 409 for a second sale or warranty, with the masked holder of `serial`. */
export async function buildAlreadyRegisteredError(
  db: Db,
  serial: string,
): Promise<AppError> {
  const holder = getHolder(await getPumpRow(db, serial));
  return new AppError('already_registered', {
    holder: holder && maskHolder(holder),
  });
}

/** Locks the pump, and throws unless the user may use it for `purpose`. */
export async function claimPump(
  {db, user}: Context,
  serial: string,
  purpose: 'sale' | 'warranty',
): Promise<LockedPump> {
  const pump = await lockPump(db, serial);
  const errorCode = findClaimError(
    user,
    {...pump, whereabouts: whereaboutsOf(pump)},
    purpose,
  );
  if (errorCode === 'already_registered') {
    throw await buildAlreadyRegisteredError(db, serial);
  }
  if (errorCode) {
    throw new AppError(errorCode, {serial: pump.replacedBy ?? serial});
  }
  return pump;
}
