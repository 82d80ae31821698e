import type {ErrorList} from '../../errors/errorList';

export const authErrors = {
  invalid_login: {
    status: 401,
    en: 'Invalid login',
    hi: 'लॉगिन आईडी या पासवर्ड गलत है',
    gu: 'લૉગિન આઈડી કે પાસવર્ડ ખોટો છે',
  },
  account_disabled: {
    status: 403,
    en: 'Account disabled, contact your branch',
    hi: 'खाता बंद है, अपनी शाखा से संपर्क करें',
    gu: 'ખાતું બંધ છે, તમારી શાખાનો સંપર્ક કરો',
  },
  wrong_password: {
    en: 'This is not your current password.',
    hi: 'यह आपका मौजूदा पासवर्ड नहीं है।',
    gu: 'આ તમારો હાલનો પાસવર્ડ નથી.',
  },
  sign_in_throttled: {
    status: 429,
    en: 'Too many wrong passwords. Try again in {{minutes}} min.',
    hi: 'कई बार गलत पासवर्ड डाला गया। {{minutes}} मिनट बाद फिर कोशिश करें।',
    gu: 'ઘણી વાર ખોટો પાસવર્ડ નખાયો. {{minutes}} મિનિટ પછી ફરી પ્રયાસ કરો.',
  },
  serial_limit_reached: {
    status: 429,
    en: 'You have tried too many serial numbers today. Try tomorrow, or contact your branch.',
    hi: 'आज आप बहुत ज़्यादा सीरियल नंबर देख चुके हैं। कल कोशिश करें या अपनी शाखा से संपर्क करें।',
    gu: 'આજે તમે ઘણા સીરિયલ નંબર જોઈ લીધા છે. કાલે પ્રયાસ કરો અથવા તમારી શાખાનો સંપર્ક કરો.',
  },
  code_sender_missing: {
    en: 'Contact your branch for a new password.',
    hi: 'नए पासवर्ड के लिए अपनी शाखा से संपर्क करें।',
    gu: 'નવા પાસવર્ડ માટે તમારી શાખાનો સંપર્ક કરો.',
  },
  invalid_reset_code: {
    en: 'Enter the 6 digits of the code.',
    hi: 'कोड के 6 अंक लिखें।',
    gu: 'કોડના 6 અંક લખો.',
  },
  wrong_reset_code: {
    en: 'This code is wrong or no longer works. Check it, or ask for a new one.',
    hi: 'यह कोड गलत है या अब नहीं चलता। इसे जाँचें या नया कोड मँगाएँ।',
    gu: 'આ કોડ ખોટો છે અથવા હવે ચાલતો નથી. તે તપાસો અથવા નવો કોડ મંગાવો.',
  },
} as const satisfies ErrorList;
