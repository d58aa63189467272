import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { globSync } from 'tinyglobby';

import { ROOT } from './paths';

const NOT_SOURCE = ['**/node_modules/**', '**/*.test.*', 'apps/mobile/{android,ios,dist,public}/**'];

export function sourceFiles(patterns: readonly string[]): string[] {
  return globSync(patterns, { cwd: ROOT, ignore: NOT_SOURCE }).sort();
}

/** Changes whenever one of the files, the installed packages or the settings do. */
export function fingerprint(patterns: readonly string[], settings: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of sourceFiles([...patterns, 'package-lock.json', 'scripts/**'])) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}
