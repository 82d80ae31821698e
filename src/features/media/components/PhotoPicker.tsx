import {AppError} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useWording} from '../../../i18n';
import type {PhotoSource} from '../../../services/device/device.types';
import type {FormPhoto} from '../../../services/photos';
import {services} from '../../../services/services';
import {
  AppText,
  Button,
  Icon,
  Labelled,
  Tappable,
  useAction,
  type IconName,
} from '../../../shared';
import {Colors, Radius, Spacing} from '../../../theme';
import {THUMBNAIL_SIDE} from './Photo';
import {PhotoStrip} from './PhotoStrip';

const ICONS: Record<PhotoSource, IconName> = {
  camera: 'camera-outline',
  library: 'images-outline',
};

interface PhotoPickerProps {
  label: string;
  photos: readonly FormPhoto[];
  max: number;
  onChange(photos: FormPhoto[]): void;
  optional?: boolean;
}

export function PhotoPicker({
  photos,
  max,
  onChange,
  ...labels
}: PhotoPickerProps): ReactElement {
  const {t, errorText} = useWording();
  const {photos: picker, camera} = services();
  const [failure, setFailure] = useState<unknown>();
  const room = max - photos.length;
  const denied =
    failure instanceof AppError && failure.code === 'camera_denied';

  const add = useAction(async (source: PhotoSource) => {
    setFailure(undefined);
    const picked = await picker.pick(source, room).catch(setFailure);
    if (picked?.length) {
      onChange([...photos, ...picked]);
    }
  });

  function remove(index: number): void {
    onChange(photos.filter((_, other) => other !== index));
  }

  return (
    <>
      <Labelled
        {...labels}
        hint={max > 1 ? t('media.limit', {max}) : undefined}
        error={failure ? errorText(failure) : undefined}>
        <PhotoStrip urls={photos} onRemove={add.busy ? undefined : remove}>
          {room > 0 &&
            picker.sources.map(source => (
              <Tappable
                key={source}
                aria-label={t(`media.add.${source}`)}
                disabled={add.busy}
                onPress={() => add.run(source)}
                style={styles.add}>
                {add.busy ? (
                  <ActivityIndicator aria-hidden color={Colors.primary} />
                ) : (
                  <Icon name={ICONS[source]} size={24} color={Colors.primary} />
                )}
                <AppText size="xs" bold color={Colors.primary}>
                  {t(`media.add.${source}`)}
                </AppText>
              </Tappable>
            ))}
        </PhotoStrip>
      </Labelled>
      {denied && camera.openSettings && (
        <Button
          kind="outline"
          label={t('media.openSettings')}
          onPress={camera.openSettings}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  add: {
    minWidth: THUMBNAIL_SIDE,
    minHeight: THUMBNAIL_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    padding: Spacing.xs,
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: Colors.control,
    borderRadius: Radius.control,
  },
});
