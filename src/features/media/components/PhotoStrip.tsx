import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import type {FormPhoto} from '../../../services/photos';
import {Icon, Row, Tappable} from '../../../shared';
import {Colors, Radius, Size, Spacing} from '../../../theme';
import {Photo} from './Photo';
import {PhotoViewer} from './PhotoViewer';

interface PhotoStripProps {
  urls: readonly FormPhoto[];
  onRemove?(index: number): void;
  /** Stands after the last thumbnail. */
  children?: ReactNode;
}

/** Thumbnails that open at full size. */
export function PhotoStrip({
  urls,
  onRemove,
  children,
}: PhotoStripProps): ReactElement | null {
  const {t} = useTranslator();
  const [opened, setOpened] = useState<number>();
  if (urls.length === 0 && !children) {
    return null;
  }
  return (
    <Row wrap>
      {urls.map((url, index) => (
        <View key={index}>
          <Tappable
            aria-label={t('media.numbered', {
              number: index + 1,
              total: urls.length,
            })}
            onPress={() => setOpened(index)}>
            <Photo url={url} size="thumbnail" />
          </Tappable>
          {onRemove && (
            <Tappable
              aria-label={t('media.remove', {number: index + 1})}
              onPress={() => onRemove(index)}
              style={styles.corner}>
              <View style={styles.cross}>
                <Icon name="close" size={16} color={Colors.onPrimary} />
              </View>
            </Tappable>
          )}
        </View>
      ))}
      {children}
      {opened !== undefined && (
        <PhotoViewer
          photos={urls}
          index={opened}
          onTurn={setOpened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: Size.touch,
    height: Size.touch,
    alignItems: 'flex-end',
    padding: Spacing.xs,
  },
  cross: {
    padding: 3,
    backgroundColor: Colors.text,
    borderWidth: 1,
    borderColor: Colors.surface,
    borderRadius: Radius.round,
  },
});
