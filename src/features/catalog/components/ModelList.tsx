import type {Model} from '@pumpsetu/domain';
import {useCallback, useMemo, type ReactElement, type ReactNode} from 'react';
import {useWording, type Translate} from '../../../i18n';
import {
  RecordList,
  useDrawDistance,
  useGo,
  type BlankStateProps,
  type TableColumn,
} from '../../../shared';
import {useModels, type ModelFilter} from '../hooks/useCatalogRows';
import {ModelCard} from './ModelCard';

function buildColumns(t: Translate): TableColumn<Model>[] {
  return [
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
  ];
}

function renderCard(model: Model, onPress?: () => void): ReactElement {
  return <ModelCard model={model} onPress={onPress} />;
}

interface ModelListProps {
  filter: ModelFilter;
  /** The search box's text before the debounce. */
  searchText?: string;
  controls?: ReactNode;
  header?: ReactNode;
  empty: BlankStateProps;
  filtered?: boolean;
}

export function ModelList({
  filter,
  searchText = '',
  ...listProps
}: ModelListProps): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const rows = useModels(filter);
  const drawDistance = useDrawDistance(searchText + rows.filterKey);
  const openModel = useCallback(({id}: Model) => go.to('Model', {id}), [go]);
  const columns = useMemo(() => buildColumns(t), [t]);
  return (
    <RecordList
      {...listProps}
      rows={rows}
      keyOf={model => model.id}
      onOpen={openModel}
      card={renderCard}
      columns={columns}
      drawDistance={drawDistance}
    />
  );
}
