import {useCallback, useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslator, type Translate} from '../../../i18n';
import {
  RecordList,
  useDrawDistance,
  useRouter,
  type BlankStateProps,
  type LoadingRows,
  type TableColumn,
} from '../../../shared';

export interface CatalogListOptions {
  /** The search box's text before the debounce. */
  searchText?: string;
  controls?: ReactNode;
  header?: ReactNode;
  empty: BlankStateProps;
  filtered?: boolean;
}

interface CatalogListProps<Item> extends CatalogListOptions {
  rows: LoadingRows<Item>;
  detailScreen: 'Model' | 'Part';
  buildColumns(t: Translate): TableColumn<Item>[];
  renderCard(item: Item, onPress?: () => void): ReactElement;
}

/** `buildColumns` and `renderCard` must have stable identities, or every mounted row re-renders. */
export function CatalogList<Item extends {id: string}>({
  rows,
  detailScreen,
  buildColumns,
  renderCard,
  searchText = '',
  ...listProps
}: CatalogListProps<Item>): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const drawDistance = useDrawDistance(searchText + rows.filterKey);
  const openItem = useCallback(
    ({id}: Item) => router.openScreen(detailScreen, {id}),
    [router, detailScreen],
  );
  const columns = useMemo(() => buildColumns(t), [buildColumns, t]);
  return (
    <RecordList
      {...listProps}
      rows={rows}
      keyOf={item => item.id}
      onOpen={openItem}
      card={renderCard}
      columns={columns}
      drawDistance={drawDistance}
    />
  );
}
