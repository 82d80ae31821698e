import type {PumpEventKind, SerialState} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import type {Db} from '../../../db/database';
import type {Context} from '../../../http/context';
import {serials} from '../../pumps/pumps.tables';
import {
  assertRowCount,
  matchDistinctValues,
  saveInBatches,
  type ProgressListener,
} from './importer';

export interface SerialChange {
  serial: string;
  /** Undefined for a new serial. */
  stored: SerialState | undefined;
  merged: SerialState;
  dealerName: string | undefined;
}

function isNewlyAssigned({stored, merged}: SerialChange): boolean {
  return merged.dealerId !== null && !stored?.dealerId;
}

function getEventKind(change: SerialChange): PumpEventKind | undefined {
  if (isNewlyAssigned(change)) {
    return 'dispatched';
  }
  return change.stored?.status !== change.merged.status
    ? 'received'
    : undefined;
}

async function insertSerials(db: Db, batch: SerialChange[]): Promise<void> {
  const rows = batch.map(({serial, merged}) => ({serial, ...merged}));
  const result = await db.execute(sql`
    insert into serials (serial, model_id, mfg_date, dealer_id, status)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as imported(serial text, "modelId" uuid, "mfgDate" date, "dealerId" uuid, status text)
    on conflict do nothing`);
  assertRowCount(result, batch.length);
}

/** Planning takes no row locks, so a pump that was sold or moved since then is a conflict. */
async function updateSerials(db: Db, batch: SerialChange[]): Promise<void> {
  const rows = batch.map(({serial, stored, merged}) => ({
    serial,
    ...merged,
    expectedStatus: stored?.status,
    expectedDealerId: stored?.dealerId,
  }));
  const result = await db.execute(sql`
    update serials set
      model_id = "modelId", mfg_date = "mfgDate",
      dealer_id = "dealerId", status = imported.status
    from json_to_recordset(${JSON.stringify(rows)}) as imported(
      serial text, "modelId" uuid, "mfgDate" date, "dealerId" uuid, status text,
      "expectedStatus" text, "expectedDealerId" uuid)
    where serials.serial = imported.serial
      and (serials.status, dealer_id) is not distinct from ("expectedStatus", "expectedDealerId")`);
  assertRowCount(result, batch.length);
}

/** Uses the lock order of `lockPumps`, so that it cannot deadlock with a bulk receipt. */
async function lockSerials(db: Db, changes: SerialChange[]): Promise<void> {
  const isChanged = matchDistinctValues(
    serials.serial,
    changes.map(change => change.serial),
  );
  await db.execute(sql`
    select count(*) from (
      select from serials where ${isChanged} order by serial for no key update) locked`);
}

async function insertEvents(
  {db, user, now}: Context,
  batch: SerialChange[],
): Promise<void> {
  const events = batch.flatMap(change => {
    const kind = getEventKind(change);
    const details = kind === 'dispatched' ? {dealer: change.dealerName} : null;
    return kind
      ? {serial: change.serial, kind, dealerId: change.merged.dealerId, details}
      : [];
  });
  await db.execute(sql`
    insert into pump_events (serial, kind, record_id, details, actor_id, at)
    select *, ${user.id}, ${now} from json_to_recordset(${JSON.stringify(events)})
      as imported(serial text, kind text, "dealerId" uuid, details jsonb)`);
}

/** Tells each dealer how many pumps they have to receive. */
async function notifyDealers(
  {db, now}: Context,
  changes: SerialChange[],
): Promise<void> {
  const pumpCounts = new Map<string | null, number>();
  for (const {merged} of changes.filter(isNewlyAssigned)) {
    if (merged.status === 'in_stock') {
      pumpCounts.set(
        merged.dealerId,
        (pumpCounts.get(merged.dealerId) ?? 0) + 1,
      );
    }
  }
  await db.execute(sql`
    insert into notices (user_id, label, kind, created_at)
    select key::uuid, value, 'stock_dispatched', ${now}
    from json_each_text(${JSON.stringify(Object.fromEntries(pumpCounts))})`);
}

export async function saveSerials(
  context: Context,
  changes: SerialChange[],
  onProgress: ProgressListener,
): Promise<void> {
  const {db} = context;
  const inserts = changes.filter(change => !change.stored);
  const updates = changes.filter(change => change.stored);

  // A new serial gets no history event: the file does not say when it was dispatched.
  await saveInBatches(inserts, onProgress, batch => insertSerials(db, batch));
  await notifyDealers(context, changes);
  // Updates come last, because their row locks block sales until the commit.
  await lockSerials(db, updates);
  await saveInBatches(updates, onProgress, async batch => {
    await updateSerials(db, batch);
    await insertEvents(context, batch);
  });
}
