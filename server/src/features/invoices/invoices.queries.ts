import type {Invoice, InvoiceQuery, InvoiceRow, Page} from '@pumpsetu/domain';
import {and, desc, eq, getTableColumns, inArray, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {
  duringDays,
  eqIfGiven,
  matchesWords,
  readPage,
  type ListSelection,
} from '../../db/queries';
import type {Context} from '../../http/context';
import {
  canSeeAddress,
  canSeeRemarks,
  requireVisible,
  selectIsVisible,
} from '../complaints/complaintAccess';
import {
  buildComplaintSearch,
  complaintNumber,
  stations,
} from '../complaints/complaintColumns';
import {complaints} from '../complaints/complaints.tables';
import {invoices} from './invoices.tables';

const invoiceColumns = {
  ...getTableColumns(invoices),
  complaintNumber,
  serial: complaints.serial,
  customerName: complaints.customerName,
  stationName: stations.name,
};

/** A station prefix (S001), a financial year (26-27/) or a zero-padded sequence (00042). */
const INVOICE_NUMBER_FRAGMENT = /^S\d{3}(\/|$)|\d\d-\d\d\/|^0\d{4}$/i;

/** Searches one table, since an OR across two could use neither table's index. */
function buildInvoiceSearch(db: Db, search: string): SQL | undefined {
  if (INVOICE_NUMBER_FRAGMENT.test(search)) {
    return matchesWords(search, [invoices.number]);
  }
  return inArray(
    invoices.complaintId,
    db
      .select({id: complaints.id})
      .from(complaints)
      .where(buildComplaintSearch(search)),
  );
}

/** Builds the condition on `invoices` for the user's visibility and every filter in `query`. */
export function buildInvoiceFilter(
  {db, user}: Context,
  query: Omit<InvoiceQuery, 'page' | 'size'>,
): SQL | undefined {
  return and(
    user.role === 'ho' ? undefined : eq(invoices.ssId, user.id),
    query.q ? buildInvoiceSearch(db, query.q) : undefined,
    eqIfGiven(invoices.status, query.status),
    eqIfGiven(invoices.ssId, query.ssId),
    eqIfGiven(invoices.payer, query.payer),
    eqIfGiven(invoices.branchId, query.branchId),
    duringDays(invoices.datedAt, query),
  );
}

export function selectInvoices(
  db: Db,
  where: SQL | undefined,
): ListSelection<Invoice> {
  return db
    .select(invoiceColumns)
    .from(invoices)
    .innerJoin(complaints, eq(complaints.id, invoices.complaintId))
    .innerJoin(stations, eq(stations.id, invoices.ssId))
    .where(where)
    .orderBy(desc(invoices.datedAt), desc(invoices.id));
}

export function listInvoices(
  context: Context,
  query: InvoiceQuery,
): Promise<Page<InvoiceRow>> {
  const where = buildInvoiceFilter(context, query);
  return readPage(selectInvoices(context.db, where), query);
}

async function findInvoice(
  {db, user}: Context,
  condition: SQL,
): Promise<(Invoice & {isVisible: boolean | null}) | undefined> {
  const [row] = await db
    .select({
      ...invoiceColumns,
      dealerId: complaints.dealerId,
      addressFromWarranty: complaints.addressFromWarranty,
      isVisible: selectIsVisible(user),
    })
    .from(invoices)
    .innerJoin(complaints, eq(complaints.id, invoices.complaintId))
    .innerJoin(stations, eq(stations.id, invoices.ssId))
    .where(condition);
  if (!row) {
    return undefined;
  }
  const isAddressVisible = row.payer === 'ho' || canSeeAddress(user, row);
  return {
    ...row,
    buyer: isAddressVisible ? row.buyer : {...row.buyer, address: null},
    hoRemark: canSeeRemarks(user) ? row.hoRemark : null,
  };
}

/** The caller must have checked that the user may see the complaint. */
export async function findInvoiceOfComplaint(
  context: Context,
  complaintId: string,
): Promise<Invoice | null> {
  const condition = eq(invoices.complaintId, complaintId);
  return (await findInvoice(context, condition)) ?? null;
}

export async function readInvoice(
  context: Context,
  id: string,
): Promise<Invoice> {
  return requireVisible(await findInvoice(context, eq(invoices.id, id)));
}
