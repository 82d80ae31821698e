import type {Labels} from '../../values/language';

export const FAULT_CATEGORY_LABELS = {
  no_water: {en: 'No water', hi: 'पानी नहीं आता', gu: 'પાણી આવતું નથી'},
  low_discharge: {
    en: 'Low discharge',
    hi: 'पानी कम आता है',
    gu: 'પાણી ઓછું આવે છે',
  },
  motor_not_starting: {
    en: 'Motor not starting',
    hi: 'मोटर चालू नहीं होती',
    gu: 'મોટર ચાલુ થતી નથી',
  },
  tripping: {
    en: 'Tripping or overheating',
    hi: 'ट्रिप या गरम होना',
    gu: 'ટ્રિપ કે ગરમ થાય છે',
  },
  noise: {
    en: 'Noise or vibration',
    hi: 'आवाज़ या कंपन',
    gu: 'અવાજ કે ધ્રુજારી',
  },
  leakage: {en: 'Leakage', hi: 'लीकेज', gu: 'લીકેજ'},
  other: {en: 'Other', hi: 'कुछ और', gu: 'બીજું કંઈ'},
} as const satisfies Labels;

export const COMPLAINT_STATUS_LABELS = {
  unfinished: {en: 'In progress', hi: 'चल रही', gu: 'ચાલુ'},
  open: {en: 'Open', hi: 'खुली', gu: 'ખુલ્લી'},
  assigned: {en: 'Assigned', hi: 'सौंपी गई', gu: 'સોંપાઈ'},
  accepted: {en: 'Accepted', hi: 'स्वीकार हुई', gu: 'સ્વીકારાઈ'},
  inspected: {en: 'Inspected', hi: 'जाँच हो गई', gu: 'તપાસ થઈ'},
  estimate_pending: {
    en: 'Estimate pending',
    hi: 'एस्टीमेट की मंज़ूरी बाकी',
    gu: 'એસ્ટિમેટની મંજૂરી બાકી',
  },
  estimate_approved: {
    en: 'Estimate approved',
    hi: 'एस्टीमेट मंज़ूर',
    gu: 'એસ્ટિમેટ મંજૂર',
  },
  estimate_rejected: {
    en: 'Estimate rejected',
    hi: 'एस्टीमेट नामंज़ूर',
    gu: 'એસ્ટિમેટ નામંજૂર',
  },
  in_repair: {en: 'In repair', hi: 'मरम्मत जारी', gu: 'રિપેરિંગ ચાલુ'},
  invoice_pending: {
    en: 'Invoice pending',
    hi: 'बिल की मंज़ूरी बाकी',
    gu: 'બિલની મંજૂરી બાકી',
  },
  invoice_rejected: {
    en: 'Invoice rejected',
    hi: 'बिल नामंज़ूर',
    gu: 'બિલ નામંજૂર',
  },
  closed: {en: 'Closed', hi: 'पूरी हुई', gu: 'પૂરી થઈ'},
  cancelled: {en: 'Cancelled', hi: 'रद्द', gu: 'રદ'},
} as const satisfies Labels;
