import {coverStatus, dayInIndia, type Cover} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';

/** Derives the status from the dates, so that a cached pump is still correct offline. */
export function CoverStatusBadge({kind, period}: Cover): ReactElement {
  const {t} = useTranslator();
  const status = coverStatus(period, dayInIndia(new Date()));
  return (
    <Badge
      tone={status === 'active' ? 'green' : 'gray'}
      label={t(`pumps.cover.${kind}.${status}`)}
    />
  );
}
