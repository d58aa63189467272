import type { Page } from '@playwright/test';

import { chooseFile } from '../pages/values';
import { LONG_MEDICINE, type SeededIds } from './seed';

/** A pattern for the start of a button's name, or anything else that a person does. */
type Step = string | ((page: Page) => Promise<unknown>);

export interface Stop {
  /** As the route's file names it. */
  readonly route: string;
  /** The record that fills `[id]`, or else `?id=`. */
  readonly id?: keyof SeededIds;
  readonly key?: string;
  /** Taken one after another. What each leaves on the screen is checked too. */
  readonly steps?: readonly Step[];
}

const pick = (name: string) => (page: Page) => page.getByRole('radio', { name }).first().click();
const flip = (name: string) => (page: Page) => page.getByRole('switch', { name }).click();
const type = (label: string, text: string) => (page: Page) =>
  page.getByRole('textbox', { name: label }).first().fill(text);

const PLAN_STOPS: readonly Stop[] = [
  {
    route: '/',
    steps: [
      LONG_MEDICINE,
      'Close',
      'Choose an earlier day',
      'Close',
      'Add$',
      'Close',
      'Log a measurement',
      'Save',
    ],
  },
  { route: '/goals' },
  { route: '/goal/[id]', id: 'goal', steps: ['Delete goal'] },
  { route: '/goal/edit', steps: ['Save', type('Title', 'Sleep better'), 'Close'] },
];

const ITEM_STOPS: readonly Stop[] = [
  { route: '/item/[id]', id: 'item', steps: ['Stop'] },
  {
    route: '/item/edit',
    id: 'item',
    steps: [
      'More options',
      flip('A different dose on some weekdays'),
      flip('Change the dose in steps'),
      flip('Count my supply'),
    ],
  },
  { route: '/medicines' },
  { route: '/visits' },
  { route: '/measurements', steps: [pick('Blood pressure'), '\\d+/\\d+'] },
  { route: '/expert-plans' },
  { route: '/expert-plans/[id]', id: 'template' },
];

const RECORD_STOPS: readonly Stop[] = [
  { route: '/records' },
  { route: '/document/[id]', id: 'document', steps: ['Edit document'] },
  { route: '/document/edit' },
  { route: '/labs' },
  { route: '/labs/upload', steps: ['Add details', 'Upload'] },
  { route: '/labs/[id]', id: 'readyLab' },
  { route: '/labs/[id]', id: 'waitingLab', steps: ['Ask about this result'] },
  { route: '/labs/batch/[id]', id: 'labBatch' },
  { route: '/labs/[id]', id: 'failedLab' },
];

const OWN_ENTRY_STOPS: readonly Stop[] = [
  { route: '/notes' },
  { route: '/notes/edit', id: 'note' },
  { route: '/values', steps: ['15 Jan 2020', 'Send for review'] },
  {
    route: '/values/edit',
    steps: [
      (page) => page.getByLabel('Search for the test').fill('glucose'),
      'Glucose',
      'More details',
      'Save',
    ],
  },
  {
    route: '/values/import',
    steps: [
      (page) =>
        chooseFile(page, 'Results.csv', 'Date,TSH (mIU/L),Weight\n2020-01-15,2,80\n2020-02-15,pending,79'),
      pick('kg'),
    ],
  },
];

const TREND_STOPS: readonly Stop[] = [
  { route: '/biomarkers', steps: ['Share'] },
  { route: '/biomarkers/[key]', key: 'glucose', steps: ['Start a goal'] },
  { route: '/biomarkers/[key]', key: 'sodium', steps: ['Set a target'] },
  { route: '/biomarkers/table' },
  { route: '/biomarkers/compare', steps: ['What to compare'] },
  { route: '/visit-page' },
  { route: '/dashboard' },
  { route: '/questionnaire' },
  { route: '/stats', steps: [pick('Custom'), 'Actions as a table'] },
];

const SETTING_STOPS: readonly Stop[] = [
  { route: '/profile', steps: ['Theme', 'Close', 'Download everything', 'Close', 'Delete account'] },
  { route: '/profile/edit' },
  { route: '/units' },
  { route: '/reminders' },
  { route: '/incoming' },
  { route: '/about' },
  { route: '/devices' },
  // It turns a patient away. Its steps are checked in signInClinic.spec.ts.
  { route: '/authenticator' },
  { route: '/+not-found' },
];

/** Each is one test, so that they spread over the workers. */
export const PATIENT_TOURS = {
  'Today and the goals': PLAN_STOPS,
  'plan items and expert plans': ITEM_STOPS,
  'documents and lab results': RECORD_STOPS,
  'notes and own values': OWN_ENTRY_STOPS,
  'trends and reports': TREND_STOPS,
  'the settings': SETTING_STOPS,
};

export const REVIEWER_STOPS: readonly Stop[] = [
  { route: '/review' },
  {
    route: '/review/[id]',
    id: 'waitingLab',
    steps: ['History', 'Close', 'Show the original', 'Close', 'Send back', 'Close', 'Edit: '],
  },
  { route: '/review/batch/[id]', id: 'labBatch' },
  { route: '/publishing' },
  { route: '/publishing/plan', id: 'template', steps: ['Item 1'] },
  { route: '/publishing/questionnaire', id: 'questionnaire', steps: ['Question 1'] },
];

export const SIGNED_OUT_STOPS: readonly Stop[] = [{ route: '/sign-in', steps: ['Send code', requestCode] }];

/** The lists, as a new account finds them. */
export const EMPTY_STOPS: readonly Stop[] = [
  ...['/', '/goals', '/medicines', '/visits', '/measurements', '/records', '/labs', '/biomarkers'],
  ...['/notes', '/dashboard', '/stats'],
].map((route) => ({ route }));

async function requestCode(page: Page) {
  await type('E-mail address', 'alexandra.featherstonehaugh@hospital.example.org')(page);
  await take(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
}

export function pathOf({ route, id, key = '' }: Stop, ids?: SeededIds) {
  if (!id || !ids) return route.replace('[key]', key);
  return route.includes('[id]') ? route.replace('[id]', ids[id]) : `${route}?id=${ids[id]}`;
}

export async function take(page: Page, step: Step) {
  if (typeof step !== 'string') return step(page);
  const name = new RegExp(`^${step}`);
  const sheet = page.getByRole('dialog');
  const front = (await sheet.count()) > 0 ? sheet : page;
  return front.getByRole('button', { name }).first().click();
}
