import type {ReactElement} from 'react';
import type {Path} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {TextField, type SchemaForm} from '../../../shared';

interface CustomerValues {
  customerMobile?: string;
  customerName?: string;
}

interface CustomerFieldsProps<Input extends CustomerValues> {
  form: SchemaForm<Input>;
}

export function CustomerFields<Input extends CustomerValues>({
  form,
}: CustomerFieldsProps<Input>): ReactElement {
  const {t} = useTranslator();
  return (
    <>
      <TextField
        form={form}
        name={'customerMobile' as Path<Input>}
        kind="phone"
        label={t('common.customerMobile')}
      />
      <TextField
        form={form}
        name={'customerName' as Path<Input>}
        kind="name"
        label={t('common.customerName')}
      />
    </>
  );
}
