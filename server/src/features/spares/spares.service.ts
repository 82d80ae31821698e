import {
  AppError,
  canTransitionSpareOrder,
  fieldError,
  formatComplaintNumber,
  MAX_SPARE_QTY,
  mergeSpareLines,
  type SpareOrder,
  type SpareOrderInput,
  type SpareOrderLine,
} from '@pumpsetu/domain';
import {eq, inArray, sql} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {parts} from '../catalog/catalog.tables';
import {lockComplaint} from '../complaints/complaintAccess';
import {notify} from '../inbox/notify';
import {readSpareOrder} from './spares.queries';
import {spareOrders} from './spares.tables';

/** Snapshots each part's code, name and price, and merges duplicate parts. */
async function buildOrderLines(
  db: Db,
  inputLines: SpareOrderInput['lines'],
): Promise<SpareOrderLine[]> {
  const partIds = inputLines.map(line => line.partId);
  const partRows = await db
    .select()
    .from(parts)
    .where(inArray(parts.id, partIds));

  return mergeSpareLines(inputLines).map(({partId, qty}) => {
    const fieldPath = `lines.${partIds.indexOf(partId)}`;
    const part = partRows.find(row => row.id === partId);
    if (!part?.active) {
      throw fieldError(`${fieldPath}.partId`, 'part_not_supplied');
    }
    if (qty > MAX_SPARE_QTY) {
      throw fieldError(`${fieldPath}.qty`, 'too_big', {limit: MAX_SPARE_QTY});
    }
    return {partId, qty, code: part.code, name: part.name, price: part.price};
  });
}

export async function createSpareOrder(
  context: Context,
  input: SpareOrderInput,
): Promise<SpareOrder> {
  const {db, user, now} = context;
  const lines = await buildOrderLines(db, input.lines);
  const searchTerms = lines.flatMap(line => [line.code, line.name]);
  if (input.complaintId) {
    // Throws 403 unless the complaint is assigned to this station.
    const complaint = await lockComplaint(context, input.complaintId);
    searchTerms.push(formatComplaintNumber(complaint.number));
  }
  const {id} = await onlyRow(
    db
      .insert(spareOrders)
      .values({
        ...input,
        lines,
        ssId: user.id,
        searchText: searchTerms.join(' '),
        status: 'submitted',
        timeline: [
          {status: 'submitted', at: now, byId: user.id, byName: user.name},
        ],
        createdAt: now,
      })
      .returning({id: spareOrders.id}),
  );
  return readSpareOrder(context, id);
}

type SpareOrderTransition =
  | {status: 'approved' | 'rejected'; remark?: string | null}
  | {status: 'dispatched'; docketNo: string; carrier?: string | null}
  | {status: 'received'};

export async function transitionSpareOrder(
  context: Context,
  id: string,
  transition: SpareOrderTransition,
): Promise<SpareOrder> {
  const {db, user, now} = context;
  const {status} = transition;
  await db
    .select({id: spareOrders.id})
    .from(spareOrders)
    .where(eq(spareOrders.id, id))
    .for('update');
  const order = await readSpareOrder(context, id);
  if (!canTransitionSpareOrder(order.status, status)) {
    throw new AppError('spare_order_not_at_step');
  }
  const event = {status, at: now, byId: user.id, byName: user.name};
  await db
    .update(spareOrders)
    .set({
      ...transition,
      timeline: sql`${spareOrders.timeline} || ${JSON.stringify(event)}::jsonb`,
    })
    .where(eq(spareOrders.id, id));
  if (status !== 'received') {
    await notify(context, [order.ssId], {
      kind: `spares_${status}`,
      label: order.number,
      targetId: id,
    });
  }
  return readSpareOrder(context, id);
}
