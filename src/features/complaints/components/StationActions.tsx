import type {Complaint} from '@pumpsetu/domain';
import {noop} from 'lodash-es';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {Button, Callout, Row, useGo} from '../../../shared';
import {NextStepButton} from './NextStepButton';

interface StationActionsProps {
  complaint: Complaint;
}

export function StationActions({complaint}: StationActionsProps): ReactElement {
  const {t, problemText} = useWording();
  const go = useGo();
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
            onPress={() => go.to('SpareOrderForm', {complaintId: id})}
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
