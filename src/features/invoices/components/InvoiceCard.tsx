import {formatRupees, type InvoiceRow} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, SummaryCard, useRouter} from '../../../shared';
import {InvoiceBadge} from './InvoiceBadge';

interface InvoiceCardProps {
  invoice: InvoiceRow;
  subtitle: string;
}

export function InvoiceCard({
  invoice,
  subtitle,
}: InvoiceCardProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  return (
    <SummaryCard
      title={invoice.number ?? t('invoices.invoice')}
      subtitle={subtitle}
      trailing={
        <>
          <AppText bold>{formatRupees(invoice.total)}</AppText>
          <InvoiceBadge status={invoice.status} />
        </>
      }
      onPress={() => router.openScreen('Invoice', {id: invoice.id})}
    />
  );
}
