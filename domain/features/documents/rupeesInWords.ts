import {toPaise, type Rupees} from '../../values/money';

const BELOW_TWENTY = (
  'Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve ' +
  'Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen'
).split(' ');

const TENS =
  'Zero Ten Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');

const SCALES = [
  {value: 1_00_00_000, name: 'Crore'},
  {value: 1_00_000, name: 'Lakh'},
  {value: 1_000, name: 'Thousand'},
  {value: 100, name: 'Hundred'},
];

function spellInteger(integer: number): string {
  if (integer < 20) {
    return `${BELOW_TWENTY[integer]}`;
  }
  const scale = SCALES.find(({value}) => integer >= value);
  const prefix = scale
    ? `${spellInteger(Math.floor(integer / scale.value))} ${scale.name}`
    : `${TENS[Math.floor(integer / 10)]}`;
  const remainder = integer % (scale?.value ?? 10);
  return remainder === 0 ? prefix : `${prefix} ${spellInteger(remainder)}`;
}

/** Spells a non-negative `amount`: "Rupees One Lakh Five and Fifty Paise Only". */
export function formatRupeesInWords(amount: Rupees): string {
  const totalPaise = toPaise(amount);
  const rupees = spellInteger(Math.floor(totalPaise / 100));
  const paise = totalPaise % 100;
  return paise === 0
    ? `Rupees ${rupees} Only`
    : `Rupees ${rupees} and ${spellInteger(paise)} Paise Only`;
}
