import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Colors, Radius, Spacing} from '../../../theme';
import {Tappable} from './Tappable';

interface PanelProps {
  children: ReactNode;
  onPress?(): void;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The flat, bordered white card. */
export function Panel({
  children,
  onPress,
  selected,
  style,
}: PanelProps): ReactElement {
  const look = [styles.panel, selected && styles.selected, style];
  return onPress ? (
    <Tappable onPress={onPress} style={look}>
      {children}
    </Tappable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: Spacing.sm,
    padding: Spacing.md,
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.line,
    borderRadius: Radius.card,
  },
  selected: {
    padding: Spacing.md - 1,
    borderWidth: 2,
    borderColor: Colors.primary,
  },
});
