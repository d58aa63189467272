import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { REVIEWER, useDesk } from '../../../../test';
import {
  CRITICAL_POTASSIUM,
  daysAgo,
  HIGH_GLUCOSE,
  NORMAL_SODIUM,
  queueEntryOf,
  shareProfile,
  submitRows,
} from '../../../../test/support/labs';
import { MailService } from '../../../platform/mail/mail.service';
import { QueueService } from './queue.service';

const OPERATOR = 'operator@clinic.example';
const { server, ann, reviewer } = useDesk({ OPERATOR_EMAIL: OPERATOR });
let enqueue;

beforeEach(() => {
  enqueue = vi.spyOn(server.get(MailService), 'enqueue');
});
afterEach(async () => {
  await ann.delete('/me');
  enqueue.mockRestore();
});

const mailsTo = (to) => enqueue.mock.calls.flatMap(([mail]) => (mail.to === to ? mail.subject : []));

/** The subjects that go to an address once that much more time has passed. */
async function mailsAfter(spanMs, to) {
  enqueue.mockClear();
  server.clock.advance(spanMs);
  await server.runSchedules();
  await server.runSchedules();
  return mailsTo(to);
}

const URGENT = [expect.stringMatching(/^Urgent/)];
const recent = (row, batchId?) => submitRows(ann, [row], { sampleDate: daysAgo(1), batchId });

describe('an emergency that waits', () => {
  it('mails the reviewers at once and every 15 minutes, and the operator after an hour, until it is sent back', async () => {
    const { path } = await recent(CRITICAL_POTASSIUM);
    await server.mail.nextMail(REVIEWER, /Urgent/);
    expect(await server.get(QueueService).status()).toEqual({
      waiting: 1,
      oldestUrgentSince: expect.any(Date),
    });

    expect(await mailsAfter(5 * MINUTE_MS, REVIEWER)).toEqual([]);
    expect(await mailsAfter(10 * MINUTE_MS, REVIEWER)).toEqual(URGENT);
    await reviewer.get(path);
    expect(await mailsAfter(15 * MINUTE_MS, REVIEWER)).toEqual(URGENT);
    expect(await mailsAfter(15 * MINUTE_MS, OPERATOR)).toEqual([]);
    expect(await mailsAfter(15 * MINUTE_MS, OPERATOR)).toEqual(URGENT);
    expect((await server.mail.nextMail(OPERATOR, /waited an hour/)).text).not.toMatch(/potassium|\d|@/i);

    await reviewer.post(`${path}/send-back`, { reason: 'Not yours.' });
    expect(await mailsAfter(HOUR_MS, REVIEWER)).toEqual([]);
  });

  it('is alerted as well where it is a correction that a reviewer left unapproved', async () => {
    const { path } = await recent({ ...CRITICAL_POTASSIUM, value: '4.3' });
    const [row] = (await reviewer.post(`${path}/approve`)).body.biomarkers;

    await reviewer.patch(path, { biomarkers: [{ id: row.id, value: 7.3 }] });

    expect(await mailsAfter(15 * MINUTE_MS, REVIEWER)).toEqual(URGENT);
  });
});

describe('a report for today', () => {
  it('turns urgent when the value that it rose from is approved, and is then mailed every hour', async () => {
    const creatinine = (value, days) =>
      submitRows(ann, [{ name: 'Creatinine', value, unit: 'mg/dL', range: '0.60-1.30' }], {
        sampleDate: daysAgo(days),
      });
    const [earlier, later] = [await creatinine('0.62', 7), await creatinine('1.28', 1)];

    await reviewer.post(`${earlier.path}/approve`);

    expect((await queueEntryOf(reviewer, later.id)).urgency).toBe('today');
    expect(await mailsAfter(30 * MINUTE_MS, REVIEWER)).toEqual([]);
    expect(await mailsAfter(30 * MINUTE_MS, REVIEWER)).toEqual(URGENT);
  });
});

describe('an approved urgent result', () => {
  it('reminds its patient, and shows reviewers their number, until they open it', async () => {
    await shareProfile(ann, { phone: '555-0142' });
    const { id, path } = await recent(CRITICAL_POTASSIUM);
    await reviewer.post(`${path}/approve`);

    expect(await queueEntryOf(reviewer, id, 'unopened')).toMatchObject({ urgency: 'emergency' });
    expect((await reviewer.get(path)).body).toMatchObject({
      awaitsOpening: true,
      shared: { phone: '555-0142' },
    });
    await ann.get(path);
    for (let round = 0; round < 2; round++)
      expect(await mailsAfter(30 * MINUTE_MS, ann.email)).toHaveLength(1);
    const mail = await server.mail.nextMail(ann.email, /Please open/);
    expect(mail.subject + mail.text).not.toMatch(/potassium|urgent|emergency|\d/i);

    await ann.post(`${path}/opened`, { releasedAt: '2020-01-01T00:00:00Z' });
    expect((await ann.get(path)).body.awaitsOpening).toBe(true);
    await ann.post(`${path}/opened`);

    expect(await mailsAfter(HOUR_MS, ann.email)).toEqual([]);
    expect(await queueEntryOf(reviewer, id, 'unopened')).toBeUndefined();
    expect((await reviewer.get(path)).body.patientOpenedAt).toEqual(expect.any(String));
  });
});

describe('a batch', () => {
  const CRITICAL_SODIUM = { ...NORMAL_SODIUM, value: '112' };
  const LOW_SODIUM = { ...NORMAL_SODIUM, value: '124' };

  it('of two emergencies brings everyone as many mails as one would', async () => {
    const batchId = randomUUID();
    const first = await recent(CRITICAL_POTASSIUM, batchId);
    server.clock.advance(5 * MINUTE_MS);
    const second = await recent(CRITICAL_SODIUM, batchId);

    expect(mailsTo(REVIEWER)).toEqual(URGENT);
    expect(await mailsAfter(10 * MINUTE_MS, REVIEWER)).toEqual(URGENT);
    expect(await mailsAfter(5 * MINUTE_MS, REVIEWER)).toEqual([]);
    expect(await mailsAfter(40 * MINUTE_MS, OPERATOR)).toEqual(URGENT);
    expect(await mailsAfter(5 * MINUTE_MS, OPERATOR)).toEqual([]);

    for (const { path } of [first, second]) {
      await reviewer.get(path);
      expect((await reviewer.post(`${path}/approve`)).body).toMatchObject({ urgency: 'emergency' });
    }
    expect(await mailsAfter(30 * MINUTE_MS, ann.email)).toHaveLength(1);
  });

  it('is mailed again at once for a graver report, and an upload beside it has a mail of its own', async () => {
    const batchId = randomUUID();
    const { id } = await recent(LOW_SODIUM, batchId);
    expect((await queueEntryOf(reviewer, id)).urgency).toBe('today');

    await recent(CRITICAL_POTASSIUM, batchId);
    expect(mailsTo(REVIEWER)).toHaveLength(2);
    await recent(CRITICAL_SODIUM);
    expect(mailsTo(REVIEWER)).toHaveLength(3);
  });

  it('leaves no emergency untold once the one that was mailed has been dealt with', async () => {
    const batchId = randomUUID();
    const sendBack = ({ path }) => reviewer.post(`${path}/send-back`, { reason: 'Not yours.' });
    const [first, second] = [
      await recent(CRITICAL_POTASSIUM, batchId),
      await recent(CRITICAL_SODIUM, batchId),
    ];

    await sendBack(first);
    expect(await mailsAfter(15 * MINUTE_MS, REVIEWER)).toEqual(URGENT);

    await sendBack(second);
    enqueue.mockClear();
    await recent({ ...CRITICAL_POTASSIUM, value: '7.4' }, batchId);
    expect(mailsTo(REVIEWER)).toEqual(URGENT);
  });
});

describe('routine work', () => {
  /** A reviewer's session does not last that long. */
  const approveNextDay = async (path) => (await server.signIn(REVIEWER)).post(`${path}/approve`);

  it('brings one mail a day while it waits', async () => {
    const { path } = await recent(HIGH_GLUCOSE);

    expect(await mailsAfter(MINUTE_MS, REVIEWER)).toEqual([]);
    expect(await mailsAfter(HOUR_MS, REVIEWER)).toEqual(['Work is waiting in the review queue']);
    expect(await mailsAfter(20 * HOUR_MS, REVIEWER)).toEqual([]);
    expect(await mailsAfter(4 * HOUR_MS, REVIEWER)).toHaveLength(1);

    await approveNextDay(path);
    expect(await mailsAfter(DAY_MS, REVIEWER)).toEqual([]);
  });

  it('gives patients the usual waiting time, once there is one', async () => {
    const usual = async () => (await ann.get('/lab-queue/waiting-time')).body.usualMinutes;
    for (const hours of [1, 30, 3]) {
      expect(await usual()).toBeNull();
      const { path } = await submitRows(await server.signIn(), [HIGH_GLUCOSE]);
      server.clock.advance(hours * HOUR_MS);
      await approveNextDay(path);
    }

    expect(Math.floor((await usual()) / 60)).toBe(3);
  });
});
