import type {Messages} from '../messageTypes';

export const home = {
  passwordAdvice: {
    en: 'You still use the password that head office gave you.',
    hi: 'आप अब भी हेड ऑफ़िस का दिया पासवर्ड इस्तेमाल कर रहे हैं।',
    gu: 'તમે હજી હેડ ઑફિસે આપેલો પાસવર્ડ વાપરો છો.',
  },
  changeIt: {en: 'Change it', hi: 'बदलें', gu: 'બદલો'},
  'menu.people': {en: 'People', hi: 'लोग', gu: 'લોકો'},
  'menu.pumps': {en: 'Pumps', hi: 'पंप', gu: 'પંપ'},
  'menu.service': {en: 'Service', hi: 'सर्विस', gu: 'સર્વિસ'},
  'menu.partners': {
    en: 'Rewards and AMC',
    hi: 'इनाम और AMC',
    gu: 'ઇનામ અને AMC',
  },
  'menu.company': {en: 'Company', hi: 'कंपनी', gu: 'કંપની'},
} as const satisfies Messages;
