/** A4 stock of 24 labels, as Avery L7159. Lengths are in millimetres. */
export const LABEL_SHEET = {
  columnCount: 3,
  rowCount: 8,
  labelWidth: 63.5,
  labelHeight: 33.9,
  columnGap: 2.5,
} as const;

export const LABELS_PER_SHEET = LABEL_SHEET.columnCount * LABEL_SHEET.rowCount;

export const MAX_LABEL_COUNT = 20 * LABELS_PER_SHEET;
