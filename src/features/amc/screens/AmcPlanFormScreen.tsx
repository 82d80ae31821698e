import {AmcPlanInput, type AmcPlan} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useEditedRecord} from '../../../services/api';
import {amcPlansApi} from '../../../services/api/endpoints/amc.api';
import {
  FormScreen,
  LoadFirst,
  showToast,
  SwitchField,
  TextField,
  useRouter,
  useSchemaForm,
} from '../../../shared';

interface AmcPlanFormProps {
  plan: AmcPlan | null;
}

function AmcPlanForm({plan}: AmcPlanFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const form = useSchemaForm(AmcPlanInput, {
    defaults: plan ?? {
      name: '',
      months: '12',
      price: '',
      payoutPct: '',
      active: true,
    },
    async onSubmit(body) {
      await (plan
        ? amcPlansApi.update({params: {id: plan.id}, body})
        : amcPlansApi.create({body}));
      showToast(t('amc.planSaved'));
      router.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(plan ? 'amc.editPlan' : 'amc.addPlan')}
      submitLabel={t('common.save')}>
      <TextField form={form} name="name" label={t('amc.planName')} />
      <TextField
        form={form}
        name="months"
        kind="whole"
        label={t('amc.months')}
      />
      <TextField
        form={form}
        name="price"
        kind="rupees"
        label={t('amc.price')}
      />
      <TextField
        form={form}
        name="payoutPct"
        kind="decimal"
        label={t('amc.payoutPercent')}
        hint={t('amc.payoutPercentHint')}
      />
      <SwitchField
        form={form}
        name="active"
        label={t('amc.onSale')}
        hint={t('amc.onSaleHint')}
      />
    </FormScreen>
  );
}

export function AmcPlanFormScreen({
  id,
}: ScreenParams['AmcPlanForm']): ReactElement {
  const {t} = useTranslator();
  const source = useEditedRecord(amcPlansApi.get, id);
  return (
    <LoadFirst title={t('amc.editPlan')} source={source}>
      {plan => <AmcPlanForm plan={plan} />}
    </LoadFirst>
  );
}
