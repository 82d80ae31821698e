import {addRowError, type ParsedRow} from './parseRow';

const MAX_LISTED_ROWS = 5;

function groupRows(
  rows: ParsedRow[],
  getKey: (row: ParsedRow) => string | undefined,
): Map<string, ParsedRow[]> {
  const groups = new Map<string, ParsedRow[]>();
  for (const row of rows) {
    const key = getKey(row);
    if (key === undefined) {
      continue;
    }
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return groups;
}

function hasEqualValues(rows: ParsedRow[]): boolean {
  return new Set(rows.map(row => JSON.stringify(row.values))).size === 1;
}

/** Rows that share a key all get an error if their values differ; otherwise only the first retains its values. */
export function markDuplicates(
  rows: ParsedRow[],
  columnIndex: number,
  getKey: (row: ParsedRow) => string | undefined,
): void {
  for (const [value, group] of groupRows(rows, getKey)) {
    if (group.length === 1) {
      continue;
    }
    if (hasEqualValues(group)) {
      group.slice(1).forEach(row => (row.values = undefined));
      continue;
    }
    const rowNumbers = group
      .slice(0, MAX_LISTED_ROWS)
      .map(row => row.rowNumber)
      .join(', ');
    const details = {
      rows: group.length > MAX_LISTED_ROWS ? `${rowNumbers}…` : rowNumbers,
    };
    group.forEach(row =>
      addRowError(row, {
        columnIndex,
        value,
        code: 'import_duplicate_key',
        details,
      }),
    );
  }
}
