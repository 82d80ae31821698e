import type {ErrorList} from '../../errors/errorList';

export const sparesErrors = {
  spare_order_empty: {
    en: 'Add at least one part.',
    hi: 'कम से कम एक पार्ट जोड़ें।',
    gu: 'ઓછામાં ઓછો એક પાર્ટ ઉમેરો.',
  },
  part_not_supplied: {
    en: 'This part is retired or is not in the catalog.',
    hi: 'यह पार्ट बंद हो चुका है या कैटलॉग में नहीं है।',
    gu: 'આ પાર્ટ બંધ થયો છે અથવા કેટલોગમાં નથી.',
  },
  spare_order_not_at_step: {
    en: 'This order is not at that step. Someone may have just updated it.',
    hi: 'यह ऑर्डर उस चरण पर नहीं है। शायद किसी ने अभी इसे अपडेट किया है।',
    gu: 'આ ઑર્ડર તે તબક્કે નથી. કદાચ કોઈએ હમણાં જ તેને અપડેટ કર્યો છે.',
  },
} as const satisfies ErrorList;
