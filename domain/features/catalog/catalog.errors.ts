import type {ErrorList} from '../../errors/errorList';

export const catalogErrors = {
  fitted_model_unknown: {
    en: 'One of these models is not in the catalog.',
    hi: 'इनमें से एक मॉडल कैटलॉग में नहीं है।',
    gu: 'આમાંથી એક મોડેલ કેટલોગમાં નથી.',
  },
  spec_named_twice: {
    en: 'Another specification has this name.',
    hi: 'इस नाम की जानकारी पहले से है।',
    gu: 'આ નામની વિગત પહેલેથી છે.',
  },
} as const satisfies ErrorList;
