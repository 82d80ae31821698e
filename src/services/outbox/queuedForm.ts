import {AppError} from '@pumpsetu/domain';
import {compact, isEqual, last} from 'lodash-es';
import uuid from 'react-native-uuid';
import type {FormPhoto} from '../photos';
import {services} from '../services';
import {throwStorageError} from '../storage/storage.service';
import type {Outbox} from './outbox.service';
import type {
  QueuedBody,
  QueuedKind,
  QueuedResponse,
  SendResult,
} from './outbox.types';
import type {QueuedItem, QueuedPhoto} from './queuedItem';
import {deleteUnusedPhotos, type ItemRecord} from './queueStorage';

export interface QueuedForm<Kind extends QueuedKind> {
  /** The values of the rejected item being edited, if any. */
  draft: {body: QueuedBody<Kind>; photos: FormPhoto[]} | undefined;
  /**
   * Persists `body` and `photos`, then sends them if online. The queue adds
   * `billPhotoUrl`, `photoUrls` and `raisedAt`. Throws when the item cannot be
   * persisted or the server rejects its first attempt.
   */
  send(body: QueuedBody<Kind>, photos?: FormPhoto[]): Promise<SendResult<Kind>>;
}

/** One form submission: every `send` uses the same idempotency key. */
export function createQueuedForm<Kind extends QueuedKind>(
  outbox: Outbox,
  kind: Kind,
  queuedId?: string,
): QueuedForm<Kind> {
  const listItems = (): QueuedItem[] => outbox.store.getState().items;
  const editedItem = listItems().find(
    item => item.id === queuedId && item.kind === kind && item.rejection,
  );
  const idempotencyKey = uuid.v4();
  const id = editedItem?.id ?? idempotencyKey;
  let createdAt = editedItem?.createdAt;
  const uploadedUrls = new Map(
    editedItem?.photos.map(({file, url}) => [file?.uri, url]),
  );

  async function persistPhoto(
    photo: FormPhoto,
    {item}: ItemRecord,
  ): Promise<QueuedPhoto> {
    if (typeof photo === 'string') {
      return {url: photo};
    }
    const isPersisted = item?.photos.some(({file}) => file?.uri === photo.uri);
    return {
      file: isPersisted
        ? photo
        : await services().files.keep(photo).catch(throwStorageError),
      url: uploadedUrls.get(photo.uri),
    };
  }

  async function persistItem(
    record: ItemRecord,
    body: QueuedItem['body'],
    formPhotos: FormPhoto[],
  ): Promise<void> {
    // A pending item may already have reached the server, so it is immutable.
    if (record.item && !record.item.rejection) {
      if (!isEqual(record.item.body, body)) {
        throw new AppError('key_reused');
      }
      return;
    }
    const photos: QueuedPhoto[] = [];
    try {
      for (const photo of formPhotos) {
        photos.push(await persistPhoto(photo, record));
      }
      createdAt ??= new Date().toISOString();
      const nextSequence = (last(listItems())?.sequence ?? 0) + 1;
      await record.writeItem({
        version: 1,
        id,
        sequence: record.item?.sequence ?? nextSequence,
        idempotencyKey,
        kind,
        createdAt,
        body,
        photos,
      });
    } catch (error) {
      await deleteUnusedPhotos(photos, record.item?.photos);
      throw error;
    }
  }

  return {
    draft: editedItem && {
      body: editedItem.body as QueuedBody<Kind>,
      photos: compact(editedItem.photos.map(({file, url}) => file ?? url)),
    },

    async send(body, formPhotos = []) {
      // The JSON round trip drops undefined fields, as storage does.
      const jsonBody: QueuedItem['body'] = JSON.parse(JSON.stringify(body));
      const result = await outbox.submitItem(id, record =>
        persistItem(record, jsonBody, formPhotos),
      );
      if (!result) {
        return {sent: false};
      }
      formPhotos.forEach((photo, index) => {
        if (typeof photo !== 'string') {
          uploadedUrls.set(photo.uri, result.item.photos[index]?.url);
        }
      });
      if ('error' in result) {
        // The open form still holds the values of a new item.
        if (!editedItem) {
          await outbox.discardItem(id);
        }
        throw result.error;
      }
      return {sent: true, response: result.response as QueuedResponse<Kind>};
    },
  };
}
