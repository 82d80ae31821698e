import {dayInIndia, MissedSale, type Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {correctionsApi} from '../../../services/api/endpoints/corrections.api';
import {DayField, FieldPair, LookupField, TextField} from '../../../shared';
import {CustomerFields} from '../../pumps';
import {userLookup} from '../../users';
import {useCorrectionForm} from '../hooks/useCorrectionForm';
import {CorrectionLayout} from './CorrectionLayout';

const dealerLookup = userLookup('dealer');

interface AddSaleFormProps {
  pump: Pump;
}

export function AddSaleForm({pump}: AddSaleFormProps): ReactElement {
  const {t} = useWording();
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
