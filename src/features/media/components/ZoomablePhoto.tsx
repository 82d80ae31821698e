import {useRef, useState, type ReactElement} from 'react';
import {
  ActivityIndicator,
  Image,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useTranslator} from '../../../i18n';
import type {FormPhoto} from '../../../services/photos';
import {ErrorCallout} from '../../../shared';
import {Colors, Spacing} from '../../../theme';
import {usePhoto} from '../hooks/usePhoto';

// Enough to read the small print of a bill on a phone.
const ZOOM = 2.5;

interface ZoomablePhotoProps {
  photo: FormPhoto;
  zoomed: boolean;
}

/** Fits its space, or outgrows it and scrolls both ways from the middle. */
export function ZoomablePhoto({
  photo,
  zoomed,
}: ZoomablePhotoProps): ReactElement {
  const {t} = useTranslator();
  const {data: uri, error, reload} = usePhoto(photo, 'full');
  const [space, setSpace] = useState({width: 0, height: 0});
  const upAndDown = useRef<ScrollView>(null);
  const sideways = useRef<ScrollView>(null);
  const scale = zoomed ? ZOOM : 1;

  function centre(width: number, height: number): void {
    sideways.current?.scrollTo({x: (width - space.width) / 2, animated: false});
    upAndDown.current?.scrollTo({
      y: (height - space.height) / 2,
      animated: false,
    });
  }

  return (
    <View
      style={styles.space}
      onLayout={event => setSpace(event.nativeEvent.layout)}>
      {uri ? (
        <ScrollView ref={upAndDown}>
          <ScrollView
            ref={sideways}
            horizontal
            tabIndex={0}
            onContentSizeChange={centre}>
            <Image
              source={{uri}}
              aria-label={t('media.photo')}
              resizeMode="contain"
              style={{width: space.width * scale, height: space.height * scale}}
            />
          </ScrollView>
        </ScrollView>
      ) : error ? (
        <View style={styles.failure}>
          <ErrorCallout error={error} onRetry={reload} />
        </View>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={Colors.onPrimary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: {flex: 1, justifyContent: 'center'},
  failure: {padding: Spacing.lg},
});
