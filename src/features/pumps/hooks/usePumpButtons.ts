import {
  can,
  isTransientError,
  isUnfinished,
  listOfflineActions,
  listPumpActions,
  type Pump,
  type PumpAction,
} from '@pumpsetu/domain';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {stockApi} from '../../../services/api/endpoints/stock.api';
import {useProfile} from '../../../services/session';
import {
  showToast,
  useAction,
  useRouter,
  type ButtonProps,
  type Loading,
} from '../../../shared';

const ACTION_TARGETS = {
  sale: {screen: 'SaleForm', icon: 'cart-outline'},
  warranty: {screen: 'WarrantyForm', icon: 'shield-checkmark-outline'},
  complaint: {screen: 'ComplaintForm', icon: 'construct-outline'},
  amc: {screen: 'AmcForm', icon: 'calendar-outline'},
  correct: {screen: 'Corrections', icon: 'create-outline'},
} as const;

/** Returns a button for each action that the user may take on `serial`, the main one first. */
export function usePumpButtons(
  serial: string,
  lookup: Loading<Pump>,
): ButtonProps[] {
  const {t} = useTranslator();
  const router = useRouter();
  const profile = useProfile();
  // PumpHistory sends the same query, so this adds no request.
  const history = usePages(
    pumpsApi.history,
    {params: {serial}, query: {}},
    {enabled: lookup.data !== undefined},
  );
  const openComplaint = history.data
    ?.map(entry => entry.complaint)
    .find(complaint => complaint && isUnfinished(complaint.status));
  const receiveAction = useAction(async () => {
    const {count} = await stockApi.receive({body: {serials: [serial]}});
    showToast(t('stock.received', {count}));
  });

  function toButton(action: PumpAction): ButtonProps {
    const label = t(`pumps.action.${action}`);
    if (action === 'receive') {
      return {
        label,
        icon: 'cube-outline',
        busy: receiveAction.busy,
        onPress: receiveAction.run,
      };
    }
    const {screen, icon} = ACTION_TARGETS[action];
    if (action === 'complaint' && openComplaint) {
      return {
        label: t('pumps.trackRepair'),
        icon,
        onPress: () => router.openScreen('Complaint', {id: openComplaint.id}),
      };
    }
    return {label, icon, onPress: () => router.openScreen(screen, {serial})};
  }

  if (lookup.data) {
    const buttons = listPumpActions(profile, lookup.data).map(toButton);
    if (openComplaint && can(profile.role, 'repair')) {
      buttons.unshift({
        label: t('pumps.openJob', {number: openComplaint.number}),
        icon: 'construct-outline',
        onPress: () => router.openScreen('Complaint', {id: openComplaint.id}),
      });
    }
    return buttons;
  }
  return isTransientError(lookup.error)
    ? listOfflineActions(profile.role).map(toButton)
    : [];
}
