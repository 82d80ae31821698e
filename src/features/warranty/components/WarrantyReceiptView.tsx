import type {WarrantyReceipt} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {dotted, Fact, SummaryCard, useRouter} from '../../../shared';
import {formatCoverPeriod, ReceiptScreen} from '../../pumps';
import {WarrantyBadge} from './WarrantyBadge';

interface WarrantyReceiptViewProps {
  receipt: WarrantyReceipt;
}

export function WarrantyReceiptView({
  receipt,
}: WarrantyReceiptViewProps): ReactElement {
  const i18n = useTranslator();
  const {t, dayText} = i18n;
  const router = useRouter();
  const {serial} = receipt;

  return (
    <ReceiptScreen
      purpose="warranty"
      points={receipt.points}
      nextAction={{
        label: t('pumps.open'),
        onPress: () => router.replaceScreen('Pump', {serial}),
      }}>
      <SummaryCard
        icon="water-outline"
        tone="blue"
        title={receipt.modelName}
        subtitle={serial}
        trailing={<WarrantyBadge status={receipt.status} />}>
        <Fact
          strong
          label={t('nav.NewWarranty')}
          value={formatCoverPeriod(i18n, receipt)}
        />
        <Fact
          label={t('warranty.purchaseDate')}
          value={dayText(receipt.startDate)}
        />
        <Fact
          label={t('common.role.customer')}
          value={dotted(receipt.customerName, receipt.customerMobile)}
        />
        <Fact label={t('warranty.location')} value={receipt.location} />
      </SummaryCard>
    </ReceiptScreen>
  );
}
