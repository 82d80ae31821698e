import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Colors, Radius, Spacing} from '../../../theme';
import {useIsWide} from '../../hooks/useIsWide';

interface ReviewPaneProps {
  /** Fixed below `children`, so its buttons have the same position for every record. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling record above its decision controls. Fills its parent. */
export function ReviewPane({footer, children}: ReviewPaneProps): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={[styles.pane, isWide && styles.card]}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
  card: {
    marginVertical: Spacing.md,
    marginRight: Spacing.lg,
    overflow: 'hidden',
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.line,
    borderRadius: Radius.card,
  },
  content: {gap: Spacing.md, padding: Spacing.lg},
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
    backgroundColor: Colors.surface,
    borderTopWidth: 1,
    borderColor: Colors.line,
  },
});
