import { oversizedJpeg, pdfOf, pngOf, scanOf, slipOf } from '@steadwell/lab-reader/testing';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { useTestServer } from '../../../../test';
import {
  NORMAL_SODIUM,
  pulledResults,
  smallPhotoOf,
  submitFiles,
  untilRead,
} from '../../../../test/support/labs';
import { ReaderQueue } from './readerQueue.service';
import { OcrProcess } from './readerProcesses';

const server = useTestServer();
let ann;

beforeEach(async () => {
  ann = await server.signIn();
});
afterEach(() => vi.restoreAllMocks());

const slip = (value: number) => slipOf([['Sodium', `${value}`, 'mmol/L', '135-145']]);
const photo = (value: number) => smallPhotoOf({ ...NORMAL_SODIUM, value });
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
    scan: await scanOf(await pdfOf([slip(140), slip(141)]), 0.2),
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
  const rows = Array.from({ length: 5 }, (_, index) => ['Potassium', `4.${index}`, 'mmol/L', '3.5-5.1']);
  const blurred = await sharp(await pngOf(await pdfOf([slipOf(rows)]), 0.4))
    .blur(2.8)
    .toBuffer();
  const { id } = await submitFiles(ann, [blurred]);

  expect(await untilRead(ann, id)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('too blurred'),
  });
});
