import type {Labels} from '../../values/language';

export const PUMP_STATUS_LABELS = {
  at_factory: {
    en: 'Company stock',
    hi: 'कंपनी के स्टॉक में',
    gu: 'કંપનીના સ્ટોકમાં',
  },
  dispatched: {en: 'Dispatched', hi: 'डीलर को भेजा', gu: 'ડીલરને મોકલ્યો'},
  with_dealer: {en: 'With dealer', hi: 'डीलर के पास', gu: 'ડીલર પાસે'},
  sold: {en: 'Sold', hi: 'बिक गया', gu: 'વેચાઈ ગયો'},
  registered: {en: 'Registered', hi: 'दर्ज है', gu: 'નોંધાયેલ'},
} as const satisfies Labels;
