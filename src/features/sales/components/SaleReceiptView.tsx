import {can, type SaleReceipt} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {Button, dotted, Fact, SummaryCard, useRouter} from '../../../shared';
import {formatCoverPeriod, ReceiptScreen} from '../../pumps';

interface SaleReceiptViewProps {
  receipt: SaleReceipt;
}

export function SaleReceiptView({receipt}: SaleReceiptViewProps): ReactElement {
  const i18n = useTranslator();
  const {t, dayText} = i18n;
  const router = useRouter();
  const {role} = useProfile();
  const {serial, warranty} = receipt;

  return (
    <ReceiptScreen
      purpose="sale"
      points={receipt.points}
      nextAction={{
        label: t('sales.next'),
        onPress: () => router.replaceScreen('ScanFor', {purpose: 'sale'}),
      }}>
      <SummaryCard
        icon="water-outline"
        tone="blue"
        title={receipt.modelName}
        subtitle={serial}>
        <Fact
          label={t('common.role.customer')}
          value={dotted(receipt.customerName, receipt.customerMobile)}
        />
        <Fact label={t('sales.saleDate')} value={dayText(receipt.saleDate)} />
        <Fact label={t('sales.invoiceNo')} value={receipt.invoiceNo} />
        <Fact label={t('common.role.mechanic')} value={receipt.mechanicName} />
        <Fact
          label={t('nav.NewWarranty')}
          value={warranty && formatCoverPeriod(i18n, warranty)}
        />
      </SummaryCard>
      {!warranty && can(role, 'registerWarranty') && (
        <Button
          kind="outline"
          icon="shield-checkmark-outline"
          label={t('pumps.action.warranty')}
          onPress={() => router.replaceScreen('WarrantyForm', {serial})}
        />
      )}
    </ReceiptScreen>
  );
}
