import {
  AppError,
  isErrorCode,
  type Endpoint,
  type FieldProblems,
  type FileReply,
  type ReplyOf,
  type RequestOf,
} from '@pumpsetu/domain';
import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {pickBy} from 'lodash-es';
import * as v from 'valibot';
import {REQUEST_TIMEOUT_MS} from '../../config';
import type {FormFile} from '../device/localFile';
import {services} from '../services';

export interface CallOptions {
  idempotencyKey?: string;
  /** The ETag of a copy in hand. If it is still current, the call fails with `not_modified`. */
  ifNoneMatch?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  onUploadProgress?(fraction: number): void;
}

export type Call<E extends Endpoint> = RequestOf<E> &
  (E extends {upload: object} ? {file: FormFile} : unknown) &
  CallOptions;

interface AnyCall extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  file?: FormFile;
}

const Refusal = v.object({
  code: v.string(),
  message: v.optional(v.string()),
  details: v.optional(v.record(v.string(), v.unknown())),
  fields: v.optional(v.record(v.string(), v.looseObject({code: v.string()}))),
});

const resultListeners = new Set<(hasResponse: boolean) => void>();

/** Tells `listener` whether each request got an HTTP response. Returns the unsubscribe function. */
export function subscribeToRequestResults(
  listener: (hasResponse: boolean) => void,
): () => void {
  resultListeners.add(listener);
  return () => resultListeners.delete(listener);
}

async function sendRequest(
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  try {
    const response = await services().transport(config);
    resultListeners.forEach(listener => listener(true));
    return response;
  } catch (error) {
    resultListeners.forEach(listener => listener(false));
    throw error;
  }
}

export function createHttp(): AxiosInstance {
  return axios.create({
    adapter: sendRequest,
    validateStatus: null,
    transitional: {clarifyTimeoutError: true},
  });
}

function asForm(file: FormFile): FormData {
  const form = new FormData();
  form.append('file', file as Blob);
  return form;
}

function readFile({data, headers}: AxiosResponse<ArrayBuffer>): FileReply {
  const name = /filename="(.+)"/.exec(
    String(headers['content-disposition']),
  )?.[1];
  if (!name) {
    throw new AppError('unexpected_reply');
  }
  return {
    name,
    type: String(headers['content-type']),
    bytes: new Uint8Array(data),
  };
}

async function readRefusal({
  data,
  status,
}: AxiosResponse<unknown>): Promise<AppError> {
  const body: unknown =
    data instanceof ArrayBuffer
      ? await new Response(data).json().catch(() => null)
      : data;
  if (!v.is(Refusal, body) || !isErrorCode(body.code)) {
    return status === 422 && v.is(Refusal, body)
      ? new AppError('newer_rule', {message: body.message})
      : new AppError(status >= 500 ? 'server_fault' : 'unexpected_reply');
  }
  const fields =
    body.fields &&
    (pickBy(body.fields, ({code}) => isErrorCode(code)) as FieldProblems);
  return new AppError(body.code, body.details, fields);
}

/** One request. It gives a reply that fits the endpoint's schema, or throws an AppError. */
export async function exchange<E extends Endpoint>(
  http: AxiosInstance,
  endpoint: E,
  call: Call<E>,
): Promise<ReplyOf<E>> {
  const {
    params,
    query,
    body,
    file,
    idempotencyKey,
    ifNoneMatch,
    signal,
    timeoutMs,
    onUploadProgress,
  } = call as AnyCall;
  const response = await http
    .request({
      baseURL: services().serverUrl,
      method: endpoint.method,
      url: endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params?.[name] ?? ''),
      ),
      params: query,
      data: file
        ? asForm(file)
        : endpoint.method === 'GET'
          ? undefined
          : (body ?? {}),
      headers: {
        'Idempotency-Key': idempotencyKey,
        'If-None-Match': ifNoneMatch,
        ...(file && {'Content-Type': 'multipart/form-data'}),
      },
      responseType: endpoint.response === 'file' ? 'arraybuffer' : undefined,
      timeout: timeoutMs ?? REQUEST_TIMEOUT_MS,
      signal,
      onUploadProgress:
        onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
    })
    .catch((error: unknown) => {
      throw isAxiosError(error)
        ? new AppError(
            error.code === 'ETIMEDOUT' ? 'timed_out' : 'connection_needed',
          )
        : error;
    });

  if (response.status === 304) {
    throw new AppError('not_modified');
  }
  if (response.status >= 300) {
    throw await readRefusal(response);
  }
  if (endpoint.response === 'file') {
    return readFile(response) as ReplyOf<E>;
  }
  // A Wi-Fi portal answers 200 too.
  if (!v.is(endpoint.response, response.data)) {
    throw new AppError('unexpected_reply');
  }
  return response.data as ReplyOf<E>;
}
