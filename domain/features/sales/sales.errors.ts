import type {ErrorList} from '../../errors/errorList';

export const salesErrors = {
  unknown_mechanic: {
    en: 'No mechanic has this mobile. Check it or leave it empty.',
    hi: 'इस मोबाइल से कोई मैकेनिक दर्ज नहीं है। नंबर जाँचें या खाली छोड़ दें।',
    gu: 'આ મોબાઇલથી કોઈ મિકેનિક નોંધાયેલ નથી. નંબર તપાસો અથવા ખાલી રાખો.',
  },
} as const satisfies ErrorList;
