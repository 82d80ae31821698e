import type {ErrorList} from '../../errors/errorList';

export const reportsErrors = {
  period_ends_before_start: {
    en: 'The period cannot end before it starts.',
    hi: 'अवधि शुरू होने से पहले खत्म नहीं हो सकती।',
    gu: 'સમયગાળો શરૂ થાય તે પહેલાં પૂરો ન થઈ શકે.',
  },
} as const satisfies ErrorList;
