import type {ErrorList} from '../../errors/errorList';

export const statementsErrors = {
  invoice_not_payable: {
    en: 'Only approved invoices that are billed to head office can be marked paid.',
    hi: 'केवल हेड ऑफ़िस के नाम बने मंज़ूर बिलों का भुगतान दर्ज हो सकता है।',
    gu: 'ફક્ત હેડ ઑફિસના નામે બનેલાં મંજૂર બિલની ચુકવણી નોંધી શકાય.',
  },
  invoice_already_paid: {
    en: 'One of these invoices is already paid, so none was marked.',
    hi: 'इनमें से एक बिल का भुगतान हो चुका है, इसलिए कोई भी दर्ज नहीं हुआ।',
    gu: 'આમાંથી એક બિલ ચૂકવાઈ ગયું છે, તેથી એકેય નોંધાયું નથી.',
  },
} as const satisfies ErrorList;
