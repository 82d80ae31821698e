import type {Complaint} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';

interface CoverBadgeProps {
  complaint: Complaint;
  showsEndDate?: boolean;
}

/** The pump's cover on the day that the complaint was raised. */
export function CoverBadge({
  complaint: {coveredBy, coveredUntil},
  showsEndDate,
}: CoverBadgeProps): ReactElement {
  const {t, dayText} = useTranslator();
  const label =
    showsEndDate && coveredBy && coveredUntil
      ? t(`jobs.coverUntil.${coveredBy}`, {date: dayText(coveredUntil)})
      : t(`jobs.cover.${coveredBy ?? 'none'}`);
  return <Badge tone={coveredBy ? 'green' : 'gray'} label={label} />;
}
