import type {ErrorList} from '../../errors/errorList';

export const rewardsErrors = {
  reward_rule_exists: {
    en: 'An active rule for this event, role and category exists. Change that one, or switch it off first.',
    hi: 'इस काम, भूमिका और श्रेणी का नियम पहले से चालू है। उसे बदलें या पहले बंद करें।',
    gu: 'આ કામ, ભૂમિકા અને શ્રેણીનો નિયમ પહેલેથી ચાલુ છે. તેને બદલો અથવા પહેલાં બંધ કરો.',
  },
  scheme_name_taken: {
    en: 'A scheme with this name exists.',
    hi: 'इस नाम की स्कीम पहले से है।',
    gu: 'આ નામની સ્કીમ પહેલેથી છે.',
  },
  scheme_ends_before_start: {
    en: 'The last day cannot be before the first.',
    hi: 'आखिरी दिन पहले दिन से पहले नहीं हो सकता।',
    gu: 'છેલ્લો દિવસ પહેલા દિવસ કરતાં વહેલો ન હોઈ શકે.',
  },
  not_an_earner: {
    en: 'Choose a dealer or a mechanic. Only they have points.',
    hi: 'डीलर या मैकेनिक चुनें। पॉइंट केवल उन्हीं के होते हैं।',
    gu: 'ડીલર કે મિકેનિક પસંદ કરો. પોઇન્ટ ફક્ત તેમના જ હોય છે.',
  },
  no_points_given: {
    en: 'Enter a number other than 0.',
    hi: '0 के अलावा कोई संख्या लिखें।',
    gu: '0 સિવાયની સંખ્યા લખો.',
  },
  not_enough_points: {
    en: 'Not enough points. Up to {{limit}} can be redeemed now.',
    hi: 'पॉइंट कम हैं। अभी {{limit}} तक भुनाए जा सकते हैं।',
    gu: 'પોઇન્ટ ઓછા છે. અત્યારે {{limit}} સુધી વટાવી શકાય.',
  },
  redemption_decided: {
    en: 'This request has already been decided.',
    hi: 'इस अनुरोध पर फ़ैसला हो चुका है।',
    gu: 'આ વિનંતી પર નિર્ણય લેવાઈ ગયો છે.',
  },
} as const satisfies ErrorList;
