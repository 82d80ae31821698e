import {
  AppError,
  isTransientError,
  type Endpoint,
  type Problem,
} from '@pumpsetu/domain';
import {connect, type ApiCall} from '../api/client';
import type {Call} from '../api/transport';
import {uploadPhoto} from '../photos';
import {isAuthenticationError} from '../session/signedHttp';
import {QUEUED_ENDPOINTS, type QueuedResponse} from './outbox.types';
import type {QueuedItem} from './queuedItem';
import type {ItemRecord} from './queueStorage';

// On a 2G uplink a photo needs more than the default 20 s, and would block the queue.
const UPLOAD_TIMEOUT_MS = 120_000;

/** The final result of sending `item`: the server's response or a permanent error. */
export type ItemResult = {item: QueuedItem} & (
  {response: QueuedResponse} | {error: AppError}
);

const queuedApi = connect(QUEUED_ENDPOINTS);

function buildRequestBody({kind, body, photos, createdAt}: QueuedItem): object {
  const urls = photos.map(({url}) => url);
  switch (kind) {
    case 'sale':
      return body;
    case 'warranty':
      return {...body, billPhotoUrl: urls[0]};
    case 'complaint':
      return {...body, photoUrls: urls, raisedAt: createdAt};
  }
}

// The message of `invalid_input` refers to an open form, so the field's error is stored.
function toRejection(error: AppError): Problem {
  const [fieldProblem] = Object.values(error.fields ?? {});
  const {code, details} =
    error.code === 'invalid_input' && fieldProblem ? fieldProblem : error;
  return {code, details};
}

async function postItem(
  item: QueuedItem,
  signal: AbortSignal,
): Promise<QueuedResponse> {
  const createRecord = queuedApi[item.kind] as unknown as ApiCall<Endpoint>;
  const {idempotencyKey} = item;
  const call = {body: buildRequestBody(item), idempotencyKey, signal};
  const response: unknown = await createRecord(call as Call<Endpoint>);
  return response as QueuedResponse;
}

/**
 * Uploads the photos of `pendingItem` and posts it, persisting each step to
 * `record` before the next. Throws when the attempt should be retried.
 */
export async function sendItem(
  record: ItemRecord,
  pendingItem: QueuedItem,
  signal: AbortSignal,
): Promise<ItemResult> {
  let item = pendingItem;
  try {
    for (const photo of pendingItem.photos) {
      if (photo.file && !photo.url) {
        const options = {signal, timeoutMs: UPLOAD_TIMEOUT_MS};
        const url = await uploadPhoto(photo.file, options);
        const photos = item.photos.map(other =>
          other === photo ? {...photo, url} : other,
        );
        item = {...item, photos};
        await record.writeItem(item);
      }
    }
    const response = await postItem(item, signal);
    await record.removeItem();
    return {item, response};
  } catch (cause) {
    if (
      signal.aborted ||
      isTransientError(cause) ||
      isAuthenticationError(cause)
    ) {
      throw cause;
    }
    const error = cause instanceof AppError ? cause : new AppError('app_fault');
    await record.writeItem({...item, rejection: toRejection(error)});
    return {item, error};
  }
}
