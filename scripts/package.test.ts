import { expect, test } from 'vitest';

import server from '../apps/server/package.json';
import root from '../package.json';
import catalogue from '../packages/catalogue/package.json';
import domain from '../packages/domain/package.json';
import importer from '../packages/importer/package.json';
import interpretation from '../packages/interpretation/package.json';
import reader from '../packages/lab-reader/package.json';

test('the installable package depends on exactly what the bundled workspaces do', () => {
  const needed = [server, reader, interpretation, importer, catalogue, domain].flatMap(({ dependencies }) =>
    Object.entries(dependencies),
  );
  const fromNpm = needed.filter(([name]) => !name.startsWith('@steadwell/')).map((entry) => entry.join('@'));
  expect(new Set(Object.entries(root.dependencies).map((entry) => entry.join('@')))).toEqual(
    new Set(fromNpm),
  );
});
