import type {InvoiceStatus} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';
import type {Tone} from '../../../theme';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'gray',
  pending_ho: 'amber',
  approved: 'green',
  rejected: 'red',
};

interface InvoiceBadgeProps {
  status: InvoiceStatus;
}

export function InvoiceBadge({status}: InvoiceBadgeProps): ReactElement {
  const {t} = useTranslator();
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`invoices.status.${status}`)} />
  );
}
