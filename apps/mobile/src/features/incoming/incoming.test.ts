import { File } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';

import { collectIncomingFiles } from '@/state/incomingFiles';
import { beginSession, signOut } from '@/state/session';

import { aProfile, signInForTest } from '../../../test/account';
import { fileStorage } from '../../../test/memoryFileStorage';
import { cachedFile, PDF_TEXT } from '../../../test/pickedFiles';
import { launchApp, settle } from '../../../test/wholeApp';
import { redirectSystemPath } from './systemLinks';

jest.mock('expo-image-picker');

const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

/** As expo-sharing does, it offers the files until they are cleared, and then deletes them. */
function share(contents: Record<string, string | Uint8Array>, shareType = 'file') {
  const payloads = Object.entries(contents).map(([originalName, content]) => ({
    shareType,
    originalName,
    contentUri: cachedFile(originalName, content).uri,
  }));
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
  jest.mocked(getResolvedSharedPayloadsAsync).mockClear().mockResolvedValue(payloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => {
    for (const { contentUri } of payloads.splice(0)) new File(contentUri).delete();
  });
}

function aPhoto(fileName: string) {
  return { canceled: false, assets: [{ uri: cachedFile(fileName, JPEG).uri, fileName }] };
}

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
  await settle();
}

beforeEach(() => signInForTest());

test('a shared PDF goes to Records with its own bytes', async () => {
  share({ 'Discharge_letter.pdf': PDF_TEXT });
  const app = await launchApp('/');
  await press(/^Records/);
  expect(screen.getByDisplayValue('Discharge letter')).toBeOnTheScreen();
  await press('Save');
  await settle();

  expect([...fileStorage.files.values()].map((bytes) => new TextDecoder().decode(bytes))).toEqual([PDF_TEXT]);
  expect(app.getPathname()).toBe('/');
});

test('pages shared one by one go to one lab upload, and a file of another type is named and left out', async () => {
  share({ 'page1.jpg': JPEG });
  const app = await launchApp('/');
  share({ 'page2.jpg': JPEG, 'cat.gif': 'GIF89a' });
  await act(collectIncomingFiles);
  await settle();
  expect(screen.getByText(/^cat\.gif: Unsupported file/)).toBeOnTheScreen();
  await press(/^Lab results/);

  expect(app.getPathname()).toBe('/labs/upload');
  expect(screen.getAllByText(/^page\d\.jpg$/)).toHaveLength(2);
});

test('several files go to Records one after the other', async () => {
  share({ 'first.pdf': PDF_TEXT, 'second.pdf': `${PDF_TEXT} again` });
  const app = await launchApp('/');
  await press(/^Records/);
  await press('Save');

  expect(app.getPathname()).toBe('/incoming');
  expect(screen.getAllByText(/\.pdf$/).map(({ props }) => props.children)).toEqual(['second.pdf']);
});

test('a shared link is explained, and is not fetched', async () => {
  share({ link: 'https://portal.example.org' }, 'url');
  await launchApp('/');

  expect(screen.getByText(/That was a link or text/)).toBeOnTheScreen();
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('a share waits for someone to sign in', async () => {
  await signOut();
  share({ 'report.pdf': PDF_TEXT });
  const app = await launchApp('/');
  expect(app.getPathname()).toBe('/sign-in');

  await act(() => beginSession({ token: 'test-token', profile: aProfile() }));
  await settle();
  expect(screen.getByText('report.pdf')).toBeOnTheScreen();
});

test('a photo taken while the system ended the app comes back, after the pages taken before it', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValueOnce(aPhoto('page1.jpg'))
    .mockReturnValueOnce(new Promise(() => {}));
  await launchApp('/labs/upload');
  await press('Take a photo');
  await press('Take a photo');
  screen.unmount();

  jest.mocked(getPendingResultAsync).mockResolvedValueOnce(aPhoto('page2.jpg'));
  await launchApp('/');
  expect(screen.getByText(/The photo was kept/)).toBeOnTheScreen();
  await press(/^Lab results/);
  expect(screen.getAllByText(/\.jpg$/).map(({ props }) => props.children)).toEqual([
    'page1.jpg',
    'page2.jpg',
  ]);
});

test('the link that a share wakes the app with leaves the open screen alone', () => {
  const path = 'steadwell://expo-sharing';
  expect([true, false].map((initial) => redirectSystemPath({ path, initial }))).toEqual(['/', null]);
  expect(redirectSystemPath({ path: 'steadwell://labs', initial: false })).toBe('steadwell://labs');
});
