import type {Translated} from '../../values/language';
import {formatCount, formatRupees} from '../../values/money';

export type FigureUnit = 'count' | 'decimal' | 'percent' | 'rupees';

/** The unit and column title of every figure that a report can show. */
export const FIGURES = {
  openCount: {
    unit: 'count',
    en: 'Open complaints',
    hi: 'खुली शिकायतें',
    gu: 'ખુલ્લી ફરિયાદો',
  },
  age0To2: {unit: 'count', en: '0–2 days', hi: '0–2 दिन', gu: '0–2 દિવસ'},
  age3To7: {unit: 'count', en: '3–7 days', hi: '3–7 दिन', gu: '3–7 દિવસ'},
  age8To30: {unit: 'count', en: '8–30 days', hi: '8–30 दिन', gu: '8–30 દિવસ'},
  ageOver30: {unit: 'count', en: '31+ days', hi: '31+ दिन', gu: '31+ દિવસ'},
  overdueCount: {
    unit: 'count',
    en: 'Overdue',
    hi: 'समय निकल गया',
    gu: 'મુદત વીતી ગઈ',
  },
  jobCount: {unit: 'count', en: 'Jobs', hi: 'काम', gu: 'કામ'},
  closedCount: {unit: 'count', en: 'Closed', hi: 'पूरे हुए', gu: 'પૂરાં થયાં'},
  daysToClose: {
    unit: 'decimal',
    en: 'Days to close',
    hi: 'निपटाने में दिन',
    gu: 'નિકાલના દિવસ',
  },
  rating: {
    unit: 'decimal',
    en: 'Rating out of 5',
    hi: '5 में से रेटिंग',
    gu: '5માંથી રેટિંગ',
  },
  ratedCount: {
    unit: 'count',
    en: 'Rated jobs',
    hi: 'रेटिंग वाले काम',
    gu: 'રેટિંગવાળાં કામ',
  },
  complaintRate: {
    unit: 'decimal',
    en: 'Complaints per 100',
    hi: 'हर 100 पर शिकायतें',
    gu: 'દર 100 પર ફરિયાદો',
  },
  complaintCount: {
    unit: 'count',
    en: 'Complaints',
    hi: 'शिकायतें',
    gu: 'ફરિયાદો',
  },
  soldCount: {unit: 'count', en: 'Pumps sold', hi: 'बिके पंप', gu: 'વેચાયેલા પંપ'},
  warrantyCost: {unit: 'rupees', en: 'Total cost', hi: 'कुल खर्च', gu: 'કુલ ખર્ચ'},
  invoicedAmount: {
    unit: 'rupees',
    en: 'Billed by stations',
    hi: 'स्टेशनों के बिल',
    gu: 'સ્ટેશનોનાં બિલ',
  },
  freePartsValue: {
    unit: 'rupees',
    en: 'Free parts',
    hi: 'मुफ़्त पार्ट',
    gu: 'મફત પાર્ટ',
  },
  taxAmount: {
    unit: 'rupees',
    en: 'GST on top',
    hi: 'ऊपर से GST',
    gu: 'ઉપરથી GST',
  },
  invoiceCount: {unit: 'count', en: 'Invoices', hi: 'बिल', gu: 'બિલ'},
  partQuantity: {unit: 'count', en: 'Quantity', hi: 'मात्रा', gu: 'નંગ'},
  repairCount: {unit: 'count', en: 'Repairs', hi: 'मरम्मत', gu: 'રિપેરિંગ'},
  partsValue: {
    unit: 'rupees',
    en: 'Value at list price',
    hi: 'लिस्ट भाव से कीमत',
    gu: 'લિસ્ટ ભાવે કિંમત',
  },
  registeredCount: {
    unit: 'count',
    en: 'Registered',
    hi: 'वारंटी दर्ज',
    gu: 'વોરંટી નોંધાઈ',
  },
  unregisteredCount: {
    unit: 'count',
    en: 'No warranty yet',
    hi: 'वारंटी बाकी',
    gu: 'વોરંટી બાકી',
  },
  registrationRate: {
    unit: 'percent',
    en: 'Registration rate',
    hi: 'दर्ज होने की दर',
    gu: 'નોંધણીનો દર',
  },
  amcRevenue: {
    unit: 'rupees',
    en: 'AMC revenue',
    hi: 'AMC से आय',
    gu: 'AMC ની આવક',
  },
  contractCount: {
    unit: 'count',
    en: 'Contracts',
    hi: 'कॉन्ट्रैक्ट',
    gu: 'કોન્ટ્રાક્ટ',
  },
  payoutsPaid: {
    unit: 'rupees',
    en: 'Payouts paid',
    hi: 'चुकाया कमीशन',
    gu: 'ચૂકવેલું કમિશન',
  },
  payoutsDue: {
    unit: 'rupees',
    en: 'Payouts due',
    hi: 'बाकी कमीशन',
    gu: 'બાકી કમિશન',
  },
  pointsOutstanding: {
    unit: 'count',
    en: 'Points outstanding',
    hi: 'बकाया पॉइंट',
    gu: 'બાકી પોઇન્ટ',
  },
  pointsEarned: {unit: 'count', en: 'Earned', hi: 'कमाए', gu: 'કમાયા'},
  pointsRedeemed: {unit: 'count', en: 'Redeemed', hi: 'भुनाए', gu: 'વટાવ્યા'},
} as const satisfies Record<string, Translated & {unit: FigureUnit}>;

export type FigureName = keyof typeof FIGURES;
export const FIGURE_NAMES = Object.keys(FIGURES) as FigureName[];

/** `numerator / denominator`, rounded to one decimal. Null if `denominator` is 0. */
export function getRatio(
  numerator: number,
  denominator: number,
): number | null {
  return denominator === 0
    ? null
    : Math.round((numerator * 10) / denominator) / 10;
}

export function formatFigure(
  figure: FigureName,
  value: number | null | undefined,
): string {
  if (value === null || value === undefined) {
    return '–';
  }
  switch (FIGURES[figure].unit) {
    case 'rupees':
      return formatRupees(value);
    case 'percent':
      return `${value.toFixed(1)}%`;
    case 'decimal':
      return value.toFixed(1);
    case 'count':
      return formatCount(value);
  }
}
