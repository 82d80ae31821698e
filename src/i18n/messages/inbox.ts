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
  complaint_raised: {
    en: 'Complaint {{label}} was raised',
    hi: 'शिकायत {{label}} दर्ज हुई',
    gu: 'ફરિયાદ {{label}} નોંધાઈ',
  },
  complaint_assigned: {
    en: 'Complaint {{label}} was assigned',
    hi: 'शिकायत {{label}} स्टेशन को सौंपी गई',
    gu: 'ફરિયાદ {{label}} સ્ટેશનને સોંપાઈ',
  },
  complaint_accepted: {
    en: 'The station accepted {{label}}',
    hi: 'स्टेशन ने {{label}} का काम ले लिया',
    gu: 'સ્ટેશને {{label}} નું કામ સ્વીકાર્યું',
  },
  complaint_moved_away: {
    en: '{{label}} went to another station',
    hi: '{{label}} दूसरे स्टेशन को दी गई',
    gu: '{{label}} બીજા સ્ટેશનને સોંપાઈ',
  },
  complaint_cancelled: {
    en: 'Complaint {{label}} was cancelled',
    hi: 'शिकायत {{label}} रद्द हुई',
    gu: 'ફરિયાદ {{label}} રદ થઈ',
  },
  complaint_closed: {
    en: 'The repair for {{label}} is finished',
    hi: '{{label}} की मरम्मत पूरी हुई',
    gu: '{{label}} નું રિપેરિંગ પૂરું થયું',
  },
  estimate_approved: {
    en: 'The estimate for {{label}} was approved',
    hi: '{{label}} का एस्टीमेट मंज़ूर हुआ',
    gu: '{{label}} નો એસ્ટિમેટ મંજૂર થયો',
  },
  estimate_rejected: {
    en: 'The estimate for {{label}} was rejected',
    hi: '{{label}} का एस्टीमेट नामंज़ूर हुआ',
    gu: '{{label}} નો એસ્ટિમેટ નામંજૂર થયો',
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
    en: 'Spare order {{label}} was approved',
    hi: 'स्पेयर ऑर्डर {{label}} मंज़ूर हुआ',
    gu: 'સ્પેર ઑર્ડર {{label}} મંજૂર થયો',
  },
  spares_rejected: {
    en: 'Spare order {{label}} was rejected',
    hi: 'स्पेयर ऑर्डर {{label}} नामंज़ूर हुआ',
    gu: 'સ્પેર ઑર્ડર {{label}} નામંજૂર થયો',
  },
  spares_dispatched: {
    en: 'Spare order {{label}} is on its way',
    hi: 'स्पेयर ऑर्डर {{label}} रवाना हो गया',
    gu: 'સ્પેર ઑર્ડર {{label}} રવાના થયો',
  },
} as const satisfies Messages;
