import type {ComplaintRow, StationOption} from '@pumpsetu/domain';
import {useTranslator} from '../../../i18n';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {showToast} from '../../../shared';

/** Returns a function that assigns `complaint`. It throws if the server's station is no longer `ssId`. */
export function useAssignment({
  id,
  number,
  ssId,
}: Pick<ComplaintRow, 'id' | 'number' | 'ssId'>): (
  station: StationOption,
) => Promise<void> {
  const {t} = useTranslator();
  return async station => {
    await complaintsApi.assign({
      params: {id},
      body: {ssId: station.id, expectedSsId: ssId},
    });
    showToast(t('complaints.assigned', {number, station: station.name}));
  };
}
