import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative } from 'node:path';

const PACKAGE = 'onnxruntime-node';

/**
 * Puts the native OCR runtime for this kind of machine beside a built server. As a dependency, its install script would
 * download graphics card libraries that nothing here uses. On another kind of machine, the build reads with WebAssembly.
 */
export function copyNativeRuntime(serverDir: string): void {
  const source = dirname(createRequire(import.meta.url).resolve(`${PACKAGE}/package.json`));
  const wanted = ['package.json', 'README.md', 'dist', join('bin/napi-v6', process.platform, process.arch)];
  cpSync(source, join(serverDir, 'node_modules', PACKAGE), {
    recursive: true,
    filter: (path) => {
      const inside = relative(source, path);
      return wanted.some((part) => part.startsWith(inside) || inside.startsWith(part));
    },
  });
}
