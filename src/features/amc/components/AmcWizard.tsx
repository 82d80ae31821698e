import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  Button,
  Screen,
  SubmitButton,
  useDiscardGuard,
  useInputDelay,
} from '../../../shared';
import {PumpCard} from '../../pumps';
import {useAmcForm, type AmcForm, type AmcFormData} from '../hooks/useAmcForm';
import {CustomerStep} from './CustomerStep';
import {FormProgress} from './FormProgress';
import {PlanStep} from './PlanStep';
import {ReviewStep} from './ReviewStep';

interface CreateContractButtonProps {
  form: AmcForm['reviewForm'];
}

/** Starts disabled: it replaces Next, and a double tap on Next must not create the contract. */
function CreateContractButton({form}: CreateContractButtonProps): ReactElement {
  const {t} = useTranslator();
  const isInputEnabled = useInputDelay();
  return (
    <SubmitButton
      form={form}
      submitLabel={t('amc.submit')}
      disabled={!isInputEnabled}
    />
  );
}

export function AmcWizard(data: AmcFormData): ReactElement {
  const {t} = useTranslator();
  const amcForm = useAmcForm(data);
  const {step, plan, planForm, customerForm, reviewForm} = amcForm;
  useDiscardGuard(plan !== undefined && !reviewForm.busy);

  const submitButtons = {
    plan: <SubmitButton form={planForm} submitLabel={t('amc.next')} />,
    customer: <SubmitButton form={customerForm} submitLabel={t('amc.next')} />,
    review: <CreateContractButton form={reviewForm} />,
  };

  return (
    <Screen
      title={t('amc.create')}
      layout="form"
      actions={
        step !== 'plan' && (
          <Button
            kind="plain"
            label={t('amc.previous')}
            onPress={amcForm.showPreviousStep}
          />
        )
      }
      footer={submitButtons[step]}>
      <FormProgress currentStep={step} />
      {step !== 'customer' && <PumpCard pump={data.pump} />}
      {step === 'plan' && <PlanStep amcForm={amcForm} plans={data.plans} />}
      {step === 'customer' && <CustomerStep form={customerForm} />}
      {step === 'review' && plan && (
        <ReviewStep amcForm={amcForm} plan={plan} />
      )}
    </Screen>
  );
}
