import {
  formatDay,
  formatRupees,
  type ImportColumnName,
  type ImportHeader,
  type ImportSample,
  type ImportValues,
  type Language,
} from '@pumpsetu/domain';

// Omits the columns with fixed choices, whose values cannot be misread.
const CHOICE_COLUMNS: string[] = [
  'active',
  'status',
  'role',
  'language',
] satisfies ImportColumnName[];

function formatValue(
  column: string,
  value: string | number | string[],
  language: Language,
): string {
  if (column === 'mfg_date') {
    return formatDay(String(value), language);
  }
  if (column === 'price') {
    return formatRupees(Number(value));
  }
  return Array.isArray(value) ? value.join(', ') : String(value);
}

/** A row's parsed values under the file's own titles, so that a preview shows how they were read. */
export function formatSample(
  {columnIndexes, titles}: ImportHeader,
  values: ImportValues,
  language: Language,
): ImportSample['values'] {
  return Object.entries(columnIndexes)
    .filter(([name]) => !CHOICE_COLUMNS.includes(name))
    .map(([name, index]) => ({
      column: titles[index] ?? name,
      value: formatValue(
        name,
        values[name as keyof ImportValues] ?? '',
        language,
      ),
    }));
}
