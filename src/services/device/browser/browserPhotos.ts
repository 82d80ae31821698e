import {AppError} from '@pumpsetu/domain';
import {PHOTO_QUALITY_PERCENT, PHOTO_SIDE} from '../../../config';
import {Colors} from '../../../theme';
import type {Photos} from '../device.types';
import type {LocalFile} from '../localFile';
import {holdInMemory} from './browserFiles';
import {chooseFiles} from './chooseFiles';

async function compress(original: File): Promise<Blob> {
  // The bitmap is already turned as the camera's EXIF data says.
  const bitmap = await createImageBitmap(original).catch(() => {
    throw new AppError('not_a_photo');
  });
  const scale = Math.min(1, PHOTO_SIDE / Math.max(bitmap.width, bitmap.height));
  const scaled = (side: number): number => Math.round(side * scale) || 1;
  const canvas = new OffscreenCanvas(
    scaled(bitmap.width),
    scaled(bitmap.height),
  );
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG would turn what is transparent black.
  pen.fillStyle = Colors.surface;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_QUALITY_PERCENT / 100,
  });
}

export const browserPhotos: Photos = {
  // Only a phone's browser can open the camera from a file input.
  sources:
    'capture' in HTMLInputElement.prototype
      ? ['camera', 'library']
      : ['library'],

  async pick(source, limit) {
    const originals = await chooseFiles({
      accept: 'image/*',
      ...(source === 'camera'
        ? {capture: 'environment'}
        : {multiple: limit > 1}),
    });
    const photos: LocalFile[] = [];
    for (const original of originals.slice(0, limit)) {
      photos.push(holdInMemory(await compress(original), 'photo.jpg'));
    }
    return photos;
  },
};
