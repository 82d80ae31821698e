import {ROLE_LABELS} from '../../access/roles.labels';
import {formatMonth} from '../../values/dateText';
import type {Labels, Language, Translated} from '../../values/language';
import {COMPLAINT_STATUS_LABELS} from '../complaints';
import type {RateLevel, ReportName, ReportRow} from './reports.contract';

export const REPORT_TITLES: Record<ReportName, Translated> = {
  'open-complaints': {
    en: 'Open complaints',
    hi: 'खुली शिकायतें',
    gu: 'ખુલ્લી ફરિયાદો',
  },
  stations: {
    en: 'Station performance',
    hi: 'स्टेशनों का कामकाज',
    gu: 'સ્ટેશનોની કામગીરી',
  },
  batches: {
    en: 'Complaints by batch',
    hi: 'बैच के हिसाब से शिकायतें',
    gu: 'બેચ મુજબ ફરિયાદો',
  },
  models: {
    en: 'Complaints by model',
    hi: 'मॉडल के हिसाब से शिकायतें',
    gu: 'મોડેલ મુજબ ફરિયાદો',
  },
  'manufacture-months': {
    en: 'Complaints by month made',
    hi: 'बनने के महीने के हिसाब से शिकायतें',
    gu: 'બન્યાના મહિના મુજબ ફરિયાદો',
  },
  'warranty-cost': {en: 'Warranty cost', hi: 'वारंटी का खर्च', gu: 'વોરંટીનો ખર્ચ'},
  parts: {
    en: 'Most-replaced parts',
    hi: 'सबसे ज़्यादा बदले पार्ट',
    gu: 'સૌથી વધુ બદલાયેલા પાર્ટ',
  },
  dealers: {
    en: 'Sales by dealer',
    hi: 'डीलर के हिसाब से बिक्री',
    gu: 'ડીલર મુજબ વેચાણ',
  },
  amc: {
    en: 'AMC revenue and payouts',
    hi: 'AMC से आय और कमीशन',
    gu: 'AMC ની આવક અને કમિશન',
  },
  points: {en: 'Points outstanding', hi: 'बकाया पॉइंट', gu: 'બાકી પોઇન્ટ'},
};

export const DIMENSION_LABELS = {
  status: {en: 'Status', hi: 'स्थिति', gu: 'સ્થિતિ'},
  station: ROLE_LABELS.ss,
  model: {en: 'Model', hi: 'मॉडल', gu: 'મોડેલ'},
  mfgMonth: {en: 'Month made', hi: 'बनने का महीना', gu: 'બન્યાનો મહિનો'},
  month: {en: 'Month', hi: 'महीना', gu: 'મહિનો'},
  part: {en: 'Part', hi: 'पार्ट', gu: 'પાર્ટ'},
  seller: {en: 'Sold by', hi: 'बेचने वाला', gu: 'વેચનાર'},
  partner: {en: 'Partner', hi: 'पार्टनर', gu: 'પાર્ટનર'},
} as const satisfies Labels;

export const RATE_LEVEL_LABELS: Record<RateLevel, Translated> = {
  high: {en: 'Unusually high', hi: 'सामान्य से बहुत ज़्यादा', gu: 'સામાન્યથી ઘણી વધુ'},
  normal: {en: 'Normal', hi: 'सामान्य', gu: 'સામાન્ય'},
  small_sample: {en: 'Too few sold', hi: 'बहुत कम बिके', gu: 'બહુ ઓછા વેચાયા'},
};

/** The status, name or month of `row`. A batch has both a name and a month. */
export function formatRowLabel(
  {status, name, month}: ReportRow,
  language: Language,
): string {
  return [
    status && COMPLAINT_STATUS_LABELS[status][language],
    name,
    month && formatMonth(month, language),
  ]
    .filter(Boolean)
    .join(' · ');
}
