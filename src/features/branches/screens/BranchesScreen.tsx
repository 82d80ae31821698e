import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {branchesApi} from '../../../services/api/endpoints/branches.api';
import {
  Button,
  dotted,
  RecordList,
  Screen,
  SearchBox,
  SummaryCard,
  useRouter,
  useSearch,
} from '../../../shared';

export function BranchesScreen(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const search = useSearch();
  const branches = usePages(branchesApi.list, {query: {q: search.q}});
  const add = {
    label: t('branches.add'),
    onPress: (): void => router.openScreen('BranchForm'),
  };

  return (
    <Screen
      title={t('nav.Branches')}
      layout="list"
      actions={<Button kind="plain" icon="add" {...add} />}>
      <RecordList
        rows={branches}
        keyOf={branch => branch.id}
        onOpen={({id}) => router.openScreen('BranchForm', {id})}
        controls={
          <SearchBox search={search} placeholder={t('branches.search')} />
        }
        card={(branch, open) => (
          <SummaryCard
            icon="business-outline"
            tone="violet"
            title={branch.name}
            subtitle={dotted(branch.phone, branch.address)}
            onPress={open}
          />
        )}
        columns={[
          {title: t('common.name'), cell: branch => branch.name, bold: true},
          {title: t('common.phone'), cell: branch => branch.phone},
          {title: t('common.address'), cell: branch => branch.address, flex: 2},
        ]}
        filtered={search.q !== ''}
        empty={{
          icon: 'business-outline',
          title: t('branches.none'),
          hint: t('branches.noneHint'),
          action: add,
        }}
      />
    </Screen>
  );
}
