import type {Labels} from '../../values/language';

export const PAYOUT_STATUS_LABELS = {
  due: {en: 'Due', hi: 'बाकी', gu: 'બાકી'},
  paid: {en: 'Paid', hi: 'चुकाया', gu: 'ચૂકવ્યું'},
  withdrawn: {en: 'Withdrawn', hi: 'रद्द', gu: 'રદ'},
} as const satisfies Labels;
