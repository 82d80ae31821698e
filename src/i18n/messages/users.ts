import type {Messages} from '../messageTypes';

export const users = {
  user: {en: 'User', hi: 'यूज़र', gu: 'યુઝર'},
  search: {
    en: 'Name, login ID or mobile',
    hi: 'नाम, लॉगिन आईडी या मोबाइल',
    gu: 'નામ, લૉગિન આઈડી કે મોબાઇલ',
  },
  none: {
    en: 'No users in this role yet',
    hi: 'इस भूमिका में अभी कोई यूज़र नहीं',
    gu: 'આ ભૂમિકામાં હજી કોઈ યુઝર નથી',
  },
  noneHint: {
    en: 'Add one here, or many at once under Import.',
    hi: 'यहाँ एक जोड़ें, या इम्पोर्ट से एक साथ कई।',
    gu: 'અહીં એક ઉમેરો, અથવા ઇમ્પોર્ટથી એકસાથે ઘણા.',
  },
  add: {en: 'Add user', hi: 'यूज़र जोड़ें', gu: 'યુઝર ઉમેરો'},
  create: {en: 'Create user', hi: 'यूज़र बनाएँ', gu: 'યુઝર બનાવો'},
  created: {en: 'User created', hi: 'यूज़र बन गया', gu: 'યુઝર બની ગયો'},
  edit: {en: 'Edit user', hi: 'यूज़र की जानकारी बदलें', gu: 'યુઝરની વિગત બદલો'},
  saved: {en: 'User saved', hi: 'यूज़र सेव हो गया', gu: 'યુઝર સાચવી લીધો'},
  role: {en: 'Role', hi: 'भूमिका', gu: 'ભૂમિકા'},
  roleHint: {
    en: 'The role cannot be changed later.',
    hi: 'भूमिका बाद में बदली नहीं जा सकती।',
    gu: 'ભૂમિકા પછીથી બદલી શકાતી નથી.',
  },
  dealerHint: {
    en: "The mechanic can see and sell this dealer's stock.",
    hi: 'मैकेनिक इस डीलर का स्टॉक देख और बेच सकेगा।',
    gu: 'મિકેનિક આ ડીલરનો સ્ટોક જોઈ અને વેચી શકશે.',
  },
  gstinHint: {
    en: "Without a GSTIN, the station's invoices carry no GST.",
    hi: 'GSTIN के बिना स्टेशन के बिल में GST नहीं लगेगा।',
    gu: 'GSTIN વિના સ્ટેશનના બિલમાં GST નહીં લાગે.',
  },
  addedOn: {en: 'Added on', hi: 'जुड़ने की तारीख', gu: 'ઉમેર્યાની તારીખ'},
  moreDetails: {en: 'More details', hi: 'और जानकारी', gu: 'વધુ વિગત'},
  noLogin: {en: 'No login', hi: 'लॉगिन नहीं', gu: 'લૉગિન નથી'},
  loginIdHint: {
    en: 'English letters or digits, such as a dealer code or mobile.',
    hi: 'अंग्रेज़ी अक्षर या अंक, जैसे डीलर कोड या मोबाइल।',
    gu: 'અંગ્રેજી અક્ષર કે અંક, જેમ કે ડીલર કોડ કે મોબાઇલ.',
  },
  generatePassword: {
    en: 'Generate password',
    hi: 'पासवर्ड बनाएँ',
    gu: 'પાસવર્ડ બનાવો',
  },
  issueLogin: {en: 'Issue login', hi: 'लॉगिन दें', gu: 'લૉગિન આપો'},
  issueMessage: {
    en: 'After signing in, {{name}} will see the pumps already registered to them.',
    hi: 'साइन इन करने पर {{name}} को अपने पहले से दर्ज पंप दिखेंगे।',
    gu: 'સાઇન ઇન કર્યા પછી {{name}} ને પોતાના અગાઉ નોંધાયેલા પંપ દેખાશે.',
  },
  resetPassword: {
    en: 'Reset password',
    hi: 'पासवर्ड रीसेट करें',
    gu: 'પાસવર્ડ રીસેટ કરો',
  },
  resetMessage: {
    en: '{{name}} will have to sign in again with the new password.',
    hi: '{{name}} को नए पासवर्ड से फिर साइन इन करना होगा।',
    gu: '{{name}} એ નવા પાસવર્ડથી ફરી સાઇન ઇન કરવું પડશે.',
  },
  passwordSaved: {
    en: 'Password saved',
    hi: 'पासवर्ड सेव हो गया',
    gu: 'પાસવર્ડ સાચવી લીધો',
  },
  canSignIn: {
    en: 'Can sign in with these details',
    hi: 'इस जानकारी से साइन इन कर सकते हैं',
    gu: 'આ વિગતથી સાઇન ઇન કરી શકશે',
  },
  shownOnce: {
    en: 'Pass this password on now. It will not be shown again.',
    hi: 'यह पासवर्ड अभी बता दें। यह दोबारा नहीं दिखेगा।',
    gu: 'આ પાસવર્ડ અત્યારે જ જણાવી દો. તે ફરી દેખાશે નહીં.',
  },
  share: {
    en: 'Share login details',
    hi: 'लॉगिन की जानकारी भेजें',
    gu: 'લૉગિનની વિગત મોકલો',
  },
  shareMessage: {
    en: 'Your PumpSetu login\nLogin ID: {{loginId}}\nPassword: {{password}}',
    hi: 'आपका पंपसेतु लॉगिन\nलॉगिन आईडी: {{loginId}}\nपासवर्ड: {{password}}',
    gu: 'તમારું પંપસેતુ લૉગિન\nલૉગિન આઈડી: {{loginId}}\nપાસવર્ડ: {{password}}',
  },
  deactivate: {en: 'Deactivate', hi: 'खाता बंद करें', gu: 'ખાતું બંધ કરો'},
  deactivateTitle: {
    en: 'Deactivate {{name}}?',
    hi: '{{name}} का खाता बंद करें?',
    gu: '{{name}} નું ખાતું બંધ કરવું છે?',
  },
  deactivateMessage: {
    en: 'They lose access at once. Their records stay, and you can reactivate them.',
    hi: 'वे तुरंत ऐप से बाहर हो जाएँगे। उनके रिकॉर्ड रहेंगे, और खाता फिर चालू हो सकता है।',
    gu: 'તેઓ તરત ઍપમાંથી બહાર થઈ જશે. તેમના રેકોર્ડ રહેશે, અને ખાતું ફરી ચાલુ થઈ શકશે.',
  },
  deactivated: {en: 'Deactivated', hi: 'खाता बंद', gu: 'ખાતું બંધ'},
  deactivatedToast: {
    en: 'Account deactivated',
    hi: 'खाता बंद हो गया',
    gu: 'ખાતું બંધ થઈ ગયું',
  },
  reactivate: {en: 'Reactivate', hi: 'खाता फिर चालू करें', gu: 'ખાતું ફરી ચાલુ કરો'},
  reactivatedToast: {
    en: 'Account reactivated',
    hi: 'खाता फिर चालू हो गया',
    gu: 'ખાતું ફરી ચાલુ થઈ ગયું',
  },
} as const satisfies Messages;
