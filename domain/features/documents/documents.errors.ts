import type {ErrorList} from '../../errors/errorList';

export const documentsErrors = {
  invoice_not_approved: {
    en: 'The PDF is ready once head office approves the invoice.',
    hi: 'हेड ऑफ़िस से बिल मंज़ूर होने के बाद PDF मिलेगी।',
    gu: 'હેડ ઑફિસ બિલ મંજૂર કરે પછી PDF મળશે.',
  },
  cover_cancelled: {
    en: 'This cover was cancelled, so it has no certificate.',
    hi: 'यह कवर रद्द हो चुका है, इसलिए इसका सर्टिफ़िकेट नहीं मिलेगा।',
    gu: 'આ કવર રદ થયું છે, તેથી તેનું સર્ટિફિકેટ મળશે નહીં.',
  },
  too_many_labels: {
    en: 'Print at most {{limit}} labels at a time.',
    hi: 'एक बार में ज़्यादा से ज़्यादा {{limit}} लेबल छापें।',
    gu: 'એક વખતે વધુમાં વધુ {{limit}} લેબલ છાપો.',
  },
  serials_not_recognised: {
    en: 'Serials not recognised ({{count}}): {{preview}}',
    hi: 'ये सीरियल नहीं मिले ({{count}}): {{preview}}',
    gu: 'આ સીરિયલ મળ્યા નથી ({{count}}): {{preview}}',
  },
} as const satisfies ErrorList;
