import { oversizedJpeg, pdfOf, pngOf, scanOf, slipOf } from '@steadwell/lab-reader/testing';
import sharp from 'sharp';
import { afterEach, expect, it, vi } from 'vitest';

import { useDesk } from '../../../../test';
import { holdNextTask } from '../../../../test/support/holdNextTask';
import {
  HIGH_GLUCOSE,
  NORMAL_SODIUM,
  pulledResults,
  smallPhotoOf,
  submitFiles,
  untilRead,
} from '../../../../test/support/labs';
import { ReaderQueue } from './readerQueue.service';
import { OcrProcess } from './readerProcesses';

const { server, ann, reviewer } = useDesk();
afterEach(() => vi.restoreAllMocks());

const slip = (value: number) => slipOf([['Sodium', `${value}`, 'mmol/L', '135-145']]);
const photo = (value: number) => smallPhotoOf({ ...NORMAL_SODIUM, value });
const photos = [await smallPhotoOf(HIGH_GLUCOSE), await photo(140)];
const until = (condition: () => unknown) => vi.waitUntil(condition, 170_000);

/** Holds each page inside the OCR process's line until it is let through. */
function gatePages() {
  const ocr = server.get(OcrProcess);
  const exchange = ocr.exchange.bind(ocr);
  const asked = vi.spyOn(ocr, 'run');
  const waiting = [];
  vi.spyOn(ocr, 'exchange').mockImplementation(async (child, request) => {
    await new Promise((resolve) => waiting.push({ resolve, bytes: request.input.bytes }));
    return exchange(child, request);
  });
  const letThrough = async () => {
    const { resolve, bytes } = await until(() => waiting.shift());
    resolve();
    return bytes;
  };
  return { letThrough, asked: () => asked.mock.calls.length };
}

it('reads another patient’s photo after one page of the first, and tells the first which page is next', async () => {
  const bob = await server.signIn();
  const files = {
    scan: await scanOf(await pdfOf([slip(140), slip(141)]), 0.08),
    later: await photo(142),
    bobs: await photo(143),
  };
  const { letThrough, asked } = gatePages();
  const first = await submitFiles(ann, [files.scan]);
  await until(() => asked() === 1);
  const second = await submitFiles(ann, [files.later]);
  const other = await submitFiles(bob, [files.bobs]);
  await until(() => asked() === 2);

  const order = [await letThrough(), await letThrough()];
  expect((await untilRead(bob, other.id)).status).toBe('in_review');
  await until(() => asked() === 3);
  expect((await ann.get(first.path)).body).toMatchObject({
    status: 'processing',
    progress: { page: 2, pageCount: 2 },
  });

  order.push(await letThrough(), await letThrough());
  const nameOf = (bytes: Buffer) => Object.keys(files).find((name) => bytes.equals(files[name]));
  expect(order.map(nameOf)).toEqual(['scan', 'bobs', 'scan', 'later']);
  for (const { id } of [first, second]) expect((await untilRead(ann, id)).status).toBe('in_review');
});

it('reads no further page of a result that was deleted', async () => {
  const { letThrough, asked } = gatePages();
  const jobs = vi.spyOn(server.get(ReaderQueue), 'run');
  const { path } = await submitFiles(ann, await Promise.all([140, 141, 142].map(photo)));
  await until(() => asked() === 1);

  await ann.delete(path);
  await letThrough();

  await Promise.all(jobs.mock.results.map(({ value }) => value));
  expect(asked()).toBe(1);
});

it('refuses a picture over the limit before it queues, and says which', async () => {
  const documents = [await ann.addDocument(await photo(140)), await ann.addDocument(await oversizedJpeg())];
  const [documentId, ...extraDocumentIds] = documents.map(({ id }) => id);

  const { body } = await ann.post('/lab-results', { id: crypto.randomUUID(), documentId, extraDocumentIds });

  expect(body).toMatchObject({
    code: 'too_large',
    message: expect.stringMatching(/^Photo 2: .*100 megapixels/),
  });
  expect(await pulledResults(ann)).toEqual([]);
});

it('names a damaged file among good ones, and reads the rest', async () => {
  const pdf = await pdfOf([slip(140)]);
  const { id } = await submitFiles(ann, [pdf, pdf.slice(0, 300)]);

  expect(await untilRead(ann, id)).toMatchObject({ status: 'in_review', unreadPages: [{ page: 2 }] });
});

it('says what was wrong with an only photo that gave nothing', async () => {
  const names = ['Sodium', 'Potassium', 'Chloride', 'Calcium', 'Magnesium'];
  const rows = names.map((name) => [name, '4.1', 'mmol/L', '3.5-5.1']);
  const blurred = await sharp(await pngOf(await pdfOf([slipOf(rows)]), 0.185))
    .blur(2.8)
    .toBuffer();
  const { id } = await submitFiles(ann, [blurred]);

  expect(await untilRead(ann, id)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('too blurred'),
  });
});

it('fails a file that holds no results, and reads it with thorough OCR on a retry', async () => {
  const ocr = vi.spyOn(server.get(OcrProcess), 'run');
  const { id, path } = await submitFiles(ann, [
    await pdfOf([{ runs: [{ text: 'Dear Sam', x: 40, y: 60 }] }]),
  ]);
  expect((await untilRead(ann, id)).error).toMatch(/^Could not read results\. We found no lab results/);
  expect(ocr).not.toHaveBeenCalled();

  expect((await ann.post(`${path}/retry`)).body).toMatchObject({ status: 'pending', error: null });
  expect((await ann.post(`${path}/retry`)).status).toBe(200);

  expect((await untilRead(ann, id)).status).toBe('failed');
  expect(ocr.mock.calls.map(([, { thorough }]) => thorough)).toEqual([true]);
});

it('joins several photos, whose reading holds up no PDF, and keeps their pages encrypted', async () => {
  const ocr = holdNextTask(server.get(OcrProcess));
  const { id, path } = await submitFiles(ann, photos);
  await ocr.started();

  expect((await untilRead(ann, (await submitFiles(ann, [await pdfOf([slip(140)])])).id)).status).toBe(
    'in_review',
  );

  ocr.release();
  await untilRead(ann, id);
  const { biomarkers } = (await reviewer.get(path)).body;
  expect(biomarkers).toMatchObject([
    { value: 7.1, source: { page: 1 } },
    { value: 140, source: { page: 2 } },
  ]);
  expect(Object.keys((await reviewer.get(`${path}/pages/2/crops`)).body)).toEqual([biomarkers[1].id]);

  const jpeg = Buffer.from((await reviewer.get(`${path}/pages/1`)).body.uri.split(',')[1], 'base64');
  const stored = () => server.db.query('SELECT sealed_jpeg FROM lab_pictures WHERE result_id = $1', [id]);
  expect((await stored()).map((row) => row.sealed_jpeg.includes(jpeg.subarray(0, 32)))).toEqual([
    false,
    false,
  ]);
  await ann.delete(path);
  expect(await stored()).toEqual([]);
});

it('names a photo that gave nothing to both people, and takes a new one in its place', async () => {
  const [first, second] = photos;
  const { id, path } = await submitFiles(ann, [first, await sharp(second).blur(14).toBuffer()]);
  const named = [{ page: 2, message: expect.stringContaining('Nothing was read from page 2') }];

  expect((await untilRead(ann, id)).unreadPages).toMatchObject(named);
  expect((await reviewer.post(`${path}/approve`)).body).toMatchObject({
    statusCode: 409,
    message: named[0].message,
  });

  expect((await submitFiles(ann, [second], { replaces: id })).id).toBe(id);

  expect((await untilRead(ann, id)).unreadPages).toEqual([]);
  expect((await reviewer.get(path)).body).toMatchObject({
    pageCount: 2,
    biomarkers: [{ value: 7.1 }, { value: 140 }],
  });
});
