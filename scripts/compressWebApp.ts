import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { glob } from 'tinyglobby';

import { WEB_DIR } from './paths';

/** Brotli's best takes seconds for each megabyte, so it is kept for the script that the start waits for. */
const QUICK_QUALITY = 6;

/** Puts a Brotli and a gzip copy beside each large file of the exported web app, for the server to send as it is. */
export async function compressWebApp(): Promise<void> {
  const page = await readFile(join(WEB_DIR, 'index.html'), 'utf8');
  const paths = await glob('**/*.{js,mjs,css,ttf,wasm}', { cwd: WEB_DIR, absolute: true });
  await Promise.all(
    paths.map(async (path) => {
      const content = await readFile(path);
      const quality = page.includes(basename(path)) ? constants.BROTLI_MAX_QUALITY : QUICK_QUALITY;
      const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
      await writeFile(`${path}.gz`, await promisify(gzip)(content));
    }),
  );
}
