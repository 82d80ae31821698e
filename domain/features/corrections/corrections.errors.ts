import type {ErrorList} from '../../errors/errorList';

export const correctionsErrors = {
  nothing_corrected: {
    en: 'Change at least one detail before saving.',
    hi: 'सेव करने से पहले कम से कम एक जानकारी बदलें।',
    gu: 'સાચવતાં પહેલાં ઓછામાં ઓછી એક વિગત બદલો.',
  },
  sale_already_reversed: {
    en: 'This sale has already been reversed.',
    hi: 'यह बिक्री पहले ही रद्द हो चुकी है।',
    gu: 'આ વેચાણ પહેલેથી રદ થયેલ છે.',
  },
  sale_not_missed: {
    en: 'This pump is not registered, so its dealer can still record the sale.',
    hi: 'इस पंप की वारंटी दर्ज नहीं है, इसलिए डीलर अब भी बिक्री दर्ज कर सकते हैं।',
    gu: 'આ પંપની વોરંટી નોંધાઈ નથી, તેથી ડીલર હજી વેચાણ નોંધી શકે છે.',
  },
  left_other_stock: {
    en: 'This pump came from another dealer’s stock.',
    hi: 'यह पंप दूसरे डीलर के स्टॉक से गया था।',
    gu: 'આ પંપ બીજા ડીલરના સ્ટોકમાંથી ગયો હતો.',
  },
  warranty_already_void: {
    en: 'This warranty is already void.',
    hi: 'यह वारंटी पहले ही रद्द हो चुकी है।',
    gu: 'આ વોરંટી પહેલેથી રદ થયેલ છે.',
  },
  warranty_ends_before_start: {
    en: 'The warranty cannot end before it starts.',
    hi: 'वारंटी शुरू होने से पहले खत्म नहीं हो सकती।',
    gu: 'વોરંટી શરૂ થાય તે પહેલાં પૂરી ન થઈ શકે.',
  },
  same_owner: {
    en: 'This is the present owner’s mobile.',
    hi: 'यह मौजूदा मालिक का ही मोबाइल है।',
    gu: 'આ હાલના માલિકનો જ મોબાઇલ છે.',
  },
  no_cover_to_move: {
    en: 'This pump has no warranty or AMC to move.',
    hi: 'इस पंप पर कोई वारंटी या AMC नहीं है जो नए पंप पर जाए।',
    gu: 'આ પંપ પર નવા પંપમાં લઈ જવા જેવી કોઈ વોરંટી કે AMC નથી.',
  },
} as const satisfies ErrorList;
