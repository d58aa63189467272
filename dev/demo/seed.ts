import { randomUUID } from 'node:crypto';

import type { Clock } from '@steadwell/domain/plan';
import { PREFERENCES_ID, PROFILE_ID, VISIT_QUESTIONS_ID } from '@steadwell/domain/records';

import { ApiClient } from '../apiClient';
import type { MailCatcher } from '../mailCatcher';
import { seedCheckIn } from './checkIn';
import { seedLabs } from './labs';
import { seedPlan } from './plan';

export const DEMO_PATIENT = 'patient@steadwell.test';
export const DEMO_REVIEWER = 'reviewer@steadwell.test';
export const DEMO_REVIEWER_NAME = 'Dr Sam Example';

const PROFILE = {
  id: PROFILE_ID,
  name: 'Maya Example',
  sex: 'female',
  birthDate: '1969-04-12',
  heightCm: 168,
  conditions: ['diabetes', 'hypertension'],
  allergies: 'Penicillin',
  sharesWithReviewer: true,
};

const PREFERENCES = { id: PREFERENCES_ID, trends: { ldl: { pinned: true }, hba1c: { pinned: true } } };

const NOTES = [
  { id: randomUUID(), body: 'Legs ached a little in the first week on the higher dose. It has passed.' },
  {
    id: VISIT_QUESTIONS_ID,
    body: 'Do I still need omeprazole?\nCan the blood sugar test be once a year now?',
  },
];

export interface DemoAccounts {
  readonly patient: ApiClient;
  readonly reviewer: ApiClient;
}

export async function signInDemoAccounts(url: string, mail: MailCatcher): Promise<DemoAccounts> {
  let patient = await ApiClient.signIn(url, mail, DEMO_PATIENT);
  // A first start that was interrupted leaves half of the data behind.
  if ((await patient.pullAll()).length > 0) {
    await patient.request('DELETE', '/me');
    patient = await ApiClient.signIn(url, mail, DEMO_PATIENT);
  }
  return { patient, reviewer: await ApiClient.signIn(url, mail, DEMO_REVIEWER) };
}

/** Two invented years in a patient's life, entered through the public API. */
export async function seedDemo({ patient, reviewer }: DemoAccounts, clock: Clock): Promise<void> {
  const stamped = (record: object): object => ({ ...record, updatedAt: clock.now.toISOString() });
  await patient.push('profile', [stamped(PROFILE)]);
  await patient.push('notes', NOTES.map(stamped));
  await seedPlan(patient, clock);
  await seedCheckIn(patient, clock);
  const seenResults = await seedLabs(patient, reviewer, clock);
  await patient.push('preferences', [stamped({ ...PREFERENCES, seenResults })]);
}
