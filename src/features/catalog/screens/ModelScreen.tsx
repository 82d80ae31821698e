import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {SectionTitle, useRouter} from '../../../shared';
import {CatalogItemFrame} from '../components/CatalogItemFrame';
import {DetailWithList} from '../components/DetailWithList';
import {ModelDetails} from '../components/ModelDetails';
import {PartList} from '../components/PartList';
import {useModel} from '../hooks/useCatalogRecord';

export function ModelScreen({id}: ScreenParams['Model']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const source = useModel(id);

  return (
    <CatalogItemFrame
      title={t('common.model')}
      source={source}
      onEdit={() => router.openScreen('ModelForm', {id})}>
      {model => (
        <DetailWithList
          detail={<ModelDetails model={model} />}
          listTitle={
            <SectionTitle
              title={t('catalog.parts')}
              action={{
                icon: 'search',
                label: t('common.search'),
                onPress: () =>
                  router.openScreen('Catalog', {tab: 'parts', modelId: id}),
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
