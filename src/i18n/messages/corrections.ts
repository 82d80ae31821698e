import type {Messages} from '../messageTypes';

export const corrections = {
  'title.dispatch': {
    en: 'Send or move to a dealer',
    hi: 'डीलर को भेजें या डीलर बदलें',
    gu: 'ડીલરને મોકલો કે ડીલર બદલો',
  },
  'title.addSale': {
    en: 'Add missed sale',
    hi: 'छूटी हुई बिक्री जोड़ें',
    gu: 'રહી ગયેલું વેચાણ ઉમેરો',
  },
  'title.editSale': {en: 'Edit sale', hi: 'बिक्री सुधारें', gu: 'વેચાણ સુધારો'},
  'title.reverseSale': {
    en: 'Reverse sale',
    hi: 'बिक्री रद्द करें',
    gu: 'વેચાણ રદ કરો',
  },
  'title.changeWarranty': {
    en: 'Change warranty',
    hi: 'वारंटी बदलें',
    gu: 'વોરંટી બદલો',
  },
  'title.transferWarranty': {
    en: 'Transfer warranty',
    hi: 'वारंटी नए मालिक के नाम करें',
    gu: 'વોરંટી નવા માલિકના નામે કરો',
  },
  'title.voidWarranty': {
    en: 'Void warranty',
    hi: 'वारंटी रद्द करें',
    gu: 'વોરંટી રદ કરો',
  },
  'title.replacePump': {
    en: 'Replace pump',
    hi: 'पंप बदलकर दें',
    gu: 'પંપ બદલી આપો',
  },
  'title.cancelAmc': {en: 'Cancel AMC', hi: 'AMC रद्द करें', gu: 'AMC રદ કરો'},
  'effect.dispatch': {
    en: 'The dealer then marks it received.',
    hi: 'इसके बाद डीलर इसे अपने स्टॉक में लेंगे।',
    gu: 'પછી ડીલર તેને પોતાના સ્ટોકમાં લેશે.',
  },
  'effect.addSale': {
    en: 'For a pump that the customer registered first. The dealer earns the sale’s points.',
    hi: 'जब ग्राहक ने पहले वारंटी दर्ज कर ली हो। डीलर को बिक्री के पॉइंट मिलेंगे।',
    gu: 'ગ્રાહકે પહેલાં વોરંટી નોંધાવી હોય ત્યારે. ડીલરને વેચાણના પોઇન્ટ મળશે.',
  },
  'effect.editSale': {
    en: 'Corrects the buyer, date or invoice number. Points and warranty stay as they are.',
    hi: 'खरीदार, तारीख या बिल नंबर सुधारें। पॉइंट और वारंटी वैसे ही रहेंगे।',
    gu: 'ખરીદનાર, તારીખ કે બિલ નંબર સુધારો. પોઇન્ટ અને વોરંટી એમ જ રહેશે.',
  },
  'effect.reverseSale': {
    en: 'The pump returns to stock, its warranty becomes void, and the points are taken back.',
    hi: 'पंप स्टॉक में लौटेगा, वारंटी रद्द होगी और पॉइंट वापस लिए जाएँगे।',
    gu: 'પંપ સ્ટોકમાં પાછો જશે, વોરંટી રદ થશે અને પોઇન્ટ પાછા લેવાશે.',
  },
  'effect.changeWarranty': {
    en: 'Corrects the dates or the install location.',
    hi: 'तारीखें या पंप लगाने की जगह सुधारें।',
    gu: 'તારીખો કે પંપ બેસાડ્યાની જગ્યા સુધારો.',
  },
  'effect.transferWarranty': {
    en: 'A new owner gets the remaining warranty, and the present owner loses it.',
    hi: 'बची हुई वारंटी मौजूदा मालिक से हटकर नए मालिक को मिलेगी।',
    gu: 'બાકીની વોરંટી હાલના માલિકને બદલે નવા માલિકને મળશે.',
  },
  'effect.voidWarranty': {
    en: 'The cover ends, its points are taken back, and the pump can be registered again.',
    hi: 'कवर खत्म होगा, उसके पॉइंट वापस लिए जाएँगे और पंप फिर से दर्ज हो सकेगा।',
    gu: 'કવર પૂરું થશે, તેના પોઇન્ટ પાછા લેવાશે અને પંપ ફરી નોંધાવી શકાશે.',
  },
  'effect.replacePump': {
    en: 'A new pump takes over the remaining cover. Nobody earns points.',
    hi: 'बचा हुआ कवर नए पंप पर जाएगा। किसी को पॉइंट नहीं मिलेंगे।',
    gu: 'બાકીનું કવર નવા પંપ પર જશે. કોઈને પોઇન્ટ નહીં મળે.',
  },
  'effect.cancelAmc': {
    en: 'The contract ends, and the partner’s payout is taken back.',
    hi: 'कॉन्ट्रैक्ट खत्म होगा और पार्टनर का कमीशन वापस लिया जाएगा।',
    gu: 'કોન્ટ્રાક્ટ પૂરો થશે અને પાર્ટનરનું કમિશન પાછું લેવાશે.',
  },
  reasonHint: {
    en: 'It appears in the pump’s history.',
    hi: 'यह पंप के ब्योरे में दिखेगा।',
    gu: 'આ પંપની વિગતમાં દેખાશે.',
  },
  newSerial: {
    en: 'New pump’s serial number',
    hi: 'नए पंप का सीरियल नंबर',
    gu: 'નવા પંપનો સીરિયલ નંબર',
  },
  endDateHint: {
    en: 'If you leave this unchanged, it follows a new start date.',
    hi: 'इसे न बदलें तो यह नई शुरुआती तारीख के हिसाब से तय होगी।',
    gu: 'આ ન બદલો તો તે નવી શરૂઆતની તારીખ પ્રમાણે નક્કી થશે.',
  },
  irreversible: {
    en: 'This cannot be undone for {{serial}}.',
    hi: '{{serial}} पर यह बदलाव वापस नहीं होगा।',
    gu: '{{serial}} પર આ ફેરફાર પાછો નહીં થાય.',
  },
  saved: {en: 'Correction saved', hi: 'सुधार सेव हो गया', gu: 'સુધારો સાચવ્યો'},
  unavailable: {
    en: 'This correction does not apply to the pump now',
    hi: 'यह सुधार अब इस पंप पर लागू नहीं होता',
    gu: 'આ સુધારો હવે આ પંપને લાગુ પડતો નથી',
  },
  none: {
    en: 'This pump has nothing to correct',
    hi: 'इस पंप में सुधारने को कुछ नहीं है',
    gu: 'આ પંપમાં સુધારવા જેવું કંઈ નથી',
  },
} as const satisfies Messages;
