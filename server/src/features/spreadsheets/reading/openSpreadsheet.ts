import {AppError} from '@pumpsetu/domain';
import {openCsv} from './openCsv';
import {openWorkbook} from './openWorkbook';
import type {SheetSource} from './sheetSource';
import {rethrowAsUnreadable} from './xmlArchive';

// The leading bytes of each file format, in hexadecimal.
const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const OTHER_SIGNATURES = {
  pdf: '25504446',
  png: '89504e47',
  jpeg: 'ffd8ff',
  gif: '47494638',
  webp: '52494646',
};

// An encrypted XLSX is a compound file, like an XLS, that has a stream of this name.
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

async function openByFormat(bytes: Buffer): Promise<SheetSource[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new AppError(
      bytes.includes(ENCRYPTED_STREAM_NAME)
        ? 'import_password_protected'
        : 'import_legacy_workbook',
    );
  }
  if (
    Object.values(OTHER_SIGNATURES).some(other => signature.startsWith(other))
  ) {
    throw new AppError('import_unreadable');
  }
  return signature === ZIP_SIGNATURE ? openWorkbook(bytes) : openCsv(bytes);
}

/** Opens a CSV or XLSX file by its content, whatever its name. */
export function openSpreadsheet(bytes: Buffer): Promise<SheetSource[]> {
  return openByFormat(bytes).catch(rethrowAsUnreadable);
}
