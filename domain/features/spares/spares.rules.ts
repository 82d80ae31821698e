import {multiplyRupees, sumRupees, type Rupees} from '../../values/money';
import {cleanCode} from '../../values/typed';

export const SPARE_ORDER_STATUSES = [
  'submitted',
  'approved',
  'dispatched',
  'received',
  'rejected',
] as const;
export type SpareOrderStatus = (typeof SPARE_ORDER_STATUSES)[number];

/** The allowed transitions from each status. The first entry is the happy path. */
const TRANSITIONS: Record<SpareOrderStatus, SpareOrderStatus[]> = {
  submitted: ['approved', 'rejected'],
  approved: ['dispatched'],
  dispatched: ['received'],
  received: [],
  rejected: [],
};

export function canTransitionSpareOrder(
  from: SpareOrderStatus,
  to: SpareOrderStatus,
): boolean {
  return TRANSITIONS[from].includes(to);
}

/** Lists the statuses that follow `status` on the happy path. */
export function listRemainingSpareStatuses(
  status: SpareOrderStatus,
): SpareOrderStatus[] {
  const [next] = TRANSITIONS[status];
  return next ? [next, ...listRemainingSpareStatuses(next)] : [];
}

/** Returns one line per `partId`, with the quantities summed. */
export function mergeSpareLines<Line extends {partId: string; qty: number}>(
  lines: readonly Line[],
): Line[] {
  const linesByPartId = new Map<string, Line>();
  for (const line of lines) {
    const previousQty = linesByPartId.get(line.partId)?.qty ?? 0;
    linesByPartId.set(line.partId, {...line, qty: previousQty + line.qty});
  }
  return [...linesByPartId.values()];
}

export function calculateSpareOrderTotal(
  lines: readonly {price: Rupees; qty: number}[],
): Rupees {
  return sumRupees(lines.map(({price, qty}) => multiplyRupees(price, qty)));
}

export function formatSpareOrderNumber(number: number): string {
  return `SO-${number}`;
}

/** Parses "SO-1042", "so 1042" or "1042". Returns undefined for any other text. */
export function parseSpareOrderNumber(text: string): number | undefined {
  const digits = /^(?:SO-?)?(\d{1,9})$/.exec(cleanCode(text))?.[1];
  return digits ? Number(digits) : undefined;
}
