import type {Complaint} from '@pumpsetu/domain';
import {noop} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Button, Callout, Row, useRouter} from '../../../shared';
import {NextStepButton} from './NextStepButton';

interface StationActionsProps {
  complaint: Complaint;
}

export function StationActions({complaint}: StationActionsProps): ReactElement {
  const {t, problemText} = useTranslator();
  const router = useRouter();
  const {id, status, jobCard} = complaint;
  const isAwaitingApproval = status === 'estimate_pending';
  const canOrderSpares =
    (isAwaitingApproval || status === 'in_repair') &&
    jobCard?.lines.some(line => line.partId);

  return (
    <>
      {isAwaitingApproval && (
        <Callout
          tone="amber"
          icon="lock-closed-outline"
          message={problemText({code: 'estimate_not_approved'})}
        />
      )}
      <Row gap="md">
        {canOrderSpares && (
          <Button
            grow
            kind="outline"
            label={t('jobs.orderSpares')}
            onPress={() =>
              router.openScreen('SpareOrderForm', {complaintId: id})
            }
          />
        )}
        {isAwaitingApproval ? (
          <Button grow disabled label={t('invoices.create')} onPress={noop} />
        ) : (
          <NextStepButton grow complaint={complaint} />
        )}
      </Row>
    </>
  );
}
