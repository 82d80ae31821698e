import type {Pump} from '@pumpsetu/domain';
import {useWording} from '../../../i18n';
import {usePages} from '../../../services/api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {
  openDestination,
  useGo,
  type BlankStateProps,
  type LoadingRows,
} from '../../../shared';
import {usePendingItems} from '../../sync';

interface OwnPumpsState {
  pumps: LoadingRows<Pump>;
  /** Null while a queued warranty is displayed instead. */
  emptyState: BlankStateProps | null;
}

export function useOwnPumps(): OwnPumpsState {
  const {t} = useWording();
  const go = useGo();
  const pumps = usePages(pumpsApi.list, {query: {}});
  const hasPendingWarranty = usePendingItems(['warranty']).length > 0;
  const emptyState: BlankStateProps = {
    icon: 'water-outline',
    tone: 'blue',
    title: t('pumps.none'),
    hint: t('pumps.noneHint'),
    action: {
      label: t('pumps.action.warranty'),
      onPress: () => openDestination(go, 'NewWarranty'),
    },
  };
  return {pumps, emptyState: hasPendingWarranty ? null : emptyState};
}
