import {dayInIndia, INDIA_OFFSET_MS, type Day, type Instant} from './dates';
import type {Language} from './language';

// Not moment's locales: they write Indic digits, which bills and nameplates don't use.
const MONTHS: Record<Language, string[]> = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  hi: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
  gu: 'જાન્યુઆરી ફેબ્રુઆરી માર્ચ એપ્રિલ મે જૂન જુલાઈ ઑગસ્ટ સપ્ટેમ્બર ઑક્ટોબર નવેમ્બર ડિસેમ્બર'.split(
    ' ',
  ),
};

const DAY_PARTS = [
  {before: 4, hi: 'रात', gu: 'રાત્રે'},
  {before: 12, hi: 'सुबह', gu: 'સવારે'},
  {before: 16, hi: 'दोपहर', gu: 'બપોરે'},
  {before: 20, hi: 'शाम', gu: 'સાંજે'},
] as const;

/** "Mar 2027", from a day or from YYYY-MM. */
export function formatMonth(month: string, language: Language): string {
  return `${MONTHS[language][Number(month.slice(5, 7)) - 1]} ${month.slice(0, 4)}`;
}

/** "1 Mar 2027" */
export function formatDay(day: Day, language: Language): string {
  return `${Number(day.slice(8, 10))} ${formatMonth(day, language)}`;
}

/** "1 Mar 2027, 7:10 am", in Indian time. */
export function formatInstant(instant: Instant, language: Language): string {
  const inIndia = new Date(Date.parse(instant) + INDIA_OFFSET_MS);
  const hour = inIndia.getUTCHours();
  const clock = `${hour % 12 || 12}:${String(inIndia.getUTCMinutes()).padStart(2, '0')}`;
  const part = DAY_PARTS.find(({before}) => hour < before) ?? DAY_PARTS[0];
  const time =
    language === 'en'
      ? `${clock} ${hour < 12 ? 'am' : 'pm'}`
      : `${part[language]} ${clock}`;
  return `${formatDay(dayInIndia(instant), language)}, ${time}`;
}
