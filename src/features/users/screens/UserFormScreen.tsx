import {UserDetails, type User} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useEditedRecord} from '../../../services/api';
import {usersApi} from '../../../services/api/endpoints/users.api';
import {
  FormScreen,
  LoadFirst,
  showToast,
  useRouter,
  useSchemaForm,
} from '../../../shared';
import {LoginIdField} from '../components/CredentialFields';
import {NewUserForm} from '../components/NewUserForm';
import {UserDetailFields} from '../components/UserDetailFields';
import {parseRole} from '../users.utils';

interface EditUserFormProps {
  user: User;
}

function EditUserForm({user}: EditUserFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const form = useSchemaForm(UserDetails, {
    defaults: {...user, loginId: user.loginId ?? undefined},
    async onSubmit(body) {
      await usersApi.update({params: {id: user.id}, body});
      showToast(t('users.saved'));
      router.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('users.edit')}
      submitLabel={t('common.save')}>
      <UserDetailFields
        form={form}
        role={user.role}
        branchName={user.branchName}
        dealerName={user.dealerName ?? undefined}>
        {user.loginId !== null && <LoginIdField form={form} name="loginId" />}
      </UserDetailFields>
    </FormScreen>
  );
}

export function UserFormScreen({
  id,
  role,
}: ScreenParams['UserForm']): ReactElement {
  const {t} = useTranslator();
  const source = useEditedRecord(usersApi.get, id);
  return (
    <LoadFirst title={t('users.edit')} source={source}>
      {user =>
        user ? (
          <EditUserForm user={user} />
        ) : (
          <NewUserForm initialRole={parseRole(role) ?? 'dealer'} />
        )
      }
    </LoadFirst>
  );
}
