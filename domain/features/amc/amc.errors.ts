import type {ErrorList} from '../../errors/errorList';

export const amcErrors = {
  amc_plan_unavailable: {
    en: 'This plan is not on sale. Choose another.',
    hi: 'यह प्लान अभी नहीं बिक रहा। दूसरा चुनें।',
    gu: 'આ પ્લાન હાલ વેચાણમાં નથી. બીજો પસંદ કરો.',
  },
  amc_already_active: {
    en: 'This pump already has an active AMC.',
    hi: 'इस पंप का AMC पहले से चालू है।',
    gu: 'આ પંપનો AMC પહેલેથી ચાલુ છે.',
  },
  amc_start_not_allowed: {
    en: 'An AMC starts today, or the day after the warranty ends.',
    hi: 'AMC आज से या वारंटी खत्म होने के अगले दिन से शुरू होता है।',
    gu: 'AMC આજથી અથવા વોરંટી પૂરી થયાના બીજા દિવસથી શરૂ થાય છે.',
  },
  amc_already_cancelled: {
    en: 'This contract is already cancelled.',
    hi: 'यह कॉन्ट्रैक्ट पहले ही रद्द हो चुका है।',
    gu: 'આ કોન્ટ્રાક્ટ પહેલેથી રદ થયેલો છે.',
  },
} as const satisfies ErrorList;
