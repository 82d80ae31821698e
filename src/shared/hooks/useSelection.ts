import {xor} from 'lodash-es';
import {useState} from 'react';

export interface Selection<Item> {
  selectedItems: Item[];
  /** Includes the keys of items that the current search or filter hides. */
  selectedKeys: string[];
  selectableCount: number;
  isSelected(item: Item): boolean;
  toggleItem(item: Item): void;
  selectItems(items: Item[]): void;
  selectAll(): void;
  clearSelection(): void;
}

/** A multiple selection. An item that leaves `selectableItems` also leaves `selectedItems`. */
export function useSelection<Item>(
  selectableItems: Item[],
  getKey: (item: Item) => string,
): Selection<Item> {
  const [keys, setKeys] = useState<string[]>([]);
  const keySet = new Set(keys);
  const isSelected = (item: Item): boolean => keySet.has(getKey(item));
  return {
    selectedItems: selectableItems.filter(isSelected),
    selectedKeys: keys,
    selectableCount: selectableItems.length,
    isSelected,
    toggleItem: item => setKeys(current => xor(current, [getKey(item)])),
    selectItems: items => setKeys(items.map(getKey)),
    selectAll: () => setKeys(selectableItems.map(getKey)),
    clearSelection: () => setKeys([]),
  };
}
