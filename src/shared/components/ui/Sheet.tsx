import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslator} from '../../../i18n';
import {Colors, Radius, Shadow, Size, Spacing} from '../../../theme';
import {useIsWide} from '../../hooks/useIsWide';
import {Column, Row} from '../layout/Flex';
import {IconButton} from './IconButton';
import {Overlays} from './Overlays';
import {SectionTitle} from './SectionTitle';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Holds a list, which scrolls by itself and needs a fixed height. */
  list?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone; stands in the middle of a desktop. Mount it to open it. */
export function Sheet({
  title,
  onClose,
  list,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslator();
  const wide = useIsWide();
  const {bottom} = useSafeAreaInsets();
  // A browser's Back can leave a tab while its sheet is still mounted.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred]}>
        <View
          style={[
            styles.sheet,
            wide && styles.floating,
            list && styles.tall,
            {paddingBottom: bottom},
          ]}>
          <Row style={styles.header}>
            <Column grow>
              <SectionTitle title={title} />
            </Column>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {list ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
      <Overlays />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: Colors.scrim,
  },
  centred: {justifyContent: 'center'},
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: Size.form,
    maxHeight: '88%',
    overflow: 'hidden',
    backgroundColor: Colors.page,
    borderTopLeftRadius: Radius.card,
    borderTopRightRadius: Radius.card,
    ...Shadow.large,
  },
  floating: {borderRadius: Radius.card},
  tall: {height: '88%'},
  header: {paddingLeft: Spacing.lg, padding: Spacing.sm},
  body: {gap: Spacing.md, padding: Spacing.lg, paddingTop: 0},
});
