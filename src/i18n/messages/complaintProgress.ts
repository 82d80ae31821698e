import type {Messages} from '../messageTypes';

/** The part of the `complaints` group that describes a repair's progress, charges and timeline. */
export const complaintProgress = {
  'progress.open': {
    en: 'We have your complaint and are finding a service station',
    hi: 'आपकी शिकायत मिल गई है, सर्विस स्टेशन तय किया जा रहा है',
    gu: 'તમારી ફરિયાદ મળી ગઈ છે, સર્વિસ સ્ટેશન નક્કી થઈ રહ્યું છે',
  },
  'progress.assigned': {
    en: 'A service station has been asked to visit',
    hi: 'सर्विस स्टेशन को आने के लिए कहा गया है',
    gu: 'સર્વિસ સ્ટેશનને આવવા જણાવ્યું છે',
  },
  'progress.accepted': {
    en: 'The station will inspect your pump',
    hi: 'स्टेशन आपके पंप की जाँच करेगा',
    gu: 'સ્ટેશન તમારા પંપની તપાસ કરશે',
  },
  'progress.inspected': {
    en: 'The station is preparing the estimate',
    hi: 'स्टेशन एस्टीमेट बना रहा है',
    gu: 'સ્ટેશન એસ્ટિમેટ બનાવી રહ્યું છે',
  },
  'progress.estimate_pending': {
    en: 'Head office is checking the estimate',
    hi: 'हेड ऑफ़िस एस्टीमेट जाँच रहा है',
    gu: 'હેડ ઑફિસ એસ્ટિમેટ તપાસી રહી છે',
  },
  'progress.in_repair': {
    en: 'Your pump is being repaired',
    hi: 'आपके पंप की मरम्मत हो रही है',
    gu: 'તમારા પંપનું રિપેરિંગ ચાલુ છે',
  },
  'progress.invoice_pending': {
    en: 'The work is done and the bill is being checked',
    hi: 'काम हो गया है, बिल जाँचा जा रहा है',
    gu: 'કામ થઈ ગયું છે, બિલ તપાસાઈ રહ્યું છે',
  },
  'progress.closed': {
    en: 'The work on your pump is finished',
    hi: 'आपके पंप का काम पूरा हो गया है',
    gu: 'તમારા પંપનું કામ પૂરું થયું છે',
  },
  'progress.cancelled': {
    en: 'This complaint was cancelled',
    hi: 'यह शिकायत रद्द कर दी गई',
    gu: 'આ ફરિયાદ રદ કરવામાં આવી છે',
  },
  'cover.warranty': {
    en: 'Covered by warranty.',
    hi: 'वारंटी में है।',
    gu: 'વોરંટીમાં છે.',
  },
  'cover.amc': {en: 'Covered by AMC.', hi: 'AMC में है।', gu: 'AMC માં છે.'},
  'cover.none': {
    en: 'Not under warranty or AMC.',
    hi: 'वारंटी या AMC में नहीं है।',
    gu: 'વોરંટી કે AMC માં નથી.',
  },
  'charge.unknown': {
    en: 'The cost will show here once the estimate is approved.',
    hi: 'एस्टीमेट मंज़ूर होने पर खर्च यहाँ दिखेगा।',
    gu: 'એસ્ટિમેટ મંજૂર થયા પછી ખર્ચ અહીં દેખાશે.',
  },
  'youPay.nothing': {
    en: 'You pay nothing.',
    hi: 'आपको कुछ नहीं देना है।',
    gu: 'તમારે કંઈ ચૂકવવાનું નથી.',
  },
  'youPay.estimate': {
    en: 'You pay at most {{amount}}, plus any GST.',
    hi: 'आपको ज़्यादा से ज़्यादा {{amount}} और लागू GST देना है।',
    gu: 'તમારે વધુમાં વધુ {{amount}} અને લાગુ GST ચૂકવવાના છે.',
  },
  'youPay.invoice': {
    en: 'You pay {{amount}} in all.',
    hi: 'आपको कुल {{amount}} देना है।',
    gu: 'તમારે કુલ {{amount}} ચૂકવવાના છે.',
  },
  'customerPays.nothing': {
    en: 'The customer pays nothing.',
    hi: 'ग्राहक को कुछ नहीं देना है।',
    gu: 'ગ્રાહકે કંઈ ચૂકવવાનું નથી.',
  },
  'customerPays.estimate': {
    en: 'The customer pays at most {{amount}}, plus any GST.',
    hi: 'ग्राहक को ज़्यादा से ज़्यादा {{amount}} और लागू GST देना है।',
    gu: 'ગ્રાહકે વધુમાં વધુ {{amount}} અને લાગુ GST ચૂકવવાના છે.',
  },
  'customerPays.invoice': {
    en: 'The customer pays {{amount}} in all.',
    hi: 'ग्राहक को कुल {{amount}} देना है।',
    gu: 'ગ્રાહકે કુલ {{amount}} ચૂકવવાના છે.',
  },

  'step.raise': {
    en: 'Complaint raised',
    hi: 'शिकायत दर्ज हुई',
    gu: 'ફરિયાદ નોંધાઈ',
  },
  'step.assign': {en: 'Station assigned', hi: 'स्टेशन तय हुआ', gu: 'સ્ટેશન નક્કી થયું'},
  'step.reassign': {
    en: 'Moved to another station',
    hi: 'दूसरे स्टेशन को सौंपी गई',
    gu: 'બીજા સ્ટેશનને સોંપાઈ',
  },
  'step.accept': {
    en: 'Accepted by the station',
    hi: 'स्टेशन ने स्वीकार की',
    gu: 'સ્ટેશને સ્વીકારી',
  },
  'step.inspect': {
    en: 'Pump inspected',
    hi: 'पंप की जाँच हुई',
    gu: 'પંપની તપાસ થઈ',
  },
  'step.submit_estimate': {
    en: 'Estimate sent',
    hi: 'एस्टीमेट भेजा गया',
    gu: 'એસ્ટિમેટ મોકલાયો',
  },
  'step.approve_estimate': {
    en: 'Estimate approved',
    hi: 'एस्टीमेट मंज़ूर हुआ',
    gu: 'એસ્ટિમેટ મંજૂર થયો',
  },
  'step.reject_estimate': {
    en: 'Estimate rejected',
    hi: 'एस्टीमेट नामंज़ूर हुआ',
    gu: 'એસ્ટિમેટ નામંજૂર થયો',
  },
  'step.submit_invoice': {
    en: 'Invoice sent',
    hi: 'बिल भेजा गया',
    gu: 'બિલ મોકલાયું',
  },
  'step.approve_invoice': {
    en: 'Invoice approved, complaint closed',
    hi: 'बिल मंज़ूर, शिकायत पूरी हुई',
    gu: 'બિલ મંજૂર, ફરિયાદ પૂરી થઈ',
  },
  'step.reject_invoice': {
    en: 'Invoice rejected',
    hi: 'बिल नामंज़ूर हुआ',
    gu: 'બિલ નામંજૂર થયું',
  },
  'step.cancel': {
    en: 'Complaint cancelled',
    hi: 'शिकायत रद्द हुई',
    gu: 'ફરિયાદ રદ થઈ',
  },
  closingPending: {
    en: 'Closed',
    hi: 'काम पूरा होना बाकी',
    gu: 'કામ પૂરું થવાનું બાકી',
  },
  repairStarted: {en: 'Repair started', hi: 'मरम्मत शुरू हुई', gu: 'રિપેરિંગ શરૂ થયું'},
  returnedToStation: {
    en: 'Returned to the station',
    hi: 'स्टेशन को वापस भेजा गया',
    gu: 'સ્ટેશનને પાછો મોકલાયો',
  },
} as const satisfies Messages;
