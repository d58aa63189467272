import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { settings } from '@/core/settings';

import { writeToken } from '../api/tokenVault';
import { shareDownload } from './download';

const ARCHIVE = { name: 'All.zip', mime: 'application/zip', path: '/me/export' };

test('the system downloads with the token straight to a file, which is then shared', async () => {
  await writeToken('secret');
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => file as File);
  await shareDownload(ARCHIVE);

  const headers = { Authorization: 'Bearer secret' };
  expect(download).toHaveBeenCalledWith(`${settings.serverUrl}/me/export`, expect.any(File), { headers });
  expect(new File(jest.mocked(shareAsync).mock.lastCall![0]).name).toBe('All.zip');
});

test('a download that breaks off says so, and leaves no half file', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => {
    (file as File).write('PK');
    throw new Error('UnableToDownload');
  });

  await expect(shareDownload(ARCHIVE)).rejects.toThrow('didn’t finish');
  expect(download.mock.lastCall![1].exists).toBe(false);
});
