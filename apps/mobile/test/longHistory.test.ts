import { fireEvent, screen } from 'expo-router/testing-library';

import { spanOfDays } from '@/data/periods';
import { currentAccount } from '@/state/sessionStore';

import { PlanFixture } from '../../../packages/domain/test/planFixture';
import { receiveFromServer, signInForTest } from './account';
import { aBiomarker, aReadyResult } from './labResults';
import { idOf } from './testDevice';
import { launchApp, settle } from './wholeApp';

async function receivePlan({ goal, item, revisions, records }: PlanFixture) {
  await receiveFromServer('goals', [goal]);
  await receiveFromServer('plan-revisions', revisions);
  await receiveFromServer('plan-actions', records);
  await receiveFromServer('plan-items', [item]);
  return item.id;
}

/** Started on 1 January 2026, and done on these dates alone. */
function doneOn(from, to, draft = {}) {
  const plan = new PlanFixture('2026-01-01 00:00', draft).at('2027-06-07 06:00');
  return plan.record(plan.actions(from, to), 'done');
}

async function open(url) {
  await launchApp(url);
  await settle();
}

const isRead = (date) =>
  currentAccount()
    .records.mirror('plan-actions')
    .isLoaded(spanOfDays(new Date(date), new Date(date)));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-06-07T04:00:00Z'), advanceTimers: true });
  await signInForTest();
});

test('a trend counts the doses between two old tests, and reads no others until they are asked for', async () => {
  await receivePlan(doneOn('2026-01-01', '2026-09-10', { title: 'Metformin' }));
  const results = ['2025-12-01', '2026-03-01', '2026-09-01', '2026-09-21'].map((sampleDate, index) =>
    aReadyResult({ id: idOf(index + 1), sampleDate, biomarkers: [aBiomarker({ value: 9 - index })] }),
  );
  await receiveFromServer('lab-results', results);
  await open('/biomarkers/glucose');

  expect(screen.getByText(/you took Metformin.* on 50% of occasions/)).toBeOnTheScreen();
  expect(['2026-02-01', '2026-06-01'].map(isRead)).toEqual([false, false]);

  fireEvent.press(screen.getByRole('button', { name: /Before and after/ }));
  expect(screen.queryByText(/you took 0% of the doses/)).toBeNull();
  await settle();
  expect(screen.getByText(/you took 100% of the doses/)).toBeOnTheScreen();
  expect(isRead('2026-06-01')).toBe(false);
});

test('a habit’s page counts a streak of over a year', async () => {
  await open(`/item/${await receivePlan(doneOn('2026-06-01', '2027-06-06', { type: 'habit' }))}`);

  expect(screen.getByText('371')).toBeOnTheScreen();
});

test('a course that ended long ago shows its last doses as taken', async () => {
  await open(`/item/${await receivePlan(doneOn('2026-01-01', '2026-03-01', { endDate: '2026-03-01' }))}`);

  expect(screen.getByText('History')).toBeOnTheScreen();
  expect(screen.queryByText('Missed')).toBeNull();
  expect(isRead('2026-01-10')).toBe(false);
});

test('the figures of all time count every dose of twelve medicines', async () => {
  for (let count = 0; count < 12; count++) await receivePlan(doneOn('2026-01-01', '2026-01-10'));
  await open('/stats');
  fireEvent.press(screen.getByRole('radio', { name: 'All time' }));
  await settle();
  await settle();

  expect(screen.getByText(/^120 of 6,?264 actions$/)).toBeOnTheScreen();
});
