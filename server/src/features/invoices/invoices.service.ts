import {
  AppError,
  assertCurrentRevision,
  canEditInvoice,
  formatComplaintNumber,
  found,
  getSubmittedRevision,
  type Invoice,
  type InvoiceInput,
  type RevisionApproval,
  type Rupees,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {onlyRow, refusing} from '../../db/queries';
import type {Context} from '../../http/context';
import {notifyFollowers, recordStep} from '../complaints/recordStep';
import {notify} from '../inbox/notify';
import {lockJob, type LockedJob} from '../jobs/estimates.service';
import {buildInvoiceContents} from './invoiceContents';
import {allocateInvoiceNumber} from './invoiceNumbering';
import {readInvoice} from './invoices.queries';
import {invoices, type StoredInvoice} from './invoices.tables';

async function readStoredInvoice(db: Db, id: string): Promise<StoredInvoice> {
  const [invoice] = await db.select().from(invoices).where(eq(invoices.id, id));
  return found(invoice);
}

/** Locks the invoice's complaint, then reads the invoice again under that lock. */
async function lockInvoice(
  context: Context,
  id: string,
): Promise<LockedJob & {invoice: StoredInvoice}> {
  const {jobCardId} = await readStoredInvoice(context.db, id);
  const job = await lockJob(context, jobCardId);
  return {...job, invoice: await readStoredInvoice(context.db, id)};
}

async function applyChanges(
  context: Context,
  id: string,
  changes: Partial<typeof invoices.$inferInsert>,
): Promise<Invoice> {
  await context.db.update(invoices).set(changes).where(eq(invoices.id, id));
  return readInvoice(context, id);
}

export async function createInvoice(
  context: Context,
  {jobCardId, amount}: InvoiceInput,
): Promise<Invoice> {
  const {db, now} = context;
  const job = await lockJob(context, jobCardId);
  const {complaint, jobCard} = job;
  if (jobCard.status !== 'approved') {
    throw new AppError('estimate_not_approved');
  }
  const {id} = await onlyRow(
    db
      .insert(invoices)
      .values({
        ...(await buildInvoiceContents(db, job, amount ?? jobCard.total)),
        jobCardId,
        complaintId: complaint.id,
        ssId: jobCard.ssId,
        branchId: complaint.branchId,
        payer: jobCard.payer,
        createdAt: now,
      })
      .returning({id: invoices.id}),
  ).catch(
    refusing({invoices_one_per_job: () => new AppError('invoice_exists')}),
  );
  return readInvoice(context, id);
}

export async function updateInvoice(
  context: Context,
  id: string,
  amount: Rupees | undefined,
): Promise<Invoice> {
  const {invoice, ...job} = await lockInvoice(context, id);
  if (!canEditInvoice(invoice)) {
    throw new AppError('invoice_frozen');
  }
  return applyChanges(context, id, {
    ...(await buildInvoiceContents(context.db, job, amount ?? invoice.amount)),
    status: 'draft',
    revision: invoice.revision + 1,
  });
}

export async function submitInvoice(
  context: Context,
  id: string,
): Promise<Invoice> {
  const {invoice, ...job} = await lockInvoice(context, id);
  await recordStep(context, job.complaint, 'submit_invoice');
  return applyChanges(context, id, {
    ...(await buildInvoiceContents(context.db, job, invoice.amount)),
    status: 'pending_ho',
    revision: getSubmittedRevision(invoice),
  });
}

export async function approveInvoice(
  context: Context,
  id: string,
  {revision, remark = null}: RevisionApproval,
): Promise<Invoice> {
  const {user, now} = context;
  const {complaint, invoice} = await lockInvoice(context, id);
  assertCurrentRevision(invoice, revision);
  await recordStep(context, complaint, 'approve_invoice', {
    remark,
    changes: {closedAt: now},
  });
  await notifyFollowers(context, complaint, 'complaint_closed');
  const numbering = await allocateInvoiceNumber(context, invoice.ssId);
  await notify(context, [invoice.ssId], {
    kind: 'invoice_approved',
    label: numbering.number,
    targetId: id,
  });
  return applyChanges(context, id, {
    ...numbering,
    status: 'approved',
    hoRemark: remark,
    approvedBy: user.id,
    issuedAt: now,
  });
}

export async function rejectInvoice(
  context: Context,
  id: string,
  {revision, remark}: RevisionApproval,
): Promise<Invoice> {
  const {complaint, invoice} = await lockInvoice(context, id);
  assertCurrentRevision(invoice, revision);
  await recordStep(context, complaint, 'reject_invoice', {remark});
  await notify(context, [invoice.ssId], {
    kind: 'invoice_rejected',
    label: formatComplaintNumber(complaint.number),
    targetId: id,
  });
  return applyChanges(context, id, {status: 'rejected', hoRemark: remark});
}
