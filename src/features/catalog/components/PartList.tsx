import type {ReactElement, ReactNode} from 'react';
import {useWording} from '../../../i18n';
import {RecordList, useGo, type BlankStateProps} from '../../../shared';
import {useParts, type PartFilter} from '../hooks/useCatalogRows';
import {PartCard} from './PartCard';
import {PartPrice} from './PartPrice';

interface PartListProps {
  filter: PartFilter;
  controls?: ReactNode;
  header?: ReactNode;
  empty: BlankStateProps;
  filtered?: boolean;
}

export function PartList({filter, ...listProps}: PartListProps): ReactElement {
  const {t} = useWording();
  const go = useGo();
  return (
    <RecordList
      {...listProps}
      rows={useParts(filter)}
      keyOf={part => part.id}
      onOpen={({id}) => go.to('Part', {id})}
      card={(part, open) => <PartCard part={part} onPress={open} />}
      columns={[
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
      ]}
    />
  );
}
