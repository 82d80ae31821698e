import {
  canEditJobCard,
  canTransition,
  found,
  type ComplaintRow,
  type Invoice,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {invoicesApi} from '../../../services/api/endpoints/invoices.api';
import {
  Button,
  showToast,
  useAction,
  useRouter,
  type ButtonProps,
} from '../../../shared';

async function findOrCreateInvoice(complaintId: string): Promise<Invoice> {
  const {jobCard, invoice} = await complaintsApi.get({
    params: {id: complaintId},
  });
  return invoice ?? invoicesApi.create({body: {jobCardId: found(jobCard).id}});
}

interface NextStepButtonProps extends Pick<ButtonProps, 'kind' | 'grow'> {
  complaint: ComplaintRow;
}

/** The station's next step on a job. Renders nothing while head office must act. */
export function NextStepButton({
  complaint,
  ...buttonProps
}: NextStepButtonProps): ReactElement | null {
  const {t} = useTranslator();
  const router = useRouter();
  const {id, number} = complaint;
  const acceptance = useAction(async () => {
    await complaintsApi.accept({params: {id}});
    showToast(t('complaints.accepted', {number}));
  });
  const invoiceAction = useAction(async () => {
    const invoice = await findOrCreateInvoice(id);
    router.openScreen('Invoice', {id: invoice.id});
  });

  if (canTransition(complaint, 'accept')) {
    return (
      <Button
        {...buttonProps}
        label={t('complaints.accept')}
        busy={acceptance.busy}
        onPress={acceptance.run}
      />
    );
  }
  if (canEditJobCard(complaint)) {
    return (
      <Button
        {...buttonProps}
        label={t('complaints.openJobCard')}
        onPress={() => router.openScreen('JobCard', {complaintId: id})}
      />
    );
  }
  if (canTransition(complaint, 'submit_invoice')) {
    return (
      <Button
        {...buttonProps}
        label={t(
          complaint.needsRevision ? 'invoices.correct' : 'invoices.create',
        )}
        busy={invoiceAction.busy}
        onPress={invoiceAction.run}
      />
    );
  }
  return null;
}
