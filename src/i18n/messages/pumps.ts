import type {Messages} from '../messageTypes';

export const pumps = {
  'at.at_factory': {
    en: 'Company stock',
    hi: 'कंपनी के स्टॉक में',
    gu: 'કંપનીના સ્ટોકમાં',
  },
  'at.dispatched': {en: 'Dispatched', hi: 'डीलर को भेजा', gu: 'ડીલરને મોકલ્યો'},
  'at.with_dealer': {en: 'With dealer', hi: 'डीलर के पास', gu: 'ડીલર પાસે'},
  'at.sold': {en: 'Sold', hi: 'बिक गया', gu: 'વેચાઈ ગયો'},
  'at.registered': {en: 'Registered', hi: 'दर्ज है', gu: 'નોંધાયેલ'},
  'own.dispatched': {en: 'To receive', hi: 'लेना बाकी', gu: 'લેવાના બાકી'},
  'own.with_dealer': {
    en: 'In your stock',
    hi: 'आपके स्टॉक में',
    gu: 'તમારા સ્ટોકમાં',
  },
  replaced: {en: 'Replaced', hi: 'बदला गया', gu: 'બદલી આપ્યો'},
} as const satisfies Messages;
