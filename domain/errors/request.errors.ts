import type {ErrorList} from './errorList';

export const requestErrors = {
  invalid_input: {
    status: 400,
    en: 'Please correct the marked fields.',
    hi: 'कृपया चिह्नित जानकारी ठीक करें।',
    gu: 'કૃપા કરીને નિશાની કરેલી વિગતો સુધારો.',
  },
  malformed_request: {
    status: 400,
    en: 'The request could not be read.',
    hi: 'अनुरोध पढ़ा नहीं जा सका।',
    gu: 'વિનંતી વાંચી શકાઈ નથી.',
  },
  not_signed_in: {
    status: 401,
    en: 'Please sign in again.',
    hi: 'कृपया फिर से साइन इन करें।',
    gu: 'કૃપા કરીને ફરી સાઇન ઇન કરો.',
  },
  not_allowed: {
    status: 403,
    en: 'Not allowed',
    hi: 'अनुमति नहीं है',
    gu: 'પરવાનગી નથી',
  },
  not_found: {
    status: 404,
    en: 'This record was not found.',
    hi: 'यह रिकॉर्ड नहीं मिला।',
    gu: 'આ રેકોર્ડ મળ્યો નથી.',
  },
  request_too_large: {
    status: 413,
    en: 'This is too large to send.',
    hi: 'यह भेजने के लिए बहुत बड़ा है।',
    gu: 'આ મોકલવા માટે બહુ મોટું છે.',
  },
  file_too_large: {
    status: 413,
    en: 'The file is larger than {{limit}} MB.',
    hi: 'फ़ाइल {{limit}} MB से बड़ी है।',
    gu: 'ફાઇલ {{limit}} MB કરતાં મોટી છે.',
  },
  too_much_data: {
    status: 413,
    en: 'This is too much data for one file. Split it into smaller parts.',
    hi: 'एक फ़ाइल के लिए यह डेटा बहुत ज़्यादा है। इसे छोटे हिस्सों में बाँटें।',
    gu: 'એક ફાઇલ માટે આ ડેટા બહુ વધારે છે. તેને નાના ભાગોમાં વહેંચો.',
  },
  key_reused: {
    en: 'This form was already sent with other details.',
    hi: 'यह फ़ॉर्म दूसरी जानकारी के साथ पहले भेजा जा चुका है।',
    gu: 'આ ફોર્મ બીજી વિગતો સાથે પહેલાં મોકલાઈ ગયું છે.',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Wait a little and try again.',
    hi: 'बहुत ज़्यादा कोशिशें हुईं। थोड़ा रुककर फिर कोशिश करें।',
    gu: 'ઘણા પ્રયાસો થયા. થોડી વાર પછી ફરી પ્રયાસ કરો.',
  },
  server_fault: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    hi: 'हमारी ओर से कुछ गड़बड़ हुई। कृपया फिर कोशिश करें।',
    gu: 'અમારા તરફથી કંઈક ખામી થઈ. કૃપા કરીને ફરી પ્રયાસ કરો.',
  },
  service_unavailable: {
    status: 503,
    en: 'The service is down for a moment. Please try again shortly.',
    hi: 'सेवा कुछ देर के लिए बंद है। कृपया थोड़ी देर में फिर कोशिश करें।',
    gu: 'સેવા થોડી વાર માટે બંધ છે. કૃપા કરીને થોડી વારમાં ફરી પ્રયાસ કરો.',
  },

  // The app raises these itself; the server never sends them.
  connection_needed: {
    en: 'Connection needed. Check your signal and try again.',
    hi: 'कनेक्शन ज़रूरी है। सिग्नल देखकर फिर कोशिश करें।',
    gu: 'કનેક્શન જરૂરી છે. સિગ્નલ તપાસીને ફરી પ્રયાસ કરો.',
  },
  timed_out: {
    en: 'The server took too long to answer.',
    hi: 'सर्वर ने समय पर जवाब नहीं दिया।',
    gu: 'સર્વરે સમયસર જવાબ આપ્યો નથી.',
  },
  unexpected_reply: {
    en: 'The network gave an unexpected answer. If this Wi-Fi needs a sign-in, do that first.',
    hi: 'नेटवर्क से सही जवाब नहीं मिला। अगर इस वाई-फ़ाई में साइन इन करना हो तो पहले वह करें।',
    gu: 'નેટવર્કથી સાચો જવાબ મળ્યો નથી. આ વાઇ-ફાઇમાં સાઇન ઇન કરવાનું હોય તો પહેલાં તે કરો.',
  },
  not_modified: {
    en: 'Your copy is up to date.',
    hi: 'आपकी कॉपी अपडेट है।',
    gu: 'તમારી નકલ અપડેટ છે.',
  },
  app_fault: {
    en: 'Something went wrong. Please try again.',
    hi: 'कुछ गड़बड़ हुई। कृपया फिर कोशिश करें।',
    gu: 'કંઈક ખામી થઈ. કૃપા કરીને ફરી પ્રયાસ કરો.',
  },
} as const satisfies ErrorList;
