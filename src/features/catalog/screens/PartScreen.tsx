import {can} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {Button, LoadFirst, Screen, SectionTitle, useGo} from '../../../shared';
import {DetailWithList} from '../components/DetailWithList';
import {ModelList} from '../components/ModelList';
import {PartDetails} from '../components/PartDetails';
import {usePart} from '../hooks/useCatalogRecord';

export function PartScreen({id}: ScreenParams['Part']): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const canEdit = can(useProfile().role, 'administer');
  const source = usePart(id);

  return (
    <LoadFirst title={t('catalog.part')} source={source}>
      {part => (
        <Screen
          title={t('catalog.part')}
          layout="list"
          actions={
            canEdit && (
              <Button
                kind="plain"
                icon="create-outline"
                label={t('common.edit')}
                onPress={() => go.to('PartForm', {id})}
              />
            )
          }>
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
        </Screen>
      )}
    </LoadFirst>
  );
}
