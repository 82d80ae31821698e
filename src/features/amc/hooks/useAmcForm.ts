import {
  AmcContractInput,
  dayInIndia,
  extendedWarrantyStart,
  formatRupees,
  type AmcLead,
  type AmcPlan,
  type Day,
  type Pump,
} from '@pumpsetu/domain';
import {useState} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {amcApi} from '../../../services/api/endpoints/amc.api';
import {
  showToast,
  useRouter,
  useSchemaForm,
  type SchemaForm,
} from '../../../shared';
import {useIdempotencyKey} from '../../sync';

const PlanInput = v.pick(AmcContractInput, ['planId', 'startDate']);
const CustomerInput = v.pick(AmcContractInput, [
  'customerName',
  'customerMobile',
  'paymentMode',
]);
const ReviewInput = v.pick(AmcContractInput, ['serial']);

export interface AmcFormData {
  pump: Pump;
  plans: AmcPlan[];
  /** The user's lead for `pump`, if there is one. */
  lead: AmcLead | undefined;
}

export interface AmcForm {
  step: 'plan' | 'customer' | 'review';
  showPreviousStep(): void;
  planForm: SchemaForm<v.InferInput<typeof PlanInput>>;
  customerForm: SchemaForm<v.InferInput<typeof CustomerInput>>;
  reviewForm: SchemaForm<v.InferInput<typeof ReviewInput>>;
  plan: AmcPlan | undefined;
  startDate: Day;
  /** The day after the pump's warranty ends; null if no warranty is active. */
  extensionStart: Day | null;
}

/** One form per step of Create AMC. Submitting the review sends the values of all three. */
export function useAmcForm({pump, plans, lead}: AmcFormData): AmcForm {
  const {t} = useTranslator();
  const router = useRouter();
  const idempotencyKey = useIdempotencyKey();
  const [step, setStep] = useState<AmcForm['step']>('plan');
  const today = dayInIndia(new Date());
  const extensionStart = extendedWarrantyStart(pump.warranty?.endDate, today);
  const unmaskedMobile = pump.holderShown ? pump.holder?.mobile : undefined;

  const planForm = useSchemaForm(PlanInput, {
    // A null `startDate` means today by the server's clock.
    defaults: {planId: '', startDate: extensionStart},
    onSubmit: async () => setStep('customer'),
  });
  const customerForm = useSchemaForm(CustomerInput, {
    defaults: {
      customerName: lead?.customerName ?? pump.holder?.name ?? '',
      customerMobile: lead?.customerMobile ?? unmaskedMobile ?? '',
      paymentMode: 'cash',
    },
    onSubmit: async () => setStep('review'),
  });
  const reviewForm = useSchemaForm(ReviewInput, {
    defaults: {serial: pump.serial},
    async onSubmit({serial}) {
      const {id, payout} = await amcApi.create({
        body: {serial, ...planForm.getValues(), ...customerForm.getValues()},
        idempotencyKey,
      });
      showToast(t('amc.created', {amount: formatRupees(payout?.amount ?? 0)}));
      router.replaceScreen('AmcContract', {id});
    },
  });
  const [planId, startDate] = planForm.watch(['planId', 'startDate']);

  return {
    step,
    showPreviousStep: () => setStep(step === 'review' ? 'customer' : 'plan'),
    planForm,
    customerForm,
    reviewForm,
    plan: plans.find(({id}) => id === planId),
    startDate: startDate ?? today,
    extensionStart,
  };
}
