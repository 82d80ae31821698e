import {CodeRequest, type CodeChannel} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {recoveryApi} from '../../../services/api/endpoints/auth.api';
import {SubmitButton, TextField, useSchemaForm} from '../../../shared';

interface CodeRequestFormProps {
  channel: CodeChannel;
  initialLoginId: string;
  onRequested(loginId: string): void;
}

export function CodeRequestForm({
  channel,
  initialLoginId,
  onRequested,
}: CodeRequestFormProps): ReactElement {
  const {t} = useTranslator();
  const form = useSchemaForm(CodeRequest, {
    defaults: {loginId: initialLoginId},
    async onSubmit(body) {
      await recoveryApi.sendCode({body});
      onRequested(body.loginId);
    },
  });

  return (
    <>
      <TextField
        form={form}
        name="loginId"
        kind="login"
        label={t('auth.loginId')}
        hint={t(`auth.codeHint.${channel}`)}
        submits
      />
      <SubmitButton form={form} submitLabel={t('auth.sendCode')} />
    </>
  );
}
