import {UserInput, type Credentials, type User} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {usersApi} from '../../../services/api/endpoints/users.api';
import {AppText, FormSheet, useSchemaForm} from '../../../shared';
import {IssuedPasswordField, LoginIdField} from './CredentialFields';

const CredentialsInput = v.pick(UserInput, ['loginId', 'password']);

interface CredentialsSheetProps {
  user: User;
  onIssued(credentials: Credentials): void;
  onClose(): void;
}

/** Resets the password, or issues the first login if `user.loginId` is null. */
export function CredentialsSheet({
  user,
  onIssued,
  onClose,
}: CredentialsSheetProps): ReactElement {
  const {t} = useTranslator();
  const form = useSchemaForm(CredentialsInput, {
    defaults: {loginId: user.loginId ?? user.mobile, password: ''},
    async onSubmit(body) {
      await usersApi.update({params: {id: user.id}, body});
      onIssued(body);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(user.loginId ? 'users.resetPassword' : 'users.issueLogin')}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <AppText soft>
        {t(user.loginId ? 'users.resetMessage' : 'users.issueMessage', {
          name: user.name,
        })}
      </AppText>
      {!user.loginId && <LoginIdField form={form} name="loginId" />}
      <IssuedPasswordField form={form} name="password" />
    </FormSheet>
  );
}
