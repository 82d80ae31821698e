import {and, eq, isNull} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {sales} from './sales.tables';

export type SaleRow = typeof sales.$inferSelect;

/** Finds the sale of `serial` that is not reversed. A unique index allows at most one. */
export async function findCurrentSale(
  db: Db,
  serial: string,
): Promise<SaleRow | undefined> {
  const [sale] = await db
    .select()
    .from(sales)
    .where(and(eq(sales.serial, serial), isNull(sales.reversedAt)));
  return sale;
}
