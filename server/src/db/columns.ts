/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers each column's type from its builder. */
import type {Instant} from '@pumpsetu/domain';
import {bigint, customType, date, numeric, uuid} from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

/** Counts up, so that rows written in one instant keep their order. */
export const position = () =>
  bigint({mode: 'number'}).generatedAlwaysAsIdentity();

export const day = () => date({mode: 'string'});

export const rupees = () => numeric({precision: 14, scale: 2, mode: 'number'});

export const percent = () => numeric({precision: 5, scale: 2, mode: 'number'});

/** Has no default: every time comes from the clock that the server is handed. */
export const instant = customType<{data: Instant; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});
