import {PartInput, type Part} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {catalogApi} from '../../../services/api/endpoints/catalog.api';
import {
  Badge,
  FormScreen,
  LoadFirst,
  showToast,
  TextField,
  useRouter,
  useSchemaForm,
} from '../../../shared';
import {FittedModelsField} from '../components/FittedModelsField';

const PartFormValues = v.omit(PartInput, ['active']);

interface PartFormProps {
  part: Part;
}

function PartForm({part}: PartFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const form = useSchemaForm(PartFormValues, {
    defaults: part,
    async onSubmit(body) {
      await catalogApi.updatePart({params: {id: part.id}, body});
      showToast(t('catalog.partSaved'));
      router.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('catalog.editPart')}
      actions={<Badge tone="gray" label={part.code} />}
      submitLabel={t('common.save')}>
      <TextField form={form} name="name" label={t('common.name')} />
      <TextField
        form={form}
        name="price"
        kind="rupees"
        label={t('catalog.price')}
        hint={t('catalog.priceHint')}
      />
      <TextField
        form={form}
        name="hsn"
        kind="whole"
        label={t('catalog.hsn')}
        optional
      />
      <FittedModelsField
        form={form}
        name="modelIds"
        label={t('catalog.fittedModels')}
      />
    </FormScreen>
  );
}

export function PartFormScreen({id}: ScreenParams['PartForm']): ReactElement {
  const {t} = useTranslator();
  const source = useRecord(catalogApi.part, {params: {id}}, {once: true});
  return (
    <LoadFirst title={t('catalog.editPart')} source={source}>
      {part => <PartForm part={part} />}
    </LoadFirst>
  );
}
