import type {Messages} from '../messageTypes';

export const stock = {
  title: {en: 'My Stock', hi: 'मेरा स्टॉक', gu: 'મારો સ્ટોક'},
  dealerTitle: {en: 'Dealer’s stock', hi: 'डीलर का स्टॉक', gu: 'ડીલરનો સ્ટોક'},
  inStock: {en: 'In stock', hi: 'स्टॉक में', gu: 'સ્ટોકમાં'},
  receiveAll: {en: 'Receive all', hi: 'सभी लें', gu: 'બધા લો'},
  receiveCount_one: {
    en: 'Receive {{count}} pump',
    hi: '{{count}} पंप लें',
    gu: '{{count}} પંપ લો',
  },
  receiveCount_other: {
    en: 'Receive {{count}} pumps',
    hi: '{{count}} पंप लें',
    gu: '{{count}} પંપ લો',
  },
  receiveAllTitle_one: {
    en: 'Receive {{count}} pump?',
    hi: '{{count}} पंप स्टॉक में लें?',
    gu: '{{count}} પંપ સ્ટોકમાં લેવો છે?',
  },
  receiveAllTitle_other: {
    en: 'Receive all {{count}} pumps?',
    hi: 'सभी {{count}} पंप स्टॉक में लें?',
    gu: 'બધા {{count}} પંપ સ્ટોકમાં લેવા છે?',
  },
  receiveAllMessage: {
    en: 'Confirm only if the whole delivery has reached you.',
    hi: 'पूरा माल आप तक पहुँच गया हो, तभी पक्का करें।',
    gu: 'બધો માલ તમને મળી ગયો હોય તો જ ખાતરી કરો.',
  },
  receive: {en: 'Receive', hi: 'स्टॉक में लें', gu: 'સ્ટોકમાં લો'},
  received_one: {
    en: '{{count}} pump received',
    hi: '{{count}} पंप स्टॉक में आया',
    gu: '{{count}} પંપ સ્ટોકમાં આવ્યો',
  },
  received_other: {
    en: '{{count}} pumps received',
    hi: '{{count}} पंप स्टॉक में आए',
    gu: '{{count}} પંપ સ્ટોકમાં આવ્યા',
  },
  scanTitle: {en: 'Scan to receive', hi: 'स्कैन करके लें', gu: 'સ્કેન કરીને લો'},
  scanReceived: {en: 'Received', hi: 'मिल गया', gu: 'મળી ગયો'},
  scanDuplicate: {
    en: 'Already received',
    hi: 'पहले ही मिल चुका',
    gu: 'પહેલેથી મળેલ છે',
  },
  remaining: {
    en: '{{total}} left to receive',
    hi: '{{total}} लेना बाकी',
    gu: '{{total}} લેવાના બાકી',
  },
  contactBranch: {
    en: 'Contact your branch',
    hi: 'शाखा से संपर्क करें',
    gu: 'શાખાનો સંપર્ક કરો',
  },
  'none.dispatched': {
    en: 'Nothing to receive',
    hi: 'लेने को कुछ बाकी नहीं',
    gu: 'લેવાનું કંઈ બાકી નથી',
  },
  'noneHint.dispatched': {
    en: 'Pumps that the company sends appear here.',
    hi: 'कंपनी जो पंप भेजेगी, वे यहाँ दिखेंगे।',
    gu: 'કંપની જે પંપ મોકલશે તે અહીં દેખાશે.',
  },
  'none.with_dealer': {
    en: 'No pumps in stock',
    hi: 'स्टॉक में कोई पंप नहीं है',
    gu: 'સ્ટોકમાં કોઈ પંપ નથી',
  },
  'noneHint.with_dealer': {
    en: 'Pumps appear here once they are received. Contact your branch to order more.',
    hi: 'मिलने के बाद पंप यहाँ दिखते हैं। और मँगाने के लिए अपनी शाखा से बात करें।',
    gu: 'મળ્યા પછી પંપ અહીં દેખાય છે. વધુ મંગાવવા તમારી શાખાનો સંપર્ક કરો.',
  },
} as const satisfies Messages;
