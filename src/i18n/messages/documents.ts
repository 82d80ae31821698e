import type {Messages} from '../messageTypes';

export const documents = {
  invoice: {en: 'Invoice PDF', hi: 'बिल की PDF', gu: 'બિલની PDF'},
  'certificate.warranty': {
    en: 'Warranty certificate',
    hi: 'वारंटी सर्टिफ़िकेट',
    gu: 'વોરંટી સર્ટિફિકેટ',
  },
  'certificate.amc': {
    en: 'AMC certificate',
    hi: 'AMC सर्टिफ़िकेट',
    gu: 'AMC સર્ટિફિકેટ',
  },
  preparing: {en: 'Preparing PDF…', hi: 'PDF बन रही है…', gu: 'PDF બની રહી છે…'},
  serialsHint: {
    en: 'Type or paste up to {{limit}}, one per line. Repeat a serial for an extra label.',
    hi: 'हर लाइन में एक, {{limit}} तक लिखें या पेस्ट करें। एक और लेबल के लिए सीरियल दोबारा लिखें।',
    gu: 'દરેક લાઇનમાં એક, {{limit}} સુધી લખો કે પેસ્ટ કરો. વધારાના લેબલ માટે સીરિયલ ફરી લખો.',
  },
  pickSerials: {en: 'Pick serials', hi: 'सीरियल चुनें', gu: 'સીરિયલ પસંદ કરો'},
  finishPicking: {
    en: 'Done ({{total}})',
    hi: 'हो गया ({{total}})',
    gu: 'થઈ ગયું ({{total}})',
  },
  labelStock: {en: 'Label paper', hi: 'लेबल का कागज़', gu: 'લેબલનો કાગળ'},
  labelCount_one: {
    en: '{{count}} label',
    hi: '{{count}} लेबल',
    gu: '{{count}} લેબલ',
  },
  labelCount_other: {
    en: '{{count}} labels',
    hi: '{{count}} लेबल',
    gu: '{{count}} લેબલ',
  },
  sheetCount_one: {
    en: '{{count}} sheet',
    hi: '{{count}} शीट',
    gu: '{{count}} શીટ',
  },
  sheetCount_other: {
    en: '{{count}} sheets',
    hi: '{{count}} शीट',
    gu: '{{count}} શીટ',
  },
  printHint: {
    en: 'Use A4 sheets of {{perSheet}} labels, {{width}} × {{height}} mm. Print at actual size (100%).',
    hi: '{{perSheet}} लेबल ({{width}} × {{height}} मिमी) वाली A4 शीट लें। असली साइज़ (100%) पर छापें।',
    gu: '{{perSheet}} લેબલ ({{width}} × {{height}} મિમી) વાળી A4 શીટ વાપરો. મૂળ સાઇઝ (100%) પર છાપો.',
  },
  createLabels: {en: 'Create PDF', hi: 'PDF बनाएँ', gu: 'PDF બનાવો'},
  labelsReady: {
    en: 'Labels are ready to print',
    hi: 'लेबल छापने के लिए तैयार हैं',
    gu: 'લેબલ છાપવા માટે તૈયાર છે',
  },
} as const satisfies Messages;
