import {namedSpecs, PHASES, type Model} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {catalogApi} from '../../../services/api/endpoints/catalog.api';
import {
  Badge,
  FormScreen,
  LoadFirst,
  SegmentsField,
  showToast,
  TextField,
  useRouter,
  useSchemaForm,
} from '../../../shared';
import {PhotoPicker, uploadPhoto} from '../../media';
import {SpecFields} from '../components/SpecFields';
import {ModelFormValues} from '../modelForm.schema';

interface ModelFormProps {
  model: Model;
}

function ModelForm({model}: ModelFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const form = useSchemaForm(ModelFormValues, {
    defaults: {
      ...model,
      specs: namedSpecs(model.specs).map(([name, value]) => ({name, value})),
      picture: model.imageUrl,
    },
    async onSubmit({picture, ...changes}) {
      const imageUrl = picture && (await uploadPhoto(picture));
      await catalogApi.updateModel({
        params: {id: model.id},
        body: {...changes, imageUrl},
      });
      showToast(t('catalog.modelSaved'));
      router.goBack();
    },
  });
  const selectedPicture = form.watch('picture');

  return (
    <FormScreen
      form={form}
      title={t('catalog.editModel')}
      actions={<Badge tone="gray" label={model.code} />}
      submitLabel={t('common.save')}>
      <PhotoPicker
        label={t('catalog.picture')}
        optional
        max={1}
        photos={selectedPicture ? [selectedPicture] : []}
        onChange={([photo]) =>
          form.setValue('picture', photo ?? null, {shouldDirty: true})
        }
      />
      <TextField form={form} name="name" label={t('common.name')} />
      <TextField
        form={form}
        name="category"
        kind="name"
        label={t('catalog.category')}
      />
      <TextField form={form} name="hp" kind="decimal" label={t('common.hp')} />
      <TextField
        form={form}
        name="stage"
        kind="whole"
        label={t('common.stage')}
      />
      <SegmentsField
        form={form}
        name="phase"
        label={t('common.phase')}
        options={PHASES.map(value => ({
          value,
          label: t('catalog.rating.phase', {value}),
        }))}
      />
      <TextField
        form={form}
        name="warrantyMonths"
        kind="whole"
        label={t('catalog.warrantyMonths')}
        hint={t('catalog.warrantyMonthsHint')}
      />
      <SpecFields form={form} />
    </FormScreen>
  );
}

export function ModelFormScreen({id}: ScreenParams['ModelForm']): ReactElement {
  const {t} = useTranslator();
  const source = useRecord(catalogApi.model, {params: {id}}, {once: true});
  return (
    <LoadFirst title={t('catalog.editModel')} source={source}>
      {model => <ModelForm model={model} />}
    </LoadFirst>
  );
}
