import { randomUUID } from 'node:crypto';

import { noteField, openNotes, writeNote } from './pages/notes';
import { answer, press, row } from './pages/shell';
import { restart } from './support/storage';
import { expect, test } from './support/test';

test('notes are written, found, edited and deleted', async ({ patient: { page } }) => {
  await openNotes(page);
  await writeNote(page, 'Ask Dr Müller\nabout the evening dose');
  await writeNote(page, 'Dizzy after lunch');

  await page.getByRole('searchbox').fill('DOSE muller');
  await expect(row(page, 'Dizzy after lunch')).toBeHidden();

  await row(page, 'Ask Dr Müller').click();
  await noteField(page).fill('Dr Müller halved the dose');
  await press(page, 'Save');
  await row(page, 'Dr Müller halved the dose').click();
  await press(page, 'Delete note');
  await answer(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'No note matches' })).toBeVisible();

  await restart(page);
  await expect(row(page, 'Dizzy after lunch')).toBeVisible();
  await expect(row(page, 'Dr Müller halved the dose')).toBeHidden();
});

test('typed text is never cut short, nor lost without a question', async ({ patient: { page } }) => {
  const tooLong = 'a'.repeat(5001);
  await openNotes(page);
  await press(page, 'New note');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Write something first.');

  await noteField(page).fill(tooLong);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Use 5000 characters or fewer.');

  await press(page, 'Close');
  await answer(page, 'Keep editing');
  await page.evaluate(() => history.back());
  await answer(page, 'Keep editing');
  await expect(page).toHaveURL(/\/notes\/edit$/);
  await expect(noteField(page)).toHaveValue(tooLong);

  await page.evaluate(() => history.back());
  await answer(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
});

test('a note begun in a goal belongs to it until it is taken out', async ({ patient }) => {
  const { page } = patient;
  const goal = {
    id: randomUUID(),
    updatedAt: '2026-05-04T08:00:00.000Z',
    title: 'Sleep better',
    kind: 'habit',
    startDate: '2026-05-04',
    status: 'active',
  };
  await (await patient.api()).push('goals', [goal]);
  await patient.open(`/goal/${goal.id}`);

  await press(page, 'Add note');
  await noteField(page).fill('No coffee after two');
  await press(page, 'Save');
  await row(page, 'No coffee after two').click();
  await page.getByRole('combobox', { name: 'Goal' }).selectOption({ label: 'No goal' });
  await press(page, 'Save');

  await expect(page.getByText('No notes for this goal yet.')).toBeVisible();
});

test('a long list draws only the rows in view, also behind an editor, and keeps its place', async ({
  patient,
}) => {
  const { page } = patient;
  const notes = Array.from({ length: 300 }, (_, age) => ({
    id: randomUUID(),
    updatedAt: new Date(Date.UTC(2026, 0, -age)).toISOString(),
    body: `Entry ${age}`,
  }));
  await (await patient.api()).push('notes', notes);
  await patient.open('/notes');
  await row(page, 'Entry 0').hover();
  await page.mouse.wheel(0, 2000);

  // The tap comes while the list still moves, so the end of the scroll is reported behind the editor.
  await row(page, 'Entry 28').evaluate((entry: HTMLElement) => {
    document.addEventListener('scroll', () => setTimeout(() => entry.click()), { capture: true, once: true });
    entry.scrollIntoView({ block: 'center' });
  });
  await noteField(page).pressSequentially('!');
  await press(page, 'Close');
  expect(await page.getByText(/^Entry \d+$/).count()).toBeLessThan(60);

  await answer(page, 'Discard');
  await expect(row(page, 'Entry 28')).toBeInViewport();
});
