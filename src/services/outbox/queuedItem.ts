import {isErrorCode, type ErrorCode} from '@pumpsetu/domain';
import * as v from 'valibot';
import {LocalFile} from '../device/localFile';

const QueuedPhoto = v.object({
  /** The durable copy, deleted when the item leaves the queue. */
  file: v.optional(LocalFile),
  /** Set after the upload, so that a retry skips it. */
  url: v.optional(v.string()),
});
export type QueuedPhoto = v.InferOutput<typeof QueuedPhoto>;

/** The storage format of a queue item. Every later release must still read version 1. */
export const QueuedItem = v.object({
  version: v.literal(1),
  id: v.string(),
  /** The send order. An edit preserves it. */
  sequence: v.number(),
  /** An edit replaces it. */
  idempotencyKey: v.string(),
  kind: v.picklist(['sale', 'warranty', 'complaint']),
  createdAt: v.string(),
  // The server validates the other fields, so a stricter release never hides an item.
  body: v.looseObject({serial: v.string()}),
  photos: v.array(QueuedPhoto),
  /** The permanent error of the last attempt. */
  rejection: v.optional(
    v.object({
      code: v.fallback(v.custom<ErrorCode>(isErrorCode), 'app_fault'),
      details: v.optional(v.record(v.string(), v.unknown())),
    }),
  ),
});
export type QueuedItem = v.InferOutput<typeof QueuedItem>;

/** True when `queue` holds an earlier rejected item with the same serial. */
export function isBlocked(item: QueuedItem, queue: QueuedItem[]): boolean {
  return queue.some(
    other =>
      other.rejection &&
      other.sequence < item.sequence &&
      other.body.serial === item.body.serial,
  );
}

export function isSendable(item: QueuedItem, queue: QueuedItem[]): boolean {
  return !item.rejection && !isBlocked(item, queue);
}
