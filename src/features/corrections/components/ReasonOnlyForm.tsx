import {CorrectionReason, type Correction, type Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useCorrectionForm} from '../hooks/useCorrectionForm';
import {CorrectionLayout} from './CorrectionLayout';

interface ReasonOnlyFormProps {
  pump: Pump;
  correction: Correction;
  /** The id of the sale, warranty or contract. */
  recordId: string;
  sendRequest(request: {
    params: {id: string};
    body: {reason: string};
  }): Promise<unknown>;
}

export function ReasonOnlyForm({
  pump,
  correction,
  recordId,
  sendRequest,
}: ReasonOnlyFormProps): ReactElement {
  const form = useCorrectionForm(CorrectionReason, {
    correction,
    pump,
    defaults: {reason: ''},
    sendRequest: body => sendRequest({params: {id: recordId}, body}),
  });
  return <CorrectionLayout form={form} />;
}
