import type {ErrorList} from '../../errors/errorList';

export const exportsErrors = {
  export_too_many_rows: {
    status: 413,
    en: 'One export holds at most {{limit}} rows. Narrow the list with a filter and export again.',
    hi: 'एक एक्सपोर्ट में ज़्यादा से ज़्यादा {{limit}} पंक्तियाँ आती हैं। फ़िल्टर से सूची छोटी करके फिर एक्सपोर्ट करें।',
    gu: 'એક એક્સપોર્ટમાં વધુમાં વધુ {{limit}} હરોળ આવે છે. ફિલ્ટરથી યાદી નાની કરીને ફરી એક્સપોર્ટ કરો.',
  },
} as const satisfies ErrorList;
