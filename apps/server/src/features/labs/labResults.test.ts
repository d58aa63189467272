import { reportPdf } from '@steadwell/lab-reader/testing';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { useDesk } from '../../../test';
import { holdNextTask } from '../../../test/support/holdNextTask';
import {
  HIGH_GLUCOSE,
  NORMAL_SODIUM,
  pulledResults,
  SAMPLE_DATE,
  submitFiles,
  submitRows,
  untilRead,
} from '../../../test/support/labs';
import { TextProcess } from './reading/readerProcesses';

const { server, ann, reviewer } = useDesk();
const pdf = await reportPdf({ rows: [HIGH_GLUCOSE, NORMAL_SODIUM] });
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
