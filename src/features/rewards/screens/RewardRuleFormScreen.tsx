import {RewardRuleInput, type RewardRule} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useEditedRecord} from '../../../services/api';
import {rewardRulesApi} from '../../../services/api/endpoints/rewards.api';
import {
  FormScreen,
  LoadFirst,
  SegmentsField,
  SelectField,
  showToast,
  SwitchField,
  TextField,
  useRouter,
  useSchemaForm,
} from '../../../shared';
import {useRewardOptions} from '../hooks/useRewardOptions';

interface RewardRuleFormProps {
  rule: RewardRule | null;
}

function RewardRuleForm({rule}: RewardRuleFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const options = useRewardOptions(rule?.modelCategory);
  const form = useSchemaForm(RewardRuleInput, {
    defaults: rule ?? {
      event: 'sale',
      role: 'dealer',
      modelCategory: null,
      points: '',
      active: true,
    },
    async onSubmit(body) {
      await (rule
        ? rewardRulesApi.update({params: {id: rule.id}, body})
        : rewardRulesApi.create({body}));
      showToast(t('rewards.ruleSaved'));
      router.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(rule ? 'rewards.editRule' : 'rewards.addRule')}
      submitLabel={t('common.save')}>
      <SegmentsField
        form={form}
        name="event"
        label={t('rewards.event')}
        options={options.events}
      />
      <SegmentsField
        form={form}
        name="role"
        label={t('rewards.role')}
        options={options.roles}
      />
      <SelectField
        form={form}
        name="modelCategory"
        label={t('rewards.category')}
        hint={t('rewards.categoryHint')}
        options={options.categories}
      />
      <TextField
        form={form}
        name="points"
        kind="whole"
        label={t('rewards.points')}
      />
      <SwitchField
        form={form}
        name="active"
        label={t('common.active')}
        hint={t('rewards.activeHint')}
      />
    </FormScreen>
  );
}

export function RewardRuleFormScreen({
  id,
}: ScreenParams['RewardRuleForm']): ReactElement {
  const {t} = useTranslator();
  const source = useEditedRecord(rewardRulesApi.get, id);
  return (
    <LoadFirst title={t('rewards.editRule')} source={source}>
      {rule => <RewardRuleForm rule={rule} />}
    </LoadFirst>
  );
}
