import {backInStock} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import type {Db} from '../../db/database';
import type {LockedPump} from './lockPump';
import {serials} from './pumps.tables';

export async function updatePump(
  db: Db,
  serial: string,
  changes: Partial<typeof serials.$inferInsert>,
): Promise<void> {
  await db.update(serials).set(changes).where(eq(serials.serial, serial));
}

export function returnToStock(db: Db, pump: LockedPump): Promise<void> {
  return updatePump(db, pump.serial, {
    ...backInStock(pump),
    soldBy: null,
    saleDate: null,
    customerId: null,
    replacementFor: null,
  });
}
