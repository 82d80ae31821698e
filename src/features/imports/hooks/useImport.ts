import {
  AppError,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportResult,
} from '@pumpsetu/domain';
import {useState} from 'react';
import {importsApi} from '../../../services/api/endpoints/imports.api';
import {refreshQueries} from '../../../services/api/queryClient';
import type {LocalFile} from '../../../services/device/localFile';
import {services} from '../../../services/services';
import {useAction, type Action} from '../../../shared';

/** The latest request for a file. It is running until it has a `result` or an `error`. */
interface ImportAttempt {
  file: LocalFile;
  dryRun: boolean;
  result?: ImportResult;
  error?: unknown;
}

interface ImportFlow {
  attempt: ImportAttempt | undefined;
  uploadFraction: number;
  chooseFile: Action;
  previewAgain: Action;
  confirmImport: Action;
  downloadRefusedRows: Action;
  resetImport(): void;
}

// Allows for a 20 MB upload on a slow line, or for hashing 10,000 passwords.
const IMPORT_TIMEOUT_MS = 15 * 60_000;

export function useImport(kind: ImportKind): ImportFlow {
  const [attempt, setAttempt] = useState<ImportAttempt>();
  const [uploadFraction, setUploadFraction] = useState(0);
  const {files} = services();

  async function sendFile(
    file: LocalFile,
    dryRun: boolean,
  ): Promise<ImportResult> {
    if (file.size > IMPORT_LIMITS.fileBytes) {
      throw new AppError('file_too_large', {
        limit: IMPORT_LIMITS.fileBytes / 2 ** 20,
      });
    }
    return importsApi.importFile({
      params: {kind},
      // Rows are skipped only if the preview showed refused rows.
      query: {dryRun, skipInvalid: Boolean(attempt?.result?.refused)},
      file: await files.toFormFile(file),
      timeoutMs: IMPORT_TIMEOUT_MS,
      onUploadProgress: setUploadFraction,
    });
  }

  async function runAttempt(
    file: LocalFile | undefined,
    {dryRun}: {dryRun: boolean},
  ): Promise<void> {
    if (!file) {
      return;
    }
    setUploadFraction(0);
    setAttempt({file, dryRun});
    try {
      setAttempt({file, dryRun, result: await sendFile(file, dryRun)});
    } catch (error) {
      setAttempt({file, dryRun, error});
    }
  }

  return {
    attempt,
    uploadFraction,
    chooseFile: useAction(async () =>
      runAttempt(await files.pickSpreadsheet(), {dryRun: true}),
    ),
    previewAgain: useAction(() => runAttempt(attempt?.file, {dryRun: true})),
    confirmImport: useAction(async () => {
      await runAttempt(attempt?.file, {dryRun: false});
      refreshQueries();
    }),
    downloadRefusedRows: useAction(async () => {
      if (attempt) {
        const workbook = await importsApi.downloadRefusedRows({
          params: {kind},
          file: await files.toFormFile(attempt.file),
          timeoutMs: IMPORT_TIMEOUT_MS,
        });
        await files.deliver(workbook);
      }
    }),
    resetImport: () => setAttempt(undefined),
  };
}
