import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { expect, it, onTestFinished } from 'vitest';

import { openS3Store } from './s3Store';

it('sends a file again, whole, after the store has answered 503', async () => {
  const received: Buffer[] = [];
  const busyStore = createServer(async (request, response) => {
    if (request.method === 'PUT') received.push(await buffer(request));
    response.writeHead(request.method === 'PUT' && received.length < 3 ? 503 : 200).end();
  });
  await once(busyStore.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void busyStore.close());
  const endpoint = `http://127.0.0.1:${(busyStore.address() as AddressInfo).port}`;
  const store = await openS3Store({
    endpoint,
    region: 'us-east-1',
    bucket: 'files',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
  });

  await store.put('key', import.meta.filename);
  expect(received).toEqual(Array(3).fill(await readFile(import.meta.filename)));
});
