import type {Messages} from '../messageTypes';

export const inbox = {
  withUnread: {
    en: 'Inbox, {{unread}} unread',
    hi: 'सूचनाएँ, {{unread}} नई',
    gu: 'સૂચનાઓ, {{unread}} નવી',
  },
  new: {en: 'New', hi: 'नई', gu: 'નવી'},
  markAllRead: {en: 'Mark all read', hi: 'सब पढ़ लीं', gu: 'બધી વાંચી લીધી'},
  none: {en: 'Nothing new', hi: 'कोई सूचना नहीं', gu: 'કોઈ સૂચના નથી'},
  noneHint: {
    en: 'When something changes on one of your records, you hear of it here.',
    hi: 'आपके किसी रिकॉर्ड में बदलाव होने पर यहाँ सूचना मिलेगी।',
    gu: 'તમારા કોઈ રેકોર્ડમાં ફેરફાર થશે ત્યારે અહીં જાણ થશે.',
  },

  stock_dispatched: {
    en: 'Pumps sent to you: {{label}}',
    hi: 'आपको भेजे गए पंप: {{label}}',
    gu: 'તમને મોકલેલા પંપ: {{label}}',
  },
  stock_sold_elsewhere: {
    en: 'Someone else recorded the sale of {{label}} from your stock',
    hi: 'आपके स्टॉक के {{label}} की बिक्री किसी और ने दर्ज की',
    gu: 'તમારા સ્ટોકના {{label}} નું વેચાણ બીજા કોઈએ નોંધ્યું',
  },
  stock_registered_elsewhere: {
    en: 'The warranty of {{label}} from your stock was registered',
    hi: 'आपके स्टॉक के {{label}} की वारंटी दर्ज हुई',
    gu: 'તમારા સ્ટોકના {{label}} ની વોરંટી નોંધાઈ',
  },
  pump_corrected: {
    en: 'Head office corrected the record of {{label}}',
    hi: 'हेड ऑफ़िस ने {{label}} का रिकॉर्ड सुधारा',
    gu: 'હેડ ઑફિસે {{label}} નો રેકોર્ડ સુધાર્યો',
  },
  // A record number comes first, since a browser would wrap it at its hyphen.
  complaint_raised: {
    en: '{{label}} · Complaint raised',
    hi: '{{label}} · शिकायत दर्ज हुई',
    gu: '{{label}} · ફરિયાદ નોંધાઈ',
  },
  complaint_assigned: {
    en: '{{label}} · Complaint assigned',
    hi: '{{label}} · शिकायत स्टेशन को सौंपी गई',
    gu: '{{label}} · ફરિયાદ સ્ટેશનને સોંપાઈ',
  },
  complaint_accepted: {
    en: '{{label}} · Accepted by the station',
    hi: '{{label}} · स्टेशन ने स्वीकार की',
    gu: '{{label}} · સ્ટેશને સ્વીકારી',
  },
  complaint_moved_away: {
    en: '{{label}} · Moved to another station',
    hi: '{{label}} · दूसरे स्टेशन को सौंपी गई',
    gu: '{{label}} · બીજા સ્ટેશનને સોંપાઈ',
  },
  complaint_cancelled: {
    en: '{{label}} · Complaint cancelled',
    hi: '{{label}} · शिकायत रद्द हुई',
    gu: '{{label}} · ફરિયાદ રદ થઈ',
  },
  complaint_closed: {
    en: '{{label}} · Repair finished',
    hi: '{{label}} · मरम्मत पूरी हुई',
    gu: '{{label}} · રિપેરિંગ પૂરું થયું',
  },
  estimate_approved: {
    en: '{{label}} · Estimate approved',
    hi: '{{label}} · एस्टीमेट मंज़ूर हुआ',
    gu: '{{label}} · એસ્ટિમેટ મંજૂર થયો',
  },
  estimate_rejected: {
    en: '{{label}} · Estimate rejected',
    hi: '{{label}} · एस्टीमेट नामंज़ूर हुआ',
    gu: '{{label}} · એસ્ટિમેટ નામંજૂર થયો',
  },
  invoice_approved: {
    en: 'Invoice approved: {{label}}',
    hi: 'बिल मंज़ूर हुआ: {{label}}',
    gu: 'બિલ મંજૂર થયું: {{label}}',
  },
  invoice_rejected: {
    en: 'Invoice rejected: {{label}}',
    hi: 'बिल नामंज़ूर हुआ: {{label}}',
    gu: 'બિલ નામંજૂર થયું: {{label}}',
  },
  invoice_paid: {
    en: 'Head office paid for repairs: {{label}}',
    hi: 'हेड ऑफ़िस ने मरम्मत का भुगतान किया: {{label}}',
    gu: 'હેડ ઑફિસે રિપેરિંગની ચુકવણી કરી: {{label}}',
  },
  points_adjusted: {
    en: 'Your points were adjusted by {{label}}',
    hi: 'आपके पॉइंट में {{label}} का सुधार हुआ',
    gu: 'તમારા પોઇન્ટમાં {{label}} નો સુધારો થયો',
  },
  redemption_settled: {
    en: 'Your redemption was settled (points: {{label}})',
    hi: 'आपके पॉइंट भुना दिए गए ({{label}})',
    gu: 'તમારા પોઇન્ટ વટાવી આપ્યા ({{label}})',
  },
  redemption_declined: {
    en: 'Your redemption was declined (points: {{label}})',
    hi: 'पॉइंट भुनाने का अनुरोध नामंज़ूर हुआ ({{label}})',
    gu: 'પોઇન્ટ વટાવવાની વિનંતી નામંજૂર થઈ ({{label}})',
  },
  payout_paid: {
    en: 'Your payout of {{label}} was paid',
    hi: 'आपका {{label}} का कमीशन चुका दिया गया',
    gu: 'તમારું {{label}} નું કમિશન ચૂકવાયું',
  },
  amc_cancelled: {
    en: 'The AMC for {{label}} was cancelled',
    hi: '{{label}} का AMC रद्द हुआ',
    gu: '{{label}} નો AMC રદ થયો',
  },
  spares_approved: {
    en: '{{label}} · Spare order approved',
    hi: '{{label}} · स्पेयर ऑर्डर मंज़ूर हुआ',
    gu: '{{label}} · સ્પેર ઑર્ડર મંજૂર થયો',
  },
  spares_rejected: {
    en: '{{label}} · Spare order rejected',
    hi: '{{label}} · स्पेयर ऑर्डर नामंज़ूर हुआ',
    gu: '{{label}} · સ્પેર ઑર્ડર નામંજૂર થયો',
  },
  spares_dispatched: {
    en: '{{label}} · Spare order dispatched',
    hi: '{{label}} · स्पेयर ऑर्डर रवाना हो गया',
    gu: '{{label}} · સ્પેર ઑર્ડર રવાના થયો',
  },
} as const satisfies Messages;
