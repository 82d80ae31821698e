import type {ErrorList} from '../../errors/errorList';

export const usersErrors = {
  invalid_login_id: {
    en: 'Use English letters, digits and . - _ @ with no spaces.',
    hi: 'अंग्रेज़ी अक्षर, अंक और . - _ @ लिखें, बीच में जगह न छोड़ें।',
    gu: 'અંગ્રેજી અક્ષર, અંક અને . - _ @ લખો, વચ્ચે જગ્યા ન છોડો.',
  },
  login_id_taken: {
    en: 'Someone else has this login ID.',
    hi: 'यह लॉगिन आईडी किसी और के पास है।',
    gu: 'આ લૉગિન આઈડી બીજા કોઈ પાસે છે.',
  },
  mobile_taken: {
    en: 'Another user in this role has this mobile.',
    hi: 'इसी भूमिका के दूसरे यूज़र के पास यह मोबाइल है।',
    gu: 'આ જ ભૂમિકાના બીજા યુઝર પાસે આ મોબાઇલ છે.',
  },
  role_is_fixed: {
    en: 'A role never changes. Issue a new login for the other role.',
    hi: 'भूमिका बदली नहीं जा सकती। दूसरी भूमिका के लिए नया लॉगिन दें।',
    gu: 'ભૂમિકા બદલી શકાતી નથી. બીજી ભૂમિકા માટે નવું લૉગિન આપો.',
  },
  last_head_office: {
    en: 'The last active head office login cannot be deactivated.',
    hi: 'हेड ऑफ़िस का आखिरी चालू लॉगिन बंद नहीं हो सकता।',
    gu: 'હેડ ઑફિસનું છેલ્લું ચાલુ લૉગિન બંધ થઈ શકે નહીં.',
  },
  not_a_dealer: {
    en: 'Choose an active dealer.',
    hi: 'कोई चालू डीलर चुनें।',
    gu: 'કોઈ ચાલુ ડીલર પસંદ કરો.',
  },
  only_mechanics_attach: {
    en: 'Only a mechanic can be attached to a dealer.',
    hi: 'डीलर से केवल मैकेनिक को जोड़ा जा सकता है।',
    gu: 'ડીલર સાથે ફક્ત મિકેનિકને જોડી શકાય છે.',
  },
} as const satisfies ErrorList;
