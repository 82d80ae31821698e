import {fieldError} from '@pumpsetu/domain';
import {eq, getTableColumns, inArray, sql} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import {selectJson} from '../../db/selectJson';
import {models} from '../catalog/catalog.tables';
import {serials} from './pumps.tables';

const MODEL_COLUMNS = {
  name: models.name,
  category: models.category,
  warrantyMonths: models.warrantyMonths,
};

export type LockedPump = typeof serials.$inferSelect & {
  model: Pick<typeof models.$inferSelect, keyof typeof MODEL_COLUMNS>;
};

const selectPumpForUpdate = prepared('select_pump_for_update', db =>
  db
    .select({...getTableColumns(serials), model: selectJson(MODEL_COLUMNS)})
    .from(serials)
    .innerJoin(models, eq(models.id, serials.modelId))
    .where(eq(serials.serial, sql.placeholder('serial')))
    .for('no key update', {of: serials}),
);

/** Every write about a pump starts here, so that two of them take turns. */
export async function lockPump(db: Db, serial: string): Promise<LockedPump> {
  const [pump] = await selectPumpForUpdate(db).execute({serial});
  if (!pump) {
    throw fieldError('serial', 'serial_not_recognised');
  }
  return pump;
}

/**
 * Locks `serialNumbers` in sorted order, which prevents deadlocks between
 * batches. An unknown serial is reported on `fieldName`.
 */
export async function lockPumps(
  db: Db,
  serialNumbers: string[],
  fieldName: string,
): Promise<(typeof serials.$inferSelect)[]> {
  const pumps = await db
    .select()
    .from(serials)
    .where(inArray(serials.serial, serialNumbers))
    .orderBy(serials.serial)
    .for('no key update');
  const lockedSerials = new Set(pumps.map(pump => pump.serial));
  const unknownSerial = serialNumbers.find(
    serial => !lockedSerials.has(serial),
  );
  if (unknownSerial) {
    throw fieldError(fieldName, 'listed_serial_not_recognised', {
      serial: unknownSerial,
    });
  }
  return pumps;
}
