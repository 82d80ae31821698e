import {can} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {Button, LoadFirst, Screen, SectionTitle, useGo} from '../../../shared';
import {DetailWithList} from '../components/DetailWithList';
import {ModelDetails} from '../components/ModelDetails';
import {PartList} from '../components/PartList';
import {useModel} from '../hooks/useCatalogRecord';

export function ModelScreen({id}: ScreenParams['Model']): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const canEdit = can(useProfile().role, 'administer');
  const source = useModel(id);

  return (
    <LoadFirst title={t('common.model')} source={source}>
      {model => (
        <Screen
          title={t('common.model')}
          layout="list"
          actions={
            canEdit && (
              <Button
                kind="plain"
                icon="create-outline"
                label={t('common.edit')}
                onPress={() => go.to('ModelForm', {id})}
              />
            )
          }>
          <DetailWithList
            detail={<ModelDetails model={model} />}
            listTitle={
              <SectionTitle
                title={t('catalog.parts')}
                action={{
                  icon: 'search',
                  label: t('common.search'),
                  onPress: () => go.to('Catalog', {tab: 'parts', modelId: id}),
                }}
              />
            }
            renderList={header => (
              <PartList
                filter={{q: '', modelId: id}}
                header={header}
                empty={{
                  icon: 'cog-outline',
                  title: t('catalog.noFittingParts'),
                }}
              />
            )}
          />
        </Screen>
      )}
    </LoadFirst>
  );
}
