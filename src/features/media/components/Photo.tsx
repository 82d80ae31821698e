import type {PhotoSize} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTranslator} from '../../../i18n';
import type {FormPhoto} from '../../../services/photos';
import {Icon} from '../../../shared';
import {Colors, Radius} from '../../../theme';
import {usePhoto} from '../hooks/usePhoto';

export const THUMBNAIL_SIDE = 88;

interface PhotoProps {
  url: FormPhoto;
  /** A thumbnail is cropped to a square; a full photo fits the width. */
  size?: PhotoSize;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  url,
  size = 'full',
  label,
  style,
}: PhotoProps): ReactElement {
  const {t} = useTranslator();
  const {data: uri, error} = usePhoto(url, size);
  return (
    <View style={[styles.frame, styles[size], style]}>
      {uri ? (
        <Image
          source={{uri}}
          aria-label={label ?? t('media.photo')}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={error ? 'cloud-offline-outline' : 'image-outline'}
          size={24}
          color={Colors.control}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.line,
    borderRadius: Radius.control,
  },
  thumbnail: {width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE},
  full: {width: '100%', height: 220},
});
