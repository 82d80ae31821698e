import {dayInIndia} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import type {Path} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {DayField, FieldPair, TextField, type SchemaForm} from '../../../shared';
import {CustomerFields} from '../../pumps';

interface SaleFieldValues {
  customerMobile?: string;
  customerName?: string;
  saleDate?: string;
  invoiceNo?: string;
}

interface SaleFieldsProps<Input extends SaleFieldValues> {
  form: SchemaForm<Input>;
}

export function SaleFields<Input extends SaleFieldValues>({
  form,
}: SaleFieldsProps<Input>): ReactElement {
  const {t} = useTranslator();
  return (
    <>
      <CustomerFields form={form} />
      <FieldPair>
        <DayField
          form={form}
          name={'saleDate' as Path<Input>}
          label={t('sales.saleDate')}
          max={dayInIndia(new Date())}
        />
        <TextField
          form={form}
          name={'invoiceNo' as Path<Input>}
          kind="code"
          label={t('sales.invoiceNo')}
        />
      </FieldPair>
    </>
  );
}
