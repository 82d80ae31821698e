import {useState, type ReactElement} from 'react';
import {Modal, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslator} from '../../../i18n';
import type {FormPhoto} from '../../../services/photos';
import {AppText, Column, IconButton, Row} from '../../../shared';
import {Colors, Spacing} from '../../../theme';
import {ZoomablePhoto} from './ZoomablePhoto';

const ON_DARK = {color: Colors.onPrimary, background: Colors.onPrimaryTint};

interface PhotoViewerProps {
  photos: readonly FormPhoto[];
  index: number;
  onTurn(index: number): void;
  onClose(): void;
}

export function PhotoViewer({
  photos,
  index,
  onTurn,
  onClose,
}: PhotoViewerProps): ReactElement {
  const {t} = useTranslator();
  const {top, bottom} = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const photo = photos[index];
  const total = photos.length;
  const title = t('media.numbered', {number: index + 1, total});

  function turn(step: number): void {
    setZoomed(false);
    onTurn((index + step + total) % total);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.viewer, {paddingTop: top, paddingBottom: bottom}]}>
        <Row style={styles.bar}>
          <Column grow>
            <AppText size="lg" bold color={Colors.onPrimary}>
              {title}
            </AppText>
          </Column>
          <IconButton
            {...ON_DARK}
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        {photo ? <ZoomablePhoto photo={photo} zoomed={zoomed} /> : null}
        <Row gap="xxl" style={styles.bar}>
          {total > 1 && (
            <IconButton
              {...ON_DARK}
              icon="chevron-back"
              label={t('media.previous')}
              onPress={() => turn(-1)}
            />
          )}
          <IconButton
            {...ON_DARK}
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            label={t(zoomed ? 'media.zoomOut' : 'media.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          {total > 1 && (
            <IconButton
              {...ON_DARK}
              icon="chevron-forward"
              label={t('media.next')}
              onPress={() => turn(1)}
            />
          )}
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: Colors.viewfinder},
  bar: {
    justifyContent: 'center',
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
});
