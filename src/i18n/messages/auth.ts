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
} as const satisfies Messages;
