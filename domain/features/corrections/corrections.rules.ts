import {
  CORRECTED_FIELDS,
  isUnsold,
  type CorrectedField,
  type Pump,
  type PumpHistoryEntry,
} from '../pumps';

const CORRECTIONS = [
  'dispatch',
  'addSale',
  'editSale',
  'reverseSale',
  'changeWarranty',
  'transferWarranty',
  'voidWarranty',
  'replacePump',
  'cancelAmc',
] as const;
export type Correction = (typeof CORRECTIONS)[number];

type CorrectedValues = Partial<Record<CorrectedField, string>>;

/** Lists the corrections that are valid for the current state of `pump`. */
export function listCorrections(pump: Pump): Correction[] {
  const hasSale = pump.sale !== null;
  const hasWarranty = pump.warranty !== null;
  const hasActiveAmc = pump.amc?.status === 'active';

  const isAvailable: Record<Correction, boolean> = {
    dispatch: isUnsold(pump),
    addSale: hasWarranty && !hasSale && pump.replacementFor === null,
    editSale: hasSale,
    reverseSale: hasSale && pump.replacedBy === null,
    changeWarranty: hasWarranty,
    transferWarranty: hasWarranty,
    voidWarranty: hasWarranty,
    replacePump: hasWarranty || hasActiveAmc,
    cancelAmc: hasActiveAmc,
  };
  return CORRECTIONS.filter(correction => isAvailable[correction]);
}

/** Lists the fields of `after` that differ from `before`. An omitted field is unchanged. */
export function listFieldChanges(
  before: CorrectedValues,
  after: CorrectedValues,
): PumpHistoryEntry['changes'] {
  return CORRECTED_FIELDS.flatMap(field => {
    const from = before[field] ?? '';
    const to = after[field] ?? from;
    return to === from ? [] : [{field, from, to}];
  });
}
