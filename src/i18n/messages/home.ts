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
  search: {
    en: 'Search by serial, mobile, name or complaint number',
    hi: 'सीरियल, मोबाइल, नाम या शिकायत नंबर से खोजें',
    gu: 'સીરિયલ, મોબાઇલ, નામ કે ફરિયાદ નંબરથી શોધો',
  },
  noMatchHint: {
    en: 'Check the spelling. A mobile number needs all 10 digits.',
    hi: 'वर्तनी जाँचें। मोबाइल नंबर के पूरे 10 अंक लिखें।',
    gu: 'જોડણી તપાસો. મોબાઇલ નંબરના પૂરા 10 અંક લખો.',
  },
  showMore: {en: 'Show more', hi: 'और दिखाएँ', gu: 'વધુ બતાવો'},
  waitingForYou: {
    en: 'Waiting for you',
    hi: 'आपके फ़ैसले का इंतज़ार',
    gu: 'તમારા નિર્ણયની રાહમાં',
  },
  setupTitle: {en: 'Finish setting up', hi: 'सेटअप पूरा करें', gu: 'સેટઅપ પૂરું કરો'},
  setupProgress: {
    en: '{{done}} of {{total}} steps done',
    hi: '{{total}} में से {{done}} काम पूरे',
    gu: '{{total}} માંથી {{done}} કામ પૂરાં',
  },
  'setup.company': {
    en: 'Enter the company’s details',
    hi: 'कंपनी की जानकारी भरें',
    gu: 'કંપનીની વિગતો ભરો',
  },
  'setupHint.company': {
    en: 'Invoices to head office need your GSTIN and address.',
    hi: 'हेड ऑफ़िस के नाम के बिलों में आपका GSTIN और पता ज़रूरी है।',
    gu: 'હેડ ઑફિસના નામનાં બિલમાં તમારો GSTIN અને સરનામું જરૂરી છે.',
  },
  'setup.dealers': {en: 'Add dealers', hi: 'डीलर जोड़ें', gu: 'ડીલર ઉમેરો'},
  'setupHint.dealers': {
    en: 'If you have more branches, add them under Admin first.',
    hi: 'और शाखाएँ हों तो पहले उन्हें एडमिन में जोड़ें।',
    gu: 'વધુ શાખાઓ હોય તો પહેલાં તે એડમિનમાં ઉમેરો.',
  },
  'setup.stations': {
    en: 'Add service stations',
    hi: 'सर्विस स्टेशन जोड़ें',
    gu: 'સર્વિસ સ્ટેશન ઉમેરો',
  },
  'setupHint.stations': {
    en: 'You assign each complaint to one of them.',
    hi: 'हर शिकायत इन्हीं में से किसी को सौंपी जाती है।',
    gu: 'દરેક ફરિયાદ આમાંથી કોઈ એકને સોંપાય છે.',
  },
  'setup.models': {
    en: 'Import pump models',
    hi: 'पंप मॉडल इम्पोर्ट करें',
    gu: 'પંપ મોડેલ ઇમ્પોર્ટ કરો',
  },
  'setupHint.models': {
    en: 'They come before parts and serials.',
    hi: 'इन्हें पार्ट्स और सीरियल से पहले डालें।',
    gu: 'આ પાર્ટ્સ અને સીરિયલ પહેલાં નાખો.',
  },
  'setup.parts': {
    en: 'Import spare parts',
    hi: 'स्पेयर पार्ट्स इम्पोर्ट करें',
    gu: 'સ્પેર પાર્ટ્સ ઇમ્પોર્ટ કરો',
  },
  'setupHint.parts': {
    en: 'Stations pick them for estimates and orders.',
    hi: 'स्टेशन इन्हें एस्टीमेट और ऑर्डर में चुनते हैं।',
    gu: 'સ્ટેશન એસ્ટિમેટ અને ઑર્ડરમાં આ પસંદ કરે છે.',
  },
  'setup.serials': {
    en: 'Import serial numbers',
    hi: 'सीरियल नंबर इम्पोर्ट करें',
    gu: 'સીરિયલ નંબર ઇમ્પોર્ટ કરો',
  },
  'setupHint.serials': {
    en: 'Only these pumps can be sold or registered.',
    hi: 'सिर्फ़ इन्हीं पंपों की बिक्री या वारंटी दर्ज हो सकती है।',
    gu: 'ફક્ત આ પંપોનું જ વેચાણ કે વોરંટી નોંધી શકાય.',
  },
  'setup.rewardRules': {
    en: 'Set reward rules',
    hi: 'इनाम के नियम बनाएँ',
    gu: 'ઇનામના નિયમો બનાવો',
  },
  'setupHint.rewardRules': {
    en: 'Until then, sales earn no points.',
    hi: 'तब तक बिक्री पर पॉइंट नहीं मिलेंगे।',
    gu: 'ત્યાં સુધી વેચાણ પર પોઇન્ટ નહીં મળે.',
  },
  'setup.amcPlans': {
    en: 'Add an AMC plan',
    hi: 'AMC प्लान जोड़ें',
    gu: 'AMC પ્લાન ઉમેરો',
  },
  'setupHint.amcPlans': {
    en: 'Dealers and stations can then sell it.',
    hi: 'फिर डीलर और स्टेशन इसे बेच सकेंगे।',
    gu: 'પછી ડીલર અને સ્ટેશન તે વેચી શકશે.',
  },
} as const satisfies Messages;
