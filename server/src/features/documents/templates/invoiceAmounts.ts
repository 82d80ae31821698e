import {
  formatRupees,
  formatRupeesInWords,
  type Invoice,
  type InvoiceLine,
  type Rupees,
} from '@pumpsetu/domain';
import type {Content, Style, TableCell} from 'pdfmake/interfaces';
import {buildText, COLORS} from './elements';
import {buildGrid} from './invoiceGrid';

const TAXES = ['cgst', 'sgst', 'igst'] as const;

const LINE_COLUMNS = [
  {title: '#', percentage: 6, alignment: 'center'},
  {title: 'Description', percentage: 40, alignment: 'left'},
  {title: 'HSN/SAC', percentage: 12, alignment: 'left'},
  {title: 'Qty', percentage: 8, alignment: 'right'},
  {title: 'Rate', percentage: 16, alignment: 'right'},
  {title: 'Amount', percentage: 18, alignment: 'right'},
] as const;

const EMPHASIS: Style = {bold: true, fillColor: COLORS.fill};

/** Always prints the paise, so that a column's decimal points align. */
function buildAmount(amount: Rupees, style: Style = {}): Content {
  const zeroPaise = Number.isInteger(amount) ? '.00' : '';
  return buildText(formatRupees(amount) + zeroPaise, {
    ...style,
    alignment: 'right',
  });
}

function buildLineRow(line: InvoiceLine, index: number): TableCell[] {
  return [
    {text: String(index + 1), alignment: 'center'},
    buildText(line.description),
    line.taxCode,
    {text: String(line.qty), alignment: 'right'},
    line.chargeable
      ? buildAmount(line.rate)
      : {text: 'Free', alignment: 'right'},
    buildAmount(line.amount),
  ];
}

export function buildLinesTable({lines}: Invoice): Content {
  const headerRow = LINE_COLUMNS.map(({title, alignment}) =>
    buildText(title, {...EMPHASIS, alignment}),
  );
  return buildGrid(
    LINE_COLUMNS.map(column => column.percentage),
    [headerRow, ...lines.map(buildLineRow)],
    1,
  );
}

function buildTotalRow(
  label: string,
  amount: Rupees,
  style?: Style,
): TableCell[] {
  return [buildText(label, style), buildAmount(amount, style)];
}

function buildTotalRows(invoice: Invoice): TableCell[][] {
  const rows = [buildTotalRow('Subtotal', invoice.estimateTotal)];
  if (invoice.discount > 0) {
    rows.push(buildTotalRow('Discount', -invoice.discount));
  }
  if (invoice.seller.gstin) {
    rows.push(buildTotalRow('Taxable value', invoice.amount));
  }
  for (const tax of TAXES) {
    const rate = invoice[`${tax}Rate`];
    if (rate > 0) {
      rows.push(buildTotalRow(`${tax.toUpperCase()} @ ${rate}%`, invoice[tax]));
    }
  }
  rows.push(buildTotalRow('Total', invoice.total, {...EMPHASIS, fontSize: 10}));
  return rows;
}

export function buildTotalsTable(invoice: Invoice): Content {
  const rows = buildTotalRows(invoice);
  const amountInWords: TableCell = {
    rowSpan: rows.length,
    stack: [
      {text: 'Amount in words', color: COLORS.textSoft},
      {text: formatRupeesInWords(invoice.total), bold: true},
    ],
  };
  return buildGrid(
    [58, 24, 18],
    rows.map((row, index) => [index === 0 ? amountInWords : {}, ...row]),
  );
}
