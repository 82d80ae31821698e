import type {Messages} from '../messageTypes';

export const profile = {
  language: {en: 'Language', hi: 'भाषा', gu: 'ભાષા'},
  currentPassword: {
    en: 'Current password',
    hi: 'मौजूदा पासवर्ड',
    gu: 'હાલનો પાસવર્ડ',
  },
  newPassword: {en: 'New password', hi: 'नया पासवर्ड', gu: 'નવો પાસવર્ડ'},
  newPasswordHint: {
    en: 'At least 8 characters. Your other devices will be signed out.',
    hi: 'कम से कम 8 अक्षर। आपके दूसरे डिवाइस साइन आउट हो जाएँगे।',
    gu: 'ઓછામાં ઓછા 8 અક્ષર. તમારાં બીજાં ડિવાઇસ સાઇન આઉટ થઈ જશે.',
  },
  passwordChanged: {
    en: 'Password changed',
    hi: 'पासवर्ड बदल गया',
    gu: 'પાસવર્ડ બદલાઈ ગયો',
  },
  signOut: {en: 'Sign out', hi: 'साइन आउट करें', gu: 'સાઇન આઉટ કરો'},
  signOutTitle: {en: 'Sign out?', hi: 'साइन आउट करें?', gu: 'સાઇન આઉટ કરવું છે?'},
  signOutMessage: {
    en: 'You will need your password and a connection to sign in again.',
    hi: 'फिर से साइन इन करने के लिए पासवर्ड और कनेक्शन लगेगा।',
    gu: 'ફરી સાઇન ઇન કરવા પાસવર્ડ અને કનેક્શન જોઈશે.',
  },
  signOutUnsent_one: {
    en: '{{count}} form has not been sent. It stays on this device until you sign in here again.',
    hi: '{{count}} फ़ॉर्म अभी भेजा नहीं गया है। आपके यहाँ दोबारा साइन इन करने तक वह इसी डिवाइस पर रहेगा।',
    gu: '{{count}} ફોર્મ હજી મોકલાયું નથી. તમે અહીં ફરી સાઇન ઇન કરો ત્યાં સુધી તે આ ડિવાઇસમાં જ રહેશે.',
  },
  signOutUnsent_other: {
    en: '{{count}} forms have not been sent. They stay on this device until you sign in here again.',
    hi: '{{count}} फ़ॉर्म अभी भेजे नहीं गए हैं। आपके यहाँ दोबारा साइन इन करने तक वे इसी डिवाइस पर रहेंगे।',
    gu: '{{count}} ફોર્મ હજી મોકલાયાં નથી. તમે અહીં ફરી સાઇન ઇન કરો ત્યાં સુધી તે આ ડિવાઇસમાં જ રહેશે.',
  },
} as const satisfies Messages;
