const LETTERS = /(?:[a-z]|[\u0900-\u0963]|[\u0a80-\u0ae3]){3,}/g;
const GUJARATI = /[\u0a80-\u0aff]/g;
const GUJARATI_OFFSET = 0x180;

// Consonants that stand for one another when an English word is written in Hindi or Gujarati.
const SOUNDS = new Map(
  [
    'kcqकख',
    'gगघ',
    'jzजझ',
    'tटठतथ',
    'dडढदध',
    'nmनणमं',
    'pप',
    'fफ',
    'bबभ',
    'rर',
    'lलळ',
    'vwव',
    'sसशषचछ',
  ].flatMap(letters => [...letters].map(letter => [letter, letters.charAt(0)])),
);

interface Word {
  text: string;
  latin: boolean;
  spelling: string;
  sound: string;
}

/** One spelling for those that differ by habit, such as इम्पेलर, इंपेलर and ઇમ્પેલર. */
function plainSpelling(word: string): string {
  return word
    .replace(GUJARATI, letter =>
      String.fromCharCode(letter.charCodeAt(0) - GUJARATI_OFFSET),
    )
    .replace(/[नणम]्|ँ/g, 'ं')
    .replace(/ी/g, 'ि')
    .replace(/ू/g, 'ु')
    .replace(/ई/g, 'इ');
}

/** A word's consonants, which are the same for "bearing" and बेयरिंग. */
function soundOf(spelling: string): string {
  const spoken = spelling
    .replace(/t?ch|c(?=[eiy])/g, 's')
    .replace(/ph/g, 'f')
    .replace(/ge$/, 'j')
    .replace(/x/g, 'ks')
    .replace(/w(?![aeiou])/g, '');
  return Array.from(spoken, letter => SOUNDS.get(letter) ?? '')
    .join('')
    .replace(/(.)\1+/g, '$1');
}

function toWord(text: string): Word {
  const spelling = plainSpelling(text);
  return {text, latin: /^[a-z]/.test(text), spelling, sound: soundOf(spelling)};
}

/** How many letters to add, drop, change or swap so that `typed` begins `word`; Infinity past `most`. */
function countSlips(typed: string, word: string, most: number): number {
  let older: number[] = [];
  let last = Array.from({length: word.length + 1}, (_, length) => length);
  for (let i = 0; i < typed.length; i++) {
    const row = [i + 1];
    for (let j = 0; j < word.length; j++) {
      const swapped = typed[i] === word[j - 1] && typed[i - 1] === word[j];
      row.push(
        Math.min(
          (last[j] ?? 0) + (typed[i] === word[j] ? 0 : 1),
          (last[j + 1] ?? 0) + 1,
          (row[j] ?? 0) + 1,
          swapped ? (older[j - 1] ?? 0) + 1 : word.length + typed.length,
        ),
      );
    }
    if (Math.min(...row) > most) {
      return Infinity;
    }
    older = last;
    last = row;
  }
  return Math.min(...last);
}

function distance(typed: Word, known: Word): number {
  if (typed.latin !== known.latin) {
    return typed.sound.length > 1 && typed.sound === known.sound ? 0 : Infinity;
  }
  const {length} = typed.spelling;
  const most = length < 4 ? 0 : length < 7 ? 1 : 2;
  return known.spelling.length + most < length
    ? Infinity
    : countSlips(typed.spelling, known.spelling, most);
}

/**
 * Gives the words of `texts` that a mistyped word most likely stands for. Only
 * letters are forgiven: a code or size with one digit wrong is another part.
 */
export function createSpeller(texts: string[]): (typed: string) => string[] {
  let vocabulary: Word[] | undefined;
  return typed => {
    if (typed.match(LETTERS)?.[0] !== typed) {
      return [];
    }
    vocabulary ??= [...new Set(texts.join(' ').match(LETTERS))].map(toWord);
    const word = toWord(typed);
    const distances = vocabulary.map(known => distance(word, known));
    const least = distances.reduce((one, other) => Math.min(one, other), 2);
    return vocabulary
      .filter((_, at) => distances[at] === least)
      .map(known => known.text);
  };
}
