import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Size} from '../../../theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows that it was. */
export function Tappable({
  style,
  onPress,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || rest.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: Size.touch},
  dimmed: {opacity: 0.6},
});
