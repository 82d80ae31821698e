import {multiplyRupees, sumRupees, type Rupees} from '../../values/money';

export const SPARE_ORDER_STATUSES = [
  'submitted',
  'approved',
  'dispatched',
  'received',
  'rejected',
] as const;
export type SpareOrderStatus = (typeof SPARE_ORDER_STATUSES)[number];

/** Where an order may go from each status. The usual step comes first. */
const NEXT: Record<SpareOrderStatus, SpareOrderStatus[]> = {
  submitted: ['approved', 'rejected'],
  approved: ['dispatched'],
  dispatched: ['received'],
  received: [],
  rejected: [],
};

export function spareOrderMayMove(
  from: SpareOrderStatus,
  to: SpareOrderStatus,
): boolean {
  return NEXT[from].includes(to);
}

export function spareStepsAhead(status: SpareOrderStatus): SpareOrderStatus[] {
  const [next] = NEXT[status];
  return next ? [next, ...spareStepsAhead(next)] : [];
}

/** One line for each part, with its quantities added up. */
export function mergeSpareLines<Line extends {partId: string; qty: number}>(
  lines: readonly Line[],
): Line[] {
  const merged = new Map<string, Line>();
  for (const line of lines) {
    const earlier = merged.get(line.partId)?.qty ?? 0;
    merged.set(line.partId, {...line, qty: earlier + line.qty});
  }
  return [...merged.values()];
}

export function spareOrderTotal(
  lines: readonly {price: Rupees; qty: number}[],
): Rupees {
  return sumRupees(lines.map(({price, qty}) => multiplyRupees(price, qty)));
}
