import type {Part} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import type {Translate} from '../../../i18n';
import type {TableColumn} from '../../../shared';
import {useParts, type PartFilter} from '../hooks/useCatalogRows';
import {CatalogList, type CatalogListOptions} from './CatalogList';
import {PartCard} from './PartCard';
import {PartPrice} from './PartPrice';

function buildColumns(t: Translate): TableColumn<Part>[] {
  return [
    {
      title: t('catalog.part'),
      cell: part => part.name,
      bold: true,
      flex: 5,
    },
    {title: t('catalog.code'), cell: part => part.code, flex: 1.5},
    {
      title: t('catalog.models'),
      cell: part => part.modelIds.length,
      align: 'right',
    },
    {
      title: t('catalog.price'),
      cell: part => <PartPrice part={part} />,
      align: 'right',
      flex: 1.5,
    },
  ];
}

function renderCard(part: Part, onPress?: () => void): ReactElement {
  return <PartCard part={part} onPress={onPress} />;
}

interface PartListProps extends CatalogListOptions {
  filter: PartFilter;
}

export function PartList({filter, ...options}: PartListProps): ReactElement {
  const rows = useParts(filter);
  return (
    <CatalogList
      {...options}
      rows={rows}
      detailScreen="Part"
      buildColumns={buildColumns}
      renderCard={renderCard}
    />
  );
}
