import {and, eq, isNull} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {warranties} from './warranty.tables';

export type WarrantyRow = typeof warranties.$inferSelect;

/** The pump's one warranty that is not void, expired or not. */
export async function liveWarrantyOf(
  db: Db,
  serial: string,
): Promise<WarrantyRow | undefined> {
  const [warranty] = await db
    .select()
    .from(warranties)
    .where(and(eq(warranties.serial, serial), isNull(warranties.voidedAt)));
  return warranty;
}

/** Returns the id that points and flags reference, which survives transfers and replacements. */
export function getOriginId(warranty: WarrantyRow): string {
  return warranty.originId ?? warranty.id;
}
