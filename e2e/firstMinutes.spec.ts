import { PREFERENCES_ID } from '@steadwell/domain/records';

import { actionCheckbox, field, saveAndClose, shown } from './pages/plan';
import { openTab, press, row } from './pages/shell';
import { chartOf, newLabPatient } from './pages/trends';
import { expect, test } from './support/test';

test('signing in takes no tap, and from Today a medicine takes three, a pinned trend two and the file picker three', async ({
  page,
  stack,
}) => {
  const { email, patient, addReport } = await newLabPatient(stack);
  await addReport('2026-03-02', [{ name: 'Glucose', value: '5.1', unit: 'mmol/L', range: '3.9-5.5' }]);
  await patient.push('preferences', [
    { id: PREFERENCES_ID, updatedAt: new Date().toISOString(), trends: { glucose: { pinned: true } } },
  ]);
  await page.context().grantPermissions(['notifications']);
  await page.clock.install({ time: '2026-06-01T06:00:00+02:00' });

  await test.step('signing in, by typing alone', async () => {
    await page.goto('/app/');
    await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeFocused();
    await page.keyboard.type(`${email}\n`);
    await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
    await page.keyboard.type(await stack.mail.nextCode(email));

    await expect(shown(page, 'No actions today')).toBeVisible();
    for (const name of ['Create goal', 'Add a medicine', 'Add a lab report'])
      await expect(page.getByRole('button', { name })).toBeVisible();
  });

  await test.step('a first medicine', async () => {
    await press(page, 'Add');
    await expect(row(page, 'Reading')).toBeVisible();
    await row(page, 'Medicine').click();
    await expect(field(page, 'Name')).toBeFocused();
    await page.keyboard.type('Ramipril');
    await saveAndClose(page);

    await expect(actionCheckbox(page, /Ramipril/)).toBeVisible();
  });

  await test.step('its dose, years ahead', async () => {
    await press(page, 'Choose a later day');
    await field(page, 'Date').fill('2029-06-01');
    await press(page, 'Show this day');

    await expect(page.getByRole('heading', { name: '2029' })).toBeVisible();
    await expect(shown(page, 'Ramipril')).toBeVisible();
    await press(page, 'Back to today');
  });

  await test.step('the file picker', async () => {
    await press(page, 'Add');
    await row(page, 'Lab report').click();
    await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
    await page.goBack();
  });

  await test.step('a pinned trend', async () => {
    await openTab(page, 'Dashboard');
    await page.getByRole('button', { name: /^Glucose.*5\.1/ }).click();

    await expect(chartOf(page, 'Glucose')).toBeVisible();
  });
});
