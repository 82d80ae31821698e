import type {ErrorList} from '../../errors/errorList';

export const branchesErrors = {
  branch_name_taken: {
    en: 'A branch with this name exists.',
    hi: 'इस नाम की शाखा पहले से है।',
    gu: 'આ નામની શાખા પહેલેથી છે.',
  },
  unknown_branch: {
    en: 'This branch was not found.',
    hi: 'यह शाखा नहीं मिली।',
    gu: 'આ શાખા મળી નથી.',
  },
} as const satisfies ErrorList;
