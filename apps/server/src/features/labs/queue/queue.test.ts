import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { REVIEWER, SECOND_REVIEWER, useDesk } from '../../../../test';
import {
  CRITICAL_POTASSIUM,
  DOUBTFUL_CALCIUM,
  HIGH_GLUCOSE,
  NORMAL_SODIUM,
  pulledResults,
  queueEntryOf,
  submitRows,
} from '../../../../test/support/labs';
import { LabResultsRepository } from '../store/labResults.repository';
import { newResult } from '../store/storedResult';

const { server, ann, reviewer, colleague, opened } = useDesk();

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

  it('reaches every entry past the thousandth', async () => {
    const before = (await reviewer.get('/lab-queue')).body.waiting;
    await server.db.transaction(async () => {
      for (const id of Array.from({ length: 1001 }, () => randomUUID())) {
        const sources = { fileKeys: [], fingerprint: id };
        const result = newResult(ann.userId, { id, documentId: null }, sources, server.clock.now());
        await server.get(LabResultsRepository).save({ ...result, status: 'in_review', work: 'review' });
      }
    });

    const [first, rest] = [
      await reviewer.get('/lab-results'),
      await reviewer.get('/lab-results?offset=1000'),
    ];

    expect([first.body.length, first.headers.get('x-total-count')]).toEqual([1000, `${before + 1001}`]);
    expect(new Set([...first.body, ...rest.body].map(({ id }) => id)).size).toBe(before + 1001);
    expect((await reviewer.get('/lab-queue')).body.waiting).toBe(before + 1001);
    await ann.delete('/me');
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
