import {
  complaintEndpoints,
  saleEndpoints,
  warrantyEndpoints,
  type ReplyOf,
  type RequestOf,
} from '@pumpsetu/domain';

export const QUEUED_ENDPOINTS = {
  sale: saleEndpoints.create,
  warranty: warrantyEndpoints.create,
  complaint: complaintEndpoints.create,
};

export type QueuedKind = keyof typeof QUEUED_ENDPOINTS;

export type QueuedBody<Kind extends QueuedKind> = {
  [Each in QueuedKind]: RequestOf<(typeof QUEUED_ENDPOINTS)[Each]>['body'];
}[Kind];

export type QueuedResponse<Kind extends QueuedKind = QueuedKind> = {
  [Each in QueuedKind]: ReplyOf<(typeof QUEUED_ENDPOINTS)[Each]>;
}[Kind];

/** `sent: false` means that the item is persisted and is sent in the background. */
export type SendResult<Kind extends QueuedKind> =
  {sent: true; response: QueuedResponse<Kind>} | {sent: false};
