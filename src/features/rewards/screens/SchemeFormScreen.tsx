import {dayInIndia, SchemeInput, type Scheme} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useEditedRecord} from '../../../services/api';
import {schemesApi} from '../../../services/api/endpoints/rewards.api';
import {
  DayField,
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

interface SchemeFormProps {
  scheme: Scheme | null;
}

function SchemeForm({scheme}: SchemeFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const options = useRewardOptions(scheme?.modelCategory);
  const form = useSchemaForm(SchemeInput, {
    defaults: scheme ?? {
      name: '',
      event: 'sale',
      role: null,
      modelCategory: null,
      points: '',
      startDate: dayInIndia(new Date()),
      endDate: '',
      active: true,
    },
    async onSubmit(body) {
      await (scheme
        ? schemesApi.update({params: {id: scheme.id}, body})
        : schemesApi.create({body}));
      showToast(t('rewards.schemeSaved'));
      router.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(scheme ? 'rewards.editScheme' : 'rewards.addScheme')}
      submitLabel={t('common.save')}>
      <TextField form={form} name="name" label={t('rewards.schemeName')} />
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
        options={[
          {value: null, label: t('rewards.bothRoles')},
          ...options.roles,
        ]}
      />
      <SelectField
        form={form}
        name="modelCategory"
        label={t('rewards.category')}
        options={options.categories}
      />
      <TextField
        form={form}
        name="points"
        kind="whole"
        label={t('rewards.bonusPoints')}
        hint={t('rewards.bonusHint')}
      />
      <DayField form={form} name="startDate" label={t('rewards.firstDay')} />
      <DayField
        form={form}
        name="endDate"
        label={t('rewards.lastDay')}
        min={form.watch('startDate') || undefined}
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

export function SchemeFormScreen({
  id,
}: ScreenParams['SchemeForm']): ReactElement {
  const {t} = useTranslator();
  const source = useEditedRecord(schemesApi.get, id);
  return (
    <LoadFirst title={t('rewards.editScheme')} source={source}>
      {scheme => <SchemeForm scheme={scheme} />}
    </LoadFirst>
  );
}
