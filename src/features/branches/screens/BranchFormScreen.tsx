import {BranchInput, type Branch} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useEditedRecord} from '../../../services/api';
import {branchesApi} from '../../../services/api/endpoints/branches.api';
import {
  FormScreen,
  LoadFirst,
  showToast,
  TextField,
  useRouter,
  useSchemaForm,
} from '../../../shared';

interface BranchFormProps {
  branch: Branch | null;
}

function BranchForm({branch}: BranchFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const form = useSchemaForm(BranchInput, {
    defaults: branch ?? {name: '', phone: '', address: ''},
    async onSubmit(body) {
      await (branch
        ? branchesApi.update({params: {id: branch.id}, body})
        : branchesApi.create({body}));
      showToast(t('branches.saved'));
      router.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(branch ? 'branches.edit' : 'branches.add')}
      submitLabel={t('common.save')}>
      <TextField form={form} name="name" kind="name" label={t('common.name')} />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t('common.phone')}
      />
      <TextField
        form={form}
        name="address"
        kind="paragraph"
        label={t('common.address')}
      />
    </FormScreen>
  );
}

export function BranchFormScreen({
  id,
}: ScreenParams['BranchForm']): ReactElement {
  const {t} = useTranslator();
  const source = useEditedRecord(branchesApi.get, id);
  return (
    <LoadFirst title={t('branches.edit')} source={source}>
      {branch => <BranchForm branch={branch} />}
    </LoadFirst>
  );
}
