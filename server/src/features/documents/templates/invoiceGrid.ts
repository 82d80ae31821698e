import type {ContentTable, TableCell} from 'pdfmake/interfaces';
import {A4, COLORS} from './elements';

export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = A4.width - 2 * PAGE_MARGIN;

const CELL_PADDING = 6;
const BORDER_WIDTH = 0.5;

/** Builds a full-width bordered table. `percentages` gives each column's share of the width. */
export function buildGrid(
  percentages: number[],
  body: TableCell[][],
  headerRows = 0,
): ContentTable {
  const widths = percentages.map(
    percentage =>
      (CONTENT_WIDTH * percentage) / 100 - 2 * CELL_PADDING - BORDER_WIDTH,
  );
  return {
    marginTop: 10,
    table: {widths, body, headerRows, dontBreakRows: true},
    layout: {
      hLineWidth: () => BORDER_WIDTH,
      vLineWidth: () => BORDER_WIDTH,
      hLineColor: COLORS.border,
      vLineColor: COLORS.border,
      paddingLeft: () => CELL_PADDING,
      paddingRight: () => CELL_PADDING,
      paddingTop: () => 4,
      paddingBottom: () => 4,
    },
  };
}
