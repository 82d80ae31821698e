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
} as const satisfies ErrorList;
