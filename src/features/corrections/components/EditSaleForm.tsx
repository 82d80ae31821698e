import {SaleEdit, type Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {correctionsApi} from '../../../services/api/endpoints/corrections.api';
import {SaleFields} from '../../sales';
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
  const form = useCorrectionForm(SaleEdit, {
    correction: 'editSale',
    pump,
    defaults: {...details, reason: ''},
    sendRequest: body => correctionsApi.editSale({params: {id}, body}),
  });

  return (
    <CorrectionLayout form={form}>
      <SaleFields form={form} />
    </CorrectionLayout>
  );
}
