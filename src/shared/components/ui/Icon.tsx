import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Colors, Radius, Tones, type Tone} from '../../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({
  name,
  size = 20,
  color = Colors.text,
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function TintedIcon({
  name,
  tone = 'gray',
  size = 40,
  round,
}: TintedIconProps): ReactElement {
  const {ink, tint} = Tones[tone];
  const shape = {
    width: size,
    height: size,
    backgroundColor: tint,
    borderRadius: round ? Radius.round : Radius.control,
  };
  return (
    <View style={[styles.tinted, shape]}>
      <Icon name={name} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tinted: {alignItems: 'center', justifyContent: 'center'},
});
