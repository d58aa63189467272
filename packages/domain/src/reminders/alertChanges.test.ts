import { expect, test } from 'vitest';

import { PlanFixture } from '../../test/planFixture';
import type { ItemDraft } from '../records';
import type { Alert, AlertOptions } from './alert';
import { alertChanges, type HeldAlerts } from './alertChanges';
import { wantedAlerts } from './wantedAlerts';
import { testAlert } from './wording';

const OPTIONS: AlertOptions = { capacity: 50, snoozes: {}, hideNames: false };

const oneDose = (fields: Partial<ItemDraft> = {}) =>
  new PlanFixture('2027-06-07 07:00', { endDate: '2027-06-07', ...fields });
const planOf = (items: PlanFixture[]) => items.flatMap(({ plan }) => plan);
const queueFor = (...items: PlanFixture[]) => wantedAlerts(planOf(items), items[0]!.context, OPTIONS);

function changesFor(held: Partial<HeldAlerts>, ...items: PlanFixture[]) {
  return alertChanges({ pending: [], shown: [], ...held }, planOf(items), items[0]!.context, OPTIONS).changes;
}

function stepsFor(held: Partial<HeldAlerts>, ...items: PlanFixture[]) {
  return changesFor(held, ...items).map(({ step, alert }) => `${step} ${alert.title}`);
}

test('an unchanged plan takes no step, and leaves a test alert alone', () => {
  const item = oneDose({ endDate: null });
  const pending = [...queueFor(item), testAlert(new Date('2027-06-07T05:00:05Z'))];
  expect(stepsFor({ pending }, item)).toEqual([]);
});

test('the alert for what is left is set before the shared one is cancelled', () => {
  const [a, b] = [oneDose({ title: 'A', type: 'habit' }), oneDose({ title: 'B', type: 'habit' })];
  const pending = queueFor(a, b);
  expect(stepsFor({ pending }, a.decide('2027-06-07'), b)).toEqual(['schedule B', 'cancel A and B']);
});

test('replacing a full queue never goes past the limit', () => {
  const pending = queueFor(oneDose({ endDate: null }));
  const replacement = oneDose({ endDate: null, times: ['09:00', '21:00'] });
  const held = new Map<string, Alert>(pending.map((alert) => [alert.id, alert]));

  for (const { step, alert } of changesFor({ pending }, replacement)) {
    if (step === 'schedule') held.set(alert.id, alert);
    else held.delete(alert.id);
    expect(held.size).toBeLessThanOrEqual(OPTIONS.capacity);
  }
  expect(new Set(held.values())).toEqual(new Set(queueFor(replacement)));
});

test('an alert on display loses what was ticked, and goes when nothing is left', () => {
  const [a, b] = [oneDose({ title: 'A' }), oneDose({ title: 'B' })];
  const shown = queueFor(a, b).slice(0, 1);
  a.at('2027-06-07 08:45');

  expect(stepsFor({ shown }, a, b)).toEqual([]);
  expect(stepsFor({ shown }, a.decide('2027-06-07'), b)).toEqual(['reword B']);
  expect(stepsFor({ shown }, a, b.decide('2027-06-07'))).toEqual(['dismiss A and B']);
});

test('a follow-up replaces the first alert on display', () => {
  const item = oneDose();
  expect(stepsFor({ shown: queueFor(item) }, item.at('2027-06-07 08:30'))).toEqual(['dismiss Ramipril']);
});

test('a dose whose alerts never rang is announced once, unless it is settled or long missed', () => {
  const item = oneDose();
  const pending = queueFor(item);
  const announced = () => stepsFor({ pending }, item).filter((step) => !step.startsWith('cancel'));

  item.at('2027-06-07 14:01');
  expect(announced()).toEqual([]);
  item.at('2027-06-07 09:00');
  expect(announced()).toEqual(['show Have you taken Ramipril?']);
  item.decide('2027-06-07');
  expect(announced()).toEqual([]);
});

test('an alert that is ringing just now is left to the system', () => {
  const item = oneDose();
  expect(stepsFor({ pending: queueFor(item) }, item.at('2027-06-07 08:00'))).toEqual([]);
});

test('a late alert that is on display and still listed does not ring again', () => {
  const item = oneDose();
  const pending = queueFor(item);
  expect(stepsFor({ pending, shown: pending.slice(0, 1) }, item.at('2027-06-07 08:07'))).toEqual([
    'cancel Ramipril',
  ]);
});
