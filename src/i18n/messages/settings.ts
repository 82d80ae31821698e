import type {Messages} from '../messageTypes';

export const settings = {
  companyName: {en: 'Company name', hi: 'कंपनी का नाम', gu: 'કંપનીનું નામ'},
  phoneHint: {
    en: 'Every user sees it under Help.',
    hi: 'यह हर यूज़र को मदद में दिखता है।',
    gu: 'આ દરેક યુઝરને મદદમાં દેખાય છે.',
  },
  tax: {en: 'Tax', hi: 'टैक्स', gu: 'ટેક્સ'},
  gstRate: {en: 'GST rate (%)', hi: 'GST दर (%)', gu: 'GST દર (%)'},
  taxHint: {
    en: 'Have your accountant confirm the rate and both codes.',
    hi: 'दर और दोनों कोड अपने अकाउंटेंट से पक्के करा लें।',
    gu: 'દર અને બંને કોડની તમારા એકાઉન્ટન્ટ પાસે ખાતરી કરાવો.',
  },
  defaultHsn: {
    en: 'HSN code for parts',
    hi: 'पार्ट्स का HSN कोड',
    gu: 'પાર્ટ્સનો HSN કોડ',
  },
  defaultSac: {
    en: 'SAC code for labour',
    hi: 'मज़दूरी का SAC कोड',
    gu: 'મજૂરીનો SAC કોડ',
  },
  dueTimes: {en: 'Due times', hi: 'समय-सीमा', gu: 'સમયમર્યાદા'},
  inspectionDueDays: {
    en: 'Days from assignment to inspection',
    hi: 'काम सौंपने से जाँच तक के दिन',
    gu: 'કામ સોંપ્યાથી તપાસ સુધીના દિવસ',
  },
  closingDueDays: {
    en: 'Days from complaint to closing',
    hi: 'शिकायत से काम पूरा होने तक के दिन',
    gu: 'ફરિયાદથી કામ પૂરું થવા સુધીના દિવસ',
  },
  saved: {en: 'Settings saved', hi: 'सेटिंग सेव हो गई', gu: 'સેટિંગ સાચવી લીધાં'},
  companyNameHint: {
    en: 'As registered for GST. Invoices and certificates print it.',
    hi: 'GST में दर्ज नाम। यह बिल और सर्टिफ़िकेट पर छपता है।',
    gu: 'GST માં નોંધાયેલું નામ. તે બિલ અને સર્ટિફિકેટ પર છપાય છે.',
  },
} as const satisfies Messages;
