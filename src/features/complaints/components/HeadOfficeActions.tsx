import {canTransition, type Complaint} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Button, LookupSheet, useAction, useRouter} from '../../../shared';
import {useAssignment} from '../hooks/useAssignment';
import {useStationLookup} from '../hooks/useStationLookup';

interface HeadOfficeActionsProps {
  complaint: Complaint;
}

function AssignButton({complaint}: HeadOfficeActionsProps): ReactElement {
  const {t} = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lookup = useStationLookup(complaint.id);
  const assignment = useAction(useAssignment(complaint));
  const label = t(complaint.ssId ? 'complaints.reassign' : 'complaints.assign');
  return (
    <>
      <Button
        kind={complaint.ssId ? 'outline' : 'primary'}
        label={label}
        busy={assignment.busy}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LookupSheet
          title={label}
          lookup={lookup}
          chosen={complaint.ssId ?? undefined}
          onPick={assignment.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function HeadOfficeActions({
  complaint,
}: HeadOfficeActionsProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const params = {id: complaint.id, q: complaint.number};

  if (canTransition(complaint, 'approve_estimate')) {
    return (
      <Button
        label={t('complaints.reviewEstimate')}
        onPress={() =>
          router.openScreen('ApprovalReview', {...params, queue: 'estimates'})
        }
      />
    );
  }
  if (canTransition(complaint, 'approve_invoice')) {
    return (
      <Button
        label={t('complaints.reviewInvoice')}
        onPress={() =>
          router.openScreen('ApprovalReview', {...params, queue: 'invoices'})
        }
      />
    );
  }
  return <AssignButton complaint={complaint} />;
}
