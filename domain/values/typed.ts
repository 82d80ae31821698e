const DEVANAGARI_ZERO = 0x966;
const GUJARATI_ZERO = 0xae6;

export function toLatinDigits(text: string): string {
  return text.replace(/[०-९૦-૯]/g, digit => {
    const code = digit.charCodeAt(0);
    return String(
      code - (code >= GUJARATI_ZERO ? GUJARATI_ZERO : DEVANAGARI_ZERO),
    );
  });
}

// Text pasted from a contact card or a chat carries invisible direction marks.
const SPACES_AND_MARKS = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The stored form of a serial or other code: no spaces, upper case. */
export function cleanCode(typed: string): string {
  return toLatinDigits(typed).replace(SPACES_AND_MARKS, '').toUpperCase();
}

/** The ten digits of an Indian mobile, or null if the text is not one. */
export function readMobile(typed: string): string | null {
  const digits = cleanCode(typed).replace(/[-\u2010-\u2015().]/g, '');
  return /^(?:\+91|0091|91)?0?([6-9]\d{9})$/.exec(digits)?.[1] ?? null;
}

export function maskMobile(mobile: string): string {
  return `••••••${mobile.slice(-4)}`;
}

// Commas must group as 1,23,456 or 123,456, so that "7,5" is never read as 75.
const NUMBER =
  /^[-+]?(?:(?:\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d*)?|\.\d+)$/;

/** Reads a number such as "₹1,23,456.50" or "Rs. 500/-"; null if it is none. */
export function readNumber(typed: string): number | null {
  const bare = cleanCode(typed)
    .replace(/^(₹|RS\.?|INR)|\/-$/g, '')
    .replace('−', '-');
  return NUMBER.test(bare) ? Number(bare.replace(/,/g, '')) : null;
}
