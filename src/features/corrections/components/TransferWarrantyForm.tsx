import {WarrantyTransfer, type Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {correctionsApi} from '../../../services/api/endpoints/corrections.api';
import {TextField} from '../../../shared';
import {CustomerFields} from '../../pumps';
import {useCorrectionForm} from '../hooks/useCorrectionForm';
import {CorrectionLayout} from './CorrectionLayout';

interface TransferWarrantyFormProps {
  pump: Pump;
  warrantyId: string;
}

export function TransferWarrantyForm({
  pump,
  warrantyId,
}: TransferWarrantyFormProps): ReactElement {
  const {t} = useTranslator();
  const form = useCorrectionForm(WarrantyTransfer, {
    correction: 'transferWarranty',
    pump,
    defaults: {customerMobile: '', customerName: '', location: '', reason: ''},
    sendRequest: body =>
      correctionsApi.transferWarranty({params: {id: warrantyId}, body}),
  });

  return (
    <CorrectionLayout form={form}>
      <CustomerFields form={form} />
      <TextField
        form={form}
        name="location"
        kind="paragraph"
        label={t('warranty.location')}
      />
    </CorrectionLayout>
  );
}
