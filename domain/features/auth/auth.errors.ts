import type {ErrorList} from '../../errors/errorList';

export const authErrors = {
  invalid_login: {
    status: 401,
    en: 'Invalid login',
    hi: 'लॉगिन गलत है',
    gu: 'લૉગિન ખોટું છે',
  },
  account_disabled: {
    status: 403,
    en: 'Account disabled, contact your branch',
    hi: 'खाता बंद है, अपनी शाखा से संपर्क करें',
    gu: 'ખાતું બંધ છે, તમારી શાખાનો સંપર્ક કરો',
  },
  wrong_password: {
    en: 'This is not your current password.',
    hi: 'यह आपका मौजूदा पासवर्ड नहीं है।',
    gu: 'આ તમારો હાલનો પાસવર્ડ નથી.',
  },
} as const satisfies ErrorList;
