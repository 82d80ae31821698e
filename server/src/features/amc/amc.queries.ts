import {
  amcContractStatus,
  AppError,
  can,
  found,
  readMobile,
  type AmcContract,
  type AmcContractQuery,
  type AmcStatus,
  type Day,
  type ListFilters,
  type Page,
  type PageRequest,
} from '@pumpsetu/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  isNull,
  lt,
  type SQL,
} from 'drizzle-orm';
import {duringDays, eqIfGiven, matchesWords, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {ownScope} from '../../http/ownScope';
import {models} from '../catalog/catalog.tables';
import {payouts} from '../payouts/payouts.tables';
import {serials} from '../pumps/pumps.tables';
import {users} from '../users/users.tables';
import {amcContracts} from './amc.tables';

function hasStatus(status: AmcStatus, today: Day): SQL | undefined {
  const {cancelledAt, endDate} = amcContracts;
  return {
    active: and(isNull(cancelledAt), gte(endDate, today)),
    expired: and(isNull(cancelledAt), lt(endDate, today)),
    cancelled: isNotNull(cancelledAt),
  }[status];
}

async function findContracts(
  {db, today}: Context,
  filter: SQL | undefined,
  request: PageRequest,
): Promise<Page<AmcContract>> {
  const page = await readPage(
    db
      .select({
        ...getTableColumns(amcContracts),
        modelName: models.name,
        sellerName: users.name,
        payout: payouts,
      })
      .from(amcContracts)
      .innerJoin(users, eq(users.id, amcContracts.sellerId))
      .innerJoin(serials, eq(serials.serial, amcContracts.serial))
      .innerJoin(models, eq(models.id, serials.modelId))
      .leftJoin(
        payouts,
        and(eq(payouts.amcContractId, amcContracts.id), gte(payouts.amount, 0)),
      )
      .where(filter)
      .orderBy(desc(amcContracts.createdAt), desc(amcContracts.id)),
    request,
  );
  return {
    ...page,
    items: page.items.map(row => ({
      ...row,
      status: amcContractStatus(row, today),
    })),
  };
}

/** Builds the condition on `amcContracts` joined to the seller in `users`. */
export function buildContractFilter(
  context: Context,
  query: ListFilters<AmcContractQuery>,
): SQL | undefined {
  const {serial, customerName, customerMobile} = amcContracts;
  return and(
    eqIfGiven(amcContracts.sellerId, ownScope(context.user, query.sellerId)),
    eqIfGiven(amcContracts.planId, query.planId),
    eqIfGiven(users.branchId, query.branchId),
    duringDays(amcContracts.createdAt, query),
    query.status && hasStatus(query.status, context.today),
    query.subset === 'not_cancelled'
      ? isNull(amcContracts.cancelledAt)
      : undefined,
    matchesWords(readMobile(query.q) ?? query.q, [
      serial,
      customerName,
      customerMobile,
    ]),
  );
}

export function listAmcContracts(
  context: Context,
  query: AmcContractQuery,
): Promise<Page<AmcContract>> {
  return findContracts(context, buildContractFilter(context, query), query);
}

/** Returns the unredacted contract. The caller must check the user's access. */
export async function getAmcContract(
  context: Context,
  id: string,
): Promise<AmcContract> {
  const {items} = await findContracts(context, eq(amcContracts.id, id), {
    page: 1,
    size: 1,
  });
  return found(items[0]);
}

/** A contract shows its payout, so it is for its seller and head office alone. */
export async function readAmcContract(
  context: Context,
  id: string,
): Promise<AmcContract> {
  const {user} = context;
  const contract = await getAmcContract(context, id);
  if (contract.sellerId !== user.id && !can(user.role, 'administer')) {
    throw new AppError('not_allowed');
  }
  return contract;
}
