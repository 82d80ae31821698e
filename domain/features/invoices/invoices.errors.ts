import type {ErrorList} from '../../errors/errorList';

export const invoicesErrors = {
  estimate_not_approved: {
    en: 'No invoice can be made until head office approves the estimate.',
    hi: 'हेड ऑफ़िस से एस्टीमेट मंज़ूर होने तक बिल नहीं बन सकता।',
    gu: 'હેડ ઑફિસ એસ્ટિમેટ મંજૂર કરે ત્યાં સુધી બિલ બની શકે નહીં.',
  },
  amount_above_estimate: {
    en: 'This cannot be more than the approved estimate, {{limit}}.',
    hi: 'यह मंज़ूर एस्टीमेट {{limit}} से ज़्यादा नहीं हो सकता।',
    gu: 'આ મંજૂર એસ્ટિમેટ {{limit}} થી વધુ ન હોઈ શકે.',
  },
  invoice_exists: {
    en: 'This job already has an invoice.',
    hi: 'इस काम का बिल पहले से बना है।',
    gu: 'આ કામનું બિલ પહેલેથી બનેલું છે.',
  },
  invoice_frozen: {
    en: 'An invoice cannot change while head office has it, or once it is approved.',
    hi: 'हेड ऑफ़िस को भेजा गया या मंज़ूर हुआ बिल बदला नहीं जा सकता।',
    gu: 'હેડ ઑફિસને મોકલેલું કે મંજૂર થયેલું બિલ બદલી શકાતું નથી.',
  },
} as const satisfies ErrorList;
