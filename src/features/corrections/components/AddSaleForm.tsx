import {MissedSale, type Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {correctionsApi} from '../../../services/api/endpoints/corrections.api';
import {LookupField, TextField} from '../../../shared';
import {SaleFields} from '../../sales';
import {userLookup} from '../../users';
import {useCorrectionForm} from '../hooks/useCorrectionForm';
import {CorrectionLayout} from './CorrectionLayout';

const dealerLookup = userLookup('dealer');

interface AddSaleFormProps {
  pump: Pump;
}

export function AddSaleForm({pump}: AddSaleFormProps): ReactElement {
  const {t} = useTranslator();
  const form = useCorrectionForm(MissedSale, {
    correction: 'addSale',
    pump,
    defaults: {
      sellerId: pump.dealerId ?? '',
      customerMobile: pump.holder?.mobile,
      customerName: pump.holder?.name,
      saleDate: pump.warranty?.startDate,
      invoiceNo: '',
      mechanicMobile: '',
      reason: '',
    },
    sendRequest: body =>
      correctionsApi.addSale({params: {serial: pump.serial}, body}),
  });

  return (
    <CorrectionLayout form={form}>
      <LookupField
        form={form}
        name="sellerId"
        lookup={dealerLookup}
        initialText={pump.dealerName ?? undefined}
        label={t('common.role.dealer')}
      />
      <SaleFields form={form} />
      <TextField
        form={form}
        name="mechanicMobile"
        kind="phone"
        label={t('sales.mechanicMobile')}
        optional
      />
    </CorrectionLayout>
  );
}
