import {
  dayInIndia,
  sortOwnPumps,
  type ComplaintRow,
  type Pump,
} from '@pumpsetu/domain';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {
  openDestination,
  useRouter,
  type BlankStateProps,
  type LoadingRows,
} from '../../../shared';
import {usePendingItems} from '../../sync';

interface OwnPumpsState {
  pumps: LoadingRows<Pump>;
  findOpenComplaint(serial: string): ComplaintRow | undefined;
  /** Null while a queued warranty is displayed instead. */
  emptyState: BlankStateProps | null;
}

export function useOwnPumps(): OwnPumpsState {
  const {t} = useTranslator();
  const router = useRouter();
  const pumps = usePages(pumpsApi.list, {query: {}});
  const openComplaints =
    usePages(complaintsApi.list, {query: {status: 'unfinished'}}).data ?? [];
  const serialsInRepair = openComplaints.map(complaint => complaint.serial);
  const sortedPumps =
    pumps.data &&
    sortOwnPumps(pumps.data, serialsInRepair, dayInIndia(new Date()));
  const hasPendingWarranty = usePendingItems(['warranty']).length > 0;
  const emptyState: BlankStateProps = {
    icon: 'water-outline',
    tone: 'blue',
    title: t('pumps.none'),
    hint: t('pumps.noneHint'),
    action: {
      label: t('pumps.action.warranty'),
      onPress: () => openDestination(router, 'NewWarranty'),
    },
  };
  return {
    pumps: {...pumps, data: sortedPumps},
    findOpenComplaint: serial =>
      openComplaints.find(complaint => complaint.serial === serial),
    emptyState: hasPendingWarranty ? null : emptyState,
  };
}
