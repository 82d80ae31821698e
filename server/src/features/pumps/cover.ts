import {coversDay, type CoverPeriod, type Day} from '@pumpsetu/domain';
import {and, eq, isNull} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {amcContracts} from '../amc/amc.tables';
import {liveWarrantyOf} from '../warranty/liveWarranty';

interface CoverOnDay extends CoverPeriod {
  id: string;
  covers: boolean;
}

export interface PumpCover {
  /** The warranty that is not void. */
  warranty: (CoverOnDay & {customerId: string; location: string}) | null;
  /** The contract that runs on the day, or else the latest that is not cancelled. */
  amc: CoverOnDay | null;
  covered: boolean;
}

export async function coverOn(
  db: Db,
  serial: string,
  day: Day,
): Promise<PumpCover> {
  const registered = await liveWarrantyOf(db, serial);
  const contracts = await db
    .select({
      id: amcContracts.id,
      startDate: amcContracts.startDate,
      endDate: amcContracts.endDate,
    })
    .from(amcContracts)
    .where(
      and(eq(amcContracts.serial, serial), isNull(amcContracts.cancelledAt)),
    )
    .orderBy(amcContracts.endDate);
  const contract =
    contracts.find(period => coversDay(period, day)) ?? contracts.at(-1);

  const warranty = registered
    ? {...registered, covers: coversDay(registered, day)}
    : null;
  const amc = contract ? {...contract, covers: coversDay(contract, day)} : null;
  return {warranty, amc, covered: Boolean(warranty?.covers || amc?.covers)};
}
