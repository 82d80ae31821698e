import {AppError} from '@pumpsetu/domain';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {fromByteArray} from 'base64-js';
import {Dirs, FileSystem, Util} from 'react-native-file-access';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';
import type {Files} from '../device.types';
import type {LocalFile} from '../localFile';

// iOS moves the app's folders at every update, so a kept file's uri holds no path.
const KEPT = 'kept:';

function locate({uri}: LocalFile): string {
  return uri.startsWith(KEPT)
    ? `file://${Dirs.DocumentDir}/${uri.slice(KEPT.length)}`
    : uri;
}

async function copyPickedSpreadsheet(): Promise<LocalFile> {
  const [picked] = await pick({
    type: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
  });
  const name = picked.name ?? 'spreadsheet';
  // The right to read another app's document can end before the upload starts.
  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new AppError('file_missing');
  }
  return {
    uri: copy.localUri,
    name,
    type: picked.type ?? 'application/octet-stream',
    size: (await FileSystem.stat(copy.localUri)).size,
  };
}

export const phoneFiles: Files = {
  pickSpreadsheet: () =>
    copyPickedSpreadsheet().catch((error: unknown) => {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return undefined;
      }
      throw error;
    }),

  async keep(file) {
    const kept = {
      ...file,
      uri: `${KEPT}${uuid.v4()}.${Util.extname(file.name)}`,
    };
    await FileSystem.cp(locate(file), locate(kept));
    return kept;
  },

  async discard(file) {
    if (file.uri.startsWith(KEPT) && (await FileSystem.exists(locate(file)))) {
      await FileSystem.unlink(locate(file));
    }
  },

  async toFormFile(file) {
    // Left to the upload, a lost file would look like a lost signal and be tried for ever.
    if (!(await FileSystem.exists(locate(file)))) {
      throw new AppError('file_missing');
    }
    return {uri: locate(file), name: file.name, type: file.type};
  },

  toImageUri: async file => locate(file),

  async deliver({name, type, bytes}) {
    // Android shares only from the cache folder.
    const url = `file://${Dirs.CacheDir}/${encodeURIComponent(name)}`;
    await FileSystem.writeFile(url, fromByteArray(bytes), 'base64');
    await Share.open({url, type, failOnCancel: false});
  },
};
