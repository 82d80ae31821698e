import type {ComplaintRow} from '@pumpsetu/domain';
import {useTranslator} from '../../../i18n';
import {useRouter, type IconName} from '../../../shared';
import type {Tone} from '../../../theme';
import {usePendingItems} from '../../sync';
import {formatRepairProgress} from '../pumps.utils';

export interface RepairStatus {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}

/** Describes `openComplaint` or a queued complaint for `serial`; null if there is neither. */
export function useRepairStatus(
  serial: string,
  openComplaint: ComplaintRow | undefined,
): RepairStatus | null {
  const {t} = useTranslator();
  const router = useRouter();
  const queuedItem = usePendingItems(['complaint']).find(
    item => item.body.serial === serial,
  );

  if (openComplaint) {
    return {
      icon: 'construct-outline',
      tone: 'blue',
      label: formatRepairProgress(t, openComplaint.status),
      onPress: () => router.openScreen('Complaint', {id: openComplaint.id}),
    };
  }
  if (queuedItem && !queuedItem.rejection) {
    return {
      icon: 'time-outline',
      tone: 'amber',
      label: t('complaints.queued'),
      onPress: () => router.openScreen('Sync'),
    };
  }
  return null;
}
