import ImageResizer from '@bam.tech/react-native-image-resizer';
import {AppError} from '@pumpsetu/domain';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {PHOTO_QUALITY_PERCENT, PHOTO_SIDE} from '../../../config';
import type {Photos} from '../device.types';
import type {LocalFile} from '../localFile';

async function takePhoto(): Promise<ImagePickerResponse> {
  // The picker never asks, and Android refuses it while the app's permission is not granted.
  if (!(await VisionCamera.requestCameraPermission())) {
    throw new AppError('camera_denied');
  }
  return launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'});
}

async function compress(original: string): Promise<LocalFile> {
  const {uri, size} = await ImageResizer.createResizedImage(
    original,
    PHOTO_SIDE,
    PHOTO_SIDE,
    'JPEG',
    PHOTO_QUALITY_PERCENT,
    /* rotation */ 0,
    /* outputPath */ null,
    /* keepMeta */ false,
    {onlyScaleDown: true},
  ).catch(() => {
    throw new AppError('not_a_photo');
  });
  return {uri, size, name: 'photo.jpg', type: 'image/jpeg'};
}

export const phonePhotos: Photos = {
  sources: ['camera', 'library'],
  async pick(source, limit) {
    const {assets = [], errorCode} = await (source === 'camera'
      ? takePhoto()
      : launchImageLibrary({mediaType: 'photo', selectionLimit: limit}));
    if (errorCode) {
      throw new AppError(source === 'camera' ? 'camera_failed' : 'not_a_photo');
    }
    const photos: LocalFile[] = [];
    // Older Androids ignore the limit. One at a time spares a cheap phone's memory.
    for (const {uri} of assets.slice(0, limit)) {
      if (uri) {
        photos.push(await compress(uri));
      }
    }
    return photos;
  },
};
