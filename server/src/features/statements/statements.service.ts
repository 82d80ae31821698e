import {
  addMonths,
  AppError,
  dayInIndia,
  daysOfMonth,
  formatRupees,
  found,
  sumRupees,
  toMonth,
  type BulkPayment,
  type Page,
  type PageRequest,
  type PaidInvoices,
  type Rupees,
  type Statement,
  type StatementLine,
  type StatementQuery,
  type StationTotals,
  type StationTotalsPage,
} from '@pumpsetu/domain';
import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {
  duringDays,
  matchesWords,
  monthInIndia,
  onlyRow,
  readPage,
  refusing,
  sumWhere,
  type Pageable,
} from '../../db/queries';
import type {Context} from '../../http/context';
import {ownScope} from '../../http/ownScope';
import {branches} from '../branches/branches.tables';
import {complaints} from '../complaints/complaints.tables';
import {notify} from '../inbox/notify';
import {invoices} from '../invoices/invoices.tables';
import {buildPaymentRecord} from '../payouts/paymentRecord';
import {users} from '../users/users.tables';
import {invoicePayments} from './statements.tables';

const isPayable = and(
  eq(invoices.status, 'approved'),
  eq(invoices.payer, 'ho'),
  gt(invoices.total, 0),
);
const paymentJoin = eq(invoicePayments.invoiceId, invoices.id);
const isUnpaid = isNull(invoicePayments.invoiceId);

const TOTAL_COLUMNS = {
  billed: sumWhere(invoices.total).as('billed'),
  paid: sumWhere(invoices.total, not(isUnpaid)).as('paid'),
  owed: sumWhere(invoices.total, isUnpaid).as('owed'),
};

type StationLine = StatementLine & {ssId: string};

function selectPayableLines(
  db: Db,
  filter: SQL | undefined,
): Pageable<StationLine> & PromiseLike<StationLine[]> {
  return db
    .select({
      invoiceId: invoices.id,
      ssId: invoices.ssId,
      // Never null here: approval assigns the number.
      number: sql<string>`${invoices.number}`,
      serial: complaints.serial,
      issuedAt: invoices.datedAt,
      total: invoices.total,
      paidOn: invoicePayments.paidOn,
      reference: invoicePayments.reference,
    })
    .from(invoices)
    .innerJoin(complaints, eq(complaints.id, invoices.complaintId))
    .leftJoin(invoicePayments, paymentJoin)
    .where(and(isPayable, filter))
    .orderBy(desc(invoices.datedAt), desc(invoices.sequence));
}

async function sumOwedAmounts(
  db: Db,
  filter: SQL | undefined,
): Promise<Rupees> {
  const {owed} = await onlyRow(
    db
      .select(TOTAL_COLUMNS)
      .from(invoices)
      .leftJoin(invoicePayments, paymentJoin)
      .where(and(isPayable, filter)),
  );
  return owed;
}

/** The total of the unpaid invoices of station `ssId`, over all months. */
export function sumUnpaidInvoices(db: Db, ssId: string): Promise<Rupees> {
  return sumOwedAmounts(db, eq(invoices.ssId, ssId));
}

function readStationTotals(
  db: Db,
  month: string,
  query: PageRequest & {q: string},
): Promise<Page<StationTotals>> {
  const sums = db
    .select({...TOTAL_COLUMNS, invoiceCount: count().as('invoice_count')})
    .from(invoices)
    .leftJoin(invoicePayments, paymentJoin)
    .where(
      and(
        isPayable,
        eq(invoices.ssId, users.id),
        duringDays(invoices.datedAt, daysOfMonth(month)),
      ),
    )
    .as('sums');
  const {billed, paid, owed, invoiceCount} = sums;
  return readPage(
    db
      .select({
        ssId: users.id,
        ssName: users.name,
        branchName: branches.name,
        billed,
        paid,
        owed,
        invoiceCount,
      })
      .from(users)
      .innerJoin(branches, eq(branches.id, users.branchId))
      .innerJoinLateral(sums, gt(invoiceCount, 0))
      .where(
        and(
          eq(users.role, 'ss'),
          matchesWords(query.q, [users.name, branches.name]),
        ),
      )
      .orderBy(users.name, users.id),
    query,
  );
}

export async function listStationTotals(
  {db}: Context,
  month: string,
  query: PageRequest & {q: string},
): Promise<StationTotalsPage> {
  const previousMonth = toMonth(addMonths(daysOfMonth(month).from, -1));
  const [page, owed] = await Promise.all([
    readStationTotals(db, month, query),
    sumOwedAmounts(
      db,
      duringDays(invoices.datedAt, daysOfMonth(previousMonth)),
    ),
  ]);
  return {...page, previousMonth: {month: previousMonth, owed}};
}

export async function readStatement(
  {db, user}: Context,
  month: string,
  query: StatementQuery,
): Promise<Statement> {
  const ssId = ownScope(user, query.ssId) ?? user.id;
  const stationFilter = eq(invoices.ssId, ssId);
  const invoiceMonth = monthInIndia(invoices.datedAt);
  const [[station], months, page] = await Promise.all([
    db.select({name: users.name}).from(users).where(eq(users.id, ssId)),
    db
      .select({
        ...TOTAL_COLUMNS,
        month: invoiceMonth,
        unpaidIds: sql<
          string[] | null
        >`array_agg(${invoices.id}) filter (where ${isUnpaid})`,
      })
      .from(invoices)
      .leftJoin(invoicePayments, paymentJoin)
      .where(and(isPayable, stationFilter))
      .groupBy(invoiceMonth)
      .orderBy(desc(invoiceMonth)),
    readPage(
      selectPayableLines(
        db,
        and(stationFilter, duringDays(invoices.datedAt, daysOfMonth(month))),
      ),
      query,
    ),
  ]);
  const sums = months.find(row => row.month === month);
  return {
    ...page,
    ...(sums ?? {billed: 0, paid: 0, owed: 0}),
    ssId,
    ssName: found(station).name,
    unpaidIds: sums?.unpaidIds ?? [],
    otherUnpaidMonths: months.filter(row => row !== sums && row.owed > 0),
  };
}

function sumLineTotals(lines: StatementLine[]): Rupees {
  return sumRupees(lines.map(line => line.total));
}

export async function payInvoices(
  context: Context,
  payment: BulkPayment,
): Promise<PaidInvoices> {
  const {db} = context;
  const paymentRecord = buildPaymentRecord(context, payment);
  // A fixed insert order prevents a deadlock between payments whose `ids` overlap.
  const ids = [...new Set(payment.ids)].sort();
  const lines = await selectPayableLines(db, inArray(invoices.id, ids));
  if (lines.length < ids.length) {
    throw new AppError('invoice_not_payable');
  }
  await db
    .insert(invoicePayments)
    .values(ids.map(invoiceId => ({...paymentRecord, invoiceId})))
    .catch(
      refusing({
        invoice_payments_pkey: () => new AppError('invoice_already_paid'),
      }),
    );
  for (const ssId of new Set(lines.map(line => line.ssId))) {
    const stationLines = lines.filter(line => line.ssId === ssId);
    await notify(context, [ssId], {
      kind: 'invoice_paid',
      label: formatRupees(sumLineTotals(stationLines)),
      targetId: toMonth(dayInIndia(found(stationLines[0]).issuedAt)),
    });
  }
  return {
    items: lines.map(line => ({...line, ...paymentRecord})),
    total: sumLineTotals(lines),
  };
}
