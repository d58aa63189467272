import { reviewSchema } from '@steadwell/domain/labs';
import { pdfOf } from '@steadwell/lab-reader/testing';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { CHECK_UP } from '../../../../../dev/checkUp';
import { REVIEWER, SECOND_REVIEWER, useTestServer } from '../../../test';
import {
  CRITICAL_POTASSIUM,
  DOUBTFUL_CALCIUM,
  HIGH_GLUCOSE,
  NORMAL_SODIUM,
  pulledResults,
  submitFiles,
  submitRows,
  untilRead,
} from '../../../test/support/labs';

const server = useTestServer();
let ann, reviewer, colleague;

beforeAll(async () => {
  reviewer = await server.signIn(REVIEWER);
  colleague = await server.signIn(SECOND_REVIEWER);
});
beforeEach(async () => {
  ann = await server.signIn();
});

async function opened(rows, fields?) {
  const { id, path } = await submitRows(ann, rows, fields);
  const review = reviewSchema.parse((await reviewer.get(path)).body);
  return { id, path, review, rowId: review.biomarkers[0].id };
}

describe('the picture of a row without a range', () => {
  async function cropWidth(remark) {
    const cells = (y, texts) => texts.map((text, index) => ({ text, x: 40 + index * 120, y }));
    const runs = [
      ...cells(100, ['Test', 'Result', 'Unit', 'Reference range', 'Comment']),
      ...cells(120, ['Lipase', '41', 'U/L', '', remark]),
      ...CHECK_UP.slice(0, 12).flatMap(({ name, value, unit, range }, index) =>
        cells(140 + index * 20, [name, `${value}`, unit, range]),
      ),
    ];
    const { id, path } = await submitFiles(ann, [await pdfOf([{ runs }])]);
    await untilRead(ann, id);
    const [lipase] = (await reviewer.get(path)).body.biomarkers;
    expect(lipase).toMatchObject({ name: 'Lipase', refHigh: null });
    return (await reviewer.get(`${path}/pages/1/crops`)).body[lipase.id].width;
  }

  it('shows the rest of its line, where a range may have been missed', async () => {
    expect(await cropWidth('below sixty')).toBeGreaterThan(await cropWidth(''));
  });
});

describe('the queue', () => {
  it('puts critical values first and then the oldest, and mails the reviewers without health data', async () => {
    const ids = [];
    for (const row of [HIGH_GLUCOSE, DOUBTFUL_CALCIUM, CRITICAL_POTASSIUM]) {
      ids.push((await submitRows(ann, [row, NORMAL_SODIUM])).id);
      server.clock.advance(1000);
    }

    const { body: queue } = await reviewer.get('/lab-results?status=in_review');

    expect(queue.filter(({ id }) => ids.includes(id))).toMatchObject([
      { id: ids[2], critical: true },
      { id: ids[0], critical: false, rowCount: 2, outOfRangeCount: 1, doubtfulCount: 0 },
      { id: ids[1], doubtfulCount: 1 },
    ]);
    for (const address of [REVIEWER, SECOND_REVIEWER]) {
      const mail = await server.mail.nextMail(address, /Urgent/);
      expect(mail.subject + mail.text).not.toMatch(/potassium|\d|@/i);
    }
  });

  it('finds an approved result by its reference, however that is typed', async () => {
    const { id, path } = await opened([HIGH_GLUCOSE]);
    await reviewer.post(`${path}/approve`);

    const typed = encodeURIComponent(` #${id.slice(0, 8).toUpperCase()}`);

    expect((await reviewer.get(`/lab-results?status=ready&q=${typed}`)).body).toMatchObject([{ id }]);
  });
});

describe('a review', () => {
  it('shows sex, age, what the patient added and the values approved since the upload', async () => {
    await ann.patch('/me', { sex: 'female', birthDate: '1970-06-02' });
    const march = await submitRows(ann, [{ ...HIGH_GLUCOSE, value: '112', unit: 'mg/dL', range: '70-99' }]);
    const details = { fasting: true, comment: 'Tired lately', medicines: ['Metformin 500 mg'] };
    const june = await submitRows(ann, [HIGH_GLUCOSE], { ...details, sampleDate: '2026-06-01' });
    await reviewer.post(`${march.path}/approve`);

    const { body: review } = await reviewer.get(june.path);

    expect(review.patient).toEqual({ ...details, sex: 'female', ageYears: 55, pregnant: null });
    expect(review.biomarkers[0].earlier).toMatchObject([{ value: 6.2, sampleDate: '2026-03-02' }]);
    expect(review.biomarkers[0].explanation).toContain('6.2');
    expect(JSON.stringify(review)).not.toContain(ann.email);
    expect((await reviewer.post(`${june.path}/approve`)).status).toBe(200);
  });

  it('refuses approval until a doubtful row is confirmed, and then mails the patient without health data', async () => {
    const { path, rowId } = await opened([DOUBTFUL_CALCIUM, HIGH_GLUCOSE]);

    const refusal = await reviewer.post(`${path}/approve`);
    expect([refusal.status, refusal.body.message]).toEqual([
      409,
      expect.stringMatching(/Confirm or correct.*Calcium/),
    ]);

    await reviewer.patch(path, { biomarkers: [{ id: rowId, confirmed: true }] });
    expect((await reviewer.post(`${path}/approve`)).body.status).toBe('ready');
    const mail = await server.mail.nextMail(ann.email, /ready/);
    expect(mail.subject + mail.text).not.toMatch(/calcium|glucose|high|\d/i);
  });

  it('refuses to approve a report whose rows were all removed', async () => {
    const { path, rowId } = await opened([HIGH_GLUCOSE]);
    await reviewer.patch(path, { biomarkers: [{ id: rowId, removed: true }] });

    expect((await reviewer.post(`${path}/approve`)).body.message).toMatch(/No results are left/);
  });

  it('releases what the reviewer corrected', async () => {
    const { path, rowId } = await opened([HIGH_GLUCOSE]);

    await reviewer.patch(path, {
      sampleDate: '2026-03-01',
      summary: 'All fine.',
      biomarkers: [{ id: rowId, value: 5.1 }],
    });
    await reviewer.post(`${path}/approve`);

    expect((await ann.get(path)).body).toMatchObject({
      sampleDate: '2026-03-01',
      summary: 'All fine.',
      reviewedBy: reviewer.userId,
      biomarkers: [{ value: 5.1, flag: 'normal' }],
    });
  });

  it("lets nobody overwrite or approve a colleague's edit unseen", async () => {
    const { path, review } = await opened([HIGH_GLUCOSE]);
    await colleague.patch(path, { revision: review.revision, summary: 'From the colleague.' });

    for (const revision of [review.revision, undefined]) {
      expect((await reviewer.patch(path, { revision, summary: 'Mine.' })).status).toBe(409);
      expect((await reviewer.post(`${path}/approve`, { revision })).status).toBe(409);
      expect((await reviewer.post(`${path}/send-back`, { revision, reason: 'Blurred.' })).status).toBe(409);
    }

    expect((await reviewer.get(path)).body.summary).toBe('From the colleague.');
    expect((await reviewer.post(`${path}/approve`)).status).toBe(200);
  });

  it('sends a file back with a reason', async () => {
    const { path } = await opened([HIGH_GLUCOSE]);
    expect((await reviewer.post(`${path}/send-back`, { reason: ' ' })).status).toBe(400);

    await reviewer.post(`${path}/send-back`, { reason: 'Page 2 is missing.' });

    expect((await ann.get(path)).body).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('Page 2 is missing.'),
    });
    expect((await server.mail.nextMail(ann.email, /another try/)).text).not.toContain('Page 2');
    expect((await reviewer.patch(path, { summary: 'Too late.' })).status).toBe(409);
  });

  it('logs each opening, page, edit and approval without its content', async () => {
    const { path, rowId } = await opened([HIGH_GLUCOSE]);
    server.clock.advance(1000);
    await colleague.get(`${path}/pages/1`);
    await reviewer.patch(path, { biomarkers: [{ id: rowId, value: 6.6 }] });
    server.clock.advance(1000);
    await reviewer.post(`${path}/approve`);
    await reviewer.post(`${path}/approve`);

    expect((await reviewer.get(`${path}/log`)).body).toMatchObject([
      { reviewer: REVIEWER, action: 'approved' },
      { reviewer: REVIEWER, action: 'edited', detail: 'row 1: value' },
      { reviewer: SECOND_REVIEWER, action: 'viewed_page', detail: 'page 1' },
      { reviewer: REVIEWER, action: 'opened' },
    ]);
  });
});

describe('an amendment', () => {
  async function amended() {
    const { path, rowId } = await opened([HIGH_GLUCOSE]);
    await reviewer.post(`${path}/approve`);
    const [before, { cursor }] = [(await ann.get(path)).body, await ann.pull()];
    const edit = await reviewer.patch(path, {
      sampleDate: '2026-01-01',
      biomarkers: [{ id: rowId, value: 5.1 }],
    });
    expect(edit.body).toMatchObject({ status: 'ready', amending: true });
    return { path, before, cursor };
  }

  it('reaches the patient only once it is approved, and is then marked', async () => {
    const { path, before, cursor } = await amended();
    expect((await ann.get(path)).body).toEqual(before);
    expect(await pulledResults(ann, cursor)).toEqual([]);

    await reviewer.post(`${path}/approve`);

    expect(await pulledResults(ann, cursor)).toMatchObject([
      {
        reviewedAt: before.reviewedAt,
        amendedAt: expect.any(String),
        biomarkers: [{ value: 5.1, flag: 'normal' }],
      },
    ]);
    await server.mail.nextMail(ann.email, /updated/);
  });

  it('can be discarded, but not sent back', async () => {
    const { path, before } = await amended();
    expect((await reviewer.post(`${path}/send-back`, { reason: 'Blurred.' })).status).toBe(409);

    const { body: review } = await reviewer.post(`${path}/discard-amendment`);
    await reviewer.post(`${path}/approve`);

    expect(review).toMatchObject({ amending: false, biomarkers: [{ value: 7.1 }] });
    expect((await ann.get(path)).body).toEqual(before);
  });
});
