import {
  coverStatus,
  formatDay,
  type CompanySettings,
  type CoverPeriod,
  type Day,
  type Language,
  type Pump,
} from '@pumpsetu/domain';
import type {Content, TDocumentDefinitions} from 'pdfmake/interfaces';
import {
  CERTIFICATE_MESSAGES as MESSAGES,
  type CertificateMessageKey,
} from './certificateMessages';
import {A4, buildText, COLORS, DEFAULT_STYLE} from './elements';

/** A fact whose `value` is null is not printed. */
interface CertificateFact {
  label: CertificateMessageKey;
  value: string | null;
}

export interface Certificate {
  kind: 'warranty' | 'amc';
  cover: CoverPeriod & {
    serial: string;
    customerName: string;
    customerMobile: string;
  };
  model: Pump['model'];
  extraFacts: CertificateFact[];
  company: CompanySettings;
  language: Language;
  today: Day;
}

const PAGE_MARGIN = 56;
const FRAME_INSET = 26;
const CONTENT_WIDTH = A4.width - 2 * PAGE_MARGIN;
const LABEL_WIDTH = 135;
const VALUE_WIDTH = CONTENT_WIDTH - LABEL_WIDTH;

function buildFrame(): Content {
  return {
    canvas: [
      {
        type: 'rect',
        x: FRAME_INSET,
        y: FRAME_INSET,
        w: A4.width - 2 * FRAME_INSET,
        h: A4.height - 2 * FRAME_INSET,
        r: 8,
        lineWidth: 2,
        lineColor: COLORS.brand,
      },
    ],
  };
}

function buildHeading({company, kind, language}: Certificate): Content {
  return {
    alignment: 'center',
    stack: [
      buildText(company.companyName, {fontSize: 16, bold: true}),
      company.address
        ? buildText(company.address, {color: COLORS.textSoft})
        : [],
      buildText(MESSAGES[kind][language], {
        fontSize: 28,
        bold: true,
        color: COLORS.brand,
        margin: [0, 22, 0, 18],
      }),
    ],
  };
}

function buildPeriod({cover, language, today}: Certificate): Content {
  const status = coverStatus(cover, today);
  const isExpired = status === 'expired';
  const dates = [cover.startDate, cover.endDate].map(day =>
    formatDay(day, language),
  );
  const banner: Content = {
    alignment: 'center',
    margin: [0, 10],
    color: isExpired ? COLORS.brand : COLORS.validText,
    fillColor: isExpired ? COLORS.expiredFill : COLORS.validFill,
    stack: [
      buildText(MESSAGES[status][language], {
        fontSize: isExpired ? 18 : 10,
        bold: isExpired,
      }),
      buildText(dates.join(' – '), {fontSize: 18, bold: !isExpired}),
    ],
  };
  return {layout: 'noBorders', table: {widths: ['*'], body: [[banner]]}};
}

function buildFacts(certificate: Certificate): Content {
  const {cover, model, extraFacts, language} = certificate;
  const facts: CertificateFact[] = [
    {label: 'serial', value: cover.serial},
    {label: 'model', value: `${model.name} (${model.code})`},
    {label: 'rating', value: `${model.hp} / ${model.stage} / ${model.phase}`},
    {label: 'customer', value: cover.customerName},
    {label: 'mobile', value: cover.customerMobile},
    ...extraFacts,
  ];
  const body: Content[][] = [];
  for (const {label, value} of facts) {
    if (value !== null) {
      body.push([
        buildText(MESSAGES[label][language], {color: COLORS.textSoft}),
        buildText(value, {bold: true}),
      ]);
    }
  }
  return {
    margin: [0, 18, 0, 28],
    fontSize: 11,
    table: {widths: [LABEL_WIDTH, VALUE_WIDTH], body, dontBreakRows: true},
    layout: {
      hLineWidth: index => (index === 0 ? 0 : 0.5),
      hLineColor: COLORS.border,
      vLineWidth: () => 0,
      paddingLeft: () => 0,
      paddingRight: () => 0,
      paddingTop: () => 9,
      paddingBottom: () => 9,
    },
  };
}

function buildServiceNote({cover, company, language}: Certificate): Content {
  const {phone} = company;
  return {
    unbreakable: true,
    columns: [
      {
        width: LABEL_WIDTH,
        stack: [{qr: cover.serial, eccLevel: 'M', fit: 105}],
      },
      {
        width: VALUE_WIDTH,
        fontSize: 11,
        stack: [
          buildText(MESSAGES.serviceTitle[language], {
            fontSize: 13,
            bold: true,
          }),
          buildText(MESSAGES.serviceHint[language], {margin: [0, 4]}),
          phone
            ? buildText(`${MESSAGES.phone[language]}: ${phone}`, {bold: true})
            : [],
        ],
      },
    ],
  };
}

export function buildCertificateDocument(
  certificate: Certificate,
): TDocumentDefinitions {
  const {kind, cover, language, today} = certificate;
  const printedOn = `${MESSAGES.printedOn[language]}: ${formatDay(today, language)}`;
  return {
    info: {title: `${MESSAGES[kind][language]} ${cover.serial}`},
    language: `${language}-IN`,
    pageSize: 'A4',
    pageMargins: PAGE_MARGIN,
    defaultStyle: DEFAULT_STYLE,
    background: buildFrame,
    content: [
      buildHeading(certificate),
      buildPeriod(certificate),
      buildFacts(certificate),
      buildServiceNote(certificate),
    ],
    footer: () =>
      buildText(printedOn, {alignment: 'center', color: COLORS.textSoft}),
  };
}
