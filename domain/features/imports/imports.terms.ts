export const IMPORT_KINDS = ['models', 'parts', 'serials', 'users'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_LIMITS = {
  fileBytes: 20 * 2 ** 20,
  unpackedBytes: 250 * 2 ** 20,
  rows: 200_000,
  columns: 200,
  cells: 4_000_000,
  /** Excel's own limit. */
  cellLength: 32_767,
  sheets: 100,
  /** Each new login costs one Argon2 hash, and the request waits for all of them. */
  newLogins: 10_000,
  /** The length of a response's `errors`. The refused rows workbook has no such limit. */
  listedErrors: 1000,
};
