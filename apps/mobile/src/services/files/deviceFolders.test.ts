import { cachedFile } from '../../../test/pickedFiles';
import { openFolder } from './deviceFolders';

test('a file is listed only once it is whole, and lives among the app’s documents', async () => {
  const folder = openFolder('scans');
  const copying = folder.copyIn('a.pdf', cachedFile('picked.pdf', '%PDF').uri, 'application/pdf');
  expect(await folder.names()).toEqual([]);

  await copying;
  expect(await folder.names()).toEqual(['a.pdf']);
  expect(await folder.uriOf('a.pdf')).toBe('file:///mock/document/scans/a.pdf');
});

test('a copy that fails leaves no file', async () => {
  const folder = openFolder('letters');
  await expect(folder.copyIn('a.pdf', 'file:///mock/cache/purged.pdf', 'application/pdf')).rejects.toThrow();
  expect(await folder.names()).toEqual([]);
});
