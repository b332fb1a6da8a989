import { constants } from 'node:zlib';
import type { RouteOptions } from 'fastify';

/**
 * For JSON bodies of about 10 KB, a stream costs more than the compression itself, and the
 * fastest levels give a result only a fifth larger than the defaults.
 */
export const API_COMPRESSION: RouteOptions['compress'] = {
  syncThreshold: 64 * 1024,
  encodings: ['br', 'gzip'],
  brotliOptions: {
    params: { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 14 },
  },
  zlibOptions: { level: constants.Z_BEST_SPEED },
};
