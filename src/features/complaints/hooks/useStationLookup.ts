import type {StationOption} from '@pumpsetu/domain';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {dotted, type Lookup} from '../../../shared';

/** The stations for a complaint: its branch's first, then by open job count. */
export function useStationLookup(complaintId: string): Lookup<StationOption> {
  const {t} = useTranslator();
  return {
    useRows: q =>
      usePages(complaintsApi.listStations, {
        params: {id: complaintId},
        query: {q},
      }),
    toOption: station => ({
      value: station.id,
      label: station.name,
      detail: dotted(
        station.inBranch ? t('complaints.sameBranch') : station.branchName,
        t('complaints.openJobs', {count: station.openJobCount}),
        station.address,
      ),
    }),
  };
}
