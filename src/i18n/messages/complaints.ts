import {COMPLAINT_STATUS_LABELS, FAULT_CATEGORY_LABELS} from '@pumpsetu/domain';
import type {Messages} from '../messageTypes';
import {prefixKeys} from '../prefixKeys';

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

  'progress.open': {
    en: 'We have your complaint and are finding a service station',
    hi: 'आपकी शिकायत मिल गई है, सर्विस स्टेशन तय किया जा रहा है',
    gu: 'તમારી ફરિયાદ મળી ગઈ છે, સર્વિસ સ્ટેશન નક્કી થઈ રહ્યું છે',
  },
  'progress.assigned': {
    en: 'A service station has been asked to visit',
    hi: 'सर्विस स्टेशन को आने के लिए कहा गया है',
    gu: 'સર્વિસ સ્ટેશનને આવવા જણાવ્યું છે',
  },
  'progress.accepted': {
    en: 'The station will inspect your pump',
    hi: 'स्टेशन आपके पंप की जाँच करेगा',
    gu: 'સ્ટેશન તમારા પંપની તપાસ કરશે',
  },
  'progress.inspected': {
    en: 'The station is preparing the estimate',
    hi: 'स्टेशन एस्टीमेट बना रहा है',
    gu: 'સ્ટેશન એસ્ટિમેટ બનાવી રહ્યું છે',
  },
  'progress.estimate_pending': {
    en: 'Head office is checking the estimate',
    hi: 'हेड ऑफ़िस एस्टीमेट जाँच रहा है',
    gu: 'હેડ ઑફિસ એસ્ટિમેટ તપાસી રહી છે',
  },
  'progress.in_repair': {
    en: 'Your pump is being repaired',
    hi: 'आपके पंप की मरम्मत हो रही है',
    gu: 'તમારા પંપનું રિપેરિંગ ચાલુ છે',
  },
  'progress.invoice_pending': {
    en: 'The work is done and the bill is being checked',
    hi: 'काम हो गया है, बिल जाँचा जा रहा है',
    gu: 'કામ થઈ ગયું છે, બિલ તપાસાઈ રહ્યું છે',
  },
  'progress.closed': {
    en: 'The work on your pump is finished',
    hi: 'आपके पंप का काम पूरा हो गया है',
    gu: 'તમારા પંપનું કામ પૂરું થયું છે',
  },
  'progress.cancelled': {
    en: 'This complaint was cancelled',
    hi: 'यह शिकायत रद्द कर दी गई',
    gu: 'આ ફરિયાદ રદ કરવામાં આવી છે',
  },
  'cover.warranty': {
    en: 'Covered by warranty.',
    hi: 'वारंटी में है।',
    gu: 'વોરંટીમાં છે.',
  },
  'cover.amc': {en: 'Covered by AMC.', hi: 'AMC में है।', gu: 'AMC માં છે.'},
  'cover.none': {
    en: 'Not under warranty or AMC.',
    hi: 'वारंटी या AMC में नहीं है।',
    gu: 'વોરંટી કે AMC માં નથી.',
  },
  'charge.unknown': {
    en: 'The cost will show here once the estimate is approved.',
    hi: 'एस्टीमेट मंज़ूर होने पर खर्च यहाँ दिखेगा।',
    gu: 'એસ્ટિમેટ મંજૂર થયા પછી ખર્ચ અહીં દેખાશે.',
  },
  'youPay.nothing': {
    en: 'You pay nothing.',
    hi: 'आपको कुछ नहीं देना है।',
    gu: 'તમારે કંઈ ચૂકવવાનું નથી.',
  },
  'youPay.estimate': {
    en: 'You pay at most {{amount}}, plus any GST.',
    hi: 'आपको ज़्यादा से ज़्यादा {{amount}} और लागू GST देना है।',
    gu: 'તમારે વધુમાં વધુ {{amount}} અને લાગુ GST ચૂકવવાના છે.',
  },
  'youPay.invoice': {
    en: 'You pay {{amount}} in all.',
    hi: 'आपको कुल {{amount}} देना है।',
    gu: 'તમારે કુલ {{amount}} ચૂકવવાના છે.',
  },
  'customerPays.nothing': {
    en: 'The customer pays nothing.',
    hi: 'ग्राहक को कुछ नहीं देना है।',
    gu: 'ગ્રાહકે કંઈ ચૂકવવાનું નથી.',
  },
  'customerPays.estimate': {
    en: 'The customer pays at most {{amount}}, plus any GST.',
    hi: 'ग्राहक को ज़्यादा से ज़्यादा {{amount}} और लागू GST देना है।',
    gu: 'ગ્રાહકે વધુમાં વધુ {{amount}} અને લાગુ GST ચૂકવવાના છે.',
  },
  'customerPays.invoice': {
    en: 'The customer pays {{amount}} in all.',
    hi: 'ग्राहक को कुल {{amount}} देना है।',
    gu: 'ગ્રાહકે કુલ {{amount}} ચૂકવવાના છે.',
  },

  'step.raise': {
    en: 'Complaint raised',
    hi: 'शिकायत दर्ज हुई',
    gu: 'ફરિયાદ નોંધાઈ',
  },
  'step.assign': {en: 'Station assigned', hi: 'स्टेशन तय हुआ', gu: 'સ્ટેશન નક્કી થયું'},
  'step.reassign': {
    en: 'Moved to another station',
    hi: 'दूसरे स्टेशन को सौंपी गई',
    gu: 'બીજા સ્ટેશનને સોંપાઈ',
  },
  'step.accept': {
    en: 'Accepted by the station',
    hi: 'स्टेशन ने स्वीकार की',
    gu: 'સ્ટેશને સ્વીકારી',
  },
  'step.inspect': {
    en: 'Pump inspected',
    hi: 'पंप की जाँच हुई',
    gu: 'પંપની તપાસ થઈ',
  },
  'step.submit_estimate': {
    en: 'Estimate sent',
    hi: 'एस्टीमेट भेजा गया',
    gu: 'એસ્ટિમેટ મોકલાયો',
  },
  'step.approve_estimate': {
    en: 'Estimate approved',
    hi: 'एस्टीमेट मंज़ूर हुआ',
    gu: 'એસ્ટિમેટ મંજૂર થયો',
  },
  'step.reject_estimate': {
    en: 'Estimate rejected',
    hi: 'एस्टीमेट नामंज़ूर हुआ',
    gu: 'એસ્ટિમેટ નામંજૂર થયો',
  },
  'step.submit_invoice': {
    en: 'Invoice sent',
    hi: 'बिल भेजा गया',
    gu: 'બિલ મોકલાયું',
  },
  'step.approve_invoice': {
    en: 'Invoice approved, complaint closed',
    hi: 'बिल मंज़ूर, शिकायत पूरी हुई',
    gu: 'બિલ મંજૂર, ફરિયાદ પૂરી થઈ',
  },
  'step.reject_invoice': {
    en: 'Invoice rejected',
    hi: 'बिल नामंज़ूर हुआ',
    gu: 'બિલ નામંજૂર થયું',
  },
  'step.cancel': {
    en: 'Complaint cancelled',
    hi: 'शिकायत रद्द हुई',
    gu: 'ફરિયાદ રદ થઈ',
  },
  closingPending: {
    en: 'Closed',
    hi: 'काम पूरा होना बाकी',
    gu: 'કામ પૂરું થવાનું બાકી',
  },
  repairStarted: {en: 'Repair started', hi: 'मरम्मत शुरू हुई', gu: 'રિપેરિંગ શરૂ થયું'},
  returnedToStation: {
    en: 'Returned to the station',
    hi: 'स्टेशन को वापस भेजा गया',
    gu: 'સ્ટેશનને પાછો મોકલાયો',
  },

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
