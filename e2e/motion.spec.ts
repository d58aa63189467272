import type { Page } from '@playwright/test';

import { actionCheckbox, addMedication, shown } from './pages/plan';
import { press } from './pages/shell';
import { type Phone, signIn } from './support/phone';
import { expect, test } from './support/test';

const MONDAY_MORNING = '2027-06-07T07:00:00+02:00';

/** From the next load on, notes at each frame how far down the screen the element is. */
function watchPlaces(page: Page, selector: string) {
  return page.addInitScript(`
    window.places = new Set();
    requestAnimationFrame(function note() {
      const box = document.querySelector(${JSON.stringify(selector)})?.getBoundingClientRect();
      if (box?.height) places.add(box.top);
      requestAnimationFrame(note);
    });
  `);
}

const placesOn = (page: Page) => page.evaluate<number[]>('[...places]');

test('the doses stay where they first appear, although reminders are off', async ({ openPhone }) => {
  const phone = await openPhone({ time: MONDAY_MORNING, permissions: [] });
  const { page } = phone;
  await watchPlaces(page, '[role=checkbox][aria-label^=Ramipril]');
  await phone.open('/');

  for (const showToday of [() => addMedication(page, { name: 'Ramipril' }), () => phone.open('/')]) {
    await showToday();
    await expect(shown(page, 'Reminders are off')).toBeVisible();
    await page.clock.runFor(1000);
    expect(await placesOn(page)).toHaveLength(1);
  }
});

test('the doses stay in place while a new device is slow to fetch its history', async ({
  openPhone,
  page,
  stack,
}) => {
  const first = await openPhone({ time: MONDAY_MORNING });
  await addMedication(first.page, { name: 'Ramipril' });
  await expect(shown(first.page, 'Everything is synced')).toBeVisible();

  await page.clock.install({ time: MONDAY_MORNING });
  const dose = actionCheckbox(page, 'Ramipril');
  const pull = /\/sync(\?|$)/;
  await page.route(pull, (route) => route.abort());
  await signIn(page, stack, first.email, page.getByText(/^This device’s clock/));
  await expect(shown(page, 'Still fetching your records')).toBeVisible();
  const place = await dose.boundingBox();
  await page.unroute(pull);
  await expect(shown(page, 'Still fetching your records')).toBeHidden();

  expect(await dose.boundingBox()).toEqual(place);
});

test('a toast slides in, unless the device asks for less motion', async ({ openPhone }) => {
  async function placesOfToast(phone: Phone) {
    await addMedication(phone.page, { name: 'Ramipril' });
    await watchPlaces(phone.page, '[role=alert]');
    await phone.open('/');
    await actionCheckbox(phone.page, 'Ramipril').waitFor();
    await phone.page.clock.pauseAt('2027-06-07T08:00:00+02:00');
    await actionCheckbox(phone.page, 'Ramipril').click();
    await shown(phone.page, 'Undo').waitFor();
    await phone.page.clock.runFor(1000);
    return (await placesOn(phone.page)).length;
  }

  expect(await placesOfToast(await openPhone({ time: MONDAY_MORNING }))).toBe(1);
  expect(
    await placesOfToast(await openPhone({ time: MONDAY_MORNING, reducedMotion: 'no-preference' })),
  ).toBeGreaterThan(2);
});

test('a sheet rises into place, unless the device asks for less motion', async ({ openPhone }) => {
  async function riseOfSheet({ page }: Phone) {
    await page.getByRole('button', { name: 'Add', exact: true }).waitFor();
    await page.clock.pauseAt('2027-06-07T08:00:00+02:00');
    await press(page, 'Add');
    const heading = page.getByRole('heading', { name: 'Add', exact: true });
    const first = await heading.boundingBox();
    await page.clock.resume();
    return async () => first!.y - (await heading.boundingBox())!.y;
  }
  const still = await riseOfSheet(await openPhone({ time: MONDAY_MORNING }));
  const moving = await riseOfSheet(await openPhone({ time: MONDAY_MORNING, reducedMotion: 'no-preference' }));

  await expect.poll(moving).toBe(32);
  expect(await still()).toBe(0);
});
