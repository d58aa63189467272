import { randomUUID } from 'node:crypto';

import { pdfOf, reportPdf } from '@steadwell/lab-reader/testing';
import { describe, expect, it } from 'vitest';

import { CHECK_UP } from '../../../../../../dev/checkUp';
import { REVIEWER, SECOND_REVIEWER, useDesk } from '../../../../test';
import {
  daysAgo,
  DOUBTFUL_CALCIUM,
  HIGH_GLUCOSE,
  NORMAL_SODIUM,
  pulledResults,
  queueEntryOf,
  submitFiles,
  submitRows,
  untilRead,
} from '../../../../test/support/labs';

const { server, ann, reviewer, colleague, nextPatient, opened } = useDesk();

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
    expect(review.findings[0].restsOn).toMatchObject([
      { trendKey: 'glucose', value: expect.closeTo(6.2, 1) },
    ]);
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

  it('asks for another file after one was sent back, and tells the next reviewer why', async () => {
    const { id, path } = await opened([HIGH_GLUCOSE]);
    await reviewer.post(`${path}/send-back`, { reason: 'This is someone else’s.' });

    expect((await ann.post(`${path}/retry`)).body).toMatchObject({ statusCode: 409, code: 'sent_back' });

    expect((await submitRows(ann, [HIGH_GLUCOSE])).id).toBe(id);
    expect((await colleague.get(path)).body.sendBacks).toMatchObject([{ reason: 'This is someone else’s.' }]);
    expect((await colleague.post(`${path}/approve`)).body.message).toMatch(
      /same file was sent back before.*someone else/,
    );
  });

  it('lets another file take the place of one that was sent back', async () => {
    const { id, path } = await opened([HIGH_GLUCOSE]);
    await reviewer.post(`${path}/send-back`, { reason: 'Blurred.' });

    await submitRows(ann, [NORMAL_SODIUM], { replaces: id });

    expect(await pulledResults(ann)).toMatchObject([{ id, status: 'in_review', error: null }]);
    expect((await colleague.get(path)).body).toMatchObject({
      doubts: [],
      sendBacks: [{ reason: 'Blurred.' }],
      biomarkers: [{ name: 'Sodium' }],
    });
  });

  it('holds back a report that is printed for a man born in 1962 and sent by a young woman', async () => {
    await ann.patch('/me', { sex: 'female', birthDate: '1994-01-05' });
    const { id, path } = await submitFiles(ann, [
      await reportPdf({ rows: [HIGH_GLUCOSE], patient: 'Sam Example, 1962 (M)' }),
    ]);
    await untilRead(ann, id);
    const { doubts } = (await reviewer.get(path)).body;

    expect((await reviewer.post(`${path}/approve`)).body).toMatchObject({
      code: 'doubts_unsettled',
      message: expect.stringMatching(/someone else’s.*male and born in 1962/),
    });
    await reviewer.patch(path, { settled: [doubts[0].id] });
    expect((await reviewer.post(`${path}/approve`)).status).toBe(200);
  });

  it('releases the urgency that the reviewer chose, their own notes and their name', async () => {
    const { id, path, rowId } = await opened([HIGH_GLUCOSE], { sampleDate: daysAgo(1) });
    await reviewer.patch(path, {
      urgency: 'today',
      note: 'I have told your nurse.',
      biomarkers: [{ id: rowId, note: 'Taken after breakfast.' }],
    });
    expect((await queueEntryOf(colleague, id)).urgency).toBe('today');

    await reviewer.post(`${path}/approve`);

    expect((await ann.get(path)).body).toMatchObject({
      urgency: 'today',
      advice: expect.stringContaining('today'),
      note: 'I have told your nurse.',
      reviewerName: 'reviewer',
      biomarkers: [{ note: 'Taken after breakfast.', explanation: expect.stringContaining('7.1') }],
    });
  });

  it('proposes a corrected match for the same printed name, until a reviewer turns it down', async () => {
    const ironStore = (value) => [
      { name: 'Iron depot', value, unit: 'ng/mL', range: '15-150' },
      NORMAL_SODIUM,
    ];
    const [{ code }] = (await reviewer.get('/lab-catalogue?q=ferritin')).body;
    async function matchAndApprove({ path, rowId }, chosen) {
      await reviewer.patch(path, { biomarkers: [{ id: rowId, code: chosen }] });
      await reviewer.post(`${path}/approve`);
    }
    await matchAndApprove(await opened(ironStore(80)), code);

    await nextPatient();
    const next = await opened(ironStore(90));
    expect(next.review.biomarkers[0]).toMatchObject({ name: 'Ferritin', needsCheck: true });

    await matchAndApprove(next, null);
    expect((await opened(ironStore(95))).review.biomarkers[0].code).toBeNull();
  });

  it('logs a request that changes nothing as an opening, since it is answered with the result', async () => {
    const { path } = await opened([HIGH_GLUCOSE]);
    const message = { id: randomUUID(), text: 'Were you fasting?' };
    await reviewer.post(`${path}/messages`, message);
    const { revision } = (await reviewer.post(`${path}/approve`)).body;

    await colleague.post(`${path}/approve`, { revision });
    await colleague.post(`${path}/messages`, message);
    await colleague.post(`${path}/close`);

    const { body: log } = await reviewer.get(`${path}/log`);
    expect(
      log.filter((entry) => entry.reviewer === SECOND_REVIEWER && entry.action === 'opened'),
    ).toHaveLength(3);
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
