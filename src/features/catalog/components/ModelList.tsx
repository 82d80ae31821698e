import type {ReactElement, ReactNode} from 'react';
import {useWording} from '../../../i18n';
import {RecordList, useGo, type BlankStateProps} from '../../../shared';
import {useModels, type ModelFilter} from '../hooks/useCatalogRows';
import {ModelCard} from './ModelCard';

interface ModelListProps {
  filter: ModelFilter;
  controls?: ReactNode;
  header?: ReactNode;
  empty: BlankStateProps;
  filtered?: boolean;
}

export function ModelList({
  filter,
  ...listProps
}: ModelListProps): ReactElement {
  const {t} = useWording();
  const go = useGo();
  return (
    <RecordList
      {...listProps}
      rows={useModels(filter)}
      keyOf={model => model.id}
      onOpen={({id}) => go.to('Model', {id})}
      card={(model, open) => <ModelCard model={model} onPress={open} />}
      columns={[
        {
          title: t('common.model'),
          cell: model => model.name,
          bold: true,
          flex: 4,
        },
        {title: t('catalog.code'), cell: model => model.code, flex: 2},
        {title: t('catalog.category'), cell: model => model.category, flex: 2},
        {title: t('common.hp'), cell: model => model.hp, align: 'right'},
        {title: t('common.stage'), cell: model => model.stage, align: 'right'},
        {title: t('common.phase'), cell: model => model.phase, align: 'right'},
      ]}
    />
  );
}
