/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers each column's type from its builder. */
import type {Instant} from '@pumpsetu/domain';
import {bigint, customType, date, numeric, uuid} from 'drizzle-orm/pg-core';
import pg from 'pg';

// Unlike `new Date`, it accepts an offset with seconds, as Asia/Kolkata had before 1906.
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

export const id = () => uuid().primaryKey().defaultRandom();

/**
 * An identity column that orders rows with equal timestamps. It is `by default`
 * because PostgreSQL 13 rejects `default` for `always` in a multi-row insert.
 */
export const position = () =>
  bigint({mode: 'number'}).generatedByDefaultAsIdentity();

export const day = () => date({mode: 'string'});

export const rupees = () => numeric({precision: 14, scale: 2, mode: 'number'});

export const percent = () => numeric({precision: 5, scale: 2, mode: 'number'});

/** Has no default, because every timestamp comes from the injected `clock`. */
export const instant = customType<{data: Instant; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => parseTimestamp(value).toISOString(),
});

export const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});
