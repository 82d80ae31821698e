import type {Page, StationOption} from '@pumpsetu/domain';
import {useRecord} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import type {Loading} from '../../../shared';

const SUGGESTION_COUNT = 4;

/** Loads the best-ranked stations for a complaint. Fetches nothing without `complaintId`. */
export function useSuggestedStations(
  complaintId: string | undefined,
): Loading<Page<StationOption>> {
  return useRecord(
    complaintsApi.listStations,
    complaintId
      ? {params: {id: complaintId}, query: {size: SUGGESTION_COUNT}}
      : null,
  );
}
