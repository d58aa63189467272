import { fileNameFor } from '@steadwell/domain/api';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { cachedFile, PDF_TEXT } from '../../../test/pickedFiles';
import { clearTemporaryFiles } from './deviceFolders';
import { sharePdf, shareText } from './share';

jest.mock('expo-print');

const sharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

test('a printed report is shared under its own name, and the printer’s copy is gone', async () => {
  const { uri } = cachedFile('1b4e28ba.pdf', PDF_TEXT);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  await sharePdf({ name: 'Report.pdf', html: '<p>Report</p>' });

  expect([sharedFile().name, await sharedFile().text()]).toEqual(['Report.pdf', PDF_TEXT]);
  expect(new File(uri).exists).toBe(false);
});

test('a shared file stays until the next share, or until the device is cleared', async () => {
  await shareText({ name: 'first.csv', mime: 'text/csv', text: 'a,b' });
  const first = sharedFile();
  await shareText({ name: 'second.csv', mime: 'text/csv', text: 'c,d' });
  expect([first.exists, sharedFile().exists]).toEqual([false, true]);

  clearTemporaryFiles();
  expect(sharedFile().exists).toBe(false);
});

test.each([
  ['../../MRI: knee 50%?', 'MRI knee 50.pdf'],
  ['Анализ крови', 'Анализ крови.pdf'],
  ['///', 'Document.pdf'],
])('the title %s makes the file name %s', (title, name) => {
  expect(fileNameFor(title, 'application/pdf')).toBe(name);
});
