import type {Complaint} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {CallButton, dotted, SummaryCard} from '../../../shared';

interface ContactCardProps {
  complaint: Complaint;
}

export function CustomerCard({complaint}: ContactCardProps): ReactElement {
  const {t} = useTranslator();
  const name = complaint.customerName ?? t('common.role.customer');
  return (
    <SummaryCard
      icon="person-outline"
      title={name}
      subtitle={dotted(complaint.contact, complaint.address)}
      trailing={<CallButton name={name} number={complaint.contact} />}
    />
  );
}

export function StationCard({
  complaint: {stationName, stationMobile},
}: ContactCardProps): ReactElement | null {
  const {t} = useTranslator();
  return stationName && stationMobile ? (
    <SummaryCard
      icon="storefront-outline"
      title={stationName}
      subtitle={`${t('complaints.authorisedStation')}\n${stationMobile}`}
      trailing={<CallButton name={stationName} number={stationMobile} />}
    />
  ) : null;
}
