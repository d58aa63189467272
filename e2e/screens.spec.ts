import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import type { Page } from '@playwright/test';

import { MOBILE_DIR } from '../scripts/paths';
import { faultsOn } from './screens/audit';
import type { SeededIds } from './screens/seed';
import {
  EMPTY_STOPS,
  pathOf,
  PATIENT_TOURS,
  REVIEWER_STOPS,
  SIGNED_OUT_STOPS,
  type Stop,
  take,
} from './screens/stops';
import { test } from './screens/test';
import { expect } from './support/test';

const TIME_PER_CHECK_MS = 30_000;

async function faultsAlong(page: Page, stops: readonly Stop[], ids?: SeededIds) {
  const faults: string[] = [];
  async function check(place: string) {
    test.setTimeout(test.info().timeout + TIME_PER_CHECK_MS);
    faults.push(...(await faultsOn(page)).map((fault) => `${place}, ${fault}`));
  }

  for (const stop of stops) {
    await test.step(stop.route, async () => {
      const path = `/app${pathOf(stop, ids)}`;
      await page.goto(path);
      await check(stop.route);
      await expect(page.getByRole('heading', { name: /Something went wrong|isn’t here/ })).toBeHidden();
      for (const [index, step] of (stop.steps ?? []).entries()) {
        const closesSheet = step === 'Close' && (await page.getByRole('dialog').isVisible());
        await take(page, step);
        if (!closesSheet) await check(`${stop.route} after step ${index + 1}`);
      }
    });
  }
  return faults;
}

test('every route has a stop', () => {
  const routes = readdirSync(join(MOBILE_DIR, 'src/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.slice(0, -'.tsx'.length).split(sep))
    .map((parts) => `/${parts.filter((part) => part !== 'index' && !part.startsWith('(')).join('/')}`);
  const visited = [...Object.values(PATIENT_TOURS).flat(), ...REVIEWER_STOPS, ...SIGNED_OUT_STOPS].map(
    ({ route }) => route,
  );

  expect(new Set(visited)).toEqual(new Set(routes));
});

test('the checks notice faint, clipped, split and raw text, and a small or unreachable button', async ({
  page,
}) => {
  await page.setContent(`<main>
    <p style="color: #bbb; background: #fff">Faint</p>
    <p style="width: 40px; overflow: hidden">Hydrochlorothiazide</p>
    <p style="width: 30px; overflow-wrap: break-word">Normal</p>
    <p>doctor_visit</p>
    <button style="width: 60px; height: 40px">Low</button>
    <button style="position: fixed; top: 30rem; width: 60px; height: 44px">Far</button>
  </main>`);

  const faults = (await faultsOn(page)).join('\n');

  expect(faults).toContain('color-contrast');
  expect(faults).toContain('"Hydrochlorothiazide" overflows or is clipped');
  expect(faults).toContain('"Normal" is split over two lines');
  expect(faults).toContain('"doctor_visit" shows a raw value');
  expect(faults).toContain('"Low" is only 60 by 40');
  expect(faults).toContain('text at 150%: "Far" reaches off the screen');
  expect(faults).not.toContain('text at 100%: "Far" reaches');
});

for (const [name, stops] of Object.entries(PATIENT_TOURS)) {
  test(`${name} are accessible and fit a narrow phone`, async ({ seededPage, seeded }) => {
    expect(await faultsAlong(seededPage, stops, seeded.ids)).toEqual([]);
  });
}

test("a new account's empty screens are accessible and fit a narrow phone", async ({ patient }) => {
  expect(await faultsAlong(patient.page, EMPTY_STOPS)).toEqual([]);
});

test("a reviewer's screens are accessible and fit a narrow phone", async ({ reviewer, seeded }) => {
  expect(await faultsAlong(reviewer.page, REVIEWER_STOPS, seeded.ids)).toEqual([]);
});

test('signing in is accessible and fits a narrow phone', async ({ page }) => {
  expect(await faultsAlong(page, SIGNED_OUT_STOPS)).toEqual([]);
});
