import * as v from 'valibot';
import type {Permission} from '../access/permissions';
import * as field from '../input/field';

/** A photo, PDF or workbook, where other routes answer JSON. */
export interface FileReply {
  name: string;
  type: string;
  bytes: Uint8Array;
}

/** One route, as the server serves it, the app calls it and OpenAPI describes it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  path: string;
  summary: string;
  access: Permission | 'public';
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** Takes a multipart `file` of at most this many bytes. */
  upload?: {maxBytes: number};
  /** Honours the Idempotency-Key header. */
  idempotent?: true;
  response: v.GenericSchema | 'file';
}

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a caller gives. */
export type RequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: E[P] extends v.GenericSchema
    ? v.InferInput<E[P]>
    : never;
};

/** What the route's handler gets, once checked and cleaned. */
export type ParsedRequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: E[P] extends v.GenericSchema
    ? v.InferOutput<E[P]>
    : never;
};

export type ReplyOf<
  E extends Endpoint,
  File = FileReply,
> = E['response'] extends v.GenericSchema ? v.InferOutput<E['response']> : File;

export const IdParams = v.object({id: field.id});
export const SerialParams = v.object({serial: field.serial});
export const Done = v.object({ok: v.boolean()});
