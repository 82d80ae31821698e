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
    en: 'Type at least {{least}} characters to search.',
    hi: 'खोजने के लिए कम से कम {{least}} अक्षर लिखें।',
    gu: 'શોધવા માટે ઓછામાં ઓછા {{least}} અક્ષર લખો.',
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
    en: '{{value}} phase',
    hi: '{{value}} फ़ेज़',
    gu: '{{value}} ફેઝ',
  },
  'rating.stage': {
    en: '{{value}} stage',
    hi: '{{value}} स्टेज',
    gu: '{{value}} સ્ટેજ',
  },
  fits_one: {
    en: 'fits {{count}} model',
    hi: '{{count}} मॉडल में लगता है',
    gu: '{{count}} મોડેલમાં લાગે',
  },
  fits_other: {
    en: 'fits {{count}} models',
    hi: '{{count}} मॉडलों में लगता है',
    gu: '{{count}} મોડેલમાં લાગે',
  },
  fitsThisPump: {en: 'fits this pump', hi: 'इस पंप में लगता है', gu: 'આ પંપમાં લાગે'},
  forOthers: {
    en: 'for other models',
    hi: 'दूसरे मॉडलों के लिए',
    gu: 'બીજાં મોડેલ માટે',
  },
  retired: {en: 'Retired', hi: 'बंद', gu: 'બંધ'},
} as const satisfies Messages;
