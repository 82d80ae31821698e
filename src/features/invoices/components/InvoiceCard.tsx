import {formatRupees, type InvoiceRow} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {AppText, SummaryCard, useGo} from '../../../shared';
import {InvoiceBadge} from './InvoiceBadge';

interface InvoiceCardProps {
  invoice: InvoiceRow;
  subtitle: string;
}

export function InvoiceCard({
  invoice,
  subtitle,
}: InvoiceCardProps): ReactElement {
  const {t} = useWording();
  const go = useGo();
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
      onPress={() => go.to('Invoice', {id: invoice.id})}
    />
  );
}
