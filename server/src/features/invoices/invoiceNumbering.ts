import {formatInvoiceNumber, getFinancialYear} from '@pumpsetu/domain';
import {and, eq, max} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {users} from '../users/users.tables';
import {invoices, stationNumbers} from './invoices.tables';

interface InvoiceNumbering {
  number: string;
  financialYear: number;
  sequence: number;
}

async function findOrCreateStationNumber(
  db: Db,
  ssId: string,
): Promise<number> {
  const [existing] = await db
    .select()
    .from(stationNumbers)
    .where(eq(stationNumbers.ssId, ssId));
  const row =
    existing ??
    (await onlyRow(db.insert(stationNumbers).values({ssId}).returning()));
  return row.number;
}

/**
 * Returns the station's next invoice number. The station's row stays locked
 * until commit, so the series has no gaps; a sequence would skip on rollback.
 */
export async function allocateInvoiceNumber(
  {db, today}: Context,
  ssId: string,
): Promise<InvoiceNumbering> {
  await db
    .select({id: users.id})
    .from(users)
    .where(eq(users.id, ssId))
    .for('no key update');
  const stationNumber = await findOrCreateStationNumber(db, ssId);
  const financialYear = getFinancialYear(today);
  const {lastSequence} = await onlyRow(
    db
      .select({lastSequence: max(invoices.sequence)})
      .from(invoices)
      .where(
        and(eq(invoices.ssId, ssId), eq(invoices.financialYear, financialYear)),
      ),
  );
  const sequence = (lastSequence ?? 0) + 1;
  return {
    number: formatInvoiceNumber(stationNumber, financialYear, sequence),
    financialYear,
    sequence,
  };
}
