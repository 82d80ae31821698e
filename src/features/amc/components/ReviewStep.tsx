import {
  amcEndDate,
  amcPayout,
  formatRupees,
  type AmcPlan,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Callout, Panel, SummaryCard} from '../../../shared';
import type {AmcForm} from '../hooks/useAmcForm';
import {ContractTerms} from './ContractTerms';

interface ReviewStepProps {
  amcForm: AmcForm;
  plan: AmcPlan;
}

export function ReviewStep({
  amcForm: {customerForm, startDate},
  plan,
}: ReviewStepProps): ReactElement {
  const {t} = useTranslator();
  const {customerName, customerMobile, paymentMode} = customerForm.getValues();
  return (
    <>
      <SummaryCard
        icon="person-outline"
        title={customerName}
        subtitle={customerMobile}
      />
      <Panel>
        <ContractTerms
          planName={plan.name}
          startDate={startDate}
          endDate={amcEndDate(startDate, plan)}
          price={plan.price}
          paymentMode={paymentMode}
        />
      </Panel>
      <Callout
        tone="green"
        icon="wallet-outline"
        title={t('amc.yourPayout', {amount: formatRupees(amcPayout(plan))})}
        message={t('amc.reviewHint')}
      />
    </>
  );
}
