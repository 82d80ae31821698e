import {REPORTS, sumRupees, type ReportQuery} from '@pumpsetu/domain';
import {and, count, eq, isNotNull, not, sql, type SQL} from 'drizzle-orm';
import {monthInIndia, sumWhere} from '../../db/queries';
import type {Context} from '../../http/context';
import {parts} from '../catalog/catalog.tables';
import {complaints} from '../complaints/complaints.tables';
import {buildComplaintFilter} from '../complaints/listComplaints';
import {buildInvoiceFilter} from '../invoices/invoices.queries';
import {invoices} from '../invoices/invoices.tables';
import {jobCards, jobLines} from '../jobs/jobs.tables';
import {listSpannedMonths, sumFigures, type ReportTable} from './reportTable';
import {addCatalogNames} from './rowNames';

// A free-text line has no list price, so its own rate applies.
const linesValue =
  sql`sum(${jobLines.qty} * coalesce(${jobLines.listPrice}, ${jobLines.rate}))`.mapWith(
    Number,
  );

export async function getWarrantyCost(
  context: Context,
  query: ReportQuery,
): Promise<ReportTable> {
  const {db} = context;
  const invoiceMonth = monthInIndia(invoices.datedAt);
  const where = buildInvoiceFilter(context, {
    ...query,
    q: '',
    status: 'approved',
    payer: 'ho',
  });
  const invoiceGroups = await db
    .select({
      month: invoiceMonth,
      count: count(),
      amount: sumWhere(invoices.amount),
      tax: sumWhere(invoices.tax),
    })
    .from(invoices)
    .where(where)
    .groupBy(invoiceMonth);
  const freePartGroups = await db
    .select({month: invoiceMonth, value: linesValue})
    .from(invoices)
    .innerJoin(jobLines, eq(jobLines.jobCardId, invoices.jobCardId))
    .where(and(where, not(jobLines.chargeable)))
    .groupBy(invoiceMonth);

  const rows = listSpannedMonths(invoiceGroups).map(month => {
    const invoiced = invoiceGroups.find(group => group.month === month);
    const invoicedAmount = invoiced?.amount ?? 0;
    const freePartsValue =
      freePartGroups.find(group => group.month === month)?.value ?? 0;
    return {
      month,
      values: {
        warrantyCost: sumRupees([invoicedAmount, freePartsValue]),
        invoicedAmount,
        freePartsValue,
        taxAmount: invoiced?.tax ?? 0,
        invoiceCount: invoiced?.count ?? 0,
      },
    };
  });
  return {rows, totals: sumFigures(rows, REPORTS['warranty-cost'].figures)};
}

/** Counts the distinct values of a single-column `subquery`. */
function countDistinctValues(subquery: SQL): SQL<number> {
  return sql`(select count(distinct item) from (${subquery}) as items (item))`.mapWith(
    Number,
  );
}

export async function getReplacedParts(
  context: Context,
  query: ReportQuery,
): Promise<ReportTable> {
  const {db} = context;
  // Collecting the complaint numbers avoids the full sort of `count(distinct)`.
  const usage = db.$with('usage').as(
    db
      .select({
        partId: jobLines.partId,
        quantity: sumWhere(jobLines.qty).as('quantity'),
        value: linesValue.as('value'),
        complaintNumbers: sql`array_agg(${complaints.number})`.as(
          'complaint_numbers',
        ),
      })
      .from(jobLines)
      .innerJoin(jobCards, eq(jobCards.id, jobLines.jobCardId))
      .innerJoin(complaints, eq(complaints.id, jobCards.complaintId))
      .where(
        and(
          isNotNull(jobLines.partId),
          eq(jobCards.status, 'approved'),
          buildComplaintFilter(context, {...query, q: ''}),
        ),
      )
      .groupBy(jobLines.partId),
  );
  const numbers = sql`unnest(${usage.complaintNumbers})`;
  const groups = await db
    .with(usage)
    .select({
      id: sql<string>`${usage.partId}`,
      values: {
        partQuantity: usage.quantity,
        repairCount: countDistinctValues(sql`select ${numbers}`),
        partsValue: usage.value,
      },
      // A repair can use several parts, so this is not the sum of `repairCount`.
      totalRepairCount: countDistinctValues(
        sql`select ${numbers} from ${usage}`,
      ),
    })
    .from(usage);

  const rows = groups.map(({id, values}) => ({id, values}));
  return {
    rows: await addCatalogNames(db, parts, rows),
    totals: {
      ...sumFigures(rows, ['partQuantity', 'partsValue']),
      repairCount: groups[0]?.totalRepairCount ?? 0,
    },
  };
}
