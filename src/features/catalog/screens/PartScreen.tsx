import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {SectionTitle, useRouter} from '../../../shared';
import {CatalogItemFrame} from '../components/CatalogItemFrame';
import {DetailWithList} from '../components/DetailWithList';
import {ModelList} from '../components/ModelList';
import {PartDetails} from '../components/PartDetails';
import {usePart} from '../hooks/useCatalogRecord';

export function PartScreen({id}: ScreenParams['Part']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const source = usePart(id);

  return (
    <CatalogItemFrame
      title={t('catalog.part')}
      source={source}
      onEdit={() => router.openScreen('PartForm', {id})}>
      {part => (
        <DetailWithList
          detail={<PartDetails part={part} />}
          listTitle={<SectionTitle title={t('catalog.fittedModels')} />}
          renderList={header => (
            <ModelList
              filter={{q: '', partId: id}}
              header={header}
              empty={{
                icon: 'water-outline',
                title: t('catalog.noFittedModels'),
              }}
            />
          )}
        />
      )}
    </CatalogItemFrame>
  );
}
