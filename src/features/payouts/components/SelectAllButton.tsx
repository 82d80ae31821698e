import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Button, useAction, type Selection} from '../../../shared';

interface SelectAllButtonProps<Item> {
  selection: Selection<Item>;
  /** True while the list has pages that are not loaded. */
  hasMore: boolean;
  loadAllItems(): Promise<Item[]>;
}

export function SelectAllButton<Item>({
  selection,
  hasMore,
  loadAllItems,
}: SelectAllButtonProps<Item>): ReactElement | null {
  const {t} = useTranslator();
  const {selectableCount, selectedItems} = selection;
  const selectAll = useAction(async () =>
    selection.selectItems(await loadAllItems()),
  );

  if (selectableCount === 0 && !hasMore) {
    return null;
  }
  if (selectedItems.length === selectableCount && !hasMore) {
    return (
      <Button
        kind="plain"
        label={t('payouts.clearSelection')}
        onPress={selection.clearSelection}
      />
    );
  }
  return (
    <Button
      kind="plain"
      label={
        hasMore
          ? t('payouts.selectAllPages')
          : t('payouts.selectAll', {total: selectableCount})
      }
      busy={selectAll.busy}
      onPress={selectAll.run}
    />
  );
}
