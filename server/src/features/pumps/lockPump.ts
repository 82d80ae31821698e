import {fieldError} from '@pumpsetu/domain';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import {models} from '../catalog/catalog.tables';
import {serials} from './pumps.tables';

export type LockedPump = typeof serials.$inferSelect & {
  model: typeof models.$inferSelect;
};

const pumpForUpdate = prepared('pump_for_update', db =>
  db
    .select({...getTableColumns(serials), model: models})
    .from(serials)
    .innerJoin(models, eq(models.id, serials.modelId))
    .where(eq(serials.serial, sql.placeholder('serial')))
    .for('no key update', {of: serials}),
);

/** Every write about a pump starts here, so that two of them take turns. */
export async function lockPump(db: Db, serial: string): Promise<LockedPump> {
  const [pump] = await pumpForUpdate(db).execute({serial});
  if (!pump) {
    throw fieldError('serial', 'serial_not_recognised');
  }
  return pump;
}
