import type {Messages} from '../messageTypes';

export const statements = {
  title: {en: 'Monthly statement', hi: 'महीने का हिसाब', gu: 'મહિનાનો હિસાબ'},
  previousMonth: {en: 'Previous month', hi: 'पिछला महीना', gu: 'પાછલો મહિનો'},
  nextMonth: {en: 'Next month', hi: 'अगला महीना', gu: 'આવતો મહિનો'},
  searchStations: {
    en: 'Station or branch',
    hi: 'स्टेशन या शाखा',
    gu: 'સ્ટેશન કે શાખા',
  },
  owed: {
    en: 'Head office owes in all',
    hi: 'हेड ऑफ़िस पर कुल बाकी',
    gu: 'હેડ ઑફિસ પાસે કુલ બાકી',
  },
  billed: {en: 'Billed', hi: 'बिल की रकम', gu: 'બિલની રકમ'},
  billedAndPaid: {
    en: '{{billed}} billed · {{paid}} paid',
    hi: '{{billed}} के बिल · {{paid}} चुकाए',
    gu: '{{billed}} નાં બિલ · {{paid}} ચૂકવ્યા',
  },
  otherUnpaidMonths: {
    en: 'Due from other months',
    hi: 'दूसरे महीनों का बाकी',
    gu: 'બીજા મહિનાનું બાકી',
  },
  invoice: {en: 'Invoice', hi: 'बिल', gu: 'બિલ'},
  invoiceCount_one: {
    en: '{{count}} invoice',
    hi: '{{count}} बिल',
    gu: '{{count}} બિલ',
  },
  invoiceCount_other: {
    en: '{{count}} invoices',
    hi: '{{count}} बिल',
    gu: '{{count}} બિલ',
  },
  noInvoices: {
    en: 'No invoices in this month',
    hi: 'इस महीने कोई बिल नहीं',
    gu: 'આ મહિને કોઈ બિલ નથી',
  },
  noInvoicesHint: {
    en: 'An invoice that head office pays appears here once it is approved.',
    hi: 'जिस बिल का भुगतान हेड ऑफ़िस करता है, वह मंज़ूर होने पर यहाँ दिखेगा।',
    gu: 'જે બિલ હેડ ઑફિસ ચૂકવે છે તે મંજૂર થયા પછી અહીં દેખાશે.',
  },
  dueForMonth: {
    en: '{{amount}} due for this month',
    hi: 'इस महीने के {{amount}} बाकी',
    gu: 'આ મહિનાના {{amount}} બાકી',
  },
  stillDue: {
    en: '{{amount}} is still due for {{month}}.',
    hi: '{{month}} के {{amount}} अभी बाकी हैं।',
    gu: '{{month}} ના {{amount}} હજી બાકી છે.',
  },
  showMonth: {en: 'Show that month', hi: 'वह महीना देखें', gu: 'તે મહિનો જુઓ'},
} as const satisfies Messages;
