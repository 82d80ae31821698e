import type {Translated} from '@pumpsetu/domain';

export const CERTIFICATE_MESSAGES = {
  warranty: {
    en: 'Warranty Certificate',
    hi: 'वारंटी सर्टिफ़िकेट',
    gu: 'વોરંટી સર્ટિફિકેટ',
  },
  amc: {en: 'AMC Certificate', hi: 'AMC सर्टिफ़िकेट', gu: 'AMC સર્ટિફિકેટ'},
  active: {
    en: 'Period of cover, both days included',
    hi: 'कवर की अवधि, दोनों दिन शामिल',
    gu: 'કવરની મુદત, બંને દિવસ સહિત',
  },
  expired: {
    en: 'EXPIRED: this cover has ended',
    hi: 'यह कवर खत्म हो चुका है',
    gu: 'આ કવર પૂરું થઈ ગયું છે',
  },
  serial: {en: 'Serial number', hi: 'सीरियल नंबर', gu: 'સીરિયલ નંબર'},
  model: {en: 'Model', hi: 'मॉडल', gu: 'મોડેલ'},
  rating: {en: 'HP / Stage / Phase', hi: 'HP / स्टेज / फ़ेज़', gu: 'HP / સ્ટેજ / ફેઝ'},
  customer: {en: 'Customer', hi: 'ग्राहक', gu: 'ગ્રાહક'},
  mobile: {en: 'Mobile', hi: 'मोबाइल', gu: 'મોબાઇલ'},
  location: {
    en: 'Install location',
    hi: 'पंप लगाने की जगह',
    gu: 'પંપ બેસાડ્યાની જગ્યા',
  },
  soldBy: {en: 'Sold by', hi: 'बेचने वाला', gu: 'વેચનાર'},
  replacementFor: {en: 'Replaces pump', hi: 'इस पंप के बदले', gu: 'આ પંપના બદલે'},
  plan: {en: 'Plan', hi: 'प्लान', gu: 'પ્લાન'},
  price: {en: 'Price', hi: 'कीमत', gu: 'કિંમત'},
  serviceTitle: {en: 'Need service?', hi: 'सर्विस चाहिए?', gu: 'સર્વિસ જોઈએ છે?'},
  serviceHint: {
    en: 'Scan this code in the PumpSetu app to see the pump’s current cover or raise a complaint. Keep this certificate with your bill.',
    hi: 'पंप का मौजूदा कवर देखने या शिकायत दर्ज करने के लिए पंपसेतु ऐप में यह कोड स्कैन करें। यह सर्टिफ़िकेट अपने बिल के साथ रखें।',
    gu: 'પંપનું હાલનું કવર જોવા કે ફરિયાદ નોંધાવવા પંપસેતુ ઍપમાં આ કોડ સ્કેન કરો. આ સર્ટિફિકેટ તમારા બિલ સાથે રાખો.',
  },
  phone: {en: 'Phone', hi: 'फ़ोन', gu: 'ફોન'},
  printedOn: {en: 'Printed on', hi: 'छपाई की तारीख', gu: 'છાપ્યાની તારીખ'},
} as const satisfies Record<string, Translated>;

export type CertificateMessageKey = keyof typeof CERTIFICATE_MESSAGES;
