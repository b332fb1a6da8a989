import { constants } from 'node:zlib';
import type { RouteOptions } from 'fastify';

// Below 4 KiB, an output buffer comes from Node's pool instead of a new allocation.
const CHUNK_BYTES = 4000;

/**
 * For JSON bodies of about 10 KB, a stream costs more than the compression itself, and the
 * fastest levels give a result only a fifth larger than the defaults.
 */
export const API_COMPRESSION: RouteOptions['compress'] = {
  syncThreshold: 64 * 1024,
  encodings: ['br', 'gzip'],
  brotliOptions: {
    chunkSize: CHUNK_BYTES,
    params: { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 14 },
  },
  zlibOptions: { chunkSize: CHUNK_BYTES, level: constants.Z_BEST_SPEED },
};
