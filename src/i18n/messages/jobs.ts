import type {Messages} from '../messageTypes';

export const jobs = {
  title: {en: 'Job card', hi: 'जॉब कार्ड', gu: 'જોબ કાર્ડ'},
  estimate: {en: 'Estimate', hi: 'एस्टीमेट', gu: 'એસ્ટિમેટ'},
  notes: {en: 'Inspection notes', hi: 'जाँच का विवरण', gu: 'તપાસની નોંધ'},
  parts: {en: 'Parts', hi: 'पार्ट्स', gu: 'પાર્ટ્સ'},
  addPart: {en: 'Add part', hi: 'पार्ट जोड़ें', gu: 'પાર્ટ ઉમેરો'},
  addOtherItem: {
    en: 'Add other item',
    hi: 'दूसरा सामान जोड़ें',
    gu: 'બીજી વસ્તુ ઉમેરો',
  },
  noParts: {
    en: 'No parts yet. If you found no fault, submit the estimate with nothing to pay.',
    hi: 'अभी कोई पार्ट नहीं। खराबी न मिली हो तो शून्य का एस्टीमेट भेजें।',
    gu: 'હજી કોઈ પાર્ટ નથી. ખામી ન મળી હોય તો શૂન્યનો એસ્ટિમેટ મોકલો.',
  },
  item: {en: 'Item', hi: 'सामान', gu: 'વસ્તુ'},
  qty: {en: 'Qty', hi: 'मात्रा', gu: 'નંગ'},
  rate: {en: 'Rate', hi: 'भाव', gu: 'ભાવ'},
  listPrice: {en: 'List price', hi: 'लिस्ट भाव', gu: 'લિસ્ટ ભાવ'},
  listPriceOf: {
    en: 'List price {{price}}',
    hi: 'लिस्ट भाव {{price}}',
    gu: 'લિસ્ટ ભાવ {{price}}',
  },
  charge: {en: 'Charge', hi: 'शुल्क', gu: 'ચાર્જ'},
  free: {en: 'Free', hi: 'मुफ़्त', gu: 'મફત'},
  chargeable: {en: 'Chargeable', hi: 'शुल्क लगेगा', gu: 'ચાર્જ લાગશે'},
  removeLine: {
    en: 'Remove {{item}}',
    hi: '{{item}} हटाएँ',
    gu: '{{item}} કાઢી નાખો',
  },
  labour: {en: 'Labour', hi: 'मज़दूरी', gu: 'મજૂરી'},
  total: {en: 'Total before GST', hi: 'GST से पहले कुल', gu: 'GST પહેલાં કુલ'},
  payer: {en: 'Paid by', hi: 'भुगतान करेगा', gu: 'ચુકવણી કરનાર'},
  orderSpares: {en: 'Order spares', hi: 'स्पेयर मँगाएँ', gu: 'સ્પેર મંગાવો'},
  submit: {en: 'Submit estimate', hi: 'एस्टीमेट भेजें', gu: 'એસ્ટિમેટ મોકલો'},
  submitTitle: {
    en: 'Submit an estimate of {{total}}?',
    hi: '{{total}} का एस्टीमेट भेजें?',
    gu: '{{total}} નો એસ્ટિમેટ મોકલવો છે?',
  },
  submitMessage: {
    en: 'You cannot change it while head office has it.',
    hi: 'हेड ऑफ़िस के पास रहते हुए आप इसे बदल नहीं सकेंगे।',
    gu: 'હેડ ઑફિસ પાસે હોય ત્યાં સુધી તમે તેમાં ફેરફાર કરી શકશો નહીં.',
  },
  confirmSubmit: {en: 'Submit', hi: 'भेजें', gu: 'મોકલો'},
  submitted: {
    en: 'Estimate sent to head office',
    hi: 'एस्टीमेट हेड ऑफ़िस को भेज दिया',
    gu: 'એસ્ટિમેટ હેડ ઑફિસને મોકલી દીધો',
  },
  saved: {
    en: 'Job card saved',
    hi: 'जॉब कार्ड सेव हो गया',
    gu: 'જોબ કાર્ડ સાચવી લીધું',
  },
  draftRestored: {
    en: 'Your unsaved changes were kept on this device.',
    hi: 'आपके बिना सेव किए बदलाव इस डिवाइस पर रखे गए थे।',
    gu: 'તમારા સાચવ્યા વગરના ફેરફારો આ ડિવાઇસ પર રાખેલા હતા.',
  },
  headOfficeRemark: {
    en: 'Head office says: {{remark}}',
    hi: 'हेड ऑफ़िस की टिप्पणी: {{remark}}',
    gu: 'હેડ ઑફિસની નોંધ: {{remark}}',
  },

  'status.draft': {en: 'Draft', hi: 'ड्राफ़्ट', gu: 'ડ્રાફ્ટ'},
  'status.pending': {en: 'Awaiting approval', hi: 'मंज़ूरी बाकी', gu: 'મંજૂરી બાકી'},
  'status.approved': {en: 'Approved', hi: 'मंज़ूर', gu: 'મંજૂર'},
  'status.rejected': {en: 'Rejected', hi: 'नामंज़ूर', gu: 'નામંજૂર'},

  'cover.warranty': {en: 'In warranty', hi: 'वारंटी में', gu: 'વોરંટીમાં'},
  'cover.amc': {en: 'Under AMC', hi: 'AMC में', gu: 'AMC માં'},
  'cover.none': {en: 'Not covered', hi: 'वारंटी में नहीं', gu: 'વોરંટીમાં નથી'},
  'coverUntil.warranty': {
    en: 'In warranty until {{date}}',
    hi: '{{date}} तक वारंटी में',
    gu: '{{date}} સુધી વોરંટીમાં',
  },
  'coverUntil.amc': {
    en: 'Under AMC until {{date}}',
    hi: '{{date}} तक AMC में',
    gu: '{{date}} સુધી AMC માં',
  },
  code: {en: 'Code', hi: 'कोड', gu: 'કોડ'},
  'paidBy.ho': {
    en: 'Head office pays',
    hi: 'भुगतान हेड ऑफ़िस करेगा',
    gu: 'ચુકવણી હેડ ઑફિસ કરશે',
  },
  'paidBy.customer': {
    en: 'The customer pays',
    hi: 'भुगतान ग्राहक करेगा',
    gu: 'ચુકવણી ગ્રાહક કરશે',
  },
} as const satisfies Messages;
