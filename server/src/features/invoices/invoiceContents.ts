import {
  calculateInvoiceTotals,
  calculateLineAmount,
  fieldError,
  formatRupees,
  getGstTerms,
  type CompanySettings,
  type Invoice,
  type InvoiceLine,
  type InvoiceParty,
  type InvoiceTotals,
  type Rupees,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import {parts} from '../catalog/catalog.tables';
import type {LockedJob} from '../jobs/estimates.service';
import {jobLines, type StoredJobCard} from '../jobs/jobs.tables';
import {readSettings} from '../settings/settings.service';
import {users} from '../users/users.tables';

type InvoiceContents = InvoiceTotals &
  Pick<Invoice, 'seller' | 'buyer' | 'placeOfSupply' | 'lines'>;

async function buildInvoiceLines(
  db: Db,
  jobCard: StoredJobCard,
  settings: CompanySettings,
): Promise<InvoiceLine[]> {
  const rows = await db
    .select({
      description: jobLines.description,
      qty: jobLines.qty,
      rate: jobLines.rate,
      chargeable: jobLines.chargeable,
      hsn: parts.hsn,
    })
    .from(jobLines)
    .leftJoin(parts, eq(parts.id, jobLines.partId))
    .where(eq(jobLines.jobCardId, jobCard.id))
    .orderBy(jobLines.lineNo);
  const lines = rows.map(({hsn, ...line}): InvoiceLine => ({
    ...line,
    kind: 'part',
    taxCode: hsn ?? settings.defaultHsn,
    amount: calculateLineAmount(line),
  }));
  if (jobCard.labour > 0 || lines.length === 0) {
    lines.push({
      kind: 'labour',
      description: 'Labour',
      taxCode: settings.defaultSac,
      qty: 1,
      rate: jobCard.labour,
      chargeable: true,
      amount: jobCard.labour,
    });
  }
  return lines;
}

function getBuyer(
  {complaint, jobCard}: LockedJob,
  {companyName, address, gstin}: CompanySettings,
): InvoiceParty {
  if (jobCard.payer === 'ho') {
    return {name: companyName, address, gstin};
  }
  return {
    name: complaint.customerName ?? complaint.contact,
    address: complaint.address,
    gstin: null,
  };
}

/** Snapshots everything that the invoice prints, from the current settings and station profile. */
export async function buildInvoiceContents(
  db: Db,
  job: LockedJob,
  amount: Rupees,
): Promise<InvoiceContents> {
  const {jobCard} = job;
  if (amount > jobCard.total) {
    const limit = formatRupees(jobCard.total);
    throw fieldError('amount', 'amount_above_estimate', {limit});
  }
  const settings = await readSettings(db);
  const seller = await onlyRow(
    db
      .select({name: users.name, address: users.address, gstin: users.gstin})
      .from(users)
      .where(eq(users.id, jobCard.ssId)),
  );
  const buyer = getBuyer(job, settings);
  const gstTerms = getGstTerms(settings.gstRate, seller.gstin, buyer.gstin);
  return {
    seller,
    buyer,
    placeOfSupply: gstTerms.placeOfSupply,
    lines: await buildInvoiceLines(db, jobCard, settings),
    ...calculateInvoiceTotals(jobCard.total, amount, gstTerms),
  };
}
