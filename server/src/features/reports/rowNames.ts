// Names are read after aggregation, which is faster than joining them to every record.
import type {ReportRow} from '@pumpsetu/domain';
import {eq, type Column, type SQL} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {matchValues} from '../../db/queries';
import {branches} from '../branches/branches.tables';
import {models, parts} from '../catalog/catalog.tables';
import {users} from '../users/users.tables';

type RowName = Pick<ReportRow, 'id' | 'name' | 'detail'>;

function matchRowIds(column: Column, rows: ReportRow[]): SQL {
  return matchValues(column, [...new Set(rows.map(row => row.id))]);
}

function mergeNames(rows: ReportRow[], names: RowName[]): ReportRow[] {
  const namesById = new Map(names.map(name => [name.id, name]));
  return rows.map(row => ({...row, ...namesById.get(row.id)}));
}

/** Adds each user's name, with the branch as `detail`. */
export async function addPartnerNames(
  db: Db,
  rows: ReportRow[],
): Promise<ReportRow[]> {
  const names = await db
    .select({id: users.id, name: users.name, detail: branches.name})
    .from(users)
    .innerJoin(branches, eq(branches.id, users.branchId))
    .where(matchRowIds(users.id, rows));
  return mergeNames(rows, names);
}

/** Adds each model's or part's name, with the code as `detail`. */
export async function addCatalogNames(
  db: Db,
  table: typeof models | typeof parts,
  rows: ReportRow[],
): Promise<ReportRow[]> {
  const names = await db
    .select({id: table.id, name: table.name, detail: table.code})
    .from(table)
    .where(matchRowIds(table.id, rows));
  return mergeNames(rows, names);
}
