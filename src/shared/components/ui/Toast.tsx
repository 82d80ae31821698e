import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';
import {Colors, Radius, Shadow, Size, Spacing, Tones} from '../../../theme';
import {useIsWide} from '../../hooks/useIsWide';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import {Row} from '../layout/Flex';
import {AppText} from './AppText';
import {Icon} from './Icon';

type Outcome = 'success' | 'failure';

const SHOWN_MS = {success: 4000, failure: 8000};
// Clears a screen's footer stacked on the tab bar.
const BOTTOM_OFFSET = 140;

const useToast = create<{toast?: {message: string; outcome: Outcome}}>(
  () => ({}),
);

/** Says what just happened. */
export function showToast(message: string, outcome: Outcome = 'success'): void {
  useToast.setState({toast: {message, outcome}});
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToast.setState({toast: undefined});
}

export function ToastHost(): ReactElement {
  const {toast} = useToast();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, useKeyboardHeight()) + BOTTOM_OFFSET;

  useEffect(() => {
    const timer = toast && setTimeout(hideToast, SHOWN_MS[toast.outcome]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      style={[styles.host, isWide && styles.wideHost, {bottom}]}>
      {toast && (
        <Row style={[styles.toast, styles[toast.outcome]]}>
          <Icon
            name={
              toast.outcome === 'success' ? 'checkmark-circle' : 'alert-circle'
            }
            color={Colors.onPrimary}
          />
          <AppText color={Colors.onPrimary} style={styles.message}>
            {toast.message}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    zIndex: 2,
    left: Spacing.lg,
    right: Spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Over a list's column, which leaves the detail pane beside it visible.
  wideHost: {right: '67%'},
  toast: {
    flexShrink: 1,
    maxWidth: Size.form,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
    borderRadius: Radius.control,
    ...Shadow.large,
  },
  success: {backgroundColor: Colors.text},
  failure: {backgroundColor: Tones.red.ink},
  message: {flexShrink: 1},
});
