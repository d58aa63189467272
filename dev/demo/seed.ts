import type { Clock } from '@steadwell/domain/plan';
import { PROFILE_ID } from '@steadwell/domain/records';

import { ApiClient } from '../apiClient';
import type { MailCatcher } from '../mailCatcher';
import { seedCheckIn } from './checkIn';
import { seedLabs } from './labs';
import { seedPlan } from './plan';

export const DEMO_PATIENT = 'patient@steadwell.test';
export const DEMO_REVIEWER = 'reviewer@steadwell.test';

const PROFILE = {
  id: PROFILE_ID,
  sex: 'female',
  birthDate: '1969-04-12',
  heightCm: 168,
  conditions: ['hypertension'],
  sharesWithReviewer: true,
};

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
  await patient.push('profile', [{ ...PROFILE, updatedAt: clock.now.toISOString() }]);
  await seedPlan(patient, clock);
  await seedCheckIn(patient, clock);
  await seedLabs(patient, reviewer, clock);
}
