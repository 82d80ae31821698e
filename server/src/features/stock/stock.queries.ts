import {stockKeeperOf} from '@pumpsetu/domain';
import {sql, type SQL} from 'drizzle-orm';
import type {Actor} from '../../http/context';
import {serials} from '../pumps/pumps.tables';

/** Matches the unsold pumps of `user`, or of the dealer that `user` is attached to. */
export function buildStockFilter(user: Actor): SQL {
  return sql`${serials.dealerId} = ${stockKeeperOf(user)}
    and ${serials.status} in ('in_stock', 'with_dealer')`;
}
