import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {SectionTitle, useGo} from '../../../shared';
import {CatalogItemFrame} from '../components/CatalogItemFrame';
import {DetailWithList} from '../components/DetailWithList';
import {ModelDetails} from '../components/ModelDetails';
import {PartList} from '../components/PartList';
import {useModel} from '../hooks/useCatalogRecord';

export function ModelScreen({id}: ScreenParams['Model']): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const source = useModel(id);

  return (
    <CatalogItemFrame
      title={t('common.model')}
      source={source}
      onEdit={() => go.to('ModelForm', {id})}>
      {model => (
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
      )}
    </CatalogItemFrame>
  );
}
