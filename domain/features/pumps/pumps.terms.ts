export const SERIAL_STATUSES = [
  'in_stock',
  'with_dealer',
  'sold',
  'registered',
] as const;
export type SerialStatus = (typeof SERIAL_STATUSES)[number];

/** The status, with `in_stock` told apart by whether a dealer awaits the pump. */
export const WHEREABOUTS = [
  'at_factory',
  'dispatched',
  'with_dealer',
  'sold',
  'registered',
] as const;
export type Whereabouts = (typeof WHEREABOUTS)[number];

/** What can stand in a pump's history, beside its complaints' own steps. */
export const PUMP_EVENTS = [
  'dispatched',
  'received',
  'moved',
  'sold',
  'sale_edited',
  'sale_added',
  'sale_reversed',
  'registered',
  'warranty_changed',
  'warranty_voided',
  'warranty_transferred',
  'replaced_by',
  'replacement_for',
  'amc_started',
  'amc_cancelled',
] as const;
export type PumpEventKind = (typeof PUMP_EVENTS)[number];

/** What head office can change on a sale or a warranty. */
export const CORRECTED_FIELDS = [
  'customerName',
  'customerMobile',
  'saleDate',
  'invoiceNo',
  'startDate',
  'endDate',
  'location',
] as const;
export type CorrectedField = (typeof CORRECTED_FIELDS)[number];
