import {
  AppError,
  formatRupees,
  found,
  sumPayoutsByPartner,
  sumRupees,
  type BulkPayment,
  type ListFilters,
  type Page,
  type PaidPayouts,
  type PartnerDue,
  type PartnerDueQuery,
  type PayoutLine,
  type PayoutQuery,
  type PayoutTotals,
} from '@pumpsetu/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {
  duringDays,
  eqIfGiven,
  matchesWords,
  readPage,
  sumWhere,
  type ListSelection,
} from '../../db/queries';
import type {Context} from '../../http/context';
import {ownScope} from '../../http/ownScope';
import {amcContracts} from '../amc/amc.tables';
import {branches} from '../branches/branches.tables';
import {notify} from '../inbox/notify';
import {users} from '../users/users.tables';
import {buildPaymentRecord} from './paymentRecord';
import {payouts} from './payouts.tables';

const PARTNER_SEARCH_COLUMNS = [users.name, users.mobile];

const isPartner = inArray(users.role, ['dealer', 'ss']);
const isDue = eq(payouts.status, 'due');

export function selectPayouts(
  db: Db,
  where: SQL | undefined,
): ListSelection<PayoutLine> {
  return db
    .select({
      ...getTableColumns(payouts),
      partnerName: users.name,
      serial: amcContracts.serial,
      planName: amcContracts.planName,
    })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.partnerId))
    .innerJoin(amcContracts, eq(amcContracts.id, payouts.amcContractId))
    .where(where)
    .orderBy(desc(payouts.createdAt), desc(payouts.position));
}

/** Builds the condition on `payouts` joined to the partner in `users`. */
export function buildPayoutFilter(
  {user}: Context,
  query: ListFilters<PayoutQuery>,
): SQL | undefined {
  return and(
    eqIfGiven(payouts.partnerId, ownScope(user, query.partnerId)),
    eqIfGiven(payouts.status, query.status) ?? ne(payouts.status, 'withdrawn'),
    eqIfGiven(users.branchId, query.branchId),
    duringDays(payouts.createdAt, query),
    // Lets a search start from the partners instead of from every user.
    query.q ? isPartner : undefined,
    matchesWords(query.q, PARTNER_SEARCH_COLUMNS),
  );
}

export function listPayouts(
  context: Context,
  query: PayoutQuery,
): Promise<Page<PayoutLine>> {
  const where = buildPayoutFilter(context, query);
  return readPage(selectPayouts(context.db, where), query);
}

export async function readPayoutTotals(
  {db, user}: Context,
  partnerId: string | undefined,
): Promise<PayoutTotals> {
  const [totals] = await db
    .select({
      partnerName: users.name,
      due: sumWhere(payouts.amount, isDue),
      paid: sumWhere(payouts.amount, eq(payouts.status, 'paid')),
    })
    .from(users)
    .leftJoin(payouts, eq(payouts.partnerId, users.id))
    .where(eq(users.id, ownScope(user, partnerId) ?? user.id))
    .groupBy(users.id);
  return found(totals);
}

export function listPartnerDues(
  {db}: Context,
  query: PartnerDueQuery,
): Promise<Page<PartnerDue>> {
  // Summed partner by partner, so that a page reads only its own partners' lines.
  const due = db
    .select({
      amount: sumWhere(payouts.amount).as('amount'),
      ids: sql<
        string[]
      >`array_agg(${payouts.id} order by ${payouts.position})`.as('ids'),
    })
    .from(payouts)
    .where(and(eq(payouts.partnerId, users.id), isDue))
    .as('due');
  return readPage(
    db
      .select({
        partnerId: users.id,
        partnerName: users.name,
        role: users.role,
        branchName: branches.name,
        amount: due.amount,
        ids: due.ids,
      })
      .from(users)
      .innerJoin(branches, eq(branches.id, users.branchId))
      .innerJoinLateral(due, sql`${due.ids} is not null`)
      .where(
        and(
          isPartner,
          eqIfGiven(users.branchId, query.branchId),
          matchesWords(query.q, PARTNER_SEARCH_COLUMNS),
        ),
      )
      .orderBy(users.role, users.name, users.id),
    query,
  );
}

export async function payPayouts(
  context: Context,
  payment: BulkPayment,
): Promise<PaidPayouts> {
  const {db} = context;
  const paymentRecord = buildPaymentRecord(context, payment);
  const ids = [...new Set(payment.ids)];
  const idFilter = inArray(payouts.id, ids);
  // A fixed lock order prevents a deadlock between payments whose `ids` overlap.
  const lines = await db
    .select()
    .from(payouts)
    .where(idFilter)
    .orderBy(payouts.id)
    .for('update');
  if (lines.length < ids.length) {
    throw new AppError('not_found');
  }
  if (lines.some(line => line.status !== 'due')) {
    throw new AppError('payout_not_due');
  }
  for (const [partnerId, net] of sumPayoutsByPartner(lines)) {
    if (net < 0) {
      throw new AppError('payout_net_negative');
    }
    await notify(context, [partnerId], {
      kind: 'payout_paid',
      label: formatRupees(net),
    });
  }
  const items = await db
    .update(payouts)
    .set({...paymentRecord, status: 'paid'})
    .where(idFilter)
    .returning();
  return {items, total: sumRupees(items.map(line => line.amount))};
}
