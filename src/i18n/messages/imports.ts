import type {Messages} from '../messageTypes';
import {importGuide} from './importGuide';

export const imports = {
  ...importGuide,
  changeFile: {en: 'Change file', hi: 'फ़ाइल बदलें', gu: 'ફાઇલ બદલો'},
  anotherFile: {
    en: 'Import another file',
    hi: 'दूसरी फ़ाइल इम्पोर्ट करें',
    gu: 'બીજી ફાઇલ ઇમ્પોર્ટ કરો',
  },
  stage_uploading: {
    en: 'Uploading the file',
    hi: 'फ़ाइल अपलोड हो रही है',
    gu: 'ફાઇલ અપલોડ થઈ રહી છે',
  },
  stage_reading: {
    en: 'Reading the file',
    hi: 'फ़ाइल पढ़ी जा रही है',
    gu: 'ફાઇલ વંચાઈ રહી છે',
  },
  stage_checking: {
    en: 'Checking the rows',
    hi: 'पंक्तियाँ जाँची जा रही हैं',
    gu: 'હરોળ તપાસાઈ રહી છે',
  },
  stage_saving: {en: 'Saving', hi: 'सेव हो रहा है', gu: 'સચવાઈ રહ્યું છે'},
  preview: {en: 'Preview', hi: 'प्रीव्यू', gu: 'પ્રીવ્યૂ'},
  previewHint: {
    en: 'Nothing is saved yet.',
    hi: 'अभी कुछ सेव नहीं हुआ है।',
    gu: 'હજી કંઈ સાચવ્યું નથી.',
  },
  nothingToImport: {
    en: 'This file has nothing to add or change.',
    hi: 'इस फ़ाइल में जोड़ने या बदलने लायक कुछ नहीं है।',
    gu: 'આ ફાઇલમાં ઉમેરવા કે બદલવા જેવું કંઈ નથી.',
  },
  created: {en: 'New', hi: 'नई', gu: 'નવી'},
  updated: {en: 'Changed', hi: 'बदली हुई', gu: 'બદલાયેલી'},
  unchanged: {en: 'Unchanged', hi: 'बिना बदलाव', gu: 'ફેરફાર વગર'},
  refused: {en: 'Refused', hi: 'नामंज़ूर', gu: 'નામંજૂર'},
  sheetRead: {
    en: 'Sheet read: {{sheet}}',
    hi: 'पढ़ी गई शीट: {{sheet}}',
    gu: 'વાંચેલી શીટ: {{sheet}}',
  },
  specColumns: {
    en: 'Read as specifications: {{columns}}',
    hi: 'मॉडल की जानकारी माने गए कॉलम: {{columns}}',
    gu: 'મોડેલની વિગત ગણેલી કૉલમ: {{columns}}',
  },
  ignoredColumns: {
    en: 'Columns not imported: {{columns}}',
    hi: 'छोड़े गए कॉलम: {{columns}}',
    gu: 'છોડી દીધેલી કૉલમ: {{columns}}',
  },
  ignoredRows: {
    en: 'Total and heading rows left out: {{rows}}',
    hi: 'कुल और शीर्षक की छोड़ी गई पंक्तियाँ: {{rows}}',
    gu: 'કુલ અને મથાળાની છોડેલી હરોળ: {{rows}}',
  },
  samples: {
    en: 'How the first rows were read',
    hi: 'पहली पंक्तियाँ ऐसे पढ़ी गईं',
    gu: 'પહેલી હરોળ આ રીતે વંચાઈ',
  },
  row: {en: 'Row', hi: 'पंक्ति', gu: 'હરોળ'},
  rowNumber: {en: 'Row {{row}}', hi: 'पंक्ति {{row}}', gu: 'હરોળ {{row}}'},
  column: {en: 'Column', hi: 'कॉलम', gu: 'કૉલમ'},
  value: {en: 'Value', hi: 'मान', gu: 'મૂલ્ય'},
  refusedRows: {en: 'Refused rows', hi: 'नामंज़ूर पंक्तियाँ', gu: 'નામંજૂર હરોળ'},
  refusedHint: {
    en: 'Download these rows with their reasons, correct them, and import that file.',
    hi: 'ये पंक्तियाँ कारण के साथ डाउनलोड करें, उन्हें ठीक करें और वही फ़ाइल इम्पोर्ट करें।',
    gu: 'આ હરોળ કારણ સાથે ડાઉનલોડ કરો, તેને સુધારો અને તે જ ફાઇલ ઇમ્પોર્ટ કરો.',
  },
  downloadRefused: {
    en: 'Download refused rows',
    hi: 'नामंज़ूर पंक्तियाँ डाउनलोड करें',
    gu: 'નામંજૂર હરોળ ડાઉનલોડ કરો',
  },
  restInDownload: {
    en: 'The rest are in the download.',
    hi: 'बाकी डाउनलोड की फ़ाइल में हैं।',
    gu: 'બાકીની ડાઉનલોડની ફાઇલમાં છે.',
  },
  importRows_one: {
    en: 'Import {{count}} row',
    hi: '{{count}} पंक्ति इम्पोर्ट करें',
    gu: '{{count}} હરોળ ઇમ્પોર્ટ કરો',
  },
  importRows_other: {
    en: 'Import {{count}} rows',
    hi: '{{count}} पंक्तियाँ इम्पोर्ट करें',
    gu: '{{count}} હરોળ ઇમ્પોર્ટ કરો',
  },
  skipAndImport: {
    en: 'Skip refused rows and import',
    hi: 'नामंज़ूर छोड़कर इम्पोर्ट करें',
    gu: 'નામંજૂર છોડીને ઇમ્પોર્ટ કરો',
  },
  skipTitle_one: {
    en: 'Skip {{count}} row?',
    hi: '{{count}} पंक्ति छोड़ दें?',
    gu: '{{count}} હરોળ છોડી દેવી છે?',
  },
  skipTitle_other: {
    en: 'Skip {{count}} rows?',
    hi: '{{count}} पंक्तियाँ छोड़ दें?',
    gu: '{{count}} હરોળ છોડી દેવી છે?',
  },
  skipMessage: {
    en: 'The other rows are imported now, and you can download the refused ones afterwards.',
    hi: 'बाकी पंक्तियाँ अभी इम्पोर्ट होंगी, और नामंज़ूर पंक्तियाँ आप बाद में डाउनलोड कर सकते हैं।',
    gu: 'બાકીની હરોળ હમણાં ઇમ્પોર્ટ થશે, અને નામંજૂર હરોળ તમે પછી ડાઉનલોડ કરી શકશો.',
  },
  imported: {en: 'Import complete', hi: 'इम्पोर्ट पूरा हुआ', gu: 'ઇમ્પોર્ટ પૂરું થયું'},
  newLogins: {en: 'New logins', hi: 'नए लॉगिन', gu: 'નવાં લૉગિન'},
  passwordsHint: {
    en: 'These passwords are shown only once. Download them before you leave.',
    hi: 'ये पासवर्ड केवल एक बार दिखते हैं। जाने से पहले इन्हें डाउनलोड कर लें।',
    gu: 'આ પાસવર્ડ એક જ વાર દેખાય છે. જતાં પહેલાં તે ડાઉનલોડ કરી લો.',
  },
  downloadPasswords: {
    en: 'Download passwords',
    hi: 'पासवर्ड डाउनलोड करें',
    gu: 'પાસવર્ડ ડાઉનલોડ કરો',
  },
  leaveTitle: {
    en: 'Leave without the passwords?',
    hi: 'पासवर्ड लिए बिना जाएँ?',
    gu: 'પાસવર્ડ લીધા વગર જવું છે?',
  },
  leaveMessage: {
    en: 'They cannot be shown again, so you would have to reset each one.',
    hi: 'ये दोबारा नहीं दिखेंगे, इसलिए हर पासवर्ड रीसेट करना पड़ेगा।',
    gu: 'તે ફરી દેખાશે નહીં, તેથી દરેક પાસવર્ડ રીસેટ કરવો પડશે.',
  },
  leave: {en: 'Leave', hi: 'जाएँ', gu: 'બહાર જાઓ'},
} as const satisfies Messages;
