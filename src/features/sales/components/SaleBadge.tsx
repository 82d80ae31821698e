import type {ListedSale} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {Badge} from '../../../shared';

interface SaleBadgeProps {
  sale: ListedSale;
}

export function SaleBadge({sale}: SaleBadgeProps): ReactElement {
  const {t} = useWording();
  if (sale.reversedAt) {
    return <Badge tone="red" label={t('sales.reversed')} />;
  }
  return sale.registered ? (
    <Badge tone="green" label={t('pumps.at.registered')} />
  ) : (
    <Badge tone="amber" label={t('sales.unregistered')} />
  );
}
