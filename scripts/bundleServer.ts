import { chmodSync } from 'node:fs';
import { basename, isAbsolute, join } from 'node:path';

import { build, type BuildOptions, type Plugin } from 'rolldown';

import { copyNativeRuntime } from '../packages/lab-reader/scripts/copyNativeRuntime';
import { ROOT, SERVER_BIN, SERVER_DIR } from './paths';
import { sourceFiles } from './sources';

/** Source names a child process as `./name.entry.ts`; the bundle holds it as `./name.entry.js`. */
const renameEntries: Plugin = {
  name: 'rename-entries',
  renderChunk: (code) => code.replace(/\.entry\.ts(?=["'])/g, '.entry.js'),
};

function isNpmPackage(id: string): boolean {
  return !id.startsWith('.') && !isAbsolute(id) && !/^(\0|@steadwell\/|@oxc-project\/)/.test(id);
}

export function serverBundle(): BuildOptions {
  const children = sourceFiles(['{apps/server,packages/*}/src/**/*.entry.ts']);
  return {
    cwd: ROOT,
    input: {
      steadwell: join(ROOT, 'apps/server/src/main.ts'),
      ...Object.fromEntries(children.map((file) => [basename(file, '.ts'), join(ROOT, file)])),
    },
    platform: 'node',
    tsconfig: join(ROOT, 'apps/server/tsconfig.json'),
    external: isNpmPackage,
    plugins: [renameEntries],
    // TypeORM knows entities and migrations by their class names.
    output: {
      dir: SERVER_DIR,
      format: 'esm',
      keepNames: true,
      banner: ({ name }) => (name === 'steadwell' ? '#!/usr/bin/env node' : ''),
    },
  };
}

export async function bundleServer(): Promise<void> {
  await build(serverBundle());
  chmodSync(SERVER_BIN, 0o755);
  copyNativeRuntime(SERVER_DIR);
}
