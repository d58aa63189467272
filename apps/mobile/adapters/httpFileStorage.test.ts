import type { InternalAxiosRequestConfig } from 'axios';

import { api } from '@/services/api/client';
import { writeToken } from '@/services/api/tokenVault';

import { refusal } from '../test/httpErrors';
import { fileStorage } from './httpFileStorage';

// As on a phone, React Native's FormData is the global one before axios loads.
jest.mock('axios', () => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

const STORED = { fileKey: 'key', mime: 'application/pdf', sizeBytes: 20 };

function serverAnswers(data: unknown) {
  const requests: InternalAxiosRequestConfig[] = [];
  api.defaults.adapter = async (config) => {
    requests.push(config);
    return { status: 200, statusText: '', headers: {}, config, data };
  };
  return requests;
}

test('an upload is a multipart request whose part has a name and a type, as Android needs', async () => {
  await writeToken('secret');
  const requests = serverAnswers(STORED);
  const file = { uri: 'file:///outgoing/a.pdf', name: 'a.pdf', mime: 'application/pdf' } as const;

  expect(
    await fileStorage.upload(file, { signal: new AbortController().signal, onProgress: jest.fn() }),
  ).toEqual(STORED);
  expect(requests[0]?.headers.toJSON()).toMatchObject({
    'Content-Type': 'multipart/form-data',
    Authorization: 'Bearer secret',
  });
  expect(requests[0]?.data.getParts()).toMatchObject([
    {
      uri: file.uri,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="a.pdf"',
        'content-type': 'application/pdf',
      },
    },
  ]);
});

test('a download gives the bytes of the rendition asked for', async () => {
  const requests = serverAnswers(new Uint8Array([1, 2]).buffer);
  expect(await fileStorage.download('a/b', 'jpeg')).toEqual(new Uint8Array([1, 2]));
  expect(requests[0]?.url).toBe('/files/a%2Fb/jpeg');
});

test('only a 404 means that the file is gone', async () => {
  api.defaults.adapter = () => Promise.reject(refusal(404));
  expect(await fileStorage.download('key', 'original')).toBeNull();

  api.defaults.adapter = () => Promise.reject(refusal(503));
  await expect(fileStorage.download('key', 'original')).rejects.toThrow('503');
});
