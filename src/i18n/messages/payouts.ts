import {PAYOUT_STATUS_LABELS} from '@pumpsetu/domain';
import type {Messages} from '../messageTypes';
import {prefixKeys} from '../prefixKeys';

export const payouts = {
  ...prefixKeys('status', PAYOUT_STATUS_LABELS),
  toDeduct: {en: 'To deduct', hi: 'कटेगा', gu: 'કપાશે'},
  deducted: {en: 'Deducted', hi: 'काटा गया', gu: 'કાપી લીધું'},
  contractCancelled: {
    en: 'Contract cancelled',
    hi: 'कॉन्ट्रैक्ट रद्द',
    gu: 'કોન્ટ્રાક્ટ રદ',
  },
  contract: {en: 'Contract', hi: 'कॉन्ट्रैक्ट', gu: 'કોન્ટ્રાક્ટ'},
  payment: {en: 'Payment', hi: 'भुगतान', gu: 'ચુકવણી'},
  paidOnDay: {
    en: 'Paid on {{day}}',
    hi: '{{day}} को चुकाया',
    gu: '{{day}} એ ચૂકવ્યું',
  },
  totalDue: {en: 'Payout due', hi: 'बाकी कमीशन', gu: 'બાકી કમિશન'},
  totalPaid: {
    en: '{{amount}} paid so far',
    hi: 'अब तक {{amount}} चुकाए',
    gu: 'અત્યાર સુધી {{amount}} ચૂકવ્યા',
  },
  nothingDue: {en: 'Nothing is due', hi: 'कुछ बाकी नहीं है', gu: 'કંઈ બાકી નથી'},
  noPayouts: {
    en: 'No payouts yet',
    hi: 'अभी कोई कमीशन नहीं',
    gu: 'હજી કોઈ કમિશન નથી',
  },
  noPayoutsHint: {
    en: 'Each AMC that is sold adds a payout, which head office then pays.',
    hi: 'हर AMC की बिक्री पर कमीशन जुड़ता है, जिसे हेड ऑफ़िस चुकाता है।',
    gu: 'દરેક AMC ના વેચાણ પર કમિશન ઉમેરાય છે, જે હેડ ઑફિસ ચૂકવે છે.',
  },

  partner: {en: 'Partner', hi: 'पार्टनर', gu: 'પાર્ટનર'},
  byPartner: {en: 'By partner', hi: 'पार्टनर के हिसाब से', gu: 'પાર્ટનર મુજબ'},
  searchPartners: {
    en: 'Partner’s name or mobile',
    hi: 'पार्टनर का नाम या मोबाइल',
    gu: 'પાર્ટનરનું નામ કે મોબાઇલ',
  },
  partnerCount_one: {
    en: '{{count}} partner',
    hi: '{{count}} पार्टनर',
    gu: '{{count}} પાર્ટનર',
  },
  partnerCount_other: {
    en: '{{count}} partners',
    hi: '{{count}} पार्टनर',
    gu: '{{count}} પાર્ટનર',
  },
  payoutCount_one: {
    en: '{{count}} payout',
    hi: '{{count}} कमीशन',
    gu: '{{count}} કમિશન',
  },
  payoutCount_other: {
    en: '{{count}} payouts',
    hi: '{{count}} कमीशन',
    gu: '{{count}} કમિશન',
  },
  selectAll: {
    en: 'Select all {{total}}',
    hi: 'सभी {{total}} चुनें',
    gu: 'બધા {{total}} પસંદ કરો',
  },
  clearSelection: {en: 'Clear selection', hi: 'चुनाव हटाएँ', gu: 'પસંદગી કાઢો'},
  noneSelected: {en: 'Nothing selected', hi: 'कुछ नहीं चुना', gu: 'કંઈ પસંદ નથી'},
  markPaid: {en: 'Mark paid', hi: 'चुकाया दर्ज करें', gu: 'ચૂકવ્યું નોંધો'},

  recordPayment: {en: 'Record payment', hi: 'भुगतान दर्ज करें', gu: 'ચુકવણી નોંધો'},
  reference: {en: 'Bank reference', hi: 'बैंक रेफ़रेंस', gu: 'બેંક રેફરન્સ'},
  referenceHint: {
    en: 'The UTR or cheque number.',
    hi: 'UTR या चेक नंबर।',
    gu: 'UTR કે ચેક નંબર.',
  },
  paidOn: {en: 'Payment date', hi: 'भुगतान की तारीख', gu: 'ચુકવણીની તારીખ'},
  irreversible: {
    en: 'A payment is recorded once and cannot be changed.',
    hi: 'भुगतान एक ही बार दर्ज होता है और बदला नहीं जा सकता।',
    gu: 'ચુકવણી એક જ વાર નોંધાય છે અને બદલી શકાતી નથી.',
  },
  confirmPayment: {
    en: 'Confirm payment',
    hi: 'भुगतान पक्का करें',
    gu: 'ચુકવણી પાકી કરો',
  },
  paymentRecorded: {
    en: 'Payment of {{amount}} recorded',
    hi: '{{amount}} का भुगतान दर्ज हो गया',
    gu: '{{amount}} ની ચુકવણી નોંધાઈ ગઈ',
  },
  selectAllPages: {en: 'Select all', hi: 'सभी चुनें', gu: 'બધા પસંદ કરો'},
  tooManySelected: {
    en: 'One payment holds up to {{limit}} payouts. Select fewer.',
    hi: 'एक भुगतान में {{limit}} तक कमीशन आते हैं। कम चुनें।',
    gu: 'એક ચુકવણીમાં {{limit}} સુધી કમિશન આવે. ઓછાં પસંદ કરો.',
  },
} as const satisfies Messages;
