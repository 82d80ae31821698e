import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {Button, type Selection} from '../../../shared';

interface SelectAllButtonProps<Item> {
  selection: Selection<Item>;
}

export function SelectAllButton<Item>({
  selection,
}: SelectAllButtonProps<Item>): ReactElement | null {
  const {t} = useWording();
  const {selectableCount, selectedItems} = selection;
  if (selectableCount === 0) {
    return null;
  }
  return selectedItems.length === selectableCount ? (
    <Button
      kind="plain"
      label={t('payouts.clearSelection')}
      onPress={selection.clearSelection}
    />
  ) : (
    <Button
      kind="plain"
      label={t('payouts.selectAll', {total: selectableCount})}
      onPress={selection.selectAll}
    />
  );
}
