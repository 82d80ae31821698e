import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {usersApi} from '../../../services/api/endpoints/users.api';
import {
  Button,
  TextField,
  useAction,
  useField,
  type FieldProps,
} from '../../../shared';

type CredentialFieldProps<Input extends FieldValues> = Pick<
  FieldProps<Input>,
  'form' | 'name'
>;

// Both fields are "verbatim", so that autofill never offers the administrator's own credentials.
export function LoginIdField<Input extends FieldValues>(
  props: CredentialFieldProps<Input>,
): ReactElement {
  const {t} = useTranslator();
  return (
    <TextField
      {...props}
      kind="verbatim"
      label={t('auth.loginId')}
      hint={t('users.loginIdHint')}
    />
  );
}

export function IssuedPasswordField<Input extends FieldValues>({
  form,
  name,
}: CredentialFieldProps<Input>): ReactElement {
  const {t} = useTranslator();
  const {field} = useField(form, name);
  const generatePassword = useAction(async () => {
    const {password} = await usersApi.suggestPassword({});
    field.onChange(password);
  });

  return (
    <>
      <TextField
        form={form}
        name={name}
        kind="verbatim"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
      />
      <Button
        kind="outline"
        icon="key-outline"
        label={t('users.generatePassword')}
        busy={generatePassword.busy}
        onPress={generatePassword.run}
      />
    </>
  );
}
