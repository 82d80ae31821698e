import type {Page, PageRequest} from '../../../http/paging';
import {foldTexts, searchWords} from './searchText';
import {createSpeller} from './slips';

/** A shorter query is ignored, so every item is listed. */
export const MIN_SEARCH_LENGTH = 2;

const NGRAM_LENGTH = 3;
const MAX_CACHE_SIZE = 2000;

interface SearchOptions<Item> {
  filter(item: Item): boolean;
  /** Preferred items rank above the rest, but below an exact code match. */
  isPreferred?(item: Item): boolean;
}

type Search<Item> = (
  request: PageRequest & {q: string},
  options: SearchOptions<Item>,
) => Page<Item>;

interface IndexEntry<Item> {
  item: Item;
  index: number;
  /** Space-delimited words. A hyphenated word appears both joined and split. */
  text: string;
}

/** The alternative spellings of one query word. */
type Term = string[];

function memoize<Value>(
  computeValue: (key: string) => Value,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  return key => {
    if (cache.size > MAX_CACHE_SIZE) {
      cache.clear();
    }
    const value = cache.get(key) ?? computeValue(key);
    cache.set(key, value);
    return value;
  };
}

function findShortestList<Item>(lists: Item[][]): Item[] {
  return lists.reduce((shortest, list) =>
    list.length < shortest.length ? list : shortest,
  );
}

function matchesAllTerms(text: string, terms: Term[]): boolean {
  return terms.every(term => term.some(spelling => text.includes(spelling)));
}

/** Anchors `word` so that "ring" does not match "bearing", nor "5" match "50". */
function addWordBoundaries(word: string): string {
  return /\d$/.test(word) ? ` ${word} ` : ` ${word}`;
}

function groupByCode<Item extends {code: string}>(
  items: Item[],
): Map<string, Item[]> {
  const codes = foldTexts(items.map(item => item.code))('');
  const itemsByCode = new Map<string, Item[]>();
  items.forEach((item, index) => {
    const code = codes[index]?.replace(/ /g, '');
    // A code of only punctuation normalizes to '', which would match the empty query.
    if (code) {
      itemsByCode.set(code, itemsByCode.get(code)?.concat(item) ?? [item]);
    }
  });
  return itemsByCode;
}

/**
 * Creates a search over each item's `code` and `getText(item)`. Every query word
 * must match, in any order. An exact code ranks first, and ties preserve the
 * order of `items`. A query with no match is retried with its typos corrected.
 */
export function createSearch<Item extends {code: string}>(
  items: Item[],
  getText: (item: Item) => string,
): Search<Item> {
  const getNormalizedTexts = foldTexts(
    items.map(item => `${item.code} ${getText(item)}`),
  );
  const joinedTexts = getNormalizedTexts('');
  const splitTexts = getNormalizedTexts(' ');
  const entries = items.map((item, index) => ({
    item,
    index,
    text: ` ${joinedTexts[index]} ${splitTexts[index]} `,
  }));
  const itemsByCode = groupByCode(items);
  const findCorrections = createSpeller(splitTexts);

  // The n-gram index is built lazily, so that opening the catalog stays fast on a phone.
  const findByNgram = memoize(ngram =>
    entries.filter(({text}) => text.includes(ngram)),
  );

  function findWordCandidates(word: string): IndexEntry<Item>[] {
    return findShortestList([
      findByNgram(word.slice(0, NGRAM_LENGTH)),
      findByNgram(word.slice(-NGRAM_LENGTH)),
    ]);
  }

  function findTermCandidates(term: Term): IndexEntry<Item>[] {
    const lists = term.map(findWordCandidates);
    return lists.length > 1
      ? [...new Set(lists.flat())].sort((a, b) => a.index - b.index)
      : (lists[0] ?? []);
  }

  const correctWord = memoize((word): Term =>
    findWordCandidates(word).some(({text}) => text.includes(word))
      ? [word]
      : findCorrections(word),
  );

  /** Stops early once `limit` items have the top rank. */
  function findMatches(
    terms: Term[],
    {filter, isPreferred}: SearchOptions<Item>,
    limit: number,
  ): Item[] {
    const anchoredTerms = terms.map(term => term.map(addWordBoundaries));
    const candidates = findShortestList([
      entries,
      ...terms.map(findTermCandidates),
    ]);
    const topMatches: Item[] = [];
    const matchesByRank: Item[][] = [topMatches, [], [], []];
    for (const {item, text} of candidates) {
      if (matchesAllTerms(text, terms) && filter(item)) {
        const rank =
          (isPreferred?.(item) === false ? 2 : 0) +
          (matchesAllTerms(text, anchoredTerms) ? 0 : 1);
        matchesByRank[rank]?.push(item);
        if (topMatches.length === limit) {
          return topMatches;
        }
      }
    }
    return topMatches.concat(...matchesByRank.slice(1));
  }

  return ({q, page, size}, options) => {
    const end = page * size;
    const words = q.trim().length < MIN_SEARCH_LENGTH ? [] : searchWords(q);
    const codeMatches =
      itemsByCode.get(words.join(''))?.filter(options.filter) ?? [];
    const textMatches = findMatches(
      words.map(word => [word]),
      options,
      end + 1,
    );
    let matches = codeMatches.concat(
      textMatches.filter(item => !codeMatches.includes(item)),
    );
    if (matches.length === 0 && words.length > 0) {
      matches = findMatches(words.map(correctWord), options, end + 1);
    }
    return {
      items: matches.slice(end - size, end),
      page,
      size,
      hasMore: matches.length > end,
    };
  };
}
