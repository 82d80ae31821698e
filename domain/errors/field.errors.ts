import type {ErrorList} from './errorList';

export const fieldErrors = {
  required: {en: 'This is needed.', hi: 'यह भरना ज़रूरी है।', gu: 'આ ભરવું જરૂરી છે.'},
  invalid_value: {
    en: 'This value is not accepted.',
    hi: 'यह मान्य नहीं है।',
    gu: 'આ માન્ય નથી.',
  },
  invalid_characters: {
    en: 'This holds characters that cannot be saved.',
    hi: 'इसमें ऐसे अक्षर हैं जो सेव नहीं हो सकते।',
    gu: 'આમાં એવા અક્ષરો છે જે સાચવી શકાતા નથી.',
  },
  too_short: {
    en: 'Use at least {{limit}} characters.',
    hi: 'कम से कम {{limit}} अक्षर लिखें।',
    gu: 'ઓછામાં ઓછા {{limit}} અક્ષર લખો.',
  },
  too_long: {
    en: 'Use at most {{limit}} characters.',
    hi: 'ज़्यादा से ज़्यादा {{limit}} अक्षर लिखें।',
    gu: 'વધુમાં વધુ {{limit}} અક્ષર લખો.',
  },
  too_few: {
    en: 'Choose at least {{limit}}.',
    hi: 'कम से कम {{limit}} चुनें।',
    gu: 'ઓછામાં ઓછા {{limit}} પસંદ કરો.',
  },
  too_many: {
    en: 'Choose at most {{limit}}.',
    hi: 'ज़्यादा से ज़्यादा {{limit}} चुनें।',
    gu: 'વધુમાં વધુ {{limit}} પસંદ કરો.',
  },
  too_small: {
    en: 'Enter {{limit}} or more.',
    hi: '{{limit}} या उससे ज़्यादा लिखें।',
    gu: '{{limit}} કે તેથી વધુ લખો.',
  },
  too_big: {
    en: 'Enter {{limit}} or less.',
    hi: '{{limit}} या उससे कम लिखें।',
    gu: '{{limit}} કે તેથી ઓછું લખો.',
  },
  invalid_number: {
    en: 'Enter a number, such as 1250 or 7.5.',
    hi: 'संख्या लिखें, जैसे 1250 या 7.5।',
    gu: 'સંખ્યા લખો, જેમ કે 1250 કે 7.5.',
  },
  not_whole: {
    en: 'Enter a whole number.',
    hi: 'पूरी संख्या लिखें।',
    gu: 'પૂર્ણ સંખ્યા લખો.',
  },
  too_many_decimals: {
    en: 'Use at most two decimals.',
    hi: 'दशमलव के बाद ज़्यादा से ज़्यादा दो अंक लिखें।',
    gu: 'દશાંશ પછી વધુમાં વધુ બે અંક લખો.',
  },
  invalid_date: {
    en: 'Choose a valid date.',
    hi: 'सही तारीख चुनें।',
    gu: 'સાચી તારીખ પસંદ કરો.',
  },
  date_in_future: {
    en: 'The date cannot be in the future.',
    hi: 'तारीख आज के बाद की नहीं हो सकती।',
    gu: 'તારીખ આજ પછીની ન હોઈ શકે.',
  },
  invalid_mobile: {
    en: 'Enter a 10-digit mobile number.',
    hi: '10 अंकों का मोबाइल नंबर लिखें।',
    gu: '10 અંકનો મોબાઇલ નંબર લખો.',
  },
  invalid_phone: {
    en: 'Enter a phone number with its STD code.',
    hi: 'STD कोड के साथ फ़ोन नंबर लिखें।',
    gu: 'STD કોડ સાથે ફોન નંબર લખો.',
  },
  invalid_email: {
    en: 'Enter a valid email address.',
    hi: 'सही ईमेल पता लिखें।',
    gu: 'સાચું ઈમેલ સરનામું લખો.',
  },
  invalid_gstin: {
    en: 'This GSTIN is not valid. Check all 15 characters.',
    hi: 'यह GSTIN सही नहीं है। सभी 15 अक्षर जाँचें।',
    gu: 'આ GSTIN સાચો નથી. બધા 15 અક્ષર તપાસો.',
  },
  invalid_serial: {
    en: 'A serial has only letters, digits and - / _ .',
    hi: 'सीरियल में केवल अंग्रेज़ी अक्षर, अंक और - / _ . होते हैं',
    gu: 'સીરિયલમાં ફક્ત અંગ્રેજી અક્ષર, અંક અને - / _ . હોય છે',
  },
} as const satisfies ErrorList;
