import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Colors, Size} from '../../../theme';
import {Icon} from './Icon';
import {Tappable} from './Tappable';

interface CheckboxProps {
  /** The accessible name; it is not displayed. */
  label: string;
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxIcon({
  checked,
}: Pick<CheckboxProps, 'checked'>): ReactElement {
  return (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={24}
      color={checked ? Colors.primary : Colors.textSoft}
    />
  );
}

export function Checkbox({
  label,
  checked,
  ...rest
}: CheckboxProps): ReactElement {
  return (
    <Tappable
      {...rest}
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      style={styles.target}>
      <CheckboxIcon checked={checked} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: Size.touch,
    height: Size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
