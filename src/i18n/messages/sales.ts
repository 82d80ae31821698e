import type {Messages} from '../messageTypes';

export const sales = {
  saleDate: {en: 'Sale date', hi: 'बिक्री की तारीख', gu: 'વેચાણની તારીખ'},
  invoiceNo: {en: 'Invoice number', hi: 'बिल नंबर', gu: 'બિલ નંબર'},
  mechanicMobile: {
    en: 'Helping mechanic’s mobile',
    hi: 'मदद करने वाले मैकेनिक का मोबाइल',
    gu: 'મદદ કરનાર મિકેનિકનો મોબાઇલ',
  },
  mechanicHint: {
    en: 'The mechanic earns their own points.',
    hi: 'मैकेनिक को उनके अपने पॉइंट मिलेंगे।',
    gu: 'મિકેનિકને તેમના પોતાના પોઇન્ટ મળશે.',
  },
  withWarranty: {
    en: 'Register the warranty too',
    hi: 'वारंटी भी दर्ज करें',
    gu: 'વોરંટી પણ નોંધાવો',
  },
  save: {en: 'Save sale', hi: 'बिक्री सेव करें', gu: 'વેચાણ સાચવો'},
  saved: {en: 'Sale saved', hi: 'बिक्री सेव हो गई', gu: 'વેચાણ સાચવ્યું'},
  queued: {
    en: 'Sale saved on this device',
    hi: 'बिक्री इस डिवाइस में सेव हो गई',
    gu: 'વેચાણ આ ડિવાઇસમાં સાચવ્યું',
  },
  next: {en: 'Next sale', hi: 'अगली बिक्री', gu: 'બીજું વેચાણ'},
  add: {en: 'New sale', hi: 'नई बिक्री', gu: 'નવું વેચાણ'},
  seller: {en: 'Sold by', hi: 'बेचने वाला', gu: 'વેચનાર'},
  search: {
    en: 'Serial, customer or invoice',
    hi: 'सीरियल, ग्राहक या बिल नंबर',
    gu: 'સીરિયલ, ગ્રાહક કે બિલ નંબર',
  },
  reversed: {en: 'Reversed', hi: 'रद्द', gu: 'રદ'},
  unregistered: {en: 'No warranty yet', hi: 'वारंटी बाकी', gu: 'વોરંટી બાકી'},
  none: {en: 'No sales yet', hi: 'अभी कोई बिक्री नहीं है', gu: 'હજી કોઈ વેચાણ નથી'},
  noneHint: {
    en: 'Each sale appears here once it is registered.',
    hi: 'दर्ज होते ही हर बिक्री यहाँ दिखेगी।',
    gu: 'નોંધાયા પછી દરેક વેચાણ અહીં દેખાશે.',
  },
} as const satisfies Messages;
