import type {createApiClient} from '../caller';
import type {Scenario} from './scenario';

export interface RouteRequest {
  params?: Record<string, unknown>;
  /** An array value repeats its key. */
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: object;
  file?: Uint8Array | string;
}

/** Each builder returns a valid request, after creating any record that the request consumes. */
export type RequestBuilders = Record<
  string,
  (scenario: Scenario) => RouteRequest | Promise<RouteRequest>
>;

export type Caller = ReturnType<typeof createApiClient>;

export function buildIdRequest({id}: {id: string}, body?: object) {
  return {params: {id}, body};
}

/** The UTF-8 round trip replaces lone surrogates, on which `encodeURIComponent` throws. */
function encodeUrlValue(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(Buffer.from(text ?? '').toString());
}

export function buildUrl(
  path: string,
  {params = {}, query = {}}: RouteRequest,
) {
  const pathname = path.replace(/:(\w+)/g, (_, name) =>
    encodeUrlValue(params[name]),
  );
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map(value => `${name}=${encodeUrlValue(value)}`),
  );
  return `${pathname}?${pairs.join('&')}`;
}

function buildFileForm(content: Uint8Array | string) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return form;
}

export function sendRequest(
  sender: Caller,
  {method, path}: {method: string; path: string},
  request: RouteRequest,
) {
  const {file, body, headers} = request;
  const payload = file === undefined ? body : buildFileForm(file);
  return sender.send(method, buildUrl(path, request), payload, headers);
}
