import {
  AppError,
  compareHeaderMatches,
  findHeader,
  IMPORT_COLUMNS,
  resolveHeader,
  type HeaderMatch,
  type ImportKind,
  type ImportTable,
} from '@pumpsetu/domain';
import {openSpreadsheet} from '../spreadsheets/reading/openSpreadsheet';
import type {SheetSource} from '../spreadsheets/reading/sheetSource';

export interface ImportFile {
  kind: ImportKind;
  bytes: Uint8Array;
}

interface Candidate {
  source: SheetSource;
  match: HeaderMatch;
}

const HEADER_SEARCH_ROW_COUNT = 30;

async function selectSource(
  kind: ImportKind,
  sources: SheetSource[],
): Promise<Candidate> {
  const candidates: Candidate[] = [];
  for (const source of sources) {
    const match = findHeader(
      kind,
      await source.readRows(HEADER_SEARCH_ROW_COUNT),
    );
    if (match) {
      candidates.push({source, match});
    }
  }
  const [best] = candidates.sort((left, right) =>
    compareHeaderMatches(left.match, right.match),
  );
  if (!best) {
    const requiredColumns = IMPORT_COLUMNS[kind].filter(
      column => !column.optional,
    );
    throw new AppError('import_no_header', {
      column: requiredColumns.map(({name}) => name).join(', '),
    });
  }
  // Reading only the first of these sheets would silently drop the others' rows.
  const sheetNames = candidates
    .filter(({match}) => match.missingColumns.length === 0)
    .flatMap(({source}) => source.sheetName ?? []);
  if (sheetNames.length > 1) {
    throw new AppError('import_several_sheets', {
      sheets: sheetNames.join(', '),
    });
  }
  return best;
}

/** Finds the sheet or delimiter, and the header row, that have the columns of `kind`. */
export async function readImportTable({
  kind,
  bytes,
}: ImportFile): Promise<ImportTable & {sheetName?: string}> {
  if (bytes.length === 0) {
    throw new AppError('import_no_rows');
  }
  const sources = await openSpreadsheet(
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  );
  const {source, match} = await selectSource(kind, sources);
  const header = resolveHeader(kind, match);
  const rows = await source.readRows();
  return {
    kind,
    header,
    rows: rows.filter(row => row.rowNumber > header.rowNumber),
    delimiter: source.delimiter,
    sheetName: sources.length > 1 ? source.sheetName : undefined,
  };
}
