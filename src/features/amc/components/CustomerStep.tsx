import {PAYMENT_MODES} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {SegmentsField, TextField} from '../../../shared';
import type {AmcForm} from '../hooks/useAmcForm';

interface CustomerStepProps {
  form: AmcForm['customerForm'];
}

export function CustomerStep({form}: CustomerStepProps): ReactElement {
  const {t} = useWording();
  return (
    <>
      <TextField
        form={form}
        name="customerName"
        kind="name"
        label={t('common.customerName')}
      />
      <TextField
        form={form}
        name="customerMobile"
        kind="phone"
        label={t('common.customerMobile')}
      />
      <SegmentsField
        form={form}
        name="paymentMode"
        label={t('amc.paymentMode')}
        hint={t('amc.paymentModeHint')}
        options={PAYMENT_MODES.map(value => ({
          value,
          label: t(`amc.mode.${value}`),
        }))}
      />
    </>
  );
}
