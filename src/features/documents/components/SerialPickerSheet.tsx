import {difference} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {
  ButtonBar,
  CheckboxIcon,
  RecordList,
  SearchBox,
  Sheet,
  SummaryCard,
  Tappable,
  useSearch,
} from '../../../shared';

interface SerialPickerSheetProps {
  serials: string[];
  onChange(serials: string[]): void;
  onClose(): void;
}

export function SerialPickerSheet({
  serials,
  onChange,
  onClose,
}: SerialPickerSheetProps): ReactElement {
  const {t} = useTranslator();
  const search = useSearch();
  const pumps = usePages(pumpsApi.list, {query: {q: search.q}});
  const loadedSerials = pumps.data?.map(pump => pump.serial);

  function toggleSerial(serial: string): void {
    onChange(
      serials.includes(serial)
        ? serials.filter(other => other !== serial)
        : [...serials, serial],
    );
  }

  return (
    <Sheet list title={t('documents.pickSerials')} onClose={onClose}>
      <RecordList
        rows={pumps}
        keyOf={pump => pump.serial}
        controls={
          <>
            <SearchBox search={search} placeholder={t('pumps.search')} />
            <ButtonBar
              buttons={[
                {
                  label: t('pumps.selectShown'),
                  onPress: () =>
                    onChange([
                      ...serials,
                      ...difference(loadedSerials, serials),
                    ]),
                },
                {
                  label: t('documents.finishPicking', {total: serials.length}),
                  onPress: onClose,
                },
              ]}
            />
          </>
        }
        card={({serial, model}) => (
          <Tappable
            role="checkbox"
            aria-checked={serials.includes(serial)}
            onPress={() => toggleSerial(serial)}>
            <SummaryCard
              title={serial}
              subtitle={model.name}
              selected={serials.includes(serial)}
              trailing={<CheckboxIcon checked={serials.includes(serial)} />}
            />
          </Tappable>
        )}
        empty={{
          icon: 'barcode-outline',
          title: t('pumps.noSerials'),
          hint: t('pumps.noSerialsHint'),
        }}
        filtered={search.q !== ''}
      />
    </Sheet>
  );
}
