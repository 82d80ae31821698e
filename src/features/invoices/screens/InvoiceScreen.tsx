import {can, canEditInvoice, dayInIndia, type Invoice} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {invoicesApi} from '../../../services/api/endpoints/invoices.api';
import {useProfile} from '../../../services/session';
import {
  dotted,
  Icon,
  Screen,
  SummaryCard,
  useGo,
  WhenLoaded,
} from '../../../shared';
import {Colors} from '../../../theme';
import {InvoicePdfButton} from '../../documents';
import {InvoiceActions} from '../components/InvoiceActions';
import {InvoiceBadge} from '../components/InvoiceBadge';
import {InvoiceDetails} from '../components/InvoiceDetails';

interface InvoiceContentProps {
  invoice: Invoice;
}

function InvoiceContent({invoice}: InvoiceContentProps): ReactElement {
  const {t, dayText} = useWording();
  const go = useGo();
  const {issuedAt} = invoice;
  return (
    <>
      <SummaryCard
        title={invoice.number ?? t('invoices.numberPending')}
        subtitle={dotted(
          issuedAt && dayText(dayInIndia(issuedAt)),
          t(`jobs.paidBy.${invoice.payer}`),
        )}
        trailing={<InvoiceBadge status={invoice.status} />}>
        <InvoiceDetails invoice={invoice} />
      </SummaryCard>
      <InvoicePdfButton invoice={invoice} />
      <SummaryCard
        icon="construct-outline"
        tone="red"
        title={t('complaints.title', {number: invoice.complaintNumber})}
        subtitle={dotted(invoice.serial, invoice.customerName)}
        trailing={<Icon name="chevron-forward" color={Colors.textSoft} />}
        onPress={() => go.to('Complaint', {id: invoice.complaintId})}
      />
    </>
  );
}

export function InvoiceScreen({id}: ScreenParams['Invoice']): ReactElement {
  const {t} = useWording();
  const {role} = useProfile();
  const source = useRecord(invoicesApi.get, {params: {id}});
  const invoice = source.data;
  const isEditable = invoice && can(role, 'repair') && canEditInvoice(invoice);
  return (
    <Screen
      title={t(
        invoice?.seller.gstin ? 'invoices.taxInvoice' : 'invoices.invoice',
      )}
      footer={isEditable && <InvoiceActions invoice={invoice} />}>
      <WhenLoaded source={source}>
        {loaded => <InvoiceContent invoice={loaded} />}
      </WhenLoaded>
    </Screen>
  );
}
