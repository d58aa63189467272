import { reportPdf } from '@steadwell/lab-reader/testing';
import { describe, expect, it } from 'vitest';

import { useDesk } from '../../../../test';
import {
  daysAgo,
  HIGH_GLUCOSE,
  pulledResults,
  queueEntryOf,
  submitFiles,
} from '../../../../test/support/labs';

const { server, ann, reviewer, colleague, opened } = useDesk();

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
