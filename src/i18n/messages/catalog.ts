import type {Messages} from '../messageTypes';

export const catalog = {
  models: {en: 'Models', hi: 'मॉडल', gu: 'મોડેલ'},
  parts: {en: 'Parts', hi: 'पार्ट्स', gu: 'પાર્ટ્સ'},
  part: {en: 'Part', hi: 'पार्ट', gu: 'પાર્ટ'},
  code: {en: 'Code', hi: 'कोड', gu: 'કોડ'},
  price: {en: 'List price', hi: 'लिस्ट भाव', gu: 'લિસ્ટ ભાવ'},
  choosePart: {en: 'Choose a part', hi: 'पार्ट चुनें', gu: 'પાર્ટ પસંદ કરો'},
  'search.models': {
    en: 'Model name or code',
    hi: 'मॉडल का नाम या कोड',
    gu: 'મોડેલનું નામ કે કોડ',
  },
  'search.parts': {
    en: 'Part name or code',
    hi: 'पार्ट का नाम या कोड',
    gu: 'પાર્ટનું નામ કે કોડ',
  },
  typeMore: {
    en: 'Type at least {{minLength}} characters to search.',
    hi: 'खोजने के लिए कम से कम {{minLength}} अक्षर लिखें।',
    gu: 'શોધવા માટે ઓછામાં ઓછા {{minLength}} અક્ષર લખો.',
  },
  'none.models': {
    en: 'No models yet',
    hi: 'अभी कोई मॉडल नहीं',
    gu: 'હજી કોઈ મોડેલ નથી',
  },
  'none.parts': {
    en: 'No parts yet',
    hi: 'अभी कोई पार्ट नहीं',
    gu: 'હજી કોઈ પાર્ટ નથી',
  },
  noneHint: {
    en: 'They appear here once head office imports them.',
    hi: 'हेड ऑफ़िस के इम्पोर्ट करने पर ये यहाँ दिखेंगे।',
    gu: 'હેડ ઑફિસ ઇમ્પોર્ટ કરશે એટલે તે અહીં દેખાશે.',
  },

  'rating.hp': {en: '{{value}} HP', hi: '{{value}} HP', gu: '{{value}} HP'},
  'rating.phase': {
    en: '{{value}}\u00a0phase',
    hi: '{{value}}\u00a0फ़ेज़',
    gu: '{{value}}\u00a0ફેઝ',
  },
  'rating.stage': {
    en: '{{value}}\u00a0stage',
    hi: '{{value}}\u00a0स्टेज',
    gu: '{{value}}\u00a0સ્ટેજ',
  },
  fits_one: {
    en: 'fits {{count}} model',
    hi: '{{count}} मॉडल के लिए',
    gu: '{{count}} મોડેલમાં લાગે',
  },
  fits_other: {
    en: 'fits {{count}} models',
    hi: '{{count}} मॉडल के लिए',
    gu: '{{count}} મોડેલમાં લાગે',
  },
  fitsThisPump: {en: 'fits this pump', hi: 'इस पंप में लगता है', gu: 'આ પંપમાં લાગે'},
  forOthers: {
    en: 'for other models',
    hi: 'दूसरे मॉडलों के लिए',
    gu: 'બીજાં મોડેલ માટે',
  },
  retired: {en: 'Retired', hi: 'बंद', gu: 'બંધ'},

  category: {en: 'Category', hi: 'श्रेणी', gu: 'શ્રેણી'},
  warranty: {en: 'Warranty', hi: 'वारंटी', gu: 'વોરંટી'},
  months_one: {
    en: '{{count}} month',
    hi: '{{count}} महीना',
    gu: '{{count}} મહિનો',
  },
  months_other: {
    en: '{{count}} months',
    hi: '{{count}} महीने',
    gu: '{{count}} મહિના',
  },
  hsn: {en: 'HSN code', hi: 'HSN कोड', gu: 'HSN કોડ'},
  fittedModels: {
    en: 'Models that it fits',
    hi: 'किन मॉडलों में लगता है',
    gu: 'કયાં મોડેલમાં લાગે',
  },
  noFittedModels: {
    en: 'No model is listed for this part',
    hi: 'इस पार्ट के लिए कोई मॉडल दर्ज नहीं है',
    gu: 'આ પાર્ટ માટે કોઈ મોડેલ નોંધેલું નથી',
  },
  noFittingParts: {
    en: 'No part is listed for this model',
    hi: 'इस मॉडल के लिए कोई पार्ट दर्ज नहीं है',
    gu: 'આ મોડેલ માટે કોઈ પાર્ટ નોંધેલો નથી',
  },
  orderPart: {en: 'Order this part', hi: 'यह पार्ट मँगाएँ', gu: 'આ પાર્ટ મંગાવો'},

  editModel: {en: 'Edit model', hi: 'मॉडल बदलें', gu: 'મોડેલ બદલો'},
  modelSaved: {en: 'Model saved', hi: 'मॉडल सेव हो गया', gu: 'મોડેલ સાચવી લીધું'},
  picture: {en: 'Picture', hi: 'फ़ोटो', gu: 'ફોટો'},
  warrantyMonths: {
    en: 'Warranty (months)',
    hi: 'वारंटी (महीने)',
    gu: 'વોરંટી (મહિના)',
  },
  warrantyMonthsHint: {
    en: 'Warranties already registered keep their end date.',
    hi: 'पहले से दर्ज वारंटी की आखिरी तारीख नहीं बदलेगी।',
    gu: 'અગાઉ નોંધાયેલી વોરંટીની છેલ્લી તારીખ બદલાશે નહીં.',
  },
  specs: {en: 'Specifications', hi: 'तकनीकी जानकारी', gu: 'ટેકનિકલ વિગતો'},
  specName: {
    en: 'Specification {{number}}',
    hi: 'जानकारी {{number}}',
    gu: 'વિગત {{number}}',
  },
  specValue: {
    en: 'Value {{number}}',
    hi: 'मान {{number}}',
    gu: 'માપ {{number}}',
  },
  removeSpec: {
    en: 'Remove specification {{number}}',
    hi: 'जानकारी {{number}} हटाएँ',
    gu: 'વિગત {{number}} કાઢી નાખો',
  },

  editPart: {en: 'Edit part', hi: 'पार्ट बदलें', gu: 'પાર્ટ બદલો'},
  partSaved: {en: 'Part saved', hi: 'पार्ट सेव हो गया', gu: 'પાર્ટ સાચવી લીધો'},
  priceHint: {
    en: 'Estimates and orders already sent keep their price.',
    hi: 'पहले भेजे गए एस्टीमेट और ऑर्डर का भाव नहीं बदलेगा।',
    gu: 'અગાઉ મોકલેલા એસ્ટિમેટ અને ઑર્ડરનો ભાવ બદલાશે નહીં.',
  },
  addModel: {en: 'Add model', hi: 'मॉडल जोड़ें', gu: 'મોડેલ ઉમેરો'},
  showMore: {en: 'Show more', hi: 'और दिखाएँ', gu: 'વધુ બતાવો'},
  retire: {en: 'Retire part', hi: 'पार्ट बंद करें', gu: 'પાર્ટ બંધ કરો'},
  retireTitle: {
    en: 'Retire {{code}}?',
    hi: '{{code}} बंद करें?',
    gu: '{{code}} બંધ કરવો છે?',
  },
  retireMessage: {
    en: 'Only head office will find it in the catalog, and stations cannot order it.',
    hi: 'यह कैटलॉग में सिर्फ़ हेड ऑफ़िस को दिखेगा और स्टेशन इसे मँगा नहीं सकेंगे।',
    gu: 'તે કેટલોગમાં ફક્ત હેડ ઑફિસને દેખાશે અને સ્ટેશનો તેને મંગાવી નહીં શકે.',
  },
  retiredToast: {en: 'Part retired', hi: 'पार्ट बंद कर दिया', gu: 'પાર્ટ બંધ કર્યો'},
  retiredNotice: {
    en: 'This part is retired and is no longer supplied.',
    hi: 'यह पार्ट बंद हो चुका है और अब नहीं मिलता।',
    gu: 'આ પાર્ટ બંધ થયો છે અને હવે મળતો નથી.',
  },
  restore: {en: 'Supply again', hi: 'फिर चालू करें', gu: 'ફરી ચાલુ કરો'},
  restoredToast: {
    en: 'Part is supplied again',
    hi: 'पार्ट फिर चालू हो गया',
    gu: 'પાર્ટ ફરી ચાલુ થયો',
  },
} as const satisfies Messages;
