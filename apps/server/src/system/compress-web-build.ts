import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { readSettings } from '../settings';

// The last step of `npm run build`. The server sends these copies in place of compressing a file.

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf|wasm|webmanifest)$/;

async function writeCompressedCopies(path: string): Promise<void> {
  const content = await readFile(path);
  const level = constants.Z_BEST_COMPRESSION;
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level }));
}

const { WEB_DIRECTORY } = readSettings(process.env, ['WEB_DIRECTORY']);
const paths = await readdir(WEB_DIRECTORY, { recursive: true });
await Promise.all(
  paths
    .filter((path) => COMPRESSIBLE_FILE_PATTERN.test(path))
    .map((path) => writeCompressedCopies(join(WEB_DIRECTORY, path))),
);
