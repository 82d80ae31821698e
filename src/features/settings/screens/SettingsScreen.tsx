import {SettingsInput, type CompanySettings} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {settingsApi} from '../../../services/api/endpoints/settings.api';
import {
  FormScreen,
  LoadFirst,
  SectionTitle,
  showToast,
  TextField,
  useRouter,
  useSchemaForm,
} from '../../../shared';

interface SettingsFormProps {
  settings: CompanySettings;
}

function SettingsForm({settings}: SettingsFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const form = useSchemaForm(SettingsInput, {
    defaults: settings,
    async onSubmit(body) {
      await settingsApi.update({body});
      showToast(t('settings.saved'));
      router.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('nav.Settings')}
      submitLabel={t('common.save')}>
      <TextField
        form={form}
        name="companyName"
        kind="name"
        label={t('settings.companyName')}
        hint={t('settings.companyNameHint')}
      />
      <TextField
        form={form}
        name="address"
        kind="paragraph"
        label={t('common.address')}
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t('common.phone')}
        hint={t('settings.phoneHint')}
      />
      <SectionTitle title={t('settings.tax')} />
      <TextField
        form={form}
        name="gstin"
        kind="code"
        label={t('common.gstin')}
      />
      <TextField
        form={form}
        name="gstRate"
        kind="decimal"
        label={t('settings.gstRate')}
        hint={t('settings.taxHint')}
      />
      <TextField
        form={form}
        name="defaultHsn"
        kind="whole"
        label={t('settings.defaultHsn')}
      />
      <TextField
        form={form}
        name="defaultSac"
        kind="whole"
        label={t('settings.defaultSac')}
      />
      <SectionTitle title={t('settings.dueTimes')} />
      <TextField
        form={form}
        name="inspectionDueDays"
        kind="whole"
        label={t('settings.inspectionDueDays')}
      />
      <TextField
        form={form}
        name="closingDueDays"
        kind="whole"
        label={t('settings.closingDueDays')}
      />
    </FormScreen>
  );
}

export function SettingsScreen(): ReactElement {
  const {t} = useTranslator();
  const stored = useRecord(settingsApi.get, {}, {once: true});
  return (
    <LoadFirst title={t('nav.Settings')} source={stored}>
      {settings => <SettingsForm settings={settings} />}
    </LoadFirst>
  );
}
