import type {ListedSale} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';

interface SaleBadgeProps {
  sale: ListedSale;
}

export function SaleBadge({sale}: SaleBadgeProps): ReactElement {
  const {t} = useTranslator();
  if (sale.reversedAt) {
    return <Badge tone="red" label={t('sales.reversed')} />;
  }
  return sale.registered ? (
    <Badge tone="green" label={t('pumps.at.registered')} />
  ) : (
    <Badge tone="amber" label={t('sales.unregistered')} />
  );
}
