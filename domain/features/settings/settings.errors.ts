import type {ErrorList} from '../../errors/errorList';

export const settingsErrors = {
  invalid_tax_code: {
    en: 'An HSN or SAC code has 4, 6 or 8 digits.',
    hi: 'HSN या SAC कोड में 4, 6 या 8 अंक होते हैं।',
    gu: 'HSN કે SAC કોડમાં 4, 6 કે 8 અંક હોય છે.',
  },
} as const satisfies ErrorList;
