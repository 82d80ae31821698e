import type {FastifyCompressOptions} from '@fastify/compress';
import {constants} from 'node:zlib';

export const COMPRESSION_OPTIONS = {
  encodings: ['gzip'],
  // A response under one MTU gains nothing from compression. Up to 64 KB,
  // synchronous compression is faster than the thread pool.
  threshold: 1400,
  syncThreshold: 65_536,
  zlibOptions: {level: constants.Z_BEST_SPEED},
  globalDecompression: false,
} satisfies FastifyCompressOptions;
