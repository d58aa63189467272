// Tests start child processes and threads from the server's bundle. Compiling TypeScript in each costs seconds.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Plugin } from 'vitest/config';
import type { TestProject } from 'vitest/node';

import { ROOT, SERVER_DIR } from './paths.ts';

const ENTRY = /(?<=new URL\(["'])\.\/(\w+\.entry)\.ts/g;

export const builtEntries: Plugin = {
  name: 'built-entries',
  configureVitest: (context) => context.experimental_defineCacheKeyGenerator(() => SERVER_DIR),
  transform: {
    filter: { code: '.entry.ts' },
    handler: (code) => ({
      code: code.replace(ENTRY, (_, name: string) => pathToFileURL(join(SERVER_DIR, `${name}.js`)).href),
      map: null,
    }),
  },
};

function build(): void {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'server'], { cwd: ROOT });
}

/** Vitest's global set-up, so that no test meets a bundle older than its source. */
export function setup(project: TestProject): void {
  project.onTestsRerun(build);
  build();
}
