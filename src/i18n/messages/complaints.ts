import {COMPLAINT_STATUS_LABELS, FAULT_CATEGORY_LABELS} from '@pumpsetu/domain';
import type {Messages} from '../messageTypes';
import {prefixKeys} from '../prefixKeys';
import {complaintProgress} from './complaintProgress';

export const complaints = {
  raise: {en: 'Raise complaint', hi: 'शिकायत दर्ज करें', gu: 'ફરિયાદ નોંધાવો'},
  title: {
    en: 'Complaint {{number}}',
    hi: 'शिकायत {{number}}',
    gu: 'ફરિયાદ {{number}}',
  },
  complaint: {en: 'Complaint', hi: 'शिकायत', gu: 'ફરિયાદ'},
  pump: {en: 'Pump', hi: 'पंप', gu: 'પંપ'},
  fault: {en: 'Fault', hi: 'खराबी', gu: 'ખામી'},
  station: {en: 'Station', hi: 'स्टेशन', gu: 'સ્ટેશન'},
  search: {
    en: 'Serial, mobile, name or number',
    hi: 'सीरियल, मोबाइल, नाम या नंबर',
    gu: 'સીરિયલ, મોબાઇલ, નામ કે નંબર',
  },
  none: {
    en: 'No complaints yet',
    hi: 'अभी कोई शिकायत नहीं',
    gu: 'હજી કોઈ ફરિયાદ નથી',
  },
  noneHint: {
    en: 'If a pump gives trouble, raise a complaint and follow the repair here.',
    hi: 'पंप में दिक्कत हो तो शिकायत दर्ज करें और मरम्मत की स्थिति यहाँ देखें।',
    gu: 'પંપમાં તકલીફ હોય તો ફરિયાદ નોંધાવો અને રિપેરિંગની સ્થિતિ અહીં જુઓ.',
  },
  overdue: {en: 'Overdue', hi: 'समय निकल गया', gu: 'મુદત વીતી ગઈ'},
  minutes: {en: '{{total}} min', hi: '{{total}} मिनट', gu: '{{total}} મિનિટ'},
  hours_one: {en: '{{count}} hour', hi: '{{count}} घंटा', gu: '{{count}} કલાક'},
  hours_other: {
    en: '{{count}} hours',
    hi: '{{count}} घंटे',
    gu: '{{count}} કલાક',
  },
  days_one: {en: '{{count}} day', hi: '{{count}} दिन', gu: '{{count}} દિવસ'},
  days_other: {en: '{{count}} days', hi: '{{count}} दिन', gu: '{{count}} દિવસ'},

  choosePump: {
    en: 'Which pump has the problem?',
    hi: 'किस पंप में दिक्कत है?',
    gu: 'કયા પંપમાં તકલીફ છે?',
  },
  searchPump: {
    en: 'Serial or customer’s mobile',
    hi: 'सीरियल या ग्राहक का मोबाइल',
    gu: 'સીરિયલ કે ગ્રાહકનો મોબાઇલ',
  },
  scanPump: {
    en: 'Scan or type a serial',
    hi: 'सीरियल स्कैन करें या लिखें',
    gu: 'સીરિયલ સ્કેન કરો કે લખો',
  },
  noPumps: {
    en: 'No registered pumps',
    hi: 'कोई पंप दर्ज नहीं है',
    gu: 'કોઈ પંપ નોંધાયેલો નથી',
  },
  noPumpsHint: {
    en: 'The serial number is on the pump’s label and on its bill.',
    hi: 'सीरियल नंबर पंप के लेबल और बिल पर लिखा होता है।',
    gu: 'સીરિયલ નંબર પંપના લેબલ અને બિલ પર લખેલો હોય છે.',
  },
  chooseFault: {en: 'What is wrong?', hi: 'क्या खराबी है?', gu: 'શું ખામી છે?'},
  faultRequired: {
    en: 'Choose one of these.',
    hi: 'इनमें से एक चुनें।',
    gu: 'આમાંથી એક પસંદ કરો.',
  },
  description: {en: 'Description', hi: 'विवरण', gu: 'વિગત'},
  contact: {en: 'Contact number', hi: 'संपर्क नंबर', gu: 'સંપર્ક નંબર'},
  location: {
    en: 'Where the pump is',
    hi: 'पंप कहाँ लगा है',
    gu: 'પંપ ક્યાં બેસાડેલો છે',
  },
  photos: {en: 'Photos', hi: 'फ़ोटो', gu: 'ફોટા'},
  send: {en: 'Send complaint', hi: 'शिकायत भेजें', gu: 'ફરિયાદ મોકલો'},
  sent: {
    en: 'Complaint {{number}} raised',
    hi: 'शिकायत {{number}} दर्ज हो गई',
    gu: 'ફરિયાદ {{number}} નોંધાઈ ગઈ',
  },
  queued: {
    en: 'Complaint saved. It will be sent when you have a connection.',
    hi: 'शिकायत सेव हो गई। कनेक्शन मिलते ही भेज दी जाएगी।',
    gu: 'ફરિયાદ સાચવી લીધી. કનેક્શન મળતાં જ મોકલાઈ જશે.',
  },
  alreadyOpen: {
    en: 'This pump already has an open complaint.',
    hi: 'इस पंप की एक शिकायत पहले से खुली है।',
    gu: 'આ પંપની એક ફરિયાદ પહેલેથી ખુલ્લી છે.',
  },
  view: {en: 'See {{number}}', hi: '{{number}} देखें', gu: '{{number}} જુઓ'},

  ...prefixKeys('category', FAULT_CATEGORY_LABELS),
  'prefill.no_water': {
    en: 'The pump runs but gives no water.',
    hi: 'पंप चलता है पर पानी नहीं आता।',
    gu: 'પંપ ચાલે છે પણ પાણી આવતું નથી.',
  },
  'prefill.low_discharge': {
    en: 'The pump gives less water than before.',
    hi: 'पंप पहले से कम पानी देता है।',
    gu: 'પંપ પહેલાં કરતાં ઓછું પાણી આપે છે.',
  },
  'prefill.motor_not_starting': {
    en: 'The motor does not start.',
    hi: 'मोटर चालू नहीं हो रही है।',
    gu: 'મોટર ચાલુ થતી નથી.',
  },
  'prefill.tripping': {
    en: 'The motor trips or overheats.',
    hi: 'मोटर ट्रिप हो जाती है या गरम होती है।',
    gu: 'મોટર ટ્રિપ થઈ જાય છે કે ગરમ થાય છે.',
  },
  'prefill.noise': {
    en: 'The pump is noisy or vibrates.',
    hi: 'पंप आवाज़ करता है या काँपता है।',
    gu: 'પંપ અવાજ કરે છે કે ધ્રૂજે છે.',
  },
  'prefill.leakage': {
    en: 'The pump leaks.',
    hi: 'पंप से लीकेज हो रहा है।',
    gu: 'પંપમાંથી લીકેજ થાય છે.',
  },
  'prefill.other': {
    en: 'The pump needs to be checked.',
    hi: 'पंप की जाँच करवानी है।',
    gu: 'પંપની તપાસ કરાવવી છે.',
  },

  ...prefixKeys('status', COMPLAINT_STATUS_LABELS),

  ...complaintProgress,

  authorisedStation: {
    en: 'Authorised service station',
    hi: 'अधिकृत सर्विस स्टेशन',
    gu: 'અધિકૃત સર્વિસ સ્ટેશન',
  },
  cancel: {en: 'Cancel complaint', hi: 'शिकायत रद्द करें', gu: 'ફરિયાદ રદ કરો'},
  cancelTitle: {
    en: 'Cancel {{number}}?',
    hi: '{{number}} रद्द करें?',
    gu: '{{number}} રદ કરવી છે?',
  },
  cancelMessage: {
    en: 'No station will visit. This cannot be undone.',
    hi: 'कोई स्टेशन नहीं आएगा। इसे वापस नहीं लिया जा सकता।',
    gu: 'કોઈ સ્ટેશન આવશે નહીં. આ પાછું લઈ શકાશે નહીં.',
  },
  keep: {en: 'Keep it', hi: 'रहने दें', gu: 'રહેવા દો'},
  cancelled: {
    en: '{{number}} cancelled',
    hi: '{{number}} रद्द हो गई',
    gu: '{{number}} રદ થઈ ગઈ',
  },
  assign: {en: 'Assign a station', hi: 'स्टेशन को सौंपें', gu: 'સ્ટેશનને સોંપો'},
  reassign: {
    en: 'Move to another station',
    hi: 'दूसरे स्टेशन को सौंपें',
    gu: 'બીજા સ્ટેશનને સોંપો',
  },
  assigned: {
    en: '{{number}} assigned to {{station}}',
    hi: '{{number}} {{station}} को सौंपी गई',
    gu: '{{number}} {{station}} ને સોંપાઈ',
  },
  sameBranch: {en: 'Same branch', hi: 'इसी शाखा का', gu: 'આ જ શાખાનું'},
  openJobs_one: {
    en: '{{count}} open job',
    hi: '{{count}} काम बाकी',
    gu: '{{count}} કામ બાકી',
  },
  openJobs_other: {
    en: '{{count}} open jobs',
    hi: '{{count}} काम बाकी',
    gu: '{{count}} કામ બાકી',
  },
  reviewEstimate: {en: 'Review estimate', hi: 'एस्टीमेट जाँचें', gu: 'એસ્ટિમેટ તપાસો'},
  reviewInvoice: {en: 'Review invoice', hi: 'बिल जाँचें', gu: 'બિલ તપાસો'},
  ratePrompt: {
    en: 'How was the service?',
    hi: 'सर्विस कैसी रही?',
    gu: 'સર્વિસ કેવી રહી?',
  },
  rating: {en: 'Customer’s rating', hi: 'ग्राहक की रेटिंग', gu: 'ગ્રાહકનું રેટિંગ'},
  stars: {
    en: '{{rating}} of {{max}} stars',
    hi: '{{max}} में से {{rating}} स्टार',
    gu: '{{max}} માંથી {{rating}} સ્ટાર',
  },
  rated: {
    en: 'Thank you for your rating',
    hi: 'रेटिंग देने के लिए धन्यवाद',
    gu: 'રેટિંગ આપવા બદલ આભાર',
  },

  'nextActor.station': {en: 'Your move', hi: 'आपकी बारी', gu: 'તમારો વારો'},
  'nextActor.ho': {
    en: 'With head office',
    hi: 'हेड ऑफ़िस के पास',
    gu: 'હેડ ઑફિસ પાસે',
  },
  raisedAgo: {
    en: 'Raised {{age}} ago',
    hi: '{{age}} पहले दर्ज',
    gu: '{{age}} પહેલાં નોંધાઈ',
  },
  due: {en: 'Due {{date}}', hi: 'समय-सीमा {{date}}', gu: 'મુદત {{date}}'},
  accept: {en: 'Accept', hi: 'स्वीकार करें', gu: 'સ્વીકારો'},
  accepted: {
    en: '{{number}} accepted',
    hi: '{{number}} स्वीकार हो गई',
    gu: '{{number}} સ્વીકારી લીધી',
  },
  openJobCard: {en: 'Open job card', hi: 'जॉब कार्ड खोलें', gu: 'જોબ કાર્ડ ખોલો'},
  noWork: {
    en: 'No jobs waiting',
    hi: 'कोई काम बाकी नहीं',
    gu: 'કોઈ કામ બાકી નથી',
  },
  noWorkHint: {
    en: 'Complaints appear here when head office assigns them to you.',
    hi: 'हेड ऑफ़िस जो शिकायतें आपको सौंपेगा, वे यहाँ दिखेंगी।',
    gu: 'હેડ ઑફિસ તમને જે ફરિયાદો સોંપશે તે અહીં દેખાશે.',
  },
  allJobs: {en: 'All jobs', hi: 'सभी काम', gu: 'બધાં કામ'},
} as const satisfies Messages;
