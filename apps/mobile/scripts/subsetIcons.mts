// Cuts Ionicons down to the icons that the app's source names. Run it with `npm run icons`.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import subsetFont from 'subset-font';
import { globSync } from 'tinyglobby';

const APP_DIR = join(import.meta.dirname, '..');

function readIonicons(file: string): Buffer {
  return readFileSync(
    new URL(import.meta.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${file}`)),
  );
}

const quotedWords = new Set(
  globSync('src/**/*.{ts,tsx}', { cwd: APP_DIR, absolute: true, ignore: '**/*.test.*' }).flatMap(
    (path) => readFileSync(path, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
  ),
);
const allGlyphs: Record<string, number> = JSON.parse(String(readIonicons('glyphmaps/Ionicons.json')));
// The tab bar adds "-outline" to a name by itself.
const glyphs = Object.entries(allGlyphs).filter(
  ([name]) => quotedWords.has(name) || quotedWords.has(name.replace(/-outline$/, '')),
);
const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

writeFileSync(
  join(APP_DIR, 'assets/icons.ttf'),
  await subsetFont(readIonicons('Fonts/Ionicons.ttf'), characters),
);
writeFileSync(join(APP_DIR, 'assets/icons.json'), `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
