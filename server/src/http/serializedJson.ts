import type {Page} from '@pumpsetu/domain';
import type {FastifyReply} from 'fastify';
import {gzipSync} from 'node:zlib';
import {COMPRESSION_OPTIONS} from './compression';

/** A response body that is already JSON. It bypasses the response schema, so it must match it. */
export class SerializedJson {
  private readonly bytes: Buffer;
  private gzippedBytes?: Buffer;

  constructor(text: string) {
    this.bytes = Buffer.from(text);
  }

  /** Compresses at most once, however often the body is sent. */
  sendTo(reply: FastifyReply): FastifyReply {
    const acceptedEncodings = reply.request.headers['accept-encoding'] ?? '';
    reply.type('application/json; charset=utf-8');
    if (
      this.bytes.length < COMPRESSION_OPTIONS.threshold ||
      !/\bgzip(,|$)/.test(acceptedEncodings)
    ) {
      return reply.send(this.bytes);
    }
    this.gzippedBytes ??= gzipSync(this.bytes, COMPRESSION_OPTIONS.zlibOptions);
    return reply
      .headers({'content-encoding': 'gzip', vary: 'accept-encoding'})
      .send(this.gzippedBytes);
  }
}

/** Serializes a page whose `items` are already JSON. */
export function serializePage({
  items,
  page,
  size,
  hasMore,
}: Page<string>): SerializedJson {
  return new SerializedJson(
    `{"items":[${items.join(',')}],"page":${page},"size":${size},"hasMore":${hasMore}}`,
  );
}
