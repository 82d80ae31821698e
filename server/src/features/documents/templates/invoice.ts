import {
  dayInIndia,
  formatDay,
  type Instant,
  type Invoice,
  type InvoiceParty,
} from '@pumpsetu/domain';
import type {Content, TDocumentDefinitions} from 'pdfmake/interfaces';
import {buildText, COLORS, DEFAULT_STYLE} from './elements';
import {buildLinesTable, buildTotalsTable} from './invoiceAmounts';
import {buildGrid, CONTENT_WIDTH, PAGE_MARGIN} from './invoiceGrid';

type ApprovedInvoice = Invoice & {number: string; issuedAt: Instant};

const TITLE_WIDTH = 160;

function buildParty(party: InvoiceParty, nameFontSize: number): Content[] {
  const {name, address, gstin} = party;
  return [
    buildText(name, {bold: true, fontSize: nameFontSize}),
    address ? buildText(address) : [],
    gstin ? {text: `GSTIN: ${gstin}`, bold: true, marginTop: 2} : [],
  ];
}

function buildLetterhead({seller}: Invoice, title: string): Content {
  return {
    columns: [
      {width: CONTENT_WIDTH - TITLE_WIDTH, stack: buildParty(seller, 15)},
      {
        width: TITLE_WIDTH,
        alignment: 'right',
        stack: [
          {
            text: title.toUpperCase(),
            fontSize: 17,
            bold: true,
            color: COLORS.brand,
          },
          {text: 'Original for recipient', color: COLORS.textSoft},
        ],
      },
    ],
  };
}

function buildFact(label: string, value: string): Content {
  return {
    marginBottom: 1,
    columns: [
      {width: 76, text: `${label}:`, color: COLORS.textSoft},
      {width: 126, text: value, bold: true},
    ],
  };
}

function buildParticulars(invoice: ApprovedInvoice): Content {
  const {placeOfSupply} = invoice;
  const buyer: Content[] = [
    {text: 'Bill to', color: COLORS.textSoft},
    ...buildParty(invoice.buyer, 11),
  ];
  const facts = [
    buildFact('Invoice no.', invoice.number),
    buildFact('Invoice date', formatDay(dayInIndia(invoice.issuedAt), 'en')),
    placeOfSupply ? buildFact('Place of supply', placeOfSupply) : [],
    invoice.seller.gstin ? buildFact('Reverse charge', 'No') : [],
    buildFact('Complaint', invoice.complaintNumber),
    buildFact('Pump serial', invoice.serial),
  ];
  return buildGrid([58, 42], [[buyer, facts]]);
}

function buildSignature({seller}: Invoice): Content {
  const declaration: Content[] = [
    {text: 'Declaration', color: COLORS.textSoft},
    'The particulars given in this invoice are true and correct.',
    seller.gstin
      ? []
      : 'The supplier is not registered for GST and charges none.',
  ];
  const signature: Content = {
    alignment: 'center',
    stack: [
      buildText(`For ${seller.name}`, {bold: true}),
      {
        marginTop: 40,
        canvas: [{type: 'line', x1: 0, y1: 0, x2: 150, y2: 0, lineWidth: 0.5}],
      },
      {text: 'Authorised signatory', marginTop: 3},
    ],
  };
  return buildGrid([58, 42], [[declaration, signature]]);
}

export function buildInvoiceDocument(
  invoice: ApprovedInvoice,
): TDocumentDefinitions {
  const title = invoice.seller.gstin ? 'Tax invoice' : 'Invoice';
  return {
    info: {
      title: `${title} ${invoice.number}`,
      creationDate: new Date(invoice.issuedAt),
    },
    language: 'en-IN',
    pageSize: 'A4',
    pageMargins: PAGE_MARGIN,
    defaultStyle: DEFAULT_STYLE,
    content: [
      buildLetterhead(invoice, title),
      buildParticulars(invoice),
      buildLinesTable(invoice),
      {
        unbreakable: true,
        stack: [buildTotalsTable(invoice), buildSignature(invoice)],
      },
    ],
    footer: (pageNumber, pageCount) => ({
      text: `${invoice.number} · Page ${pageNumber} of ${pageCount}`,
      alignment: 'center',
      fontSize: 8,
      color: COLORS.textSoft,
      marginTop: 8,
    }),
  };
}
