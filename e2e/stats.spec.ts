import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { asNeededRecord, supplyRevision, timesEvery } from '@steadwell/domain/plan';
import type { ItemDraft } from '@steadwell/domain/records';

import { NEW_YORK, PlanFixture } from '../packages/domain/test/planFixture';
import { actionCheckbox, addMedication, field, shown, waitUntil } from './pages/plan';
import { press, row } from './pages/shell';
import { chartOf, countDrawn, newLabPatient, printedPage, pushPlans } from './pages/trends';
import { expect, test } from './support/test';

const TIME = '2026-06-30T23:00:00+02:00';

const tile = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

function doneUntil(fixture: PlanFixture, lastDate: string) {
  return fixture.record(fixture.at('2026-06-30 22:00').actions('2026-01-01', lastDate), 'done');
}

test('acceptance check 5: three actions done and one missed show as 75% for 7 days', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ time: '2027-06-07T07:00:00+02:00' });
  const taken = ['07:00', '10:00', '13:00'];
  await addMedication(page, { name: 'Ramipril', times: [...taken, '16:00'] });
  for (const time of taken) {
    await waitUntil(page, `2027-06-07T${time.replace(':00', ':10')}:00+02:00`);
    await actionCheckbox(page, `Ramipril, ${time}`).click();
    await expect(actionCheckbox(page, `Ramipril, ${time}`)).toBeChecked();
  }
  await waitUntil(page, '2027-06-07T22:30:00+02:00');

  await press(page, 'Stats & reports');
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(tile(page, 'Adherence')).toContainText('75%');
  await expect(row(page, '3 done · 1 missed')).toBeVisible();
});

test('stats follow the period and the goal, and refuse dates in the wrong order', async ({
  stack,
  openPhone,
}) => {
  const api = await stack.signIn(stack.newEmail());
  const walk = new PlanFixture('2026-06-01 07:00', { title: 'Walk', type: 'habit' }, { title: 'Move more' });
  await pushPlans(
    api,
    doneUntil(walk, '2026-06-15'),
    doneUntil(new PlanFixture('2026-06-01 07:00'), '2026-06-30'),
  );
  const { page, open } = await openPhone({ email: api.email, time: TIME });

  await open(`/stats?goalId=${walk.goal.id}`);
  await expect(tile(page, 'Adherence')).toContainText('0 of 7');
  await choose(page, '30 days');
  await expect(tile(page, 'Adherence')).toContainText('50%');
  await choose(page, 'All goals');
  await expect(tile(page, 'Adherence')).toContainText('45 of 60');

  await choose(page, 'Custom');
  await field(page, 'From').fill('2026-06-14');
  await field(page, 'To').fill('2026-06-16');
  await expect(tile(page, 'Adherence')).toContainText('5 of 6');
  await field(page, 'To').fill('2026-06-10');
  await expect(shown(page, 'The last day can’t be before the first.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

test('a goal’s report has every reading, current and paused medicines and its title as typed', async ({
  stack,
  openPhone,
}) => {
  const api = await stack.signIn(stack.newEmail());
  const goal = { title: '<b>x</b>', kind: 'weight', targetMetric: 'weight', targetValue: 70 } as const;
  const walk = doneUntil(
    new PlanFixture('2026-06-01 07:00', { title: 'Walk', type: 'habit' }, goal),
    '2026-06-29',
  );
  const paused = new PlanFixture('2026-06-01 07:00', { title: 'Metformin' })
    .at('2026-06-10 12:00')
    .setState('paused');
  await pushPlans(api, walk, paused, new PlanFixture('2026-06-01 07:00'));
  const readings = [
    { metric: 'weight', value: 80, unit: 'kg' },
    { metric: 'blood_pressure', value: 150, value2: 71, unit: 'mmHg' },
    { metric: 'blood_pressure', value: 130, value2: 95, unit: 'mmHg' },
  ].map((reading, day) => {
    const takenAt = `2026-06-2${5 + day}T06:00:00.000Z`;
    return {
      ...reading,
      id: randomUUID(),
      goalId: day === 0 ? walk.goal.id : null,
      takenAt,
      updatedAt: takenAt,
    };
  });
  await api.push('measurements', readings);
  const { page, open } = await openPhone({ email: api.email, time: TIME });
  await open(`/stats?goalId=${walk.goal.id}`);

  await expect(chartOf(page, 'Weight')).toContainText('Target 70 kg');
  expect(await countDrawn(chartOf(page, 'Blood pressure'), 'line')).toBe(2);

  const sheet = await printedPage(page, page.getByRole('button', { name: 'Export PDF' }));
  await expect(sheet.getByText('24 Jun to 30 Jun 2026 · Goal: <b>x</b>')).toBeVisible();
  await expect(sheet.getByRole('row', { name: 'Ramipril 5 mg Every day at 08:00' })).toBeVisible();
  await expect(sheet.getByRole('row', { name: '<b>x</b> 6 1 0 86%' })).toBeVisible();
  await expect(sheet.getByText('Average 140/83')).toBeVisible();
  await expect(sheet.getByText('Highest systolic 150/71 · Highest diastolic 130/95')).toBeVisible();
  await expect(sheet.getByRole('listitem')).toHaveText([
    /80 kg/,
    /150\/71 mmHg\s+High/,
    /130\/95 mmHg\s+High/,
  ]);
  await expect(sheet.getByRole('row', { name: 'Metformin paused since 10 Jun 2026' })).toBeVisible();
  await expect(sheet.locator('svg')).toHaveCount(3);
});

test('each kind of regimen is counted in Stats and drawn on a trend’s lanes', async ({
  stack,
  openPhone,
}) => {
  const { email, patient, addReport } = await newLabPatient(stack);
  await addReport('2026-03-30', [{ name: 'CRP', value: '12', unit: 'mg/L', range: '<5' }]);
  const from = (date: string, title: string, fields: Partial<ItemDraft> = {}) =>
    new PlanFixture(`${date} 00:00`, { title, ...fields });

  const asNeeded = from('2026-06-01', 'As needed', { asNeeded: true, times: [] });
  for (const day of ['05', '20'])
    asNeeded.save({
      records: [asNeededRecord(asNeeded.course, asNeeded.at(`2026-06-${day} 10:00`).context)],
    });
  const refilled = from('2026-06-21', 'Refilled').at('2026-06-25 12:00');
  refilled.save({ revisions: [supplyRevision(refilled.course, 60, refilled.context)] });
  const taper = ['40 mg', '20 mg', '10 mg'].map((dose) => ({ dose, days: 5 }));
  const cases = [
    {
      plan: from('2026-06-01', 'Taper', { taper }),
      stats: /40 mg, then 20 mg, then 10 mg.*15 done/,
      runs: 3,
    },
    {
      plan: from('2026-06-01', 'Cycle', { cycle: { daysOn: 21, daysOff: 7 } }),
      stats: /100%23 done/,
      runs: 2,
    },
    {
      plan: from('2026-06-21', 'Eight-hourly', { times: timesEvery(8, '06:00') }),
      stats: /100%30 done/,
      runs: 1,
    },
    {
      plan: from('2026-03-31', 'Monthly', { scheduleKind: 'interval', intervalMonths: 1 }),
      stats: /100%4 done/,
      doses: 4,
    },
    { plan: asNeeded, stats: /^[^%]*2 doses as needed$/, doses: 2 },
    { plan: refilled, stats: /100%10 done/, runs: 1 },
    {
      plan: from('2026-06-21', 'Travelled')
        .at('2026-06-23 12:00')
        .travel(NEW_YORK)
        .at('2026-06-27 12:00')
        .travel('Europe/Berlin'),
      stats: /100%10 done/,
      runs: 1,
    },
    {
      plan: from('2026-06-01', 'Paused')
        .at('2026-06-10 20:00')
        .setState('paused')
        .at('2026-06-21 07:00')
        .setState('running'),
      stats: /100%20 done/,
      runs: 2,
    },
  ];
  await pushPlans(
    patient,
    ...cases.map(({ plan }) => (plan === asNeeded ? plan : doneUntil(plan, '2026-06-30'))),
  );
  const { page, open } = await openPhone({ email, time: TIME });

  await open('/stats');
  await choose(page, 'All time');
  for (const { plan, stats } of cases) await expect(row(page, plan.item.title)).toHaveText(stats);
  await expect(tile(page, 'Adherence')).toContainText('112 of 112');

  await open('/biomarkers/crp');
  await row(page, 'Your plan on the chart').click();
  const chart = chartOf(page, 'C-reactive');
  for (const suggested of ['Cycle', 'Eight-hourly']) {
    await page.getByRole('switch', { name: suggested }).click();
    await expect(chart).not.toContainText(suggested);
  }
  for (const { plan, runs = 0, doses = 0 } of cases) {
    const lane = page.getByRole('switch', { name: plan.item.title });
    await lane.click();
    await expect(chart).toContainText(plan.item.title);
    // Single doses are drawn once their months have been read.
    const drawn = () => Promise.all([countDrawn(chart, 'lane-runs'), countDrawn(chart, 'lane-doses')]);
    await expect.poll(drawn, plan.item.title).toEqual([runs, doses]);
    await lane.click();
    await expect(lane).not.toBeChecked();
  }
});
