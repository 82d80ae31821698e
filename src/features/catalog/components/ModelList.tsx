import type {Model} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import type {Translate} from '../../../i18n';
import type {TableColumn} from '../../../shared';
import {useModels, type ModelFilter} from '../hooks/useCatalogRows';
import {CatalogList, type CatalogListOptions} from './CatalogList';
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

interface ModelListProps extends CatalogListOptions {
  filter: ModelFilter;
}

export function ModelList({filter, ...options}: ModelListProps): ReactElement {
  const rows = useModels(filter);
  return (
    <CatalogList
      {...options}
      rows={rows}
      detailScreen="Model"
      buildColumns={buildColumns}
      renderCard={renderCard}
    />
  );
}
