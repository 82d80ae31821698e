import type {ReactElement} from 'react';
import {
  AppText,
  CallButton,
  dotted,
  SummaryCard,
  type IconName,
} from '../../../shared';

interface ContactCardProps {
  icon: IconName;
  label: string;
  name: string;
  phone: string | null;
  address: string | null;
}

export function ContactCard({
  icon,
  label,
  name,
  phone,
  address,
}: ContactCardProps): ReactElement {
  return (
    <SummaryCard
      icon={icon}
      title={name}
      subtitle={dotted(label, phone)}
      trailing={phone && <CallButton name={name} number={phone} />}>
      {address ? (
        <AppText size="sm" soft selectable>
          {address}
        </AppText>
      ) : null}
    </SummaryCard>
  );
}
