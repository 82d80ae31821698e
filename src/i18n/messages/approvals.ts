import type {Messages} from '../messageTypes';

export const approvals = {
  approveAndNext: {
    en: 'Approve and open next',
    hi: 'मंज़ूर करें और अगला खोलें',
    gu: 'મંજૂર કરો અને આગળનું ખોલો',
  },
  neededToReject: {
    en: 'Needed when you reject',
    hi: 'नामंज़ूर करने पर ज़रूरी',
    gu: 'નામંજૂર કરો ત્યારે જરૂરી',
  },
  remarkRequired: {
    en: 'Write the reason first.',
    hi: 'पहले कारण लिखें।',
    gu: 'પહેલાં કારણ લખો.',
  },
  shortcuts: {
    en: 'A approve · R reject · N next · P previous · 1–6 queue',
    hi: 'A मंज़ूर · R नामंज़ूर · N अगला · P पिछला · 1–6 सूची',
    gu: 'A મંજૂર · R નામંજૂર · N આગળ · P પાછળ · 1–6 યાદી',
  },
  'queue.estimates': {en: 'Estimates', hi: 'एस्टीमेट', gu: 'એસ્ટિમેટ'},
  'queue.assign': {en: 'To assign', hi: 'सौंपना बाकी', gu: 'સોંપણી બાકી'},
  'queue.invoices': {en: 'Invoices', hi: 'बिल', gu: 'બિલ'},
  'queue.spares': {en: 'Spare orders', hi: 'स्पेयर ऑर्डर', gu: 'સ્પેર ઑર્ડર'},
  'queue.redemptions': {
    en: 'Redemptions',
    hi: 'पॉइंट भुनाना',
    gu: 'પોઇન્ટ વટાવવા',
  },
  'queue.flags': {en: 'To check', hi: 'जाँचने हैं', gu: 'તપાસવાના'},
  none: {
    en: 'Nothing is waiting here',
    hi: 'यहाँ कुछ बाकी नहीं',
    gu: 'અહીં કંઈ બાકી નથી',
  },
  noneHint: {
    en: 'New records appear here, oldest first.',
    hi: 'नए रिकॉर्ड यहाँ दिखेंगे, सबसे पुराना पहले।',
    gu: 'નવા રેકોર્ડ અહીં દેખાશે, સૌથી જૂનો પહેલાં.',
  },
  nextQueue: {en: 'Next: {{queue}}', hi: 'आगे: {{queue}}', gu: 'આગળ: {{queue}}'},
  waiting: {en: 'Waiting {{age}}', hi: '{{age}} से बाकी', gu: '{{age}} થી બાકી'},
  estimateApproved: {
    en: 'Estimate for {{number}} approved',
    hi: '{{number}} का एस्टीमेट मंज़ूर हुआ',
    gu: '{{number}} નો એસ્ટિમેટ મંજૂર થયો',
  },
  estimateRejected: {
    en: 'Estimate for {{number}} rejected',
    hi: '{{number}} का एस्टीमेट नामंज़ूर हुआ',
    gu: '{{number}} નો એસ્ટિમેટ નામંજૂર થયો',
  },
  invoiceApproved: {
    en: 'Invoice {{number}} approved',
    hi: 'बिल {{number}} मंज़ूर हुआ',
    gu: 'બિલ {{number}} મંજૂર થયું',
  },
  invoiceRejected: {
    en: 'Invoice for {{number}} rejected',
    hi: '{{number}} का बिल नामंज़ूर हुआ',
    gu: '{{number}} નું બિલ નામંજૂર થયું',
  },
  invoiceTitle: {
    en: 'Approve this invoice of {{total}}?',
    hi: '{{total}} का यह बिल मंज़ूर करें?',
    gu: '{{total}} નું આ બિલ મંજૂર કરવું છે?',
  },
  invoiceMessage: {
    en: 'It becomes final, and {{number}} closes.',
    hi: 'बिल पक्का हो जाएगा और {{number}} पूरी हो जाएगी।',
    gu: 'બિલ પાકું થઈ જશે અને {{number}} પૂરી થશે.',
  },
  earlierRepairs: {
    en: 'Earlier repairs',
    hi: 'पिछली मरम्मतें',
    gu: 'અગાઉનાં રિપેરિંગ',
  },
  repeatRepair: {
    en: 'Repeat repair within {{days}} days: {{number}} closed on {{date}}.',
    hi: '{{days}} दिन में दोबारा मरम्मत: {{date}} को {{number}} पूरी हुई थी।',
    gu: '{{days}} દિવસમાં ફરી રિપેરિંગ: {{date}} ના રોજ {{number}} પૂરી થઈ હતી.',
  },
  repeatedParts: {
    en: 'Also replaced then: {{parts}}.',
    hi: 'तब भी बदले गए थे: {{parts}}।',
    gu: 'ત્યારે પણ બદલાયા હતા: {{parts}}.',
  },
  aboveListPrice: {
    en: '{{part}}: {{rate}} is above the list price of {{listPrice}}.',
    hi: '{{part}}: {{rate}} लिस्ट भाव {{listPrice}} से ज़्यादा है।',
    gu: '{{part}}: {{rate}} લિસ્ટ ભાવ {{listPrice}} કરતાં વધુ છે.',
  },
  incompatiblePart: {
    en: '{{part}} does not fit this model.',
    hi: '{{part}} इस मॉडल में नहीं लगता।',
    gu: '{{part}} આ મોડેલમાં લાગતો નથી.',
  },
  assignTo: {
    en: 'Assign to {{station}}',
    hi: '{{station}} को सौंपें',
    gu: '{{station}} ને સોંપો',
  },
  allStations: {en: 'All stations', hi: 'सभी स्टेशन', gu: 'બધાં સ્ટેશન'},
  noStations: {
    en: 'There is no active service station. Add one under Users.',
    hi: 'कोई चालू सर्विस स्टेशन नहीं है। यूज़र में जाकर जोड़ें।',
    gu: 'કોઈ ચાલુ સર્વિસ સ્ટેશન નથી. યુઝરમાં જઈને ઉમેરો.',
  },
  addRemark: {en: 'Add a remark', hi: 'टिप्पणी लिखें', gu: 'નોંધ લખો'},
  incompleteInvoice: {
    en: 'This invoice lacks your company’s GSTIN or address. Fill them in, then reject it so that the station submits it again.',
    hi: 'इस बिल में आपकी कंपनी का GSTIN या पता नहीं है। उन्हें भरें, फिर बिल नामंज़ूर करें ताकि स्टेशन उसे दोबारा भेजे।',
    gu: 'આ બિલમાં તમારી કંપનીનો GSTIN કે સરનામું નથી. તે ભરો, પછી બિલ નામંજૂર કરો જેથી સ્ટેશન તે ફરી મોકલે.',
  },
  incompleteInvoiceMessage: {
    en: 'It becomes final without your company’s GSTIN or address, and {{number}} closes.',
    hi: 'बिल आपकी कंपनी के GSTIN या पते के बिना पक्का हो जाएगा और {{number}} पूरी हो जाएगी।',
    gu: 'બિલ તમારી કંપનીના GSTIN કે સરનામા વગર પાકું થઈ જશે અને {{number}} પૂરી થશે.',
  },
  missingStationAddress: {
    en: 'This invoice lacks the station’s address. Fill it in, then reject the invoice so that the station submits it again.',
    hi: 'इस बिल में स्टेशन का पता नहीं है। पता भरें, फिर बिल नामंज़ूर करें ताकि स्टेशन उसे दोबारा भेजे।',
    gu: 'આ બિલમાં સ્ટેશનનું સરનામું નથી. તે ભરો, પછી બિલ નામંજૂર કરો જેથી સ્ટેશન તે ફરી મોકલે.',
  },
} as const satisfies Messages;
