import {mapValues} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRouter} from '../../navigation/useRouter';
import {Chip} from './Chips';

interface ReportFilterChipProps {
  /** Screen params that filter the list but have no control of their own. */
  params: Record<string, string | undefined>;
}

/** Shows that a report's link has filtered the list. Pressing it clears `params`. */
export function ReportFilterChip({
  params,
}: ReportFilterChipProps): ReactElement | null {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const {from, to} = params;
  if (!Object.values(params).some(Boolean)) {
    return null;
  }
  return (
    <Chip
      chosen
      icon="close"
      label={
        from && to
          ? `${dayText(from)} – ${dayText(to)}`
          : t('common.reportFilter')
      }
      onPress={() => router.setParams(mapValues(params, () => undefined))}
    />
  );
}
