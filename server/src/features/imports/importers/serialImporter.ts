import {
  findChangedColumn,
  findSerialViolation,
  mergeSerial,
  type SerialState,
} from '@pumpsetu/domain';
import {and, eq} from 'drizzle-orm';
import type {Db} from '../../../db/database';
import type {Context} from '../../../http/context';
import {serials} from '../../pumps/pumps.tables';
import {users} from '../../users/users.tables';
import {matchDistinctValues, findModelIds, type Importer} from './importer';
import {saveSerials, type SerialChange} from './saveSerials';

type Dealer = Pick<typeof users.$inferSelect, 'id' | 'name' | 'active'>;

async function findSerials(
  db: Db,
  serialNumbers: string[],
): Promise<Map<string, SerialState>> {
  const {serial, modelId, mfgDate, dealerId, status} = serials;
  const rows = await db
    .select({serial, modelId, mfgDate, dealerId, status})
    .from(serials)
    .where(matchDistinctValues(serial, serialNumbers));
  return new Map(rows.map(row => [row.serial, row]));
}

async function findDealers(
  db: Db,
  loginIds: string[],
): Promise<Map<string | null, Dealer>> {
  const {id, loginId, name, active} = users;
  const rows = await db
    .select({id, loginId, name, active})
    .from(users)
    .where(
      and(matchDistinctValues(loginId, loginIds), eq(users.role, 'dealer')),
    );
  return new Map(rows.map(dealer => [dealer.loginId, dealer]));
}

export function createSerialImporter(context: Context): Importer<'serials'> {
  const {db} = context;
  const changes: SerialChange[] = [];
  let storedSerials = new Map<string, SerialState>();
  let modelIds = new Map<string, string>();
  let dealers = new Map<string | null, Dealer>();

  return {
    async loadBatch(rows) {
      storedSerials = await findSerials(
        db,
        rows.map(row => row.serial),
      );
      modelIds = await findModelIds(
        db,
        rows.map(row => row.model_code),
      );
      dealers = await findDealers(
        db,
        rows.flatMap(row => row.dealer_login_id ?? []),
      );
    },

    planRow(row) {
      const stored = storedSerials.get(row.serial);
      const modelId = modelIds.get(row.model_code);
      if (!modelId) {
        return {
          column: 'model_code',
          code: 'import_unknown_model',
          details: {code: row.model_code},
        };
      }
      const dealer = row.dealer_login_id
        ? dealers.get(row.dealer_login_id)
        : undefined;
      // A deactivated dealer retains their pumps, but gets no new ones.
      const canHoldPump =
        dealer && (dealer.active || dealer.id === stored?.dealerId);
      if (row.dealer_login_id && !canHoldPump) {
        return {column: 'dealer_login_id', code: 'import_unknown_dealer'};
      }

      const merged = mergeSerial(stored, {
        modelId,
        mfgDate: row.mfg_date,
        dealerId: dealer?.id ?? null,
        status: row.status ?? 'in_stock',
      });
      if (stored && !findChangedColumn(stored, merged)) {
        return 'unchanged';
      }
      const violation = findSerialViolation(stored, merged);
      if (violation) {
        return violation;
      }
      changes.push({
        serial: row.serial,
        stored,
        merged,
        dealerName: dealer?.name,
      });
      return stored ? 'updated' : 'created';
    },

    saveChanges: onProgress => saveSerials(context, changes, onProgress),
  };
}
