import type {ErrorList} from '../../errors/errorList';

export const jobsErrors = {
  job_card_frozen: {
    en: 'A job card cannot change while head office has it, or once it is approved.',
    hi: 'हेड ऑफ़िस को भेजा गया या मंज़ूर हुआ जॉब कार्ड बदला नहीं जा सकता।',
    gu: 'હેડ ઑફિસને મોકલેલું કે મંજૂર થયેલું જોબ કાર્ડ બદલી શકાતું નથી.',
  },
  job_total_too_large: {
    en: 'The total cannot be more than {{limit}}.',
    hi: 'कुल रकम {{limit}} से ज़्यादा नहीं हो सकती।',
    gu: 'કુલ રકમ {{limit}} થી વધુ ન હોઈ શકે.',
  },
  job_part_unknown: {
    en: 'This part is not in the catalog.',
    hi: 'यह पार्ट कैटलॉग में नहीं है।',
    gu: 'આ પાર્ટ કેટલોગમાં નથી.',
  },
} as const satisfies ErrorList;
