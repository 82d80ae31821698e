import type {Pump} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {Button, LookupSheet, type Lookup} from '../../../shared';

const stockLookup: Lookup<Pump> = {
  useRows: q => usePages(pumpsApi.list, {query: {q, status: 'with_dealer'}}),
  toOption: ({serial, model}) => ({
    value: serial,
    label: serial,
    detail: model.name,
  }),
};

interface StockPickerProps {
  onPick(serial: string): void;
}

/** Selects a serial from the user's received stock, for a pump with an unreadable label. */
export function StockPicker({onPick}: StockPickerProps): ReactElement {
  const {t} = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        icon="cube-outline"
        label={t('scan.fromStock')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LookupSheet
          title={t('scan.fromStock')}
          lookup={stockLookup}
          empty={{
            icon: 'cube-outline',
            title: t('stock.none.with_dealer'),
            hint: t('stock.noneHint.with_dealer'),
          }}
          onPick={pump => onPick(pump.serial)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
