import {PUMP_STATUS_LABELS} from '@pumpsetu/domain';
import type {Messages} from '../messageTypes';
import {prefixKeys} from '../prefixKeys';

export const pumps = {
  ...prefixKeys('at', PUMP_STATUS_LABELS),
  'own.dispatched': {en: 'To receive', hi: 'लेना बाकी', gu: 'લેવાના બાકી'},
  'own.with_dealer': {
    en: 'In your stock',
    hi: 'आपके स्टॉक में',
    gu: 'તમારા સ્ટોકમાં',
  },
  replaced: {en: 'Replaced', hi: 'बदला गया', gu: 'બદલી આપ્યો'},
  title: {en: 'Pump details', hi: 'पंप की जानकारी', gu: 'પંપની વિગત'},
  notFoundHint: {
    en: 'Check {{serial}} against the nameplate. If it is right, contact your branch.',
    hi: '{{serial}} को नेमप्लेट से मिलाएँ। सही हो तो अपनी शाखा से बात करें।',
    gu: '{{serial}} ને નેમપ્લેટ સાથે સરખાવો. સાચો હોય તો તમારી શાખાનો સંપર્ક કરો.',
  },
  scanAnother: {
    en: 'Scan another pump',
    hi: 'दूसरा पंप स्कैन करें',
    gu: 'બીજો પંપ સ્કેન કરો',
  },
  open: {en: 'View pump', hi: 'पंप देखें', gu: 'પંપ જુઓ'},
  checking: {
    en: 'Checking the serial number',
    hi: 'सीरियल नंबर जाँचा जा रहा है',
    gu: 'સીરિયલ નંબર તપાસાઈ રહ્યો છે',
  },
  unchecked: {
    en: 'The serial number is checked when the form is sent.',
    hi: 'फ़ॉर्म भेजते समय सीरियल नंबर जाँचा जाएगा।',
    gu: 'ફોર્મ મોકલતી વખતે સીરિયલ નંબર તપાસાશે.',
  },
  modelDetails: {en: 'Model details', hi: 'मॉडल की जानकारी', gu: 'મોડેલની વિગત'},
  mfgDate: {en: 'Manufactured', hi: 'बनने की तारीख', gu: 'બન્યાની તારીખ'},
  alreadyRegistered: {
    en: 'Already registered',
    hi: 'पहले से दर्ज है',
    gu: 'પહેલેથી નોંધાયેલ છે',
  },
  alreadySold: {
    en: 'Already sold',
    hi: 'पहले ही बिक चुका है',
    gu: 'પહેલેથી વેચાયેલ છે',
  },
  replacedBy: {
    en: 'This pump was replaced by {{serial}}.',
    hi: 'इस पंप के बदले {{serial}} दिया गया है।',
    gu: 'આ પંપના બદલે {{serial}} આપ્યો છે.',
  },
  replacementFor: {
    en: 'Replacement for',
    hi: 'इसके बदले दिया',
    gu: 'આના બદલે આપ્યો',
  },
  'cover.warranty.active': {
    en: 'Warranty active',
    hi: 'वारंटी चालू',
    gu: 'વોરંટી ચાલુ',
  },
  'cover.warranty.expired': {
    en: 'Warranty expired',
    hi: 'वारंटी खत्म',
    gu: 'વોરંટી પૂરી',
  },
  'cover.amc.active': {en: 'AMC active', hi: 'AMC चालू', gu: 'AMC ચાલુ'},
  'cover.amc.expired': {en: 'AMC expired', hi: 'AMC खत्म', gu: 'AMC પૂરો'},
  noAmc: {en: 'No AMC', hi: 'AMC नहीं है', gu: 'AMC નથી'},
  activeUntil: {
    en: 'Active until {{date}}',
    hi: '{{date}} तक चालू',
    gu: '{{date}} સુધી માન્ય',
  },
  endedOn: {
    en: 'Ended on {{date}}',
    hi: '{{date}} को खत्म',
    gu: '{{date}} ના રોજ સમાપ્ત',
  },
  coverPeriod: {
    en: 'From {{from}} to {{to}}',
    hi: '{{from}} से {{to}} तक',
    gu: '{{from}} થી {{to}} સુધી',
  },
  'action.receive': {
    en: 'Mark received',
    hi: 'मिल गया, दर्ज करें',
    gu: 'મળ્યાની નોંધ કરો',
  },
  'action.sale': {en: 'Register sale', hi: 'बिक्री दर्ज करें', gu: 'વેચાણ નોંધો'},
  'action.warranty': {
    en: 'Register warranty',
    hi: 'वारंटी दर्ज करें',
    gu: 'વોરંટી નોંધાવો',
  },
  'action.complaint': {
    en: 'Raise complaint',
    hi: 'शिकायत दर्ज करें',
    gu: 'ફરિયાદ નોંધાવો',
  },
  'action.amc': {en: 'Create AMC', hi: 'AMC बनाएँ', gu: 'AMC બનાવો'},
  'action.correct': {
    en: 'Correct a record',
    hi: 'रिकॉर्ड सुधारें',
    gu: 'રેકોર્ડ સુધારો',
  },
  trackRepair: {en: 'Track repair', hi: 'मरम्मत की स्थिति', gu: 'રિપેરિંગની સ્થિતિ'},
  history: {en: 'History', hi: 'अब तक का ब्योरा', gu: 'અત્યાર સુધીની વિગત'},
  noHistory: {
    en: 'Nothing to show yet. Sales, warranties and repairs appear here.',
    hi: 'अभी दिखाने को कुछ नहीं है। बिक्री, वारंटी और मरम्मत यहाँ दिखेंगी।',
    gu: 'હજી બતાવવા જેવું કંઈ નથી. વેચાણ, વોરંટી અને રિપેરિંગ અહીં દેખાશે.',
  },
  moreHistory: {en: 'Show more', hi: 'और देखें', gu: 'વધુ જુઓ'},
  historyReason: {
    en: 'Reason: {{reason}}',
    hi: 'कारण: {{reason}}',
    gu: 'કારણ: {{reason}}',
  },
  historyChange: {
    en: '{{field}}: changed from {{from}} to {{to}}',
    hi: '{{field}}: {{from}} से बदलकर {{to}}',
    gu: '{{field}}: {{from}} થી બદલીને {{to}}',
  },
  'event.dispatched': {
    en: 'Sent to dealer',
    hi: 'डीलर को भेजा गया',
    gu: 'ડીલરને મોકલ્યો',
  },
  'event.received': {
    en: 'Received by dealer',
    hi: 'डीलर को मिला',
    gu: 'ડીલરને મળ્યો',
  },
  'event.moved': {
    en: 'Moved to another dealer',
    hi: 'दूसरे डीलर को भेजा गया',
    gu: 'બીજા ડીલરને મોકલ્યો',
  },
  'event.returned': {
    en: 'Taken back into company stock',
    hi: 'कंपनी के स्टॉक में वापस लिया',
    gu: 'કંપનીના સ્ટોકમાં પાછો લીધો',
  },
  'event.sold': {en: 'Sale recorded', hi: 'बिक्री दर्ज हुई', gu: 'વેચાણ નોંધાયું'},
  'event.sale_edited': {
    en: 'Sale edited',
    hi: 'बिक्री सुधारी गई',
    gu: 'વેચાણ સુધાર્યું',
  },
  'event.sale_added': {
    en: 'Missed sale added',
    hi: 'छूटी हुई बिक्री जोड़ी गई',
    gu: 'રહી ગયેલું વેચાણ ઉમેર્યું',
  },
  'event.sale_reversed': {
    en: 'Sale reversed',
    hi: 'बिक्री रद्द हुई',
    gu: 'વેચાણ રદ થયું',
  },
  'event.registered': {
    en: 'Warranty registered',
    hi: 'वारंटी दर्ज हुई',
    gu: 'વોરંટી નોંધાઈ',
  },
  'event.warranty_changed': {
    en: 'Warranty changed',
    hi: 'वारंटी बदली गई',
    gu: 'વોરંટી બદલી',
  },
  'event.warranty_voided': {
    en: 'Warranty voided',
    hi: 'वारंटी रद्द हुई',
    gu: 'વોરંટી રદ થઈ',
  },
  'event.warranty_transferred': {
    en: 'Warranty transferred',
    hi: 'वारंटी नए मालिक के नाम हुई',
    gu: 'વોરંટી નવા માલિકના નામે થઈ',
  },
  'event.replaced_by': {
    en: 'Replaced by a new pump',
    hi: 'बदले में नया पंप दिया',
    gu: 'બદલામાં નવો પંપ આપ્યો',
  },
  'event.replacement_for': {
    en: 'Given as a replacement',
    hi: 'पुराने पंप के बदले दिया',
    gu: 'જૂના પંપના બદલે આપ્યો',
  },
  'event.amc_started': {en: 'AMC created', hi: 'AMC बना', gu: 'AMC બન્યો'},
  'event.amc_cancelled': {
    en: 'AMC cancelled',
    hi: 'AMC रद्द हुआ',
    gu: 'AMC રદ થયો',
  },
  none: {
    en: 'No pump registered yet',
    hi: 'अभी कोई पंप दर्ज नहीं है',
    gu: 'હજી કોઈ પંપ નોંધાયો નથી',
  },
  noneHint: {
    en: 'Scan the QR code on your pump or its box to start its warranty.',
    hi: 'वारंटी शुरू करने के लिए पंप या उसके डिब्बे का QR कोड स्कैन करें।',
    gu: 'વોરંટી શરૂ કરવા પંપ કે તેના બૉક્સ પરનો QR કોડ સ્કેન કરો.',
  },
  add: {en: 'Add pump', hi: 'पंप जोड़ें', gu: 'પંપ ઉમેરો'},
  seeAll: {
    en: 'See all your pumps',
    hi: 'अपने सभी पंप देखें',
    gu: 'તમારા બધા પંપ જુઓ',
  },
  search: {
    en: 'Serial, mobile or name',
    hi: 'सीरियल, मोबाइल या नाम',
    gu: 'સીરિયલ, મોબાઇલ કે નામ',
  },
  noSerials: {
    en: 'No serials yet',
    hi: 'अभी कोई सीरियल नहीं है',
    gu: 'હજી કોઈ સીરિયલ નથી',
  },
  noSerialsHint: {
    en: 'Import the factory’s list of serials.',
    hi: 'फ़ैक्टरी की सीरियल सूची इम्पोर्ट करें।',
    gu: 'ફેક્ટરીની સીરિયલ યાદી ઇમ્પોર્ટ કરો.',
  },
  select: {en: 'Select', hi: 'चुनें', gu: 'પસંદ કરો'},
  selectShown: {
    en: 'Select all shown',
    hi: 'दिख रहे सभी चुनें',
    gu: 'દેખાતા બધા પસંદ કરો',
  },
  dispatch: {en: 'Send to dealer', hi: 'डीलर को भेजें', gu: 'ડીલરને મોકલો'},
  dispatchCount_one: {
    en: 'Send {{count}} pump',
    hi: '{{count}} पंप भेजें',
    gu: '{{count}} પંપ મોકલો',
  },
  dispatchCount_other: {
    en: 'Send {{count}} pumps',
    hi: '{{count}} पंप भेजें',
    gu: '{{count}} પંપ મોકલો',
  },
  dispatchTitle: {
    en: 'Send or move pumps',
    hi: 'पंप भेजें या डीलर बदलें',
    gu: 'પંપ મોકલો કે ડીલર બદલો',
  },
  dispatchSubmit: {en: 'Send', hi: 'भेजें', gu: 'મોકલો'},
  serials: {en: 'Serial numbers', hi: 'सीरियल नंबर', gu: 'સીરિયલ નંબર'},
  serialsHint: {
    en: 'One on each line. You can paste a column from Excel.',
    hi: 'हर लाइन में एक। Excel का कॉलम भी पेस्ट कर सकते हैं।',
    gu: 'દરેક લીટીમાં એક. Excel ની કૉલમ પણ પેસ્ટ કરી શકો.',
  },
  destination: {en: 'Send to', hi: 'कहाँ भेजना है', gu: 'ક્યાં મોકલવા છે'},
  dispatched_one: {
    en: '{{count}} pump sent',
    hi: '{{count}} पंप भेजा गया',
    gu: '{{count}} પંપ મોકલ્યો',
  },
  dispatched_other: {
    en: '{{count}} pumps sent',
    hi: '{{count}} पंप भेजे गए',
    gu: '{{count}} પંપ મોકલ્યા',
  },
  nothingDispatched: {
    en: 'Those pumps are already there.',
    hi: 'ये पंप पहले से वहीं हैं।',
    gu: 'આ પંપ પહેલેથી ત્યાં જ છે.',
  },
  noPoints: {
    en: 'No points applied',
    hi: 'कोई पॉइंट लागू नहीं हुआ',
    gu: 'કોઈ પોઇન્ટ લાગુ પડ્યા નથી',
  },
  privateHistory: {
    en: 'Only the pump’s owner, dealer and service station see its history.',
    hi: 'पंप का ब्योरा सिर्फ़ उसके मालिक, डीलर और सर्विस स्टेशन देख सकते हैं।',
    gu: 'પંપની વિગત ફક્ત તેના માલિક, ડીલર અને સર્વિસ સ્ટેશન જોઈ શકે છે.',
  },
  openJob: {
    en: 'Open job {{number}}',
    hi: 'काम {{number}} खोलें',
    gu: 'કામ {{number}} ખોલો',
  },
} as const satisfies Messages;
