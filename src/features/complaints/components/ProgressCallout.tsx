import {
  formatRupees,
  getCustomerCharge,
  type Complaint,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator, type Translate} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {Callout} from '../../../shared';
import {formatRepairProgress} from '../../pumps';

function formatCharge(
  t: Translate,
  complaint: Complaint,
  isCustomer: boolean,
): string {
  const charge = getCustomerCharge(complaint);
  const group = isCustomer ? 'youPay' : 'customerPays';
  switch (charge.kind) {
    case 'unknown':
      return t('complaints.charge.unknown');
    case 'nothing':
      return t(`complaints.${group}.nothing`);
    default:
      return t(`complaints.${group}.${charge.kind}`, {
        amount: formatRupees(charge.amount),
      });
  }
}

interface ProgressCalloutProps {
  complaint: Complaint;
}

/** States the repair's progress and what the customer pays. */
export function ProgressCallout({
  complaint,
}: ProgressCalloutProps): ReactElement {
  const {t} = useTranslator();
  const isCustomer = useProfile().role === 'customer';
  if (complaint.status === 'cancelled') {
    return (
      <Callout tone="gray" title={formatRepairProgress(t, complaint.status)} />
    );
  }
  const cover = t(`complaints.cover.${complaint.coveredBy ?? 'none'}`);
  return (
    <Callout
      tone={complaint.status === 'closed' ? 'green' : 'blue'}
      title={isCustomer ? formatRepairProgress(t, complaint.status) : undefined}
      message={`${cover} ${formatCharge(t, complaint, isCustomer)}`}
    />
  );
}
