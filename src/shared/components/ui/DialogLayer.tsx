import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, Modal, Platform, StyleSheet, View} from 'react-native';

interface DialogLayerProps {
  label: string;
  onRequestClose(): void;
  children: ReactNode;
}

function InlineLayer({
  label,
  onRequestClose,
  children,
}: DialogLayerProps): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <View
      aria-label={label}
      accessibilityViewIsModal
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, styles.aboveSheet]}>
      {children}
    </View>
  );
}

function ModalLayer({
  label,
  onRequestClose,
  children,
}: DialogLayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

// A dialog often opens or closes together with a sheet, and iOS cannot present
// or dismiss two Modals at once. Android needs the Modal for its Back button.
export const DialogLayer = Platform.OS === 'ios' ? InlineLayer : ModalLayer;

const styles = StyleSheet.create({aboveSheet: {zIndex: 2}});
