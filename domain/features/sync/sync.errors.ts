import type {ErrorList} from '../../errors/errorList';

// The app raises these itself; the server never sends them.
export const syncErrors = {
  storage_failed: {
    en: 'This device could not save it. Free some space and try again.',
    hi: 'इस डिवाइस पर सेव नहीं हो सका। थोड़ी जगह खाली करके फिर कोशिश करें।',
    gu: 'આ ડિવાઇસમાં સાચવી શકાયું નથી. થોડી જગ્યા ખાલી કરીને ફરી પ્રયાસ કરો.',
  },
  keystore_failed: {
    en: 'This phone could not read your sign-in. Try again, or sign out and in.',
    hi: 'यह फ़ोन आपका साइन इन पढ़ नहीं सका। फिर कोशिश करें, या साइन आउट करके दोबारा साइन इन करें।',
    gu: 'આ ફોન તમારું સાઇન ઇન વાંચી શક્યો નથી. ફરી પ્રયાસ કરો, અથવા સાઇન આઉટ કરીને ફરી સાઇન ઇન કરો.',
  },
  // A 422 whose code this release does not know; shows the server's `message`.
  newer_rule: {en: '{{message}}', hi: '{{message}}', gu: '{{message}}'},
} as const satisfies ErrorList;
