import { reportPdf } from '@steadwell/lab-reader/testing';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { useDesk } from '../../../test';
import { holdNextTask } from '../../../test/support/holdNextTask';
import {
  HIGH_GLUCOSE,
  NORMAL_SODIUM,
  pulledResults,
  SAMPLE_DATE,
  smallPhotoOf,
  submitFiles,
  submitRows,
  untilRead,
} from '../../../test/support/labs';
import { OcrProcess, TextProcess } from './reading/readerProcesses';

const { server, ann, reviewer } = useDesk();
const pdf = await reportPdf({ rows: [HIGH_GLUCOSE, NORMAL_SODIUM] });
const photos = [await smallPhotoOf(HIGH_GLUCOSE), await smallPhotoOf(NORMAL_SODIUM)];

afterEach(() => vi.restoreAllMocks());

describe('a lab result', () => {
  it('goes from pending through processing and review to ready', async () => {
    const reading = holdNextTask(server.get(TextProcess));
    const { id, path, receipt } = await submitFiles(ann, [pdf]);
    expect(receipt).toMatchObject({ status: 'pending', error: null, sampleDate: SAMPLE_DATE });

    await reading.started();
    expect((await ann.get(path)).body.status).toBe('processing');
    expect((await reviewer.post(`${path}/approve`)).status).toBe(409);

    reading.release();
    expect((await untilRead(ann, id)).status).toBe('in_review');
    expect((await ann.post(`${path}/retry`)).status).toBe(409);
    expect((await reviewer.post(`${path}/approve`)).status).toBe(200);

    const { body: result } = await ann.get(path);
    expect(result).toMatchObject({ status: 'ready', disclaimer: 'Information only, not a diagnosis' });
    expect(result.biomarkers).toMatchObject([
      {
        value: 7.1,
        unit: 'mmol/L',
        refLow: 3.9,
        refHigh: 5.5,
        flag: 'high',
        explanation: expect.stringContaining('7.1'),
      },
      { value: 140, flag: 'normal' },
    ]);
    expect(await pulledResults(ann)).toMatchObject([result]);
    expect((await ann.post(`${path}/retry`)).status).toBe(409);
  });

  it('fails with the cause when the file is damaged', async () => {
    const { id, path } = await submitFiles(ann, [pdf.slice(0, 300)]);

    const { status, error } = await untilRead(ann, id);

    expect([status, error]).toEqual(['failed', expect.stringMatching(/^Could not read results\. .*damaged/)]);
    expect((await reviewer.post(`${path}/approve`)).status).toBe(409);
  });

  it('fails when the file holds no results, and is read with thorough OCR on a retry', async () => {
    const ocr = vi.spyOn(server.get(OcrProcess), 'run');
    const { id, path } = await submitRows(ann, []);
    expect((await ann.get(path)).body.error).toMatch(/^Could not read results\. We found no lab results/);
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

    expect((await untilRead(ann, (await submitFiles(ann, [pdf])).id)).status).toBe('in_review');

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
});

describe('a repeated upload', () => {
  it('makes one result when the answer was lost and the request comes again', async () => {
    const { id, request } = await submitFiles(ann, [pdf]);

    const repeats = await Promise.all([ann.post('/lab-results', request), ann.post('/lab-results', request)]);

    expect(repeats.map(({ body }) => body)).toMatchObject(Array(2).fill({ id, alreadyUploaded: false }));
    expect(await pulledResults(ann)).toHaveLength(1);
  });

  it('answers with the earlier result when the same file is picked again', async () => {
    const first = await submitFiles(ann, [pdf]);

    const { receipt } = await submitFiles(ann, [pdf], { sampleDate: '2026-04-01' });

    expect(receipt).toMatchObject({
      id: first.id,
      documentId: first.request.documentId,
      alreadyUploaded: true,
    });
    expect(await pulledResults(ann)).toHaveLength(1);
  });

  it('gives the earlier result its original back if that was deleted', async () => {
    const first = await submitFiles(ann, [pdf]);
    const now = server.clock.now().toISOString();
    await ann.push('documents', [{ id: first.request.documentId, updatedAt: now, deletedAt: now }]);

    const { receipt, request } = await submitFiles(ann, [pdf]);

    expect(receipt).toMatchObject({ id: first.id, documentId: request.documentId });
  });

  it("takes no notice of another patient's files", async () => {
    await submitFiles(await server.signIn(), [pdf]);

    expect((await submitFiles(ann, [pdf])).receipt.alreadyUploaded).toBe(false);
  });
});

describe('deleting a result', () => {
  it('leaves a tombstone that a late repeat of the upload does not undo', async () => {
    const { id, path, request } = await submitRows(ann, [HIGH_GLUCOSE]);
    await reviewer.post(`${path}/approve`);

    expect([(await ann.delete(path)).status, (await ann.delete(path)).status]).toEqual([204, 204]);

    expect((await ann.post('/lab-results', request)).status).toBe(410);
    expect([(await ann.get(path)).status, (await reviewer.get(path)).status]).toEqual([404, 404]);
    const stamp = expect.any(String);
    expect(await pulledResults(ann)).toEqual([
      { id, userId: ann.userId, updatedAt: stamp, deletedAt: stamp },
    ]);
  });

  it('works while the file is being read, and frees the file for a new result', async () => {
    const reading = holdNextTask(server.get(TextProcess));
    const deleted = await submitFiles(ann, [pdf]);
    await reading.started();

    await ann.delete(deleted.path);
    reading.release();

    const { id } = await submitFiles(ann, [pdf]);
    expect((await untilRead(ann, id)).status).toBe('in_review');
    expect((await ann.get(deleted.path)).status).toBe(404);
  });
});
