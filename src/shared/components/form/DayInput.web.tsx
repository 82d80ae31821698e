import {isDay} from '@pumpsetu/domain';
import {useState, type CSSProperties, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Column} from '../layout/Flex';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {boxStyles} from '../ui/InputBox';
import type {DayInputProps} from './dayInput.types';

// The browser's field lies unseen over ours: it writes 03/04 in its own order and language.
const COVERING: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function DayInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DayInputProps): ReactElement {
  const {t, dayText} = useTranslator();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        focused && boxStyles.focused,
        invalid && boxStyles.invalid,
      ]}>
      <Column grow aria-hidden>
        <AppText soft={!value}>
          {isDay(value) ? dayText(value) : value || t('common.choose')}
        </AppText>
      </Column>
      <Icon name="calendar-outline" />
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max}
        style={COVERING}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}
