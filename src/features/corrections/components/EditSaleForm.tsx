import {dayInIndia, SaleEdit, type Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {correctionsApi} from '../../../services/api/endpoints/corrections.api';
import {DayField, FieldPair, TextField} from '../../../shared';
import {CustomerFields} from '../../pumps';
import {useCorrectionForm} from '../hooks/useCorrectionForm';
import {CorrectionLayout} from './CorrectionLayout';

interface EditSaleFormProps {
  pump: Pump;
  sale: NonNullable<Pump['sale']>;
}

export function EditSaleForm({
  pump,
  sale: {id, ...details},
}: EditSaleFormProps): ReactElement {
  const {t} = useWording();
  const form = useCorrectionForm(SaleEdit, {
    correction: 'editSale',
    pump,
    defaults: {...details, reason: ''},
    sendRequest: body => correctionsApi.editSale({params: {id}, body}),
  });

  return (
    <CorrectionLayout form={form}>
      <CustomerFields form={form} />
      <FieldPair>
        <DayField
          form={form}
          name="saleDate"
          label={t('sales.saleDate')}
          max={dayInIndia(new Date())}
        />
        <TextField
          form={form}
          name="invoiceNo"
          kind="code"
          label={t('sales.invoiceNo')}
        />
      </FieldPair>
    </CorrectionLayout>
  );
}
