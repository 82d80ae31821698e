import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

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
        style,
        (pressed || rest.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({dimmed: {opacity: 0.6}});
