import {dayInIndia, type Day} from '@pumpsetu/domain';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Colors} from '../../../theme';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import type {DayInputProps} from './dayInput.types';
import {PickedValue} from './PickedValue';

// The pickers work in the phone's own zone; noon is that day in any zone's calendar.
function atNoon(day: Day): Date {
  return moment(day).hour(12).toDate();
}

export function DayInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DayInputProps): ReactElement {
  const {t, dayText, language} = useTranslator();
  const [open, setOpen] = useState(false);
  const shown = value || dayInIndia(new Date());

  function pick(day: Day): void {
    setOpen(false);
    onChange(day);
  }

  const calendar = {
    mode: 'date',
    value: atNoon(shown),
    minimumDate: min ? atNoon(min) : undefined,
    maximumDate: max ? atNoon(max) : undefined,
    onValueChange: (_: unknown, date: Date) =>
      onChange(moment(date).format('YYYY-MM-DD')),
  } as const;

  return (
    <>
      <PickedValue
        label={label}
        text={value && dayText(value)}
        icon="calendar-outline"
        invalid={invalid}
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open(calendar)
            : setOpen(true)
        }
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            {...calendar}
            display="inline"
            locale={`${language}-IN`}
            themeVariant="light"
            accentColor={Colors.primary}
          />
          <Button label={t('common.done')} onPress={() => pick(shown)} />
        </Sheet>
      )}
    </>
  );
}
