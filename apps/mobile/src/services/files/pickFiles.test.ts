import { MAX_FILE_BYTES } from '@steadwell/domain/api';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { cachedFile, PDF_TEXT } from '../../../test/pickedFiles';
import { pickFiles } from './pickFiles';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const HEIC_TEXT = '\0\0\0\x18ftypheic\0\0\0\0mif1heic';

function jpegOf(sizeBytes: number) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return bytes;
}

function filePickerGives(files: Record<string, string | Uint8Array>) {
  const assets = Object.entries(files).map(([name, content]) => ({
    name,
    uri: cachedFile(name, content).uri,
    lastModified: 0,
  }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

function photoPickerGives(content: string | Uint8Array) {
  const { uri } = cachedFile('scan.jpg', content);
  const asset = {
    uri,
    fileName: 'scan.jpg',
    mimeType: 'image/jpeg',
    fileSize: 6_000_000,
    width: 1,
    height: 1,
  };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

test('a PDF that the picker gives no type or extension is known by its content', async () => {
  filePickerGives({ download: PDF_TEXT });
  expect(await pickFiles('files')).toMatchObject([{ mime: 'application/pdf', sizeBytes: PDF_TEXT.length }]);
});

test('HEIC bytes that the picker calls JPEG are relabelled', async () => {
  photoPickerGives(HEIC_TEXT);
  expect(await pickFiles('photos')).toMatchObject([{ mime: 'image/heic' }]);
});

test('photos are not converted, and one that grew anyway is measured and refused', async () => {
  photoPickerGives(jpegOf(22_000_000));
  await expect(pickFiles('photos')).rejects.toThrow('The limit is 20 MB.');
  expect(jest.mocked(launchImageLibraryAsync).mock.lastCall?.[0]?.preferredAssetRepresentationMode).toBe(
    'current',
  );
});

test('a file of exactly the limit is accepted', async () => {
  photoPickerGives(jpegOf(MAX_FILE_BYTES));
  expect(await pickFiles('photos')).toHaveLength(1);
});

test('an empty or disguised file is unsupported, and is named when it is one of several', async () => {
  filePickerGives({ 'empty.pdf': '' });
  await expect(pickFiles('files')).rejects.toThrow(/^Unsupported file/);

  filePickerGives({ 'good.pdf': PDF_TEXT, 'page.pdf': '<html>' });
  await expect(pickFiles('files', { multiple: true })).rejects.toThrow(/^page\.pdf: Unsupported file/);
});

test('a denied camera opens the file picker instead', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  filePickerGives({ 'report.pdf': PDF_TEXT });

  expect(await pickFiles('camera')).toMatchObject([{ name: 'report.pdf' }]);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('cancelling picks nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFiles('files')).toEqual([]);
});
