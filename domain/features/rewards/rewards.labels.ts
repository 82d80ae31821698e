import type {Labels} from '../../values/language';

export const REWARD_REASON_LABELS = {
  sale: {en: 'Sale', hi: 'बिक्री', gu: 'વેચાણ'},
  warranty: {en: 'Warranty', hi: 'वारंटी', gu: 'વોરંટી'},
  scheme: {en: 'Scheme', hi: 'स्कीम', gu: 'સ્કીમ'},
  adjust: {en: 'Adjustment', hi: 'सुधार', gu: 'સુધારો'},
} as const satisfies Labels;

export const ADJUSTMENT_CAUSE_LABELS = {
  manual: {en: 'Adjustment', hi: 'सुधार', gu: 'સુધારો'},
  reversal: {en: 'Taken back', hi: 'वापस लिए', gu: 'પાછા લીધા'},
  redemption: {en: 'Redeemed', hi: 'भुनाए', gu: 'વટાવ્યા'},
} as const satisfies Labels;
