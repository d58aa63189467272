import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { MOBILE_DIR } from '../../../scripts/paths';
import { runExpo } from './expo';

const output = mkdtempSync(join(tmpdir(), 'steadwell-bundles-'));

function exported(path: string) {
  return readFileSync(join(output, path), 'utf8');
}

// Bytecode is left out so that the bundles can be read as text.
beforeAll(() =>
  runExpo(MOBILE_DIR, [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    output,
  ]),
);

afterAll(() => rmSync(output, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle, built with no settings', (platform) => {
  let code: string;
  let modules: string[];
  let ownModules: { path: string; source: string }[];

  beforeAll(() => {
    const { bundle } = JSON.parse(exported('metadata.json')).fileMetadata[platform];
    const { sources, sourcesContent } = JSON.parse(exported(`${bundle}.map`));
    code = exported(bundle);
    modules = sources;
    ownModules = modules
      .map((path, index) => ({ path, source: sourcesContent[index] }))
      .filter(({ path }) => /\.tsx?$/.test(path) && !path.includes('node_modules'));
  });

  function ownPathsWhere(test: (module: { path: string; source: string }) => boolean) {
    return ownModules.filter(test).map(({ path }) => path);
  }

  it('holds the notifee scheduler and the HTTP adapters', () => {
    expect(modules).toEqual(
      expect.arrayContaining([
        '/apps/mobile/dev/reminderScheduler.ts',
        '/apps/mobile/adapters/httpSyncStore.ts',
        '/apps/mobile/adapters/httpFileStorage.ts',
      ]),
    );
    expect(code.includes('NotifeeApiModule')).toBe(true);
  });

  it('holds only the app and its packages: no test double, tooling or web version', () => {
    const released =
      /^\/(apps\/mobile\/(index\.ts|src\/|adapters\/|dev\/)|packages\/(domain|catalogue|importer)\/src\/)/;
    expect(ownPathsWhere(({ path }) => !released.test(path) || /\.(test|web)\./.test(path))).toEqual([]);
    expect(modules.filter((path) => /node_modules\/(pdfjs-dist|react-native-web)\//.test(path))).toEqual([]);
  });

  it('holds no login: its only address is the example beside the sign-in field', () => {
    const addresses = ownModules.flatMap(
      ({ source }) => source.match(/\b[\w.+-]+@[a-z][\w-]*\.[a-z.]*[a-z]/g) ?? [],
    );
    expect(new Set(addresses)).toEqual(new Set(['name@example.org']));
  });

  it('calls nothing that Hermes lacks from its own code', () => {
    const missing =
      /\.toSorted\(|\b(Object|Map)\.groupBy\(|\bIntl\.(RelativeTimeFormat|ListFormat|PluralRules|Segmenter|DisplayNames)|(?<![\w-])crypto\.\w/;
    expect(ownPathsWhere(({ source }) => missing.test(source))).toEqual([]);
  });
});
