import type {Messages} from '../messageTypes';

export const spares = {
  order: {en: 'Spare order', hi: 'स्पेयर ऑर्डर', gu: 'સ્પેર ઑર્ડર'},
  newOrder: {en: 'New order', hi: 'नया ऑर्डर', gu: 'નવો ઑર્ડર'},
  formTitle: {en: 'Order spares', hi: 'स्पेयर मँगाएँ', gu: 'સ્પેર મંગાવો'},
  search: {
    en: 'Order number, part or docket',
    hi: 'ऑर्डर नंबर, पार्ट या डॉकेट',
    gu: 'ઑર્ડર નંબર, પાર્ટ કે ડોકેટ',
  },
  searchAllStations: {
    en: 'Order number, station or part',
    hi: 'ऑर्डर नंबर, स्टेशन या पार्ट',
    gu: 'ઑર્ડર નંબર, સ્ટેશન કે પાર્ટ',
  },
  empty: {
    en: 'No spare orders yet',
    hi: 'अभी कोई स्पेयर ऑर्डर नहीं',
    gu: 'હજી કોઈ સ્પેર ઑર્ડર નથી',
  },
  emptyHint: {
    en: 'Order parts from head office here, or from a job card.',
    hi: 'हेड ऑफ़िस से पार्ट्स यहाँ से या जॉब कार्ड से मँगाएँ।',
    gu: 'હેડ ઑફિસ પાસેથી પાર્ટ્સ અહીંથી કે જોબ કાર્ડમાંથી મંગાવો.',
  },
  emptyHintAllStations: {
    en: 'Orders from service stations appear here.',
    hi: 'सर्विस स्टेशनों के ऑर्डर यहाँ दिखेंगे।',
    gu: 'સર્વિસ સ્ટેશનોના ઑર્ડર અહીં દેખાશે.',
  },

  'status.submitted': {en: 'Submitted', hi: 'भेजा गया', gu: 'મોકલ્યો'},
  'status.approved': {en: 'Approved', hi: 'मंज़ूर', gu: 'મંજૂર'},
  'status.dispatched': {en: 'Dispatched', hi: 'रवाना', gu: 'રવાના'},
  'status.received': {en: 'Received', hi: 'मिल गया', gu: 'મળી ગયો'},
  'status.rejected': {en: 'Rejected', hi: 'नामंज़ूर', gu: 'નામંજૂર'},
  moreParts_one: {
    en: '{{count}} more part',
    hi: '{{count}} और पार्ट',
    gu: 'વધુ {{count}} પાર્ટ',
  },
  moreParts_other: {
    en: '{{count}} more parts',
    hi: '{{count}} और पार्ट्स',
    gu: 'વધુ {{count}} પાર્ટ્સ',
  },
  unitPrice: {
    en: '{{price}} each',
    hi: '{{price}} प्रति नग',
    gu: 'નંગના {{price}}',
  },
  total: {en: 'Total at list price', hi: 'लिस्ट भाव से कुल', gu: 'લિસ્ટ ભાવે કુલ'},
  complaint: {en: 'Complaint', hi: 'शिकायत', gu: 'ફરિયાદ'},
  forComplaint: {
    en: 'For complaint {{number}}',
    hi: 'शिकायत {{number}} के लिए',
    gu: 'ફરિયાદ {{number}} માટે',
  },

  addPart: {en: 'Add part', hi: 'पार्ट जोड़ें', gu: 'પાર્ટ ઉમેરો'},
  noParts: {
    en: 'Search the catalog for the parts that you need.',
    hi: 'ज़रूरत के पार्ट्स कैटलॉग में खोजें।',
    gu: 'જોઈતા પાર્ટ્સ કેટલોગમાં શોધો.',
  },
  quantityOf: {
    en: 'Quantity of {{name}}',
    hi: '{{name}} की मात्रा',
    gu: '{{name}} ના નંગ',
  },
  removePart: {
    en: 'Remove {{name}}',
    hi: '{{name}} हटाएँ',
    gu: '{{name}} કાઢી નાખો',
  },
  alreadyOrdered: {
    en: 'Already ordered for this complaint: {{numbers}}',
    hi: 'इस शिकायत के लिए पहले से ऑर्डर है: {{numbers}}',
    gu: 'આ ફરિયાદ માટે પહેલેથી ઑર્ડર છે: {{numbers}}',
  },
  note: {
    en: 'Note for head office',
    hi: 'हेड ऑफ़िस के लिए नोट',
    gu: 'હેડ ઑફિસ માટે નોંધ',
  },
  submit: {en: 'Submit order', hi: 'ऑर्डर भेजें', gu: 'ઑર્ડર મોકલો'},

  docketNo: {en: 'Docket number', hi: 'डॉकेट नंबर', gu: 'ડોકેટ નંબર'},
  carrier: {en: 'Transporter', hi: 'ट्रांसपोर्टर', gu: 'ટ્રાન્સપોર્ટર'},
  dispatch: {en: 'Mark dispatched', hi: 'रवाना दर्ज करें', gu: 'રવાના થયો નોંધો'},
  receive: {en: 'Mark received', hi: 'मिल गया, दर्ज करें', gu: 'મળ્યાની નોંધ કરો'},
  receiveTitle: {
    en: 'Have all the parts arrived?',
    hi: 'क्या सारे पार्ट्स मिल गए?',
    gu: 'બધા પાર્ટ્સ મળી ગયા?',
  },
  receiveMessage: {
    en: 'This closes the order, so call head office first if anything is missing.',
    hi: 'इससे ऑर्डर बंद हो जाएगा, इसलिए कुछ कम हो तो पहले हेड ऑफ़िस को फ़ोन करें।',
    gu: 'આથી ઑર્ડર બંધ થશે, એટલે કંઈ ખૂટતું હોય તો પહેલાં હેડ ઑફિસને ફોન કરો.',
  },

  'toast.submitted': {
    en: 'Order {{number}} submitted',
    hi: 'ऑर्डर {{number}} भेज दिया',
    gu: 'ઑર્ડર {{number}} મોકલી દીધો',
  },
  'toast.approved': {
    en: 'Order {{number}} approved',
    hi: 'ऑर्डर {{number}} मंज़ूर हुआ',
    gu: 'ઑર્ડર {{number}} મંજૂર થયો',
  },
  'toast.rejected': {
    en: 'Order {{number}} rejected',
    hi: 'ऑर्डर {{number}} नामंज़ूर हुआ',
    gu: 'ઑર્ડર {{number}} નામંજૂર થયો',
  },
  'toast.dispatched': {
    en: 'Order {{number}} dispatched',
    hi: 'ऑर्डर {{number}} रवाना हुआ',
    gu: 'ઑર્ડર {{number}} રવાના થયો',
  },
  'toast.received': {
    en: 'Order {{number}} received',
    hi: 'ऑर्डर {{number}} मिल गया',
    gu: 'ઑર્ડર {{number}} મળી ગયો',
  },
  enterDocket: {
    en: 'Dispatch order',
    hi: 'ऑर्डर रवाना करें',
    gu: 'ઑર્ડર રવાના કરો',
  },
} as const satisfies Messages;
