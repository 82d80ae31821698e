import type {Labels} from '../values/language';

export const ROLE_LABELS = {
  customer: {en: 'Customer', hi: 'ग्राहक', gu: 'ગ્રાહક'},
  dealer: {en: 'Dealer', hi: 'डीलर', gu: 'ડીલર'},
  mechanic: {en: 'Mechanic', hi: 'मैकेनिक', gu: 'મિકેનિક'},
  ss: {en: 'Service station', hi: 'सर्विस स्टेशन', gu: 'સર્વિસ સ્ટેશન'},
  ho: {en: 'Head office', hi: 'हेड ऑफ़िस', gu: 'હેડ ઑફિસ'},
} as const satisfies Labels;
