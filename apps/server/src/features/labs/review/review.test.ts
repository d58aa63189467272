import { randomUUID } from 'node:crypto';

import { reviewSchema } from '@steadwell/domain/labs';
import { pdfOf, reportPdf } from '@steadwell/lab-reader/testing';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { CHECK_UP } from '../../../../../../dev/checkUp';
import { REVIEWER, SECOND_REVIEWER, useTestServer } from '../../../../test';
import {
  CRITICAL_POTASSIUM,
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

  it('comes in pages, with the true total', async () => {
    for (const row of [HIGH_GLUCOSE, NORMAL_SODIUM, DOUBTFUL_CALCIUM]) await submitRows(ann, [row]);
    const { body: whole } = await reviewer.get('/lab-results');

    const page = await reviewer.get('/lab-results?offset=1&limit=2');

    expect(page.body).toEqual(whole.slice(1, 3));
    expect(page.headers.get('x-total-count')).toBe(`${whole.length}`);
    expect((await reviewer.get('/lab-queue')).body.waiting).toBe(whole.length);
  });

  it('shows who has a report open, until they leave or fall silent', async () => {
    const { id, path } = await submitRows(ann, [HIGH_GLUCOSE]);
    const holder = async () => (await queueEntryOf(colleague, id)).openedBy;
    await reviewer.get(`${path}?ahead=true`);
    expect(await holder()).toBeNull();

    await reviewer.get(path);
    expect([await holder(), (await colleague.get(path)).body.openedBy]).toEqual([REVIEWER, REVIEWER]);
    await reviewer.delete(`${path}/presence`);
    expect(await holder()).toBeNull();

    await reviewer.put(`${path}/presence`);
    expect(await holder()).toBe(REVIEWER);
    server.clock.advance(180_000);
    expect(await holder()).toBeNull();
  });

  it('has a version that changes only with it, and counts the drafts that were approved unedited', async () => {
    const summary = async () => (await reviewer.get('/lab-queue')).body;
    const [confirmed, corrected] = [await opened([DOUBTFUL_CALCIUM]), await opened([HIGH_GLUCOSE])];
    const before = await summary();
    expect(await summary()).toEqual(before);

    await reviewer.patch(confirmed.path, { biomarkers: [{ id: confirmed.rowId, confirmed: true }] });
    await reviewer.patch(corrected.path, { biomarkers: [{ id: corrected.rowId, value: 7.7 }] });
    for (const { path } of [confirmed, corrected]) await reviewer.post(`${path}/approve`);

    expect(await summary()).toMatchObject({
      approved: before.approved + 2,
      approvedUnedited: before.approvedUnedited + 1,
      version: expect.not.stringMatching(before.version),
    });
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

    ann = await server.signIn();
    const next = await opened(ironStore(90));
    expect(next.review.biomarkers[0]).toMatchObject({ name: 'Ferritin', needsCheck: true });

    await matchAndApprove(next, null);
    expect((await opened(ironStore(95))).review.biomarkers[0].code).toBeNull();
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

  it('is waiting work until it is approved, and then says what it changed', async () => {
    const { path, before } = await amended();
    expect(await queueEntryOf(colleague, before.id)).toMatchObject({ work: 'amendment' });

    await reviewer.post(`${path}/approve`);

    expect(await queueEntryOf(colleague, before.id)).toBeUndefined();
    expect((await ann.get(path)).body.amendments).toContain('Glucose changed from 7.1 mmol/L to 5.1 mmol/L.');
  });

  it('that a colleague has approved can’t be discarded, and is not logged as if it had been', async () => {
    const { path } = await amended();
    await colleague.get(path);
    await colleague.post(`${path}/approve`);

    const { body } = await reviewer.post(`${path}/discard-amendment`);

    expect(body).toMatchObject({
      code: 'stale_edit',
      message: expect.stringContaining('already been approved'),
    });
    expect((await reviewer.get(`${path}/log`)).body.map(({ action }) => action)).not.toContain('discarded');
  });

  it.each(['amended', 'deleted'])(
    'starts by itself when a value that a finding rested on is %s',
    async (fate) => {
      const creatinine = (value) => [{ name: 'Creatinine', value, unit: 'mg/dL', range: '0.60-1.30' }];
      const earlier = await opened(creatinine('0.62'), { sampleDate: daysAgo(7) });
      await reviewer.post(`${earlier.path}/approve`);
      const later = await opened(creatinine('1.28'), { sampleDate: daysAgo(1) });
      await reviewer.post(`${later.path}/approve`);

      if (fate === 'deleted') await ann.delete(earlier.path);
      else {
        await reviewer.patch(earlier.path, { biomarkers: [{ id: earlier.rowId, value: 1.26 }] });
        await reviewer.post(`${earlier.path}/approve`);
      }

      expect(await queueEntryOf(reviewer, later.id)).toMatchObject({ work: 'amendment' });
      expect((await reviewer.get(later.path)).body).toMatchObject({
        rechecks: [expect.stringMatching(new RegExp(`rested on the Creatinine of .* been ${fate}`))],
        findings: [],
      });
      expect((await ann.get(later.path)).body.urgency).toBe('today');
    },
  );

  it('can be discarded, but not sent back', async () => {
    const { path, before } = await amended();
    expect((await reviewer.post(`${path}/send-back`, { reason: 'Blurred.' })).status).toBe(409);

    const { body: review } = await reviewer.post(`${path}/discard-amendment`);
    await reviewer.post(`${path}/approve`);

    expect(review).toMatchObject({ amending: false, biomarkers: [{ value: 7.1 }] });
    expect((await ann.get(path)).body).toEqual(before);
  });
});

describe('the same file, uploaded again with the right date and a comment', () => {
  async function again(id) {
    const pdf = await reportPdf({ rows: [HIGH_GLUCOSE], sampleDate: '2026-03-02' });
    const { receipt } = await submitFiles(ann, [pdf], {
      sampleDate: '2026-02-03',
      comment: 'It was February.',
    });
    expect(receipt).toMatchObject({ id, alreadyUploaded: true, thread: [{ text: 'It was February.' }] });
    return receipt;
  }

  it('gives both to the waiting report', async () => {
    const { id, path } = await opened([HIGH_GLUCOSE]);

    expect((await again(id)).sampleDate).toBe('2026-02-03');

    expect((await reviewer.get(path)).body).toMatchObject({
      sampleDate: '2026-02-03',
      patient: { comment: 'It was February.' },
    });
  });

  it('starts an amendment of an approved one', async () => {
    const { id, path } = await opened([HIGH_GLUCOSE]);
    await reviewer.post(`${path}/approve`);

    expect((await again(id)).sampleDate).toBe('2026-03-02');

    expect((await reviewer.get(path)).body).toMatchObject({ work: 'amendment', sampleDate: '2026-02-03' });
  });
});

describe('a thread', () => {
  it('starts with the comment, queues a question once, and names who answered', async () => {
    const { id, path } = await opened([HIGH_GLUCOSE], { comment: 'Tired lately' });
    await reviewer.post(`${path}/approve`);
    expect(await queueEntryOf(reviewer, id)).toBeUndefined();

    const question = { id: randomUUID(), text: 'Is this diabetes?' };
    await Promise.all([ann.post(`${path}/messages`, question), ann.post(`${path}/messages`, question)]);
    expect(await queueEntryOf(reviewer, id)).toMatchObject({ work: 'question' });
    await colleague.post(`${path}/messages`, { text: 'One glucose can’t tell.' });

    expect(await queueEntryOf(reviewer, id)).toBeUndefined();
    expect((await pulledResults(ann))[0].thread).toMatchObject([
      { from: 'patient', text: 'Tired lately' },
      { from: 'patient', text: question.text },
      { from: 'reviewer', reviewerName: 'second.reviewer' },
    ]);
    const mail = await server.mail.nextMail(ann.email, /message/);
    expect(mail.subject + mail.text).not.toMatch(/glucose|diabetes|\d/i);
  });

  it('lets the reviewer ask before approving, and shows the patient nothing else', async () => {
    const { id, path } = await opened([HIGH_GLUCOSE]);
    await reviewer.post(`${path}/messages`, { text: 'Had you eaten?' });
    expect(await queueEntryOf(reviewer, id)).toMatchObject({ work: 'review', awaitsAnswer: true });

    const { body: seen } = await ann.post(`${path}/messages`, { text: 'Yes, toast.' });

    expect([seen.thread.length, seen.biomarkers, seen.urgency]).toEqual([2, undefined, undefined]);
    expect((await queueEntryOf(reviewer, id)).awaitsAnswer).toBe(false);
    expect((await reviewer.post(`${path}/approve`)).body.work).toBeNull();
  });

  it('leaves the queue without an answer only if the reviewer has seen all of it', async () => {
    const { path } = await opened([HIGH_GLUCOSE]);
    await reviewer.post(`${path}/approve`);
    for (const text of ['Thank you.', 'One more thing.']) await ann.post(`${path}/messages`, { text });

    expect((await reviewer.post(`${path}/close`, { messagesSeen: 1 })).status).toBe(409);
    expect((await reviewer.post(`${path}/close`, { messagesSeen: 2 })).body.work).toBeNull();
  });
});
