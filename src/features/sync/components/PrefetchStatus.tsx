import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePrefetchStatus} from '../../../services/offline/prefetch.service';
import {useProfile} from '../../../services/session';
import {Callout} from '../../../shared';
import {useOnline} from '../hooks/useOnline';

/** Shows whether the user's records are cached. Head office's lists never are. */
export function PrefetchStatus(): ReactElement | null {
  const {t} = useTranslator();
  const {role} = useProfile();
  const isOnline = useOnline();
  const {isComplete} = usePrefetchStatus();

  if (role === 'ho' || !isOnline) {
    return null;
  }
  return isComplete ? (
    <Callout
      tone="green"
      icon="checkmark-circle-outline"
      message={t('sync.prefetched')}
    />
  ) : (
    <Callout
      tone="gray"
      icon="cloud-download-outline"
      message={t('sync.prefetching')}
    />
  );
}
