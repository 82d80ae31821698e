import {newsEndpoints, type NewsInput} from '@pumpsetu/domain';
import type {DemoContext} from './demoContext';

const POSTS: NewsInput[] = [
  {
    type: 'announcement',
    title: {
      en: 'Have your pump checked before the irrigation season',
      hi: 'सिंचाई के मौसम से पहले पंप की जाँच कराएँ',
      gu: 'પિયતની મોસમ પહેલાં પંપની તપાસ કરાવો',
    },
    body: {
      en: 'A check of the cable, starter and current takes half an hour and prevents most breakdowns. Call your dealer to book one.',
      hi: 'केबल, स्टार्टर और करंट की जाँच में आधा घंटा लगता है और ज़्यादातर खराबियाँ टल जाती हैं। समय लेने के लिए अपने डीलर को फ़ोन करें।',
      gu: 'કેબલ, સ્ટાર્ટર અને કરંટની તપાસમાં અડધો કલાક લાગે છે અને મોટા ભાગની ખરાબી ટળે છે. સમય લેવા તમારા ડીલરને ફોન કરો.',
    },
  },
  {
    type: 'bulletin',
    title: {
      en: 'New cable joint kit for 3-phase motors',
      hi: '3-फ़ेज़ मोटर के लिए नई केबल जॉइंट किट',
    },
    body: {
      en: 'Use the resin joint kit on every set that hangs below 150 m. Taped joints let water in at that depth.',
      hi: '150 मीटर से नीचे लगे हर सेट में रेज़िन जॉइंट किट लगाएँ। इतनी गहराई पर टेप वाले जोड़ में पानी चला जाता है।',
    },
  },
  {
    type: 'scheme',
    pinned: true,
    roles: ['dealer', 'mechanic', 'ho'],
    title: {
      en: 'Openwell bonus: 25 extra points on every set',
      hi: 'ओपनवेल बोनस: हर सेट पर 25 अतिरिक्त पॉइंट',
      gu: 'ઓપનવેલ બોનસ: દરેક સેટ પર 25 વધારાના પોઇન્ટ',
    },
    body: {
      en: 'Every openwell sale that you record in the app counts. Rewards shows the last date and what you have earned.',
      hi: 'ऐप में दर्ज हर ओपनवेल बिक्री गिनी जाएगी। आखिरी तारीख और आपकी कमाई इनाम में दिखती है।',
      gu: 'ઍપમાં નોંધેલું દરેક ઓપનવેલ વેચાણ ગણાશે. છેલ્લી તારીખ અને તમારી કમાણી ઇનામમાં દેખાય છે.',
    },
  },
  {
    type: 'bulletin',
    roles: ['ss', 'mechanic', 'ho'],
    title: {
      en: 'Photograph worn impellers on the job card',
      hi: 'जॉब कार्ड में घिसे इम्पेलर की फ़ोटो लगाएँ',
      gu: 'જૉબ કાર્ડમાં ઘસાયેલા ઇમ્પેલરનો ફોટો મૂકો',
    },
    body: {
      en: 'The factory is studying sand wear in one batch. A clear photo also gets your estimate approved sooner.',
      hi: 'फ़ैक्टरी एक बैच में रेत से घिसाव की जाँच कर रही है। साफ़ फ़ोटो से आपका एस्टिमेट भी जल्दी मंज़ूर होता है।',
      gu: 'ફૅક્ટરી એક બૅચમાં રેતીથી થતા ઘસારાની તપાસ કરે છે. ચોખ્ખા ફોટાથી તમારો એસ્ટિમેટ પણ વહેલો મંજૂર થાય છે.',
    },
  },
  {
    type: 'announcement',
    title: {
      en: 'Solar pump sets carry a five-year warranty',
      hi: 'सोलर पंप सेट पर पाँच साल की वारंटी',
      gu: 'સોલર પંપ સેટ પર પાંચ વર્ષની વોરંટી',
    },
    body: {
      en: 'Register the warranty before the pump goes down the borewell, while its QR code is still in reach.',
      hi: 'पंप को बोरवेल में उतारने से पहले वारंटी दर्ज करें, जब तक उसका QR कोड सामने है।',
      gu: 'પંપ બોરવેલમાં ઉતારતાં પહેલાં, તેનો QR કોડ સામે હોય ત્યારે જ વોરંટી નોંધાવો.',
    },
  },
];

export function scheduleNews({ho, scheduleTask}: DemoContext): void {
  POSTS.forEach((body, index) =>
    scheduleTask(2 + index * 9, () => ho.callApi(newsEndpoints.create, {body})),
  );
}
