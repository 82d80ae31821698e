import {PAYMENT_MODES} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {SegmentsField} from '../../../shared';
import {CustomerFields} from '../../pumps';
import type {AmcForm} from '../hooks/useAmcForm';

interface CustomerStepProps {
  form: AmcForm['customerForm'];
}

export function CustomerStep({form}: CustomerStepProps): ReactElement {
  const {t} = useTranslator();
  return (
    <>
      <CustomerFields form={form} />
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
