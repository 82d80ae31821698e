import type {Labels} from '../../values/language';

export const WARRANTY_STATUS_LABELS = {
  active: {en: 'Active', hi: 'चालू', gu: 'ચાલુ'},
  expired: {en: 'Expired', hi: 'खत्म', gu: 'પૂરી થઈ'},
  void: {en: 'Void', hi: 'रद्द', gu: 'રદ'},
} as const satisfies Labels;
