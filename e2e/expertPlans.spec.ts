import { field, saveAndClose, shown } from './pages/plan';
import { answer, openTab, press, row } from './pages/shell';
import { signIn } from './support/phone';
import { expect, test } from './support/test';

test('acceptance check 10: adopting a template with 4 items makes a goal whose 4 items can be edited', async ({
  patient: { page },
}) => {
  await openTab(page, 'Goals');
  await page.getByRole('button', { name: 'Browse expert plans' }).click();
  await row(page, 'A regular night’s sleep').click();
  await expect(page.getByRole('heading', { name: '4 items' })).toBeVisible();
  await press(page, 'Adopt');

  for (const title of [
    'Get up at the usual time',
    'Keep the evening light',
    'Put screens away',
    'Go to bed',
  ]) {
    await expect(row(page, title)).toBeVisible();
  }
  await row(page, 'Go to bed').click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await field(page, 'Time').fill('23:15');
  await saveAndClose(page);
  await expect(shown(page, /Every day at 23:15/)).toBeVisible();
});

test('plans that were never fetched say that there is no connection, and load on a retry', async ({
  page,
  stack,
}) => {
  await page.route('**/templates*', (route) => route.abort());
  await signIn(page, stack, stack.newEmail());
  await openTab(page, 'Goals');
  await page.getByRole('button', { name: 'Browse expert plans' }).click();
  await expect(shown(page, /No connection/)).toBeVisible();
  await page.unroute('**/templates*');
  await page.getByRole('button', { name: /Try again|Retry/ }).click();
  await expect(row(page, 'Steady weight loss')).toBeVisible();
});

test('a reviewer publishes, edits and unpublishes a plan, and an adopted goal stays as it was', async ({
  reviewer,
  openPhone,
}) => {
  const desk = reviewer.page;
  await reviewer.open('/publishing');
  await press(desk, 'New expert plan');
  await field(desk, 'Title').fill('Back on your feet');
  await field(desk, 'Name').fill('Stretch');
  await field(desk, 'First day').fill('third');
  await press(desk, 'Save');
  await expect(shown(desk, 'Name the problem that this plan is for.')).toBeVisible();
  await expect(shown(desk, /Enter a whole number/)).toBeVisible();
  await field(desk, 'Problem').fill('Back pain');
  await field(desk, 'First day').fill('3');
  await desk.getByRole('switch', { name: 'Published' }).click();
  await saveAndClose(desk);

  const patient = await openPhone({ time: '2026-05-04T10:00:00+02:00' });
  await patient.open('/expert-plans');
  await row(patient.page, 'Back on your feet').click();
  await expect(shown(patient.page, /From 6 May 2026/)).toBeVisible();
  await press(patient.page, 'Adopt');
  await expect(row(patient.page, 'Stretch')).toBeVisible();

  await row(desk, 'Back on your feet').click();
  await desk.getByRole('button', { name: /^Item 1/ }).click();
  await field(desk, 'Name').fill('Swim');
  await desk.getByRole('switch', { name: 'Published' }).click();
  await saveAndClose(desk);
  await expect(row(desk, 'Back on your feet')).toContainText('Unpublished');

  await patient.page.reload();
  await expect(row(patient.page, 'Stretch')).toBeVisible();
  await patient.open('/expert-plans');
  await expect(row(patient.page, 'Steady weight loss')).toBeVisible();
  await expect(row(patient.page, 'Back on your feet')).toBeHidden();
});

test('a plan adopted in the evening starts tomorrow, asks before a second adoption, and not once withdrawn', async ({
  openPhone,
}) => {
  const { page, open } = await openPhone({ time: '2027-06-07T21:00:00+02:00' });
  const openPlan = () => open('/expert-plans').then(() => row(page, 'A regular night’s sleep').click());
  await openPlan();
  await expect(field(page, 'First day')).toHaveValue('2027-06-08');
  await press(page, 'Adopt');
  await expect(row(page, 'Go to bed')).toBeVisible();

  await openPlan();
  await press(page, 'Adopt');
  await expect(page.getByRole('alertdialog')).toContainText('You already follow this plan');
  await answer(page, 'Cancel');
  await page.route('**/templates*', (route) => route.fulfill({ json: [] }));
  await press(page, 'Adopt');
  await expect(shown(page, 'This plan is no longer published')).toBeVisible();
});
