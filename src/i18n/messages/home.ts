import type {Messages} from '../messageTypes';

export const home = {
  passwordAdvice: {
    en: 'You still use the password that head office gave you.',
    hi: 'आप अब भी हेड ऑफ़िस का दिया पासवर्ड इस्तेमाल कर रहे हैं।',
    gu: 'તમે હજી હેડ ઑફિસે આપેલો પાસવર્ડ વાપરો છો.',
  },
  changeIt: {en: 'Change it', hi: 'बदलें', gu: 'બદલો'},
  'figure.points': {en: 'Points', hi: 'पॉइंट', gu: 'પોઇન્ટ'},
  'figure.inStock': {en: 'In stock', hi: 'स्टॉक में', gu: 'સ્ટોકમાં'},
  'figure.toReceive': {en: 'To receive', hi: 'लेना बाकी', gu: 'લેવાના બાકી'},
  'figure.salesThisMonth': {
    en: 'Sales this month',
    hi: 'इस महीने बिक्री',
    gu: 'આ મહિને વેચાણ',
  },
  'figure.payoutDue': {en: 'Payout due', hi: 'बाकी कमीशन', gu: 'બાકી કમિશન'},
  'figure.jobsToDo': {en: 'Your move', hi: 'आपकी बारी', gu: 'તમારો વારો'},
  'figure.jobsAwaitingApproval': {en: 'Waiting', hi: 'इंतज़ार में', gu: 'રાહમાં'},
  'figure.overdueJobs': {en: 'Overdue', hi: 'समय निकल गया', gu: 'મુદત વીતી ગઈ'},
  'figure.unpaidInvoices': {en: 'Unpaid', hi: 'भुगतान बाकी', gu: 'ચુકવણી બાકી'},
  'figure.toApprove': {en: 'To approve', hi: 'मंज़ूरी बाकी', gu: 'મંજૂરી બાકી'},
  'figure.toAssign': {en: 'To assign', hi: 'सौंपना बाकी', gu: 'સોંપણી બાકી'},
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
