import type {Part} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  RecordList,
  SearchBox,
  Sheet,
  useIsWide,
  useSearch,
} from '../../../shared';
import {useParts} from '../hooks/useCatalogRows';
import {PartCard} from './PartCard';

interface PartPickerProps {
  /** The model of the pump in hand. Its parts come first. */
  modelId?: string;
  onPick(part: Part): void;
  onClose(): void;
}

export function PartPicker({
  modelId,
  onPick,
  onClose,
}: PartPickerProps): ReactElement {
  const {t} = useTranslator();
  const wide = useIsWide();
  const search = useSearch();
  const parts = useParts({q: search.q, firstForModelId: modelId, active: true});

  return (
    <Sheet list title={t('catalog.choosePart')} onClose={onClose}>
      <RecordList
        rows={parts}
        keyOf={part => part.id}
        controls={
          <SearchBox
            search={search}
            placeholder={t('catalog.search.parts')}
            autoFocus={wide}
          />
        }
        card={part => (
          <PartCard
            part={part}
            modelId={modelId}
            onPress={() => {
              onClose();
              onPick(part);
            }}
          />
        )}
        filtered={search.q !== ''}
        empty={{
          icon: 'cog-outline',
          title: t('catalog.none.parts'),
          hint: t('catalog.noneHint'),
        }}
      />
    </Sheet>
  );
}
