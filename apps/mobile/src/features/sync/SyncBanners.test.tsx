import { DAY_MS } from '@steadwell/domain/time';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { deviceStore } from '@/data/deviceStore';
import { loadRecords, saveChanges } from '@/state/records';
import { runSync } from '@/state/sync';

import { signInForTest } from '../../../test/account';
import { refusal } from '../../../test/httpErrors';
import { syncStore } from '../../../test/memorySyncStore';
import { noteChange } from '../../../test/testDevice';
import { SyncBanners, SyncStatus } from '.';

const saveNote = () => saveChanges([noteChange(1, 'Ask about the cough')]);

beforeEach(async () => {
  await signInForTest();
  render(
    <>
      <SyncBanners />
      <SyncStatus />
    </>,
  );
});

test('a failed save is taken back and shown, until a save succeeds', async () => {
  jest.spyOn(deviceStore, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  await act(() => expect(saveNote()).rejects.toThrow('Free some space'));
  expect(screen.getByText('Your last change was not saved')).toBeVisible();
  expect(await loadRecords('notes')).toEqual([]);

  await act(saveNote);
  expect(screen.queryByText('Your last change was not saved')).toBeNull();
});

test('a wrong clock is named with its size and direction', async () => {
  jest.spyOn(syncStore, 'now').mockReturnValueOnce(new Date(Date.now() - 366 * DAY_MS));
  await act(runSync);
  expect(screen.getByText('This device’s clock is 1 year fast')).toBeVisible();
});

test('while the server is down, the status says that the change is safe', async () => {
  jest.spyOn(syncStore, 'push').mockRejectedValueOnce(refusal(503));
  await act(() => saveNote().then(runSync));
  expect(screen.getByText('The server is having trouble · 1 change saved on this device')).toBeVisible();
});

test('a refused record is shown with its text and the reason, and can be sent again', async () => {
  syncStore.refuse = () => 'Your account is full.';
  await act(() => saveNote().then(runSync));
  expect(screen.getByText('1 change not synced')).toBeVisible();
  fireEvent.press(screen.getByText('See why'));
  expect(await screen.findByText('Ask about the cough')).toBeOnTheScreen();
  expect(screen.getByText('Your account is full.')).toBeOnTheScreen();

  syncStore.refuse = () => undefined;
  fireEvent.press(screen.getByText('Send again'));
  expect(await screen.findByText('Everything is synced')).toBeVisible();
});
