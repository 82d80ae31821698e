import readWorkbook from 'read-excel-file/node';
import writeWorkbook from 'write-excel-file/node';
import type {TestUser} from './testBackend';

/** Posts `content`, which is a file's bytes, CSV text or CSV lines, to an import route. */
export function postImport(
  user: TestUser,
  path: string,
  content: Uint8Array | string | string[],
) {
  const bytes = Array.isArray(content) ? content.join('\n') : content;
  return user.upload(`/admin/imports/${path}`, bytes, 'sheet');
}

/** Builds an XLSX file with a library that the server does not use. */
export function buildTestWorkbook(rows: any[][]) {
  return writeWorkbook(rows, {dateFormat: 'mm/dd/yy'}).toBuffer();
}

/** Reads the first sheet with a library that the server does not use. */
export async function readTestWorkbook(bytes: Uint8Array): Promise<any[][]> {
  const [sheet] = await readWorkbook(Buffer.from(bytes));
  return sheet?.data ?? [];
}

/** An import result's errors as `[row, column, code]`. */
export function listErrorLocations({errors}: {errors: any[]}) {
  return errors.map(({row, column, code}) => [row, column, code]);
}
