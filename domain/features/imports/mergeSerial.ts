import type {ErrorCode} from '../../errors/codes';
import type {Day} from '../../values/dates';
import {isUnsold, type SerialStatus} from '../pumps';
import type {ImportColumnName} from './importColumns';

export interface SerialState {
  modelId: string;
  mfgDate: Day;
  dealerId: string | null;
  status: SerialStatus;
}

/** An import only moves a pump forward: it never clears a dealer or rewinds a status. */
export function mergeSerial(
  stored: SerialState | undefined,
  imported: SerialState,
): SerialState {
  return {
    ...imported,
    dealerId: imported.dealerId ?? stored?.dealerId ?? null,
    status:
      stored && stored.status !== 'in_stock' ? stored.status : imported.status,
  };
}

/** The first column in which `merged` differs from `stored`. */
export function findChangedColumn(
  stored: SerialState,
  merged: SerialState,
): ImportColumnName | undefined {
  const columns = [
    ['dealerId', 'dealer_login_id'],
    ['modelId', 'model_code'],
    ['mfgDate', 'mfg_date'],
    ['status', 'status'],
  ] as const;
  return columns.find(
    ([property]) => stored[property] !== merged[property],
  )?.[1];
}

/** The rule that storing `merged` would violate, if any. */
export function findSerialViolation(
  stored: SerialState | undefined,
  merged: SerialState,
): {column: ImportColumnName; code: ErrorCode} | undefined {
  if (merged.status === 'with_dealer' && !merged.dealerId) {
    return {column: 'status', code: 'import_dealer_required'};
  }
  if (stored?.dealerId && stored.dealerId !== merged.dealerId) {
    return {column: 'dealer_login_id', code: 'import_other_dealer'};
  }
  if (stored && !isUnsold(stored)) {
    const column = findChangedColumn(stored, merged);
    return column && {column, code: 'import_serial_sold'};
  }
  return undefined;
}
