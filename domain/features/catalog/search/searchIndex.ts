import type {Page, PageRequest} from '../../../http/paging';
import {foldTexts, searchWords} from './searchText';
import {createSpeller} from './slips';

/** With less typed, a search browses. */
export const MIN_SEARCH_LENGTH = 2;

const PIECE_LENGTH = 3;
const MOST_REMEMBERED = 20_000;

interface Choice<Item> {
  keep(item: Item): boolean;
  /** These come before the rest, though after an exact code. */
  prefer?(item: Item): boolean;
}

type Search<Item> = (
  request: PageRequest & {q: string},
  choice: Choice<Item>,
) => Page<Item>;

interface Entry<Item> {
  item: Item;
  row: number;
  /** Every word between spaces; one with dashes both joined up and split. */
  text: string;
}

function remembering<Value>(
  work: (key: string) => Value,
): (key: string) => Value {
  const known = new Map<string, Value>();
  return key => {
    if (known.size > MOST_REMEMBERED) {
      known.clear();
    }
    const value = known.get(key) ?? work(key);
    known.set(key, value);
    return value;
  };
}

function shortest<Item>(lists: Item[][]): Item[] {
  return lists.reduce((one, other) =>
    other.length < one.length ? other : one,
  );
}

/** The text holds every word, in one of its spellings. */
function holdsAll(text: string, words: string[][]): boolean {
  return words.every(spellings => spellings.some(word => text.includes(word)));
}

/** "ring" best finds "Ring" and not "Bearing"; "5" best finds "5" and not "50". */
function standingAlone(word: string): string {
  return /\d$/.test(word) ? ` ${word} ` : ` ${word}`;
}

/**
 * Finds the items whose code and words hold every typed word, in any order. An
 * exact code comes first; equal matches keep the order of `items`. When nothing
 * matches, a word that no item holds is read as the nearest that some item does.
 */
export function createSearch<Item extends {code: string}>(
  items: Item[],
  wordsOf: (item: Item) => string,
): Search<Item> {
  const folded = foldTexts(items.map(item => `${item.code} ${wordsOf(item)}`));
  const [joined, split] = [folded(''), folded(' ')];
  const entries = items.map((item, row) => ({
    item,
    row,
    text: ` ${joined[row]} ${split[row]} `,
  }));

  const codes = foldTexts(items.map(item => item.code))('');
  const byCode = new Map<string, Item[]>();
  items.forEach((item, row) => {
    const code = (codes[row] ?? '').replace(/ /g, '');
    byCode.set(code, byCode.get(code)?.concat(item) ?? [item]);
  });

  // The index grows as it is used, so that opening the catalog stays quick on a phone.
  const holdingPiece = remembering(piece =>
    entries.filter(({text}) => text.includes(piece)),
  );

  function mayHold(word: string): Entry<Item>[] {
    return shortest([
      holdingPiece(word.slice(0, PIECE_LENGTH)),
      holdingPiece(word.slice(-PIECE_LENGTH)),
    ]);
  }

  function mayHoldAny(spellings: string[]): Entry<Item>[] {
    const lists = spellings.map(mayHold);
    return lists.length > 1
      ? [...new Set(lists.flat())].sort((one, other) => one.row - other.row)
      : (lists[0] ?? []);
  }

  const nearestWords = createSpeller(split);
  const spellingsOf = remembering(word =>
    mayHold(word).some(({text}) => text.includes(word))
      ? [word]
      : nearestWords(word),
  );

  function bestMatches(
    words: string[][],
    {keep, prefer}: Choice<Item>,
    needed: number,
  ): Item[] {
    const alone = words.map(spellings => spellings.map(standingAlone));
    const best: Item[] = [];
    const ranks: Item[][] = [best, [], [], []];
    for (const {item, text} of shortest([entries, ...words.map(mayHoldAny)])) {
      if (holdsAll(text, words) && keep(item)) {
        const rank =
          (prefer?.(item) === false ? 2 : 0) + (holdsAll(text, alone) ? 0 : 1);
        ranks[rank]?.push(item);
        if (best.length === needed) {
          return best;
        }
      }
    }
    return best.concat(...ranks.slice(1));
  }

  return ({q, page, size}, choice) => {
    const end = page * size;
    const words = q.trim().length < MIN_SEARCH_LENGTH ? [] : searchWords(q);
    const exact = byCode.get(words.join(''))?.filter(choice.keep) ?? [];
    const asTyped = words.map(word => [word]);
    let found = exact.concat(
      bestMatches(asTyped, choice, end + 1).filter(
        item => !exact.includes(item),
      ),
    );
    if (found.length === 0 && words.length > 0) {
      found = bestMatches(words.map(spellingsOf), choice, end + 1);
    }
    return {
      items: found.slice(end - size, end),
      page,
      size,
      hasMore: found.length > end,
    };
  };
}
