import {ROLES, UserInput, type Role} from '@pumpsetu/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usersApi} from '../../../services/api/endpoints/users.api';
import {useProfile} from '../../../services/session';
import {
  FormScreen,
  SelectField,
  useRouter,
  useSchemaForm,
} from '../../../shared';
import {hasGstinField} from '../users.utils';
import {IssuedPasswordField, LoginIdField} from './CredentialFields';
import {IssuedCredentials} from './IssuedCredentials';
import {UserDetailFields} from './UserDetailFields';

interface NewUserFormProps {
  initialRole: Role;
}

export function NewUserForm({initialRole}: NewUserFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const profile = useProfile();
  const [savedInput, setSavedInput] = useState<UserInput>();
  const form = useSchemaForm(UserInput, {
    defaults: {
      role: initialRole,
      name: '',
      mobile: '',
      branchId: profile.branchId,
      dealerId: null,
      language: 'en',
      email: '',
      gstin: '',
      address: '',
      loginId: '',
      password: '',
    },
    async onSubmit(body) {
      await usersApi.create({body});
      setSavedInput(body);
    },
  });
  const role = form.watch('role');
  const {setValue} = form;

  // These fields are hidden for some roles, and a hidden value must not be submitted.
  useEffect(() => {
    setValue('dealerId', null);
    if (!hasGstinField(role)) {
      setValue('gstin', '');
    }
  }, [role, setValue]);

  if (savedInput) {
    return (
      <IssuedCredentials
        title={t('users.created')}
        name={savedInput.name}
        loginId={savedInput.loginId}
        password={savedInput.password}
        onDone={router.goBack}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('users.add')}
      submitLabel={t('users.create')}>
      <SelectField
        form={form}
        name="role"
        label={t('users.role')}
        hint={t('users.roleHint')}
        options={ROLES.map(value => ({
          value,
          label: t(`common.role.${value}`),
        }))}
      />
      <UserDetailFields
        form={form}
        role={role}
        branchName={profile.branch.name}>
        <LoginIdField form={form} name="loginId" />
        <IssuedPasswordField form={form} name="password" />
      </UserDetailFields>
    </FormScreen>
  );
}
