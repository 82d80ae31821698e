import type {Pump} from '@pumpsetu/domain';
import {useRecord} from '../../../services/api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import type {Loading} from '../../../shared';

/** Looks up a serial; without one, it fetches nothing. */
export function usePump(serial: string | undefined): Loading<Pump> {
  return useRecord(pumpsApi.get, serial ? {params: {serial}} : null);
}
