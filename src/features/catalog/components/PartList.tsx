import type {Part} from '@pumpsetu/domain';
import {useCallback, useMemo, type ReactElement, type ReactNode} from 'react';
import {useWording, type Translate} from '../../../i18n';
import {
  RecordList,
  useDrawDistance,
  useGo,
  type BlankStateProps,
  type TableColumn,
} from '../../../shared';
import {useParts, type PartFilter} from '../hooks/useCatalogRows';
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

interface PartListProps {
  filter: PartFilter;
  /** The search box's text before the debounce. */
  searchText?: string;
  controls?: ReactNode;
  header?: ReactNode;
  empty: BlankStateProps;
  filtered?: boolean;
}

export function PartList({
  filter,
  searchText = '',
  ...listProps
}: PartListProps): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const rows = useParts(filter);
  const drawDistance = useDrawDistance(searchText + rows.filterKey);
  const openPart = useCallback(({id}: Part) => go.to('Part', {id}), [go]);
  const columns = useMemo(() => buildColumns(t), [t]);
  return (
    <RecordList
      {...listProps}
      rows={rows}
      keyOf={part => part.id}
      onOpen={openPart}
      card={renderCard}
      columns={columns}
      drawDistance={drawDistance}
    />
  );
}
