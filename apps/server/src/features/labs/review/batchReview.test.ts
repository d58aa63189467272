import { randomUUID } from 'node:crypto';

import { batchReviewSchema } from '@steadwell/domain/labs';
import { pdfOf, reportPdf } from '@steadwell/lab-reader/testing';
import { describe, expect, it } from 'vitest';

import { STAMP, useDesk } from '../../../../test';
import { everyRow } from '../../../../test/support/inspect';
import {
  CRITICAL_POTASSIUM,
  daysAgo,
  DOUBTFUL_CALCIUM,
  HIGH_GLUCOSE,
  NORMAL_SODIUM,
  pulledResults,
  queueEntryOf,
  shareProfile,
  submitFiles,
  submitRows,
  untilRead,
} from '../../../../test/support/labs';

const { server, ann, reviewer, nextPatient } = useDesk();

async function asPrinted(files, fields = {}) {
  const submitted = await submitFiles(ann, files, { sampleDate: undefined, ...fields });
  return { ...submitted, result: await untilRead(ann, submitted.id) };
}

async function sendBatch(...reports) {
  const batchId = randomUUID();
  const ids = [];
  for (const [sampleDate, ...rows] of reports)
    ids.push((await asPrinted([await reportPdf({ rows, sampleDate })], { batchId })).id);
  return { batchId, ids };
}

const open = async (batchId) => batchReviewSchema.parse((await reviewer.get(`/lab-batches/${batchId}`)).body);
const approve = ({ id, reports }) =>
  reviewer.post(`/lab-batches/${id}/approve`, {
    revisions: Object.fromEntries(reports.map((report) => [report.id, report.revision])),
  });

function tablePage(...lines) {
  const runs = lines.flatMap((texts, line) =>
    texts.map((text, column) => ({ text, x: 40 + column * 90, y: 100 + line * 20 })),
  );
  return { runs };
}

const tablePdf = (...lines) => pdfOf([tablePage(...lines)]);

describe('a batch', () => {
  it('is one entry, is approved whole once its doubts are settled, and brings one mail', async () => {
    const { batchId, ids } = await sendBatch(
      ['2025-10-01', { ...HIGH_GLUCOSE, value: '4.4' }],
      ['2025-12-01', HIGH_GLUCOSE, DOUBTFUL_CALCIUM],
    );
    const damaged = await asPrinted([(await reportPdf({ rows: [] })).slice(0, 300)], { batchId });
    expect(damaged.result.status).toBe('failed');
    expect(await queueEntryOf(reviewer, ids[0])).toMatchObject({
      batchId,
      reportCount: 2,
      rowCount: 3,
      doubtfulCount: 1,
    });

    const batch = await open(batchId);
    expect(batch.reports[0].biomarkers[0].earlier).toMatchObject([{ value: 4.4 }]);
    expect((await approve(batch)).body.message).toMatch(/^1 Dec 2025: Confirm or correct.*Calcium/);
    expect((await ann.get(`/lab-results/${ids[0]}`)).body.status).toBe('in_review');
    await reviewer.patch(`/lab-results/${ids[1]}`, { settled: [batch.reports[0].doubts[0].id] });
    expect((await approve(batch)).body.code).toBe('stale_edit');
    expect((await approve(await open(batchId))).status).toBe(204);

    const ready = (await pulledResults(ann)).filter(({ status }) => status === 'ready');
    expect(ready.map(({ sampleDate }) => sampleDate).sort()).toEqual(['2025-10-01', '2025-12-01']);
    expect(
      ready
        .flatMap(({ biomarkers }) => biomarkers)
        .every(({ explanation, value }) => explanation.includes(`${value}`)),
    ).toBe(true);
    await server.mail.nextMail(ann.email, /ready/);
  });

  it('takes its urgency from each test’s newest value, whichever report holds it', async () => {
    const standing = await sendBatch([daysAgo(5), CRITICAL_POTASSIUM], [daysAgo(1), NORMAL_SODIUM]);
    expect((await queueEntryOf(reviewer, standing.ids[0])).urgency).toBe('emergency');

    await nextPatient();
    const mended = await sendBatch(
      [daysAgo(5), CRITICAL_POTASSIUM],
      [daysAgo(1), { ...CRITICAL_POTASSIUM, value: '4.4' }],
    );
    const entry = async () =>
      (await reviewer.get('/lab-results')).body.find(({ id }) => mended.ids.includes(id));
    expect((await entry()).urgency).toMatch(/none|routine/);

    await ann.delete(`/lab-results/${mended.ids[1]}`);
    expect((await entry()).urgency).toBe('emergency');
  });

  it('keeps a superseded value from turning urgent when its report is amended', async () => {
    const { batchId, ids } = await sendBatch(
      [daysAgo(5), CRITICAL_POTASSIUM],
      [daysAgo(1), { ...CRITICAL_POTASSIUM, value: '4.4' }],
    );
    expect((await approve(await open(batchId))).status).toBe(204);

    const { body } = await reviewer.patch(`/lab-results/${ids[0]}`, { note: 'The sample was damaged.' });

    expect(body.amendments).toEqual(['The specialist’s note changed.']);
  });

  it('lends no unapproved value to a report that is approved alone', async () => {
    const { batchId, ids } = await sendBatch(
      ['2025-10-01', { ...HIGH_GLUCOSE, value: '4.4' }],
      ['2025-12-01', HIGH_GLUCOSE],
    );
    expect((await open(batchId)).reports[0].biomarkers[0].earlier).toHaveLength(1);

    expect((await reviewer.post(`/lab-results/${ids[1]}/approve`)).body.biomarkers[0].earlier).toEqual([]);

    expect(
      JSON.stringify((await pulledResults(ann)).map(({ summary, biomarkers }) => [summary, biomarkers])),
    ).not.toContain('4.4');
  });
});

describe('an upload', () => {
  it('that holds two dates becomes a batch of two results, each with its own pages', async () => {
    const files = [
      await reportPdf({ rows: [HIGH_GLUCOSE], sampleDate: '2025-10-01' }),
      await reportPdf({ rows: [NORMAL_SODIUM], sampleDate: '2025-12-01' }),
    ];

    const { result, request } = await asPrinted(files);

    const { reports } = await open(result.batchId);
    expect(reports).toMatchObject([
      { sampleDate: '2025-12-01', pageCount: 1, biomarkers: [{ name: 'Sodium', source: { page: 1 } }] },
      { sampleDate: '2025-10-01', pageCount: 1, biomarkers: [{ name: 'Glucose' }] },
    ]);
    expect((await ann.get(`/lab-results/${reports[0].id}`)).body).toMatchObject({
      documentId: request.extraDocumentIds[0],
      extraDocumentIds: [],
    });
    expect((await reviewer.get(`/lab-results/${reports[0].id}/pages/1`)).status).toBe(200);

    await ann.delete(`/lab-results/${result.id}`);
    await asPrinted(files);
    expect((await pulledResults(ann)).filter(({ status }) => status)).toHaveLength(2);
  });

  it('that was split keeps its reports apart when a page is added to either', async () => {
    const header = ['Test', 'Result', 'Unit', 'Range'];
    const pdf = await pdfOf([
      tablePage(['Collected: 2025-10-15'], header, ['Glucose', '7.1', 'mmol/L', '3.9-5.5']),
      tablePage(['Collected: 2025-12-15'], header, ['Sodium', '140', 'mmol/L', '135-145']),
    ]);
    const { batchId } = (await asPrinted([pdf], { sampleDate: '2026-01-20' })).result;

    for (const [index, { id }] of (await open(batchId)).reports.entries())
      await asPrinted([await tablePdf(header, ['Potassium', `4.${index}`, 'mmol/L', '3.5-5.1'])], {
        replaces: id,
      });

    expect((await open(batchId)).reports).toMatchObject([
      { sampleDate: '2025-12-15', biomarkers: [{ value: 140 }, { value: 4 }] },
      { sampleDate: '2025-10-15', biomarkers: [{ value: 7.1 }, { value: 4.1 }] },
    ]);
  });

  it('takes a sample date in the future from nobody', async () => {
    const { path, request } = await submitRows(ann, [HIGH_GLUCOSE], { sampleDate: daysAgo(-1) });
    const sampleDate = daysAgo(-3);
    const values = [{ printedName: 'Ferritin', value: 8 }];

    for (const { status, body } of [
      await ann.post('/lab-results', { ...request, id: randomUUID(), sampleDate }),
      await ann.post('/lab-results/typed', { id: randomUUID(), sampleDate, values }),
      await ann.put(`${path}/sample-date`, { sampleDate }),
      await reviewer.patch(path, { sampleDate }),
    ])
      expect([status, body.message]).toEqual([400, expect.stringContaining('is in the future')]);
  });

  it('without a printed date can’t be approved until the patient gives one', async () => {
    const pdf = await tablePdf(['Test', 'Result', 'Unit', 'Range'], ['Glucose', '7.1', 'mmol/L', '3.9-5.5']);
    const { path, result } = await asPrinted([pdf]);
    expect(result.undated).toEqual({ choices: [] });
    expect((await reviewer.post(`${path}/approve`)).body.message).toMatch(/No sample date/);

    const { body } = await ann.put(`${path}/sample-date`, { sampleDate: '2025-05-06' });

    expect([body.sampleDate, body.undated]).toEqual(['2025-05-06', undefined]);
    expect((await reviewer.get(path)).body).toMatchObject({ sampleDate: '2025-05-06', doubts: [] });
  });

  it('gives an untitled document its date, and after approval its content', async () => {
    const rows = [
      { name: 'Total cholesterol', value: '4.9', unit: 'mmol/L', range: '0-5.2' },
      { name: 'Triglycerides', value: '1.1', unit: 'mmol/L', range: '0-1.7' },
      { name: 'HbA1c', value: '5.3', unit: '%', range: '4.0-5.6' },
    ];
    const document = await ann.addDocument(await reportPdf({ rows }), { title: 'Lab report' });
    const named = await asPrinted([await reportPdf({ rows: [HIGH_GLUCOSE] })]);
    const titles = async () => (await ann.pull()).changes.flatMap(({ data }) => data.title ?? []).sort();
    const id = randomUUID();
    await ann.post('/lab-results', { id, documentId: document.id });
    await untilRead(ann, id);
    expect(await titles()).toEqual(['Blood test', 'Lab report, 2 Mar 2026']);

    for (const each of [id, named.id]) await reviewer.post(`/lab-results/${each}/approve`);

    expect(await titles()).toEqual(['Blood test', 'Cholesterol and fats, HbA1c, 2 Mar 2026']);
  });

  it('of a cumulative report has its earlier columns reviewed and released with it', async () => {
    const { path } = await asPrinted([
      await tablePdf(
        ['Test', '2025-01-15', '2025-06-15', '2025-12-15', 'Unit', 'Range'],
        ['Glucose', '5.1', '6.2', '7.1', 'mmol/L', '3.9-5.5'],
        ['Sodium', '139', '141', '140', 'mmol/L', '135-145'],
      ),
    ]);
    const { biomarkers, doubts } = (await reviewer.get(path)).body;
    expect(biomarkers[0].earlier).toMatchObject([
      { value: 6.2, sampleDate: '2025-06-15' },
      { value: 5.1, sampleDate: '2025-01-15' },
    ]);
    const earlierColumns = [{ sampleDate: '2025-06-15', value: 6.3, comparator: null }];

    await reviewer.patch(path, {
      settled: doubts.map(({ id }) => id),
      biomarkers: [{ id: biomarkers[0].id, earlierColumns }],
    });
    await reviewer.post(`${path}/approve`);

    expect((await ann.get(path)).body).toMatchObject({
      sampleDate: '2025-12-15',
      biomarkers: [{ value: 7.1, earlierColumns }, { earlierColumns: { length: 2 } }],
    });
  });
});

describe('typed values', () => {
  it('are matched, drafted and held for review like a report', async () => {
    const request = {
      id: randomUUID(),
      sampleDate: daysAgo(2),
      values: [{ printedName: 'ferritin', value: 8, unit: 'ng/mL', refLow: 15, refHigh: 150 }],
    };
    const path = `/lab-results/${request.id}`;

    const { body } = await ann.post('/lab-results/typed', request);
    await ann.post('/lab-results/typed', request);

    expect([body.status, body.documentId, body.biomarkers]).toEqual(['in_review', null, undefined]);
    expect((await reviewer.post(`${path}/approve`)).body.pageCount).toBe(0);
    expect(await pulledResults(ann)).toMatchObject([{ biomarkers: [{ name: 'Ferritin', flag: 'low' }] }]);
  });
});

describe('the patient’s profile and plan', () => {
  async function withPlan() {
    const record = (fields) => ({ id: randomUUID(), updatedAt: STAMP, ...fields });
    const goal = record({ title: 'Sugar', kind: 'treatment', startDate: '2026-05-05', status: 'active' });
    const medicine = (title, dates) =>
      record({
        ...dates,
        title,
        goalId: goal.id,
        type: 'medication',
        scheduleKind: 'daily',
        times: ['08:00'],
        reminderOn: false,
        reminderMinutesBefore: 0,
      });
    const items = [
      medicine('Metformin', { startDate: '2026-05-05' }),
      medicine('Prednisolone', { startDate: '2026-07-01' }),
    ];
    const taken = ['05', '06', '07'].map((day) =>
      record({ planItemId: items[0].id, dueAt: `2026-05-${day}T08:00:00Z`, status: 'done' }),
    );
    const weights = ['2026-01-01', '2026-05-07', '2026-06-01'].map((day) =>
      record({ metric: 'weight', value: 81, unit: 'kg', takenAt: `${day}T09:00:00Z` }),
    );
    for (const [kind, records] of Object.entries({
      goals: [goal],
      'plan-items': items,
      'plan-actions': taken,
      measurements: weights,
    }))
      await ann.push(kind, records);
    return submitRows(ann, [HIGH_GLUCOSE], { sampleDate: '2026-05-08', comment: 'Thirsty at night' });
  }

  it('reach the draft and the reviewer as they stood on the sample date, for as long as the patient agrees', async () => {
    const { path } = await withPlan();
    const unshared = (await reviewer.get(path)).body;
    expect(unshared.shared).toBeNull();

    await shareProfile(ann, { conditions: ['diabetes'] });
    const { body: review } = await reviewer.get(path);

    expect(review.shared).toMatchObject({
      conditions: ['Diabetes'],
      medicines: [
        { name: 'Metformin', startDate: '2026-05-05', endDate: null, dosesTaken: 3, adherencePercent: 75 },
      ],
      homeReadings: [{ takenAt: '2026-05-07T09:00:00.000Z' }],
    });
    expect([review.summary, review.biomarkers]).not.toEqual([unshared.summary, unshared.biomarkers]);

    await shareProfile(ann, { conditions: ['diabetes'], sharesWithReviewer: false });
    const { body: answer } = await reviewer.post(`${path}/messages`, { text: 'Were you fasting?' });
    expect(answer).toMatchObject({
      shared: null,
      summary: unshared.summary,
      biomarkers: unshared.biomarkers,
    });
    expect((await reviewer.get(path)).body).toMatchObject({ shared: null, summary: unshared.summary });
  });

  it('are stored as unreadably as the draft, the thread and the log', async () => {
    await shareProfile(ann, { allergies: 'Penicillin' });
    const { path } = await withPlan();
    await reviewer.patch(path, { note: 'Repeat it fasting.' });
    await reviewer.post(`${path}/approve`);

    const dump = JSON.stringify(await everyRow(server.db));

    for (const secret of ['Penicillin', 'Thirsty at night', 'Repeat it fasting', '"printedName"'])
      expect([secret, dump.includes(secret), dump.includes(Buffer.from(secret).toString('hex'))]).toEqual([
        secret,
        false,
        false,
      ]);
  });
});
