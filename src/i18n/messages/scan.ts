import type {Messages} from '../messageTypes';

export const scan = {
  title: {en: 'Scan a pump', hi: 'पंप स्कैन करें', gu: 'પંપ સ્કેન કરો'},
  'title.sale': {en: 'Register sale', hi: 'बिक्री दर्ज करें', gu: 'વેચાણ નોંધો'},
  'title.warranty': {
    en: 'Register warranty',
    hi: 'वारंटी दर्ज करें',
    gu: 'વોરંટી નોંધાવો',
  },
  'title.complaint': {
    en: 'Raise complaint',
    hi: 'शिकायत दर्ज करें',
    gu: 'ફરિયાદ નોંધાવો',
  },
  'title.amc': {en: 'Create AMC', hi: 'AMC बनाएँ', gu: 'AMC બનાવો'},

  'aim.starting': {
    en: 'Starting the camera',
    hi: 'कैमरा चालू हो रहा है',
    gu: 'કેમેરા ચાલુ થઈ રહ્યો છે',
  },
  'aim.ready': {
    en: 'Point at the QR code on the pump or its box',
    hi: 'पंप या उसके डिब्बे का QR कोड कैमरे के सामने रखें',
    gu: 'પંપ કે તેના બૉક્સનો QR કોડ કેમેરા સામે રાખો',
  },
  'aim.several': {
    en: 'Several codes are in view. Move closer to one.',
    hi: 'कई कोड दिख रहे हैं। किसी एक के पास जाएँ।',
    gu: 'ઘણા કોડ દેખાય છે. કોઈ એકની નજીક જાઓ.',
  },
  'aim.foreign': {
    en: 'That QR code holds no serial number',
    hi: 'इस QR कोड में सीरियल नंबर नहीं है',
    gu: 'આ QR કોડમાં સીરિયલ નંબર નથી',
  },
  torchOn: {en: 'Turn torch on', hi: 'टॉर्च चालू करें', gu: 'ટોર્ચ ચાલુ કરો'},
  torchOff: {en: 'Turn torch off', hi: 'टॉर्च बंद करें', gu: 'ટોર્ચ બંધ કરો'},

  allowInSettings: {
    en: 'Allow it in settings to scan, or type the serial number below.',
    hi: 'स्कैन के लिए सेटिंग में अनुमति दें, या नीचे सीरियल नंबर लिखें।',
    gu: 'સ્કેન માટે સેટિંગમાં પરવાનગી આપો, અથવા નીચે સીરિયલ નંબર લખો.',
  },
  allowInBrowser: {
    en: 'Tap the icon beside this page’s address and allow the camera, or type the serial number below.',
    hi: 'इस पेज के पते के पास वाले निशान को दबाकर कैमरे की अनुमति दें, या नीचे सीरियल नंबर लिखें।',
    gu: 'આ પેજના સરનામા પાસેની નિશાની દબાવીને કેમેરાની પરવાનગી આપો, અથવા નીચે સીરિયલ નંબર લખો.',
  },
  typeInstead: {
    en: 'Type the serial number below.',
    hi: 'नीचे सीरियल नंबर लिखें।',
    gu: 'નીચે સીરિયલ નંબર લખો.',
  },

  serialHint: {
    en: 'It is on the nameplate, the box and the bill.',
    hi: 'यह नेमप्लेट, डिब्बे और बिल पर लिखा होता है।',
    gu: 'તે નેમપ્લેટ, બૉક્સ અને બિલ પર લખેલો હોય છે.',
  },
  find: {en: 'Find pump', hi: 'पंप खोजें', gu: 'પંપ શોધો'},
  fromStock: {en: 'Pick from stock', hi: 'स्टॉक में से चुनें', gu: 'સ્ટોકમાંથી પસંદ કરો'},
} as const satisfies Messages;
