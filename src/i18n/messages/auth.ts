import type {Messages} from '../messageTypes';

export const auth = {
  tagline: {
    en: 'Warranty, service and rewards',
    hi: 'वारंटी, सर्विस और इनाम',
    gu: 'વોરંટી, સર્વિસ અને ઇનામ',
  },
  loginId: {en: 'Login ID', hi: 'लॉगिन आईडी', gu: 'લૉગિન આઈડી'},
  password: {en: 'Password', hi: 'पासवर्ड', gu: 'પાસવર્ડ'},
  signIn: {en: 'Sign in', hi: 'साइन इन करें', gu: 'સાઇન ઇન કરો'},
  noLogin: {
    en: 'No login yet? Your branch will issue one.',
    hi: 'लॉगिन नहीं है? आपकी शाखा से मिलेगा।',
    gu: 'લૉગિન નથી? તમારી શાખામાંથી મળશે.',
  },
  passwordHint: {
    en: 'At least 8 characters.',
    hi: 'कम से कम 8 अक्षर।',
    gu: 'ઓછામાં ઓછા 8 અક્ષર.',
  },
  forgotPassword: {
    en: 'Forgot password?',
    hi: 'पासवर्ड भूल गए?',
    gu: 'પાસવર્ડ ભૂલી ગયા?',
  },
  forgotSubtitle: {
    en: 'Get a new password for your login',
    hi: 'अपने लॉगिन के लिए नया पासवर्ड पाएँ',
    gu: 'તમારા લૉગિન માટે નવો પાસવર્ડ મેળવો',
  },
  contactBranch: {
    en: 'Contact your branch for a new password. Tell them your login ID or mobile number.',
    hi: 'नए पासवर्ड के लिए अपनी शाखा से संपर्क करें। उन्हें अपनी लॉगिन आईडी या मोबाइल नंबर बताएँ।',
    gu: 'નવા પાસવર્ડ માટે તમારી શાખાનો સંપર્ક કરો. તેમને તમારું લૉગિન આઈડી અથવા મોબાઇલ નંબર જણાવો.',
  },
  'codeHint.sms': {
    en: "We will send a 6-digit code by SMS to this login's mobile.",
    hi: 'इस लॉगिन के मोबाइल पर SMS से 6 अंकों का कोड आएगा।',
    gu: 'આ લૉગિનના મોબાઇલ પર SMS થી 6 અંકનો કોડ આવશે.',
  },
  'codeHint.email': {
    en: "We will send a 6-digit code to this login's email.",
    hi: 'इस लॉगिन के ईमेल पर 6 अंकों का कोड आएगा।',
    gu: 'આ લૉગિનના ઈમેલ પર 6 અંકનો કોડ આવશે.',
  },
  sendCode: {en: 'Send code', hi: 'कोड भेजें', gu: 'કોડ મોકલો'},
  'codeSent.sms': {
    en: 'If the login {{loginId}} exists, its mobile will get a code. If none comes, contact your branch.',
    hi: 'अगर लॉगिन {{loginId}} मौजूद है, तो उसके मोबाइल पर कोड आएगा। न आए तो अपनी शाखा से संपर्क करें।',
    gu: 'જો લૉગિન {{loginId}} હશે, તો તેના મોબાઇલ પર કોડ આવશે. ન આવે તો તમારી શાખાનો સંપર્ક કરો.',
  },
  'codeSent.email': {
    en: 'If the login {{loginId}} has an email, a code is on its way. If none comes, contact your branch.',
    hi: 'अगर लॉगिन {{loginId}} में ईमेल दर्ज है, तो उस पर कोड आएगा। न आए तो अपनी शाखा से संपर्क करें।',
    gu: 'જો લૉગિન {{loginId}} માં ઈમેલ નોંધેલો હશે, તો તેના પર કોડ આવશે. ન આવે તો તમારી શાખાનો સંપર્ક કરો.',
  },
  code: {en: 'Code', hi: 'कोड', gu: 'કોડ'},
  codeLifetime: {
    en: 'It works for {{minutes}} minutes.',
    hi: 'यह {{minutes}} मिनट तक चलेगा।',
    gu: 'તે {{minutes}} મિનિટ સુધી ચાલશે.',
  },
  savePassword: {en: 'Save password', hi: 'पासवर्ड सेव करें', gu: 'પાસવર્ડ સાચવો'},
  resendCode: {en: 'Send a new code', hi: 'नया कोड भेजें', gu: 'નવો કોડ મોકલો'},
  resendCountdown: {
    en: 'You can ask for a new code in {{seconds}} s',
    hi: '{{seconds}} सेकंड बाद नया कोड मँगा सकते हैं',
    gu: '{{seconds}} સેકન્ડ પછી નવો કોડ મંગાવી શકશો',
  },
  codeResent: {
    en: 'New code requested',
    hi: 'नया कोड मँगाया गया',
    gu: 'નવો કોડ મંગાવ્યો',
  },
  passwordReset: {
    en: 'Password changed. Sign in with the new one.',
    hi: 'पासवर्ड बदल गया। नए पासवर्ड से साइन इन करें।',
    gu: 'પાસવર્ડ બદલાઈ ગયો. નવા પાસવર્ડથી સાઇન ઇન કરો.',
  },
  backToSignIn: {
    en: 'Back to sign in',
    hi: 'साइन इन पर लौटें',
    gu: 'સાઇન ઇન પર પાછા જાઓ',
  },
} as const satisfies Messages;
