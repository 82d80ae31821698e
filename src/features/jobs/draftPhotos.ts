import {difference, noop} from 'lodash-es';
import type {FormPhoto} from '../../services/photos';
import {services} from '../../services/services';

/** Deletes the durable copies among `photos`. A failed deletion only wastes storage. */
export async function deleteDraftPhotos(photos: FormPhoto[]): Promise<void> {
  for (const photo of photos) {
    if (typeof photo !== 'string') {
      await services().files.discard(photo).catch(noop);
    }
  }
}

/** Returns `next` with each added file replaced by a durable copy, and deletes the copies of removed ones. */
export async function syncDraftPhotos(
  previous: FormPhoto[],
  next: FormPhoto[],
): Promise<FormPhoto[]> {
  await deleteDraftPhotos(difference(previous, next));
  return Promise.all(
    next.map(photo =>
      typeof photo === 'string' || previous.includes(photo)
        ? photo
        : services().files.keep(photo),
    ),
  );
}
