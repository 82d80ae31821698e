import type {FileReply} from '@pumpsetu/domain';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {runInWorker} from '../../workers/runInWorker';
import type {ColumnType, PackedSheet, SheetValue} from './sheetXml';

export const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const BATCH_ROWS = 1000;

export interface SheetColumn<Item> {
  title: string;
  /** `day` takes a Day, `month` YYYY-MM, `instant` an Instant, and `percent` 12.5 for 12.5%. */
  type: ColumnType;
  value(item: Item): SheetValue;
}

export interface Sheet<Item> {
  name: string;
  columns: SheetColumn<Item>[];
  /** An async generator can read a long list page by page. */
  rows: Iterable<Item> | AsyncIterable<Item>;
}

async function packSheet<Item>({
  name,
  columns,
  rows,
}: Sheet<Item>): Promise<PackedSheet> {
  const batches: string[] = [];
  const batch: SheetValue[][] = [];
  for await (const item of rows) {
    batch.push(columns.map(column => column.value(item)));
    if (batch.length === BATCH_ROWS) {
      batches.push(JSON.stringify(batch.splice(0)));
      await yieldToEventLoop();
    }
  }
  return {
    name,
    columns: columns.map(({title, type}) => ({title, type})),
    batches: [...batches, JSON.stringify(batch)],
  };
}

/** `<name>.xlsx`, with a frozen, filterable header on each sheet. */
export async function writeWorkbook<Items extends unknown[]>(
  name: string,
  ...sheets: {[Index in keyof Items]: Sheet<Items[Index]>}
): Promise<FileReply> {
  const packed: PackedSheet[] = [];
  for (const sheet of sheets) {
    packed.push(await packSheet(sheet));
  }
  return {
    name: `${name}.xlsx`,
    type: XLSX_TYPE,
    bytes: await runInWorker('packWorkbook', packed),
  };
}
