import {sql, type Column, type SQL} from 'drizzle-orm';
import {index, type IndexBuilder} from 'drizzle-orm/pg-core';

// Fewer than three letters or digits form a trigram only at the start of a word.
const SHORT_WORD = /^[\p{L}\p{M}\p{N}]{1,2}$/u;

/** The "C" collation folds only ASCII, at a third of the cost. Hindi and Gujarati have no case. */
function toSearchText(column: Column | SQL): SQL {
  return sql`(' ' || lower((${column}) collate "C"))`;
}

/**
 * The index that serves `matchText`. It holds expressions, because the planner
 * would also use plain columns for `=`, which is far slower than a B-tree.
 */
export function defineSearchIndex(
  name: string,
  firstColumn: Column,
  ...otherColumns: Column[]
): IndexBuilder {
  const toIndexKey = (column: Column): SQL =>
    sql`${toSearchText(column)} gin_trgm_ops`;
  return index(name).using(
    'gin',
    toIndexKey(firstColumn),
    ...otherColumns.map(toIndexKey),
  );
}

/** Matches `text` anywhere in `column`, ignoring case. A `SHORT_WORD` matches only the start of a word. */
export function matchText(column: Column | SQL, text: string): SQL {
  const pattern = SHORT_WORD.test(text)
    ? `% ${text}%`
    : `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`${toSearchText(column)} like lower(${pattern} collate "C")`;
}
