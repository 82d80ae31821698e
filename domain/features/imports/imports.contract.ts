import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';
import * as field from '../../input/field';
import {IMPORT_KINDS, IMPORT_LIMITS} from './imports.terms';

const ImportError = v.object({
  /** Null when the error concerns the whole file. */
  row: v.nullable(v.number()),
  /** The column's title as the file spells it. */
  column: v.nullable(v.string()),
  columnLetter: v.optional(v.string()),
  value: v.optional(v.string()),
  code: v.string(),
  message: v.string(),
});
export type ImportError = v.InferOutput<typeof ImportError>;

const IssuedLogin = v.object({
  loginId: v.string(),
  name: v.string(),
  mobile: v.string(),
  password: v.string(),
});
export type IssuedLogin = v.InferOutput<typeof IssuedLogin>;

const ImportSample = v.object({
  row: v.number(),
  outcome: v.picklist(['created', 'updated']),
  values: v.array(v.object({column: v.string(), value: v.string()})),
});
export type ImportSample = v.InferOutput<typeof ImportSample>;

/** Each optional field is present only where it applies. */
export const ImportResult = v.object({
  created: v.number(),
  updated: v.number(),
  unchanged: v.number(),
  errors: v.array(ImportError),
  /** The count of rows that have errors. */
  refused: v.optional(v.number()),
  /** The sheet that was read, if the workbook has several. */
  sheet: v.optional(v.string()),
  ignoredColumns: v.optional(v.array(v.string())),
  specColumns: v.optional(v.array(v.string())),
  /** The count of total rows and repeated header rows. */
  ignoredRowCount: v.optional(v.number()),
  /** In a dry run: the first new and changed rows, as parsed. */
  samples: v.optional(v.array(ImportSample)),
  /** New users' passwords. Only their hashes are stored. */
  passwords: v.optional(v.array(IssuedLogin)),
  /** `passwords` as a base64-encoded XLSX file. */
  passwordsWorkbook: v.optional(
    v.object({name: v.string(), type: v.string(), base64: v.string()}),
  ),
});
export type ImportResult = v.InferOutput<typeof ImportResult>;

const ImportProgress = v.object({
  stage: v.picklist(['reading', 'checking', 'saving']),
  /** The completed share of the stage, from 0 to 1. */
  fraction: v.number(),
});
export type ImportProgress = v.InferOutput<typeof ImportProgress>;

const ImportOptions = v.object({
  dryRun: v.optional(field.yesNo, false),
  skipInvalid: v.optional(field.yesNo, false),
});
export type ImportOptions = v.InferOutput<typeof ImportOptions>;

const KindParams = v.object({kind: v.picklist(IMPORT_KINDS)});
const upload = {maxBytes: IMPORT_LIMITS.fileBytes};

export const importEndpoints = {
  importFile: {
    method: 'POST',
    path: '/admin/imports/:kind',
    summary: 'Import a CSV or XLSX file, or preview it with dryRun',
    access: 'administer',
    params: KindParams,
    query: ImportOptions,
    upload,
    response: ImportResult,
  },
  downloadRefusedRows: {
    method: 'POST',
    path: '/admin/imports/:kind/refused-rows',
    summary:
      "Download a file's refused rows with their reasons; stores nothing",
    access: 'administer',
    params: KindParams,
    upload,
    response: 'file',
  },
  downloadTemplate: {
    method: 'GET',
    path: '/admin/imports/:kind/template',
    summary: 'Download an empty workbook with the columns of an import',
    access: 'administer',
    params: KindParams,
    response: 'file',
  },
  getProgress: {
    method: 'GET',
    path: '/admin/imports/:kind/progress',
    summary: "Read the progress of the caller's running import, if any",
    access: 'administer',
    params: KindParams,
    response: v.object({progress: v.optional(ImportProgress)}),
  },
} as const satisfies Endpoints;
