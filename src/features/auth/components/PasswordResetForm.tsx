import {PasswordReset, RESET_CODE, type CodeChannel} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {recoveryApi} from '../../../services/api/endpoints/auth.api';
import {
  Callout,
  showToast,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../../shared';
import {ResendCodeButton} from './ResendCodeButton';

interface PasswordResetFormProps {
  channel: CodeChannel;
  loginId: string;
  onReset(): void;
}

export function PasswordResetForm({
  channel,
  loginId,
  onReset,
}: PasswordResetFormProps): ReactElement {
  const {t} = useTranslator();
  const form = useSchemaForm(PasswordReset, {
    defaults: {loginId, code: '', newPassword: ''},
    async onSubmit(body) {
      await recoveryApi.resetPassword({body});
      showToast(t('auth.passwordReset'));
      onReset();
    },
  });

  return (
    <>
      <Callout
        tone="blue"
        icon={
          channel === 'sms' ? 'chatbubble-ellipses-outline' : 'mail-outline'
        }
        message={t(`auth.codeSent.${channel}`, {loginId})}
      />
      <TextField
        form={form}
        name="code"
        kind="oneTimeCode"
        label={t('auth.code')}
        hint={t('auth.codeLifetime', {minutes: RESET_CODE.lifetimeMinutes})}
        autoFocus
      />
      <TextField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={t('profile.newPassword')}
        hint={t('auth.passwordHint')}
        submits
      />
      <SubmitButton form={form} submitLabel={t('auth.savePassword')} />
      <ResendCodeButton loginId={loginId} />
    </>
  );
}
