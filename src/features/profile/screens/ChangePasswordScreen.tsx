import {PasswordChange} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {profileApi} from '../../../services/api/endpoints/profile.api';
import {updateSessionProfile, useProfile} from '../../../services/session';
import {
  FormScreen,
  showToast,
  TextField,
  useRouter,
  useSchemaForm,
} from '../../../shared';

export function ChangePasswordScreen(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const profile = useProfile();
  const form = useSchemaForm(PasswordChange, {
    defaults: {currentPassword: '', newPassword: ''},
    async onSubmit(body) {
      await profileApi.changePassword({body});
      await updateSessionProfile({...profile, passwordIssued: false});
      showToast(t('profile.passwordChanged'));
      router.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('nav.ChangePassword')}
      submitLabel={t('common.save')}>
      <TextField
        form={form}
        name="currentPassword"
        kind="password"
        label={t('profile.currentPassword')}
      />
      <TextField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={t('profile.newPassword')}
        hint={t('profile.newPasswordHint')}
        submits
      />
    </FormScreen>
  );
}
