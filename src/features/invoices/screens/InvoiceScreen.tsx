import {
  can,
  canEditInvoice,
  dayInIndia,
  type Invoice,
  type Role,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {invoicesApi} from '../../../services/api/endpoints/invoices.api';
import {useProfile} from '../../../services/session';
import {
  Button,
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

function ReviewButton({invoice}: InvoiceContentProps): ReactElement {
  const {t} = useWording();
  const go = useGo();
  return (
    <Button
      label={t('complaints.reviewInvoice')}
      onPress={() =>
        go.to('ApprovalReview', {
          queue: 'invoices',
          id: invoice.complaintId,
          q: invoice.complaintNumber,
        })
      }
    />
  );
}

function renderFooter(role: Role, invoice: Invoice): ReactElement | null {
  if (can(role, 'repair') && canEditInvoice(invoice)) {
    return <InvoiceActions invoice={invoice} />;
  }
  if (can(role, 'approve') && invoice.status === 'pending_ho') {
    return <ReviewButton invoice={invoice} />;
  }
  return null;
}

export function InvoiceScreen({id}: ScreenParams['Invoice']): ReactElement {
  const {t} = useWording();
  const {role} = useProfile();
  const source = useRecord(invoicesApi.get, {params: {id}});
  const invoice = source.data;
  return (
    <Screen
      refreshable
      title={t(
        invoice?.seller.gstin ? 'invoices.taxInvoice' : 'invoices.invoice',
      )}
      footer={invoice && renderFooter(role, invoice)}>
      <WhenLoaded source={source}>
        {loaded => <InvoiceContent invoice={loaded} />}
      </WhenLoaded>
    </Screen>
  );
}
