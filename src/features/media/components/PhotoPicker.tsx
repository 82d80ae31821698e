import {AppError} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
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
  const {t, errorText} = useTranslator();
  const {photos: picker, camera} = services();
  const [pickError, setPickError] = useState<unknown>();
  const remainingCount = max - photos.length;
  const isCameraDenied =
    pickError instanceof AppError && pickError.code === 'camera_denied';

  const addPhotos = useAction(async (source: PhotoSource) => {
    setPickError(undefined);
    try {
      const picked = await picker.pick(source, remainingCount);
      if (picked.length > 0) {
        onChange([...photos, ...picked]);
      }
    } catch (error) {
      setPickError(error);
      // useAction also shows a toast, since the field's error may be behind the form's footer.
      throw error;
    }
  });

  function removePhoto(removedIndex: number): void {
    onChange(photos.filter((_, index) => index !== removedIndex));
  }

  return (
    <>
      <Labelled
        {...labels}
        hint={max > 1 ? t('media.limit', {max}) : undefined}
        error={pickError ? errorText(pickError) : undefined}>
        <PhotoStrip
          urls={photos}
          onRemove={addPhotos.busy ? undefined : removePhoto}>
          {remainingCount > 0 &&
            picker.sources.map(source => (
              <Tappable
                key={source}
                aria-label={t(`media.add.${source}`)}
                disabled={addPhotos.busy}
                onPress={() => addPhotos.run(source)}
                style={styles.add}>
                {addPhotos.busy ? (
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
      {isCameraDenied && camera.openSettings && (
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
