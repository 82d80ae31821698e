import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useIsWide} from '../../hooks/useIsWide';
import {useSearch} from '../../hooks/useSearch';
import type {LoadingRows} from '../../loading.types';
import type {BlankStateProps} from './BlankState';
import {OptionCard} from './OptionSheet';
import {RecordList} from './RecordList';
import {SearchBox} from './SearchBox';
import type {Option} from './Segments';
import {Sheet} from './Sheet';

/** How to search for one kind of record, and how to name it. */
export interface Lookup<Item> {
  useRows(q: string): LoadingRows<Item>;
  toOption(item: Item): Option<string>;
}

interface LookupSheetProps<Item> {
  title: string;
  lookup: Lookup<Item>;
  chosen?: string;
  /** Displayed when `lookup` has no rows without a search. */
  empty?: BlankStateProps;
  onPick(item: Item): void;
  onClose(): void;
}

export function LookupSheet<Item>({
  title,
  lookup: {useRows, toOption},
  chosen,
  empty,
  onPick,
  onClose,
}: LookupSheetProps<Item>): ReactElement {
  const {t} = useTranslator();
  const wide = useIsWide();
  const search = useSearch();
  const rows = useRows(search.q);
  return (
    <Sheet list title={title} onClose={onClose}>
      <RecordList
        rows={rows}
        keyOf={item => toOption(item).value}
        controls={
          <SearchBox
            search={search}
            placeholder={t('common.search')}
            autoFocus={wide}
          />
        }
        card={item => (
          <OptionCard
            option={toOption(item)}
            chosen={toOption(item).value === chosen}
            onPress={() => {
              onClose();
              onPick(item);
            }}
          />
        )}
        empty={empty ?? {icon: 'search-outline', title: t('common.noMatch')}}
        filtered={search.q !== ''}
      />
    </Sheet>
  );
}
