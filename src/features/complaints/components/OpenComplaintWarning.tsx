import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {Callout, useRouter} from '../../../shared';

interface OpenComplaintWarningProps {
  serial: string;
}

export function OpenComplaintWarning({
  serial,
}: OpenComplaintWarningProps): ReactElement | null {
  const {t} = useTranslator();
  const router = useRouter();
  // A cached response could report a complaint that has since closed.
  const {data} = useRecord(
    complaintsApi.findOpen,
    {params: {serial}},
    {once: true},
  );
  if (!data?.exists) {
    return null;
  }
  const {complaint} = data;
  return (
    <Callout
      tone="amber"
      icon="alert-circle-outline"
      message={t('complaints.alreadyOpen')}
      action={
        complaint
          ? {
              label: t('complaints.view', {number: complaint.number}),
              onPress: () => router.openScreen('Complaint', {id: complaint.id}),
            }
          : undefined
      }
    />
  );
}
