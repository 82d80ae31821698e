import {
  maskMobile,
  type ClaimErrorCode,
  type ComplaintErrorCode,
  type Pump,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Callout, dotted} from '../../../shared';

interface ClaimErrorCalloutProps {
  code: ClaimErrorCode | ComplaintErrorCode;
  pump: Pump;
}

export function ClaimErrorCallout({
  code,
  pump: {holder, replacedBy},
}: ClaimErrorCalloutProps): ReactElement {
  const {problemText} = useTranslator();
  const message = problemText({code, details: {serial: replacedBy}});
  return code === 'already_registered' && holder ? (
    <Callout
      tone="red"
      icon="alert-circle"
      title={message}
      message={dotted(holder.name, maskMobile(holder.mobile))}
    />
  ) : (
    <Callout tone="red" icon="alert-circle" message={message} />
  );
}
