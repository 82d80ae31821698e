import {found} from '@pumpsetu/domain';
import {and, desc, eq, isNull, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {batchReads, matchKeys} from '../../db/batchReads';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import {selectJoinedJson, selectJson} from '../../db/selectJson';
import {amcContracts} from '../amc/amc.tables';
import {models} from '../catalog/catalog.tables';
import {sales} from '../sales/sales.tables';
import {users} from '../users/users.tables';
import {warranties} from '../warranty/warranty.tables';
import {serials} from './pumps.tables';

const dealers = alias(users, 'dealers');
const owners = alias(users, 'owners');

/** Selects unredacted pumps with their current sale, warranty and contract. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row from the selection.
export function selectPumps(db: Db) {
  const contract = db
    .select({
      id: amcContracts.id,
      planName: amcContracts.planName,
      sellerId: amcContracts.sellerId,
      customerMobile: amcContracts.customerMobile,
      startDate: amcContracts.startDate,
      endDate: amcContracts.endDate,
    })
    .from(amcContracts)
    .where(
      and(
        eq(amcContracts.serial, serials.serial),
        isNull(amcContracts.cancelledAt),
      ),
    )
    .orderBy(desc(amcContracts.endDate))
    .limit(1)
    .as('contract');

  return db
    .select({
      serial: serials.serial,
      status: serials.status,
      mfgDate: serials.mfgDate,
      dealerId: serials.dealerId,
      dealerName: dealers.name,
      soldBy: serials.soldBy,
      saleDate: serials.saleDate,
      customerId: serials.customerId,
      replacedBy: serials.replacedBy,
      replacementFor: serials.replacementFor,
      model: selectJson({
        id: models.id,
        code: models.code,
        name: models.name,
        hp: models.hp,
        stage: models.stage,
        phase: models.phase,
        category: models.category,
        warrantyMonths: models.warrantyMonths,
      }),
      sale: selectJoinedJson({
        id: sales.id,
        sellerId: sales.sellerId,
        customerName: sales.customerName,
        customerMobile: sales.customerMobile,
        saleDate: sales.saleDate,
        invoiceNo: sales.invoiceNo,
      }),
      warranty: selectJoinedJson({
        id: warranties.id,
        registeredBy: warranties.registeredBy,
        startDate: warranties.startDate,
        endDate: warranties.endDate,
        location: warranties.location,
        billPhotoUrl: warranties.billPhotoUrl,
      }),
      owner: selectJoinedJson({
        id: owners.id,
        name: owners.name,
        mobile: owners.mobile,
      }),
      amc: selectJoinedJson({
        id: contract.id,
        planName: contract.planName,
        sellerId: contract.sellerId,
        customerMobile: contract.customerMobile,
        startDate: contract.startDate,
        endDate: contract.endDate,
      }),
    })
    .from(serials)
    .innerJoin(models, eq(models.id, serials.modelId))
    .leftJoin(dealers, eq(dealers.id, serials.dealerId))
    .leftJoin(
      sales,
      and(eq(sales.serial, serials.serial), isNull(sales.reversedAt)),
    )
    .leftJoin(
      warranties,
      and(eq(warranties.serial, serials.serial), isNull(warranties.voidedAt)),
    )
    .leftJoin(owners, eq(owners.id, warranties.customerId))
    .leftJoinLateral(contract, sql`true`);
}

export type PumpRow = Awaited<ReturnType<typeof selectPumps>>[number];

const selectPumpsBySerial = prepared('select_pumps_by_serial', db =>
  selectPumps(db).where(matchKeys(serials.serial)),
);

const findPumpRow = batchReads(async (db, keys: readonly string[]) => {
  const rows = await selectPumpsBySerial(db).execute({keys});
  return keys.map(serial => rows.find(row => row.serial === serial));
});

/** Throws `serial_not_recognised` if `serial` does not exist. */
export async function getPumpRow(db: Db, serial: string): Promise<PumpRow> {
  return found(await findPumpRow(db, serial), 'serial_not_recognised');
}
