import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Radius, Size} from '../../../theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  background?: string;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  background,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[styles.button, {backgroundColor: background}]}>
      <Icon name={icon} size={22} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Size.touch,
    height: Size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.control,
  },
});
