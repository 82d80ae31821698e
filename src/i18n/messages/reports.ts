import type {Messages} from '../messageTypes';

export const reports = {
  export: {en: 'Export', hi: 'एक्सपोर्ट', gu: 'એક્સપોર્ટ'},
  periodFilter: {en: 'Period', hi: 'अवधि', gu: 'સમયગાળો'},
  'period.this_month': {en: 'This month', hi: 'यह महीना', gu: 'આ મહિનો'},
  'period.last_month': {en: 'Last month', hi: 'पिछला महीना', gu: 'ગયો મહિનો'},
  'period.three_months': {en: '3 months', hi: '3 महीने', gu: '3 મહિના'},
  'period.twelve_months': {en: '12 months', hi: '12 महीने', gu: '12 મહિના'},
  'period.financial_year': {
    en: 'Financial year',
    hi: 'वित्त वर्ष',
    gu: 'નાણાકીય વર્ષ',
  },
  'period.all_time': {en: 'All time', hi: 'शुरू से अब तक', gu: 'શરૂઆતથી આજ સુધી'},
  chooseDates: {en: 'Choose dates', hi: 'तारीखें चुनें', gu: 'તારીખો પસંદ કરો'},
  firstDay: {en: 'First day', hi: 'पहला दिन', gu: 'પહેલો દિવસ'},
  lastDay: {en: 'Last day', hi: 'आखिरी दिन', gu: 'છેલ્લો દિવસ'},
  show: {en: 'Show report', hi: 'रिपोर्ट दिखाएँ', gu: 'રિપોર્ટ બતાવો'},
  chartFigure: {
    en: 'Show in the chart',
    hi: 'चार्ट में दिखाएँ',
    gu: 'ચાર્ટમાં બતાવો',
  },
  'order.descending': {en: 'Highest first', hi: 'ज़्यादा पहले', gu: 'વધુ પહેલાં'},
  'order.ascending': {en: 'Lowest first', hi: 'कम पहले', gu: 'ઓછા પહેલાં'},
  allPumps: {en: 'All pumps', hi: 'सभी पंप', gu: 'બધા પંપ'},
  chartCoverage: {
    en: 'The chart shows {{shown}} of {{total}}. All are listed below.',
    hi: 'चार्ट में {{total}} में से {{shown}} हैं। पूरी सूची नीचे है।',
    gu: 'ચાર્ટમાં {{total}}માંથી {{shown}} છે. આખી યાદી નીચે છે.',
  },
  search: {
    en: 'Search this report',
    hi: 'इस रिपोर्ट में खोजें',
    gu: 'આ રિપોર્ટમાં શોધો',
  },
  none: {
    en: 'Nothing to report',
    hi: 'रिपोर्ट में कुछ नहीं है',
    gu: 'રિપોર્ટમાં કંઈ નથી',
  },
  noBatches: {
    en: 'No batch has 5 or more complaints',
    hi: 'किसी बैच की 5 या ज़्यादा शिकायतें नहीं हैं',
    gu: 'કોઈ બેચની 5 કે વધુ ફરિયાદો નથી',
  },
  noneHint: {
    en: 'Try a longer period or another branch.',
    hi: 'लंबी अवधि या दूसरी शाखा चुनकर देखें।',
    gu: 'લાંબો સમયગાળો કે બીજી શાખા પસંદ કરી જુઓ.',
  },
  'description.open-complaints': {
    en: 'Complaints raised in the period that are not closed yet, by status and age.',
    hi: 'इस अवधि की जो शिकायतें अभी पूरी नहीं हुईं, स्थिति और बीते दिनों के हिसाब से।',
    gu: 'આ સમયગાળાની જે ફરિયાદો હજી પૂરી થઈ નથી, સ્થિતિ અને વીતેલા દિવસ મુજબ.',
  },
  'description.stations': {
    en: 'How each station handled the complaints raised in the period. Days and ratings are averages.',
    hi: 'इस अवधि की शिकायतों पर हर स्टेशन का काम। दिन और रेटिंग औसत हैं।',
    gu: 'આ સમયગાળાની ફરિયાદો પર દરેક સ્ટેશનનું કામ. દિવસ અને રેટિંગ સરેરાશ છે.',
  },
  rateDefinition: {
    en: 'Complaints raised in the period, per 100 pumps sold up to its last day.',
    hi: 'अवधि के आखिरी दिन तक बिके हर 100 पंप पर इस अवधि की शिकायतें।',
    gu: 'સમયગાળાના છેલ્લા દિવસ સુધી વેચાયેલા દર 100 પંપ પર આ સમયગાળાની ફરિયાદો.',
  },
  'description.batches': {
    en: '$t(reports.rateDefinition) A batch is one model made in one month, and is listed from 5 complaints.',
    hi: '$t(reports.rateDefinition) बैच यानी एक महीने में बना एक मॉडल। 5 शिकायतें होने पर वह यहाँ दिखता है।',
    gu: '$t(reports.rateDefinition) બેચ એટલે એક મહિનામાં બનેલું એક મોડેલ. 5 ફરિયાદો થાય ત્યારે તે અહીં દેખાય છે.',
  },
  'description.models': {
    en: '$t(reports.rateDefinition) Models with fewer than 10 sold come last.',
    hi: '$t(reports.rateDefinition) 10 से कम बिके मॉडल आखिर में हैं।',
    gu: '$t(reports.rateDefinition) 10થી ઓછાં વેચાયેલાં મોડેલ છેલ્લે છે.',
  },
  'description.manufacture-months': {
    en: '$t(reports.rateDefinition) Each month is when the pumps were made.',
    hi: '$t(reports.rateDefinition) महीना वह है जब पंप बने थे।',
    gu: '$t(reports.rateDefinition) મહિનો એ છે જ્યારે પંપ બન્યા હતા.',
  },
  'description.warranty-cost': {
    en: 'Approved invoices that head office pays, before GST, plus their free parts at list price.',
    hi: 'हेड ऑफ़िस के ज़िम्मे के मंज़ूर बिल, GST से पहले, और उनके मुफ़्त पार्ट लिस्ट भाव से।',
    gu: 'હેડ ઑફિસે ચૂકવવાનાં મંજૂર બિલ, GST પહેલાં, અને તેમના મફત પાર્ટ લિસ્ટ ભાવે.',
  },
  'description.parts': {
    en: 'Catalog parts on the approved estimates of complaints raised in the period.',
    hi: 'इस अवधि की शिकायतों के मंज़ूर एस्टीमेट में लगे कैटलॉग के पार्ट।',
    gu: 'આ સમયગાળાની ફરિયાદોના મંજૂર એસ્ટિમેટમાં વપરાયેલા કેટલોગના પાર્ટ.',
  },
  'description.dealers': {
    en: 'Pumps that each dealer or mechanic sold in the period, and how many have a warranty registered.',
    hi: 'इस अवधि में हर डीलर या मैकेनिक के बेचे पंप, और उनमें से कितनों की वारंटी दर्ज है।',
    gu: 'આ સમયગાળામાં દરેક ડીલર કે મિકેનિકે વેચેલા પંપ, અને તેમાંથી કેટલાની વોરંટી નોંધાઈ છે.',
  },
  'description.amc': {
    en: 'Contracts sold each month, without cancelled ones, and the payouts that arose in that month.',
    hi: 'हर महीने बिके कॉन्ट्रैक्ट, रद्द वाले छोड़कर, और उस महीने बना कमीशन।',
    gu: 'દર મહિને વેચાયેલા કોન્ટ્રાક્ટ, રદ થયેલા સિવાય, અને તે મહિને બનેલું કમિશન.',
  },
  'description.points': {
    en: 'Each partner’s balance at the end of the period, and the points earned and redeemed in it.',
    hi: 'अवधि के अंत में हर पार्टनर के बचे पॉइंट, और इस अवधि में कमाए और भुनाए पॉइंट।',
    gu: 'સમયગાળાના અંતે દરેક પાર્ટનરના બાકી પોઇન્ટ, અને તેમાં કમાયેલા અને વટાવેલા પોઇન્ટ.',
  },
} as const satisfies Messages;
