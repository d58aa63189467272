import { openNotes, writeNote } from './pages/notes';
import { answer, openTab, press, row } from './pages/shell';
import { signIn } from './support/phone';
import { expect, test } from './support/test';

test('details are checked, and saved to the account', async ({ patient }) => {
  const { page } = patient;
  await openTab(page, 'Profile');
  await row(page, 'Height').click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByLabel('Birth date').fill('2099-01-01');
  await page.getByLabel('Height').fill('1,68');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(['between 1900 and today', 'between 30 and 260 cm']);

  await page.getByLabel('Birth date').fill('1961-05-04');
  await page.getByLabel('Height').fill('168,5');
  await page.getByRole('checkbox', { name: 'Diabetes' }).click();
  await page.getByRole('textbox', { name: 'Allergies' }).fill('Penicillin');
  await press(page, 'Save');

  await expect(row(page, 'Birth date')).toContainText('4 May 1961');
  await expect(row(page, 'Height')).toContainText('168.5 cm');
  await expect(row(page, 'Conditions and more')).toContainText('Diabetes · Allergies: Penicillin');
  const api = await patient.api();
  await expect
    .poll(() => api.request('GET', '/me'))
    .toMatchObject({ sex: 'female', birthDate: '1961-05-04', heightCm: 168.5 });
});

test('the theme follows the system until one is chosen, and the choice outlasts a restart', async ({
  patient: { page },
}) => {
  const [light, dark] = ['rgb(242, 247, 246)', 'rgb(16, 26, 28)'];
  const body = page.locator('body');
  await openTab(page, 'Profile');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(body).toHaveCSS('background-color', dark);

  await row(page, 'Theme').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.reload();

  await expect(row(page, 'Theme')).toContainText('Light');
  await expect(body).toHaveCSS('background-color', light);
});

test('only a specialist is offered the review queue', async ({ patient, reviewer }) => {
  await openTab(patient.page, 'Profile');
  await expect(row(patient.page, 'Sign out')).toBeVisible();
  await expect(row(patient.page, 'Review queue')).toBeHidden();

  await openTab(reviewer.page, 'Profile');
  await row(reviewer.page, 'Review queue').click();
  await expect(reviewer.page).toHaveURL(/\/review$/);
});

test('signing out warns of unsent changes, and leaves nothing for the next person', async ({
  patient: { page },
  stack,
}) => {
  await openNotes(page);
  await page.context().setOffline(true);
  await writeNote(page, 'Private');
  await press(page, 'Back');
  await openTab(page, 'Profile');

  await row(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 change has not been sent');
  await answer(page, 'Sign out anyway');
  await expect(page).toHaveURL(/\/sign-in$/);

  await page.context().setOffline(false);
  await signIn(page, stack, stack.newEmail());
  await openNotes(page);
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
});

test('deleting the account clears every device and says why, even if the reply is lost', async ({
  patient,
  openPhone,
}) => {
  const { page } = patient;
  const otherDevice = await openPhone({ email: patient.email });
  await openTab(page, 'Profile');
  await row(page, 'Delete account').click();
  await expect(page.getByRole('button', { name: 'Delete everything' })).toBeDisabled();

  await page.route('**/me', (route) => route.fetch().then(() => route.abort()));
  await page.getByRole('switch', { name: /I understand/ }).click();
  await press(page, 'Delete everything');

  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toHaveValue('');

  await otherDevice.open('/');
  for (const device of [page, otherDevice.page]) {
    await expect(device.getByText('Its records, files and reminders were removed')).toBeVisible();
    expect(JSON.stringify(await device.context().storageState({ indexedDB: true }))).not.toMatch(
      /accounts\/|token/,
    );
  }
});
