import type {Role, UserDetails} from '@pumpsetu/domain';
import type {ReactElement, ReactNode} from 'react';
import type {FieldValues, Path} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {
  LookupField,
  SectionTitle,
  SegmentsField,
  TextField,
  type FieldProps,
  type SchemaForm,
} from '../../../shared';
import {LANGUAGE_OPTIONS} from '../../auth';
import {branchLookup} from '../../branches';
import {userLookup} from '../userLookup';
import {hasGstinField} from '../users.utils';

const dealerLookup = userLookup('dealer');

interface UserDetailFieldsProps<Input extends FieldValues> {
  /** Its schema must include the entries of UserDetails. */
  form: SchemaForm<Input>;
  role: Role;
  branchName: string;
  dealerName?: string;
  /** The credential fields, rendered before the optional details. */
  children: ReactNode;
}

export function UserDetailFields<Input extends FieldValues>({
  form,
  role,
  branchName,
  dealerName,
  children,
}: UserDetailFieldsProps<Input>): ReactElement {
  const {t} = useTranslator();

  function bindField(
    name: keyof UserDetails,
  ): Pick<FieldProps<Input>, 'form' | 'name'> {
    return {form, name: name as Path<Input>};
  }

  return (
    <>
      <TextField {...bindField('name')} kind="name" label={t('common.name')} />
      <TextField
        {...bindField('mobile')}
        kind="phone"
        label={t('common.mobile')}
      />
      <LookupField
        {...bindField('branchId')}
        label={t('common.branch')}
        lookup={branchLookup}
        initialText={branchName}
      />
      {role === 'mechanic' && (
        <LookupField
          {...bindField('dealerId')}
          optional
          label={t('common.role.dealer')}
          hint={t('users.dealerHint')}
          lookup={dealerLookup}
          initialText={dealerName}
        />
      )}
      {children}
      <SectionTitle title={t('users.moreDetails')} />
      <SegmentsField
        {...bindField('language')}
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
      />
      <TextField
        {...bindField('email')}
        optional
        kind="email"
        label={t('common.email')}
      />
      {hasGstinField(role) && (
        <TextField
          {...bindField('gstin')}
          optional
          kind="code"
          label={t('common.gstin')}
          hint={role === 'ss' ? t('users.gstinHint') : undefined}
        />
      )}
      <TextField
        {...bindField('address')}
        optional
        kind="paragraph"
        label={t('common.address')}
      />
    </>
  );
}
