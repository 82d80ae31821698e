import type {Messages} from '../messageTypes';

export const sync = {
  pending: {en: 'Pending sync', hi: 'सिंक बाकी', gu: 'સિંક બાકી'},
  rejected: {en: 'Not accepted', hi: 'स्वीकार नहीं हुआ', gu: 'સ્વીકારાયું નથી'},
  'kind.sale': {en: 'Sale', hi: 'बिक्री', gu: 'વેચાણ'},
  'kind.warranty': {en: 'Warranty', hi: 'वारंटी', gu: 'વોરંટી'},
  'kind.complaint': {en: 'Complaint', hi: 'शिकायत', gu: 'ફરિયાદ'},
  onDevice: {
    en: 'Saved on this device',
    hi: 'इस डिवाइस पर सेव है',
    gu: 'આ ડિવાઇસમાં સાચવેલું છે',
  },
  photos_one: {
    en: '{{count}} photo',
    hi: '{{count}} फ़ोटो',
    gu: '{{count}} ફોટો',
  },
  photos_other: {
    en: '{{count}} photos',
    hi: '{{count}} फ़ोटो',
    gu: '{{count}} ફોટા',
  },
  alreadyQueued: {
    en: 'You already filled in this form for this pump. It is saved on this device.',
    hi: 'इस पंप का यह फ़ॉर्म आप पहले भर चुके हैं। वह इस डिवाइस पर सेव है।',
    gu: 'આ પંપનું આ ફોર્મ તમે અગાઉ ભર્યું છે. તે આ ડિવાઇસમાં સાચવેલું છે.',
  },
  blocked: {
    en: 'Waits until you correct or discard the earlier form for this pump.',
    hi: 'इस पंप का पिछला फ़ॉर्म सुधारने या हटाने के बाद भेजा जाएगा।',
    gu: 'આ પંપનું અગાઉનું ફોર્મ સુધારો કે કાઢી નાખો પછી મોકલાશે.',
  },

  offline: {
    en: 'Offline. Showing saved records.',
    hi: 'ऑफ़लाइन। सेव किए हुए रिकॉर्ड दिख रहे हैं।',
    gu: 'ઑફલાઇન. સાચવેલા રેકોર્ડ દેખાય છે.',
  },
  'offline.sale': {
    en: 'Offline. This sale is sent when you reconnect.',
    hi: 'ऑफ़लाइन। कनेक्शन आने पर यह बिक्री भेज दी जाएगी।',
    gu: 'ઑફલાઇન. કનેક્શન આવશે ત્યારે આ વેચાણ મોકલાશે.',
  },
  'offline.warranty': {
    en: 'Offline. This warranty is sent when you reconnect.',
    hi: 'ऑफ़लाइन। कनेक्शन आने पर यह वारंटी भेज दी जाएगी।',
    gu: 'ઑફલાઇન. કનેક્શન આવશે ત્યારે આ વોરંટી મોકલાશે.',
  },
  'offline.complaint': {
    en: 'Offline. This complaint is sent when you reconnect.',
    hi: 'ऑफ़लाइन। कनेक्शन आने पर यह शिकायत भेज दी जाएगी।',
    gu: 'ઑફલાઇન. કનેક્શન આવશે ત્યારે આ ફરિયાદ મોકલાશે.',
  },
  offlineWaiting_one: {
    en: 'Offline. {{count}} form waits to be sent.',
    hi: 'ऑफ़लाइन। {{count}} फ़ॉर्म भेजना बाकी है।',
    gu: 'ઑફલાઇન. {{count}} ફોર્મ મોકલવાનું બાકી છે.',
  },
  offlineWaiting_other: {
    en: 'Offline. {{count}} forms wait to be sent.',
    hi: 'ऑफ़लाइन। {{count}} फ़ॉर्म भेजने बाकी हैं।',
    gu: 'ઑફલાઇન. {{count}} ફોર્મ મોકલવાનાં બાકી છે.',
  },
  waiting_one: {
    en: '{{count}} form waits to be sent.',
    hi: '{{count}} फ़ॉर्म भेजना बाकी है।',
    gu: '{{count}} ફોર્મ મોકલવાનું બાકી છે.',
  },
  waiting_other: {
    en: '{{count}} forms wait to be sent.',
    hi: '{{count}} फ़ॉर्म भेजने बाकी हैं।',
    gu: '{{count}} ફોર્મ મોકલવાનાં બાકી છે.',
  },
  rejectedCount_one: {
    en: '{{count}} form was not accepted.',
    hi: '{{count}} फ़ॉर्म स्वीकार नहीं हुआ।',
    gu: '{{count}} ફોર્મ સ્વીકારાયું નથી.',
  },
  rejectedCount_other: {
    en: '{{count}} forms were not accepted.',
    hi: '{{count}} फ़ॉर्म स्वीकार नहीं हुए।',
    gu: '{{count}} ફોર્મ સ્વીકારાયાં નથી.',
  },

  'sent.sale': {en: 'Sale sent', hi: 'बिक्री भेज दी गई', gu: 'વેચાણ મોકલાઈ ગયું'},
  'sent.warranty': {
    en: 'Warranty sent',
    hi: 'वारंटी भेज दी गई',
    gu: 'વોરંટી મોકલાઈ ગઈ',
  },
  'sent.complaint': {
    en: 'Complaint sent',
    hi: 'शिकायत भेज दी गई',
    gu: 'ફરિયાદ મોકલાઈ ગઈ',
  },
  sentMany: {
    en: '{{total}} forms sent',
    hi: '{{total}} फ़ॉर्म भेज दिए गए',
    gu: '{{total}} ફોર્મ મોકલાઈ ગયાં',
  },
  points_one: {
    en: '+{{count}} point',
    hi: '+{{count}} पॉइंट',
    gu: '+{{count}} પોઇન્ટ',
  },
  points_other: {
    en: '+{{count}} points',
    hi: '+{{count}} पॉइंट',
    gu: '+{{count}} પોઇન્ટ',
  },

  prefetching: {
    en: 'Saving your records for use without a signal…',
    hi: 'बिना सिग्नल देखने के लिए आपके रिकॉर्ड सेव हो रहे हैं…',
    gu: 'સિગ્નલ વગર જોવા માટે તમારા રેકોર્ડ સચવાઈ રહ્યા છે…',
  },
  prefetched: {
    en: 'Your recent records are saved for use without a signal.',
    hi: 'आपके हाल के रिकॉर्ड बिना सिग्नल देखने के लिए सेव हैं।',
    gu: 'તમારા તાજેતરના રેકોર્ડ સિગ્નલ વગર જોવા માટે સાચવેલા છે.',
  },
  sendNow: {en: 'Send now', hi: 'अभी भेजें', gu: 'હમણાં મોકલો'},
  allSent: {
    en: 'Everything is sent',
    hi: 'सब कुछ भेजा जा चुका है',
    gu: 'બધું મોકલાઈ ગયું છે',
  },
  allSentHint: {
    en: 'Forms that you fill in without a signal wait here, and are sent when it returns.',
    hi: 'बिना सिग्नल भरे गए फ़ॉर्म यहाँ रहते हैं और सिग्नल आने पर भेज दिए जाते हैं।',
    gu: 'સિગ્નલ વગર ભરેલાં ફોર્મ અહીં રહે છે અને સિગ્નલ આવે ત્યારે મોકલાઈ જાય છે.',
  },
  discardTitle: {
    en: 'Discard this form?',
    hi: 'यह फ़ॉर्म हटा दें?',
    gu: 'આ ફોર્મ કાઢી નાખવું છે?',
  },
  discardRejected: {
    en: 'The form for {{serial}} is deleted from this device.',
    hi: '{{serial}} का फ़ॉर्म इस डिवाइस से हट जाएगा।',
    gu: '{{serial}} નું ફોર્મ આ ડિવાઇસમાંથી નીકળી જશે.',
  },
  discardWaiting: {
    en: 'The form for {{serial}} is deleted from this device. If it has already reached the company, it stays on record.',
    hi: '{{serial}} का फ़ॉर्म इस डिवाइस से हट जाएगा। अगर वह कंपनी तक पहुँच चुका है तो दर्ज रहेगा।',
    gu: '{{serial}} નું ફોર્મ આ ડિવાઇસમાંથી નીકળી જશે. તે કંપની સુધી પહોંચી ગયું હશે તો નોંધાયેલું રહેશે.',
  },
} as const satisfies Messages;
