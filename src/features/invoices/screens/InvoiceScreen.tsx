import {
  can,
  canEditInvoice,
  dayInIndia,
  type Invoice,
  type Role,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {invoicesApi} from '../../../services/api/endpoints/invoices.api';
import {useProfile} from '../../../services/session';
import {
  Button,
  dotted,
  Icon,
  Screen,
  SummaryCard,
  useRouter,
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
  const {t, dayText} = useTranslator();
  const router = useRouter();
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
        onPress={() =>
          router.openScreen('Complaint', {id: invoice.complaintId})
        }
      />
    </>
  );
}

function ReviewButton({invoice}: InvoiceContentProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  return (
    <Button
      label={t('complaints.reviewInvoice')}
      onPress={() =>
        router.openScreen('ApprovalReview', {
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
  const {t} = useTranslator();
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
