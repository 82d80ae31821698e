import type {Labels} from '../../values/language';

export const INVOICE_STATUS_LABELS = {
  draft: {en: 'Draft', hi: 'ड्राफ़्ट', gu: 'ડ્રાફ્ટ'},
  pending_ho: {
    en: 'Awaiting approval',
    hi: 'मंज़ूरी बाकी',
    gu: 'મંજૂરી બાકી',
  },
  approved: {en: 'Approved', hi: 'मंज़ूर', gu: 'મંજૂર'},
  rejected: {en: 'Rejected', hi: 'नामंज़ूर', gu: 'નામંજૂર'},
} as const satisfies Labels;
