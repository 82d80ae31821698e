import type {ErrorList} from '../../errors/errorList';

export const pumpsErrors = {
  serial_not_recognised: {
    status: 404,
    en: 'Serial not recognised',
    hi: 'सीरियल नंबर नहीं मिला',
    gu: 'સીરિયલ નંબર મળ્યો નથી',
  },
  already_registered: {
    status: 409,
    en: 'Already registered',
    hi: 'पहले से दर्ज है',
    gu: 'પહેલેથી નોંધાયેલ છે',
  },
  in_other_stock: {
    status: 403,
    en: 'Not allowed: this pump is in another dealer’s stock.',
    hi: 'अनुमति नहीं है: यह पंप दूसरे डीलर के स्टॉक में है।',
    gu: 'પરવાનગી નથી: આ પંપ બીજા ડીલરના સ્ટોકમાં છે.',
  },
  not_sent_to_you: {
    status: 403,
    en: 'Not allowed: {{serial}} was not sent to you.',
    hi: 'अनुमति नहीं है: {{serial}} आपको नहीं भेजा गया था।',
    gu: 'પરવાનગી નથી: {{serial}} તમને મોકલ્યો નહોતો.',
  },
  listed_serial_not_recognised: {
    status: 404,
    en: 'Serial not recognised: {{serial}}',
    hi: 'सीरियल नंबर नहीं मिला: {{serial}}',
    gu: 'સીરિયલ નંબર મળ્યો નથી: {{serial}}',
  },
  no_longer_in_stock: {
    en: '{{serial}} is already sold or registered.',
    hi: '{{serial}} पहले ही बिक चुका है या दर्ज है।',
    gu: '{{serial}} પહેલેથી વેચાયેલ કે નોંધાયેલ છે.',
  },
  dealer_not_active: {
    en: 'Choose an active dealer.',
    hi: 'कोई चालू डीलर चुनें।',
    gu: 'કોઈ ચાલુ ડીલર પસંદ કરો.',
  },
  pump_replaced: {
    en: 'This pump was replaced by {{serial}}.',
    hi: 'इस पंप के बदले {{serial}} दिया गया है।',
    gu: 'આ પંપના બદલે {{serial}} આપ્યો છે.',
  },
  flag_already_cleared: {
    en: 'Someone has already checked this record.',
    hi: 'यह रिकॉर्ड कोई पहले ही जाँच चुका है।',
    gu: 'આ રેકોર્ડ કોઈએ પહેલેથી તપાસી લીધો છે.',
  },
} as const satisfies ErrorList;
