import type {Messages} from '../messageTypes';

export const flags = {
  'reason.not_from_stock': {
    en: 'The pump was not in this partner’s stock',
    hi: 'पंप इस पार्टनर के स्टॉक में नहीं था',
    gu: 'પંપ આ પાર્ટનરના સ્ટોકમાં નહોતો',
  },
  'reason.before_manufacture': {
    en: 'The purchase date is before the pump was made',
    hi: 'खरीद की तारीख पंप बनने से पहले की है',
    gu: 'ખરીદીની તારીખ પંપ બન્યા પહેલાંની છે',
  },
  'reason.far_from_sale': {
    en: 'The purchase date is over 30 days from the recorded sale',
    hi: 'खरीद और दर्ज बिक्री की तारीख में 30 दिन से ज़्यादा का फ़र्क़ है',
    gu: 'ખરીદી અને નોંધેલા વેચાણની તારીખમાં 30 દિવસથી વધુ ફરક છે',
  },
  'reason.owner_differs': {
    en: 'The owner’s mobile differs from the buyer’s',
    hi: 'मालिक का मोबाइल खरीदार के मोबाइल से अलग है',
    gu: 'માલિકનો મોબાઇલ ખરીદનારના મોબાઇલથી જુદો છે',
  },
  'reason.second_open_complaint': {
    en: 'The pump already had an open complaint',
    hi: 'इस पंप की एक शिकायत पहले से खुली थी',
    gu: 'આ પંપની એક ફરિયાદ પહેલેથી ખુલ્લી હતી',
  },
  'reason.early_amc_claim': {
    en: 'The complaint came in the AMC’s first 30 days',
    hi: 'शिकायत AMC के पहले 30 दिनों में आई',
    gu: 'ફરિયાદ AMC ના પહેલા 30 દિવસમાં આવી',
  },
  'reason.backdated_cover': {
    en: 'The complaint was sent late, and its date decided the cover',
    hi: 'शिकायत देर से पहुँची, और कवर उसके लिखने की तारीख से तय हुआ',
    gu: 'ફરિયાદ મોડી પહોંચી, અને કવર તે લખ્યાની તારીખથી નક્કી થયું',
  },
  note: {en: 'Note (optional)', hi: 'टिप्पणी (ज़रूरी नहीं)', gu: 'નોંધ (મરજિયાત)'},
  clear: {en: 'Mark checked', hi: 'जाँच पूरी करें', gu: 'તપાસ પૂરી કરો'},
  cleared: {en: 'Marked as checked', hi: 'जाँच पूरी हुई', gu: 'તપાસ પૂરી થઈ'},
  enteredBy: {
    en: 'Entered by {{name}}',
    hi: '{{name}} ने दर्ज किया',
    gu: '{{name}} એ નોંધ્યું',
  },
  openComplaint: {en: 'Open complaint', hi: 'शिकायत खोलें', gu: 'ફરિયાદ ખોલો'},
} as const satisfies Messages;
