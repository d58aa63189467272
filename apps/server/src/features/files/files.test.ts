import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import { FILE_TOO_LARGE, MAX_FILE_BYTES, UNSUPPORTED_FILE } from '@steadwell/domain/api';
import { DAY_MS, HOUR_MS } from '@steadwell/domain/time';
import { describe, expect, it, vi } from 'vitest';

import { pdfLikeBytes, useTestServer, type TestClient } from '../../../test';
import { storedPaths } from '../../../test/support/inspect';
import { MB } from '../../platform/limits/limits';
import { BlobStore } from '../../platform/fileStores/blobStore';

const server = useTestServer({ ACCOUNT_STORAGE_MB: '21' });

const stored = () => storedPaths(server.env.DATA_DIR);
const pathOf = (key: string) => join(String(server.env.DATA_DIR), 'files', key);

async function sweepAfter(spanMs: number) {
  server.clock.advance(spanMs);
  await server.runSchedules();
}

/** An upload that announces no length, and stays open. */
function beginUpload({ token }: TestClient, bytes: Buffer) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=edge' };
  const upload = request(`${server.url}/files`, { method: 'POST', headers }).on('error', () => undefined);
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  upload.write(bytes);
  return upload;
}

describe('an upload', () => {
  it.each([9, 65_536, MAX_FILE_BYTES])('of %i bytes comes back unchanged', async (sizeBytes) => {
    const ann = await server.signIn();
    const bytes = pdfLikeBytes(sizeBytes);
    const { body } = await ann.upload(bytes);

    expect(body).toEqual({ fileKey: expect.any(String), mime: 'application/pdf', sizeBytes });
    expect(bytes.equals((await ann.get(`/files/${body.fileKey}`)).body)).toBe(true);
  });

  it('is typed by its content, not by its name or label', async () => {
    const ann = await server.signIn();
    const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
    expect((await ann.upload(heic, 'scan.jpg', 'image/jpeg')).body.mime).toBe('image/heic');
  });

  it.each([
    ['a web page', Buffer.from('<script>alert(1)</script>'.repeat(100_000)), 415, UNSUPPORTED_FILE],
    ['nothing', Buffer.alloc(0), 415, UNSUPPORTED_FILE],
    ['one byte too many', pdfLikeBytes(MAX_FILE_BYTES + 1), 413, FILE_TOO_LARGE],
    ['25 MB', pdfLikeBytes(25 * MB), 413, FILE_TOO_LARGE],
  ])('of %s is refused and leaves nothing', async (_, bytes, status, message) => {
    const before = await stored();
    const reply = await (await server.signIn()).upload(bytes, 'report.pdf', 'application/pdf');
    expect(reply).toMatchObject({ status, body: { message } });
    expect(await stored()).toEqual(before);
  });

  it('that announces no length is refused as soon as it is too large', async () => {
    const upload = beginUpload(await server.signIn(), pdfLikeBytes(21 * MB));
    const [{ statusCode }] = await once(upload, 'response');
    upload.destroy();
    expect(statusCode).toBe(413);
  });

  it('that breaks off leaves nothing', async () => {
    const before = await stored();
    const upload = beginUpload(await server.signIn(), pdfLikeBytes(MB));
    await expect.poll(stored, { timeout: 30_000 }).not.toEqual(before);
    upload.destroy();
    await expect.poll(stored, { timeout: 30_000 }).toEqual(before);
  });

  it('without a whole file in the right field is told what to send', async () => {
    const ann = await server.signIn();
    const form = new FormData();
    form.append('photo', new Blob([pdfLikeBytes()]));
    const [unfinished] = await once(beginUpload(ann, pdfLikeBytes()).end(), 'response');

    expect(unfinished.resume().statusCode).toBe(400);
    for (const body of [form, { file: 'report.pdf' }, undefined]) {
      expect(await ann.post('/files', body)).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining('"file"') },
      });
    }
  });

  it('gets the earlier key when its owner repeats it, and shares nothing with anyone else', async () => {
    const [ann, bob] = [await server.signIn(), await server.signIn()];
    const bytes = pdfLikeBytes();
    const { fileKey } = (await ann.upload(bytes)).body;

    expect((await ann.upload(bytes)).body.fileKey).toBe(fileKey);
    expect((await bob.upload(bytes)).body.fileKey).not.toBe(fileKey);
    expect(
      await server.db.query('SELECT digest FROM files GROUP BY digest HAVING count(DISTINCT user_id) > 1'),
    ).toEqual([]);
  });

  it("is refused beyond the account's storage, even beside another", async () => {
    const ann = await server.signIn();
    const replies = await Promise.all([ann.upload(pdfLikeBytes(11 * MB)), ann.upload(pdfLikeBytes(11 * MB))]);
    expect(replies.sort((a, b) => a.status - b.status)).toMatchObject([
      { status: 201 },
      { status: 413, body: { message: expect.stringContaining('21 MB') } },
    ]);
  });
});

describe('a stored file', () => {
  it("is encrypted, and readable by the server's user alone", async () => {
    const { fileKey } = await (await server.signIn()).addDocument(Buffer.from('%PDF-1.7 Glucose 7.1 mmol/L'));
    expect(await readFile(pathOf(fileKey), 'latin1')).not.toMatch(/%PDF|Glucose/);
    expect((await stat(pathOf(fileKey))).mode & 0o077).toBe(0);
    expect((await stat(String(server.env.DATA_DIR))).mode & 0o077).toBe(0);
  });

  it('is never served as a page, nor kept in a cache', async () => {
    const ann = await server.signIn();
    const { headers } = await ann.get(`/files/${(await ann.addDocument(pdfLikeBytes())).fileKey}`);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringMatching(/default-src 'none'.*sandbox/),
      'cache-control': 'no-store',
    });
  });

  it.each([
    ['damaged', (path: string) => writeFile(path, 'x', { flag: 'a' }), 500, 'damaged'],
    ['lost', (path: string) => rm(path), 404, 'not on the server'],
  ])('that is %s is reported so, and can be sent again', async (_, harm, status, words) => {
    const ann = await server.signIn();
    const bytes = pdfLikeBytes();
    const { fileKey } = await ann.addDocument(bytes);
    await harm(pathOf(fileKey));

    expect(await ann.get(`/files/${fileKey}`)).toMatchObject({
      status,
      body: { message: expect.stringContaining(words) },
    });
    expect((await ann.get(`/files/${(await ann.addDocument(bytes)).fileKey}`)).body).toEqual(bytes);
  });
});

describe('the sweep', () => {
  it('removes a file once no document of its owner has used it for 30 days', async () => {
    const ann = await server.signIn();
    const unused = (await ann.upload(pdfLikeBytes())).body;
    const [deleted, kept] = [await ann.addDocument(pdfLikeBytes()), await ann.addDocument(pdfLikeBytes())];
    await (await server.signIn()).push('documents', [{ ...kept, fileKey: unused.fileKey }]);
    const present = () => [unused, deleted, kept].map(({ fileKey }) => existsSync(pathOf(fileKey)));

    await sweepAfter(29 * DAY_MS);
    expect(present()).toEqual([true, true, true]);
    await ann.push('documents', [{ id: deleted.id, deletedAt: server.clock.now() }]);
    await sweepAfter(0);
    await sweepAfter(29 * DAY_MS);
    expect(present()).toEqual([false, true, true]);
    await sweepAfter(2 * DAY_MS);
    expect(present()).toEqual([false, false, true]);
  });

  it('removes a file whose upload failed after the store had taken it', async () => {
    const store = server.get(BlobStore);
    const put = store.put.bind(store);
    vi.spyOn(store, 'put').mockImplementationOnce((key, path) =>
      put(key, path).then(() => Promise.reject(new Error('No reply'))),
    );
    const before = await stored();

    expect((await (await server.signIn()).upload(pdfLikeBytes())).status).toBe(503);
    await sweepAfter(2 * HOUR_MS);
    expect(await stored()).toEqual(before);
  });
});
