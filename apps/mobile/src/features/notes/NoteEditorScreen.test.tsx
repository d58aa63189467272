import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { loadRecords, saveChanges } from '@/state/records';

import { signInForTest } from '../../../test/account';
import { idOf, noteChange } from '../../../test/testDevice';
import { launchApp, settle } from '../../../test/wholeApp';

const alert = jest.spyOn(Alert, 'alert');

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function answer(text: string) {
  alert.mock.lastCall[2].find((button) => button.text === text).onPress();
  await settle();
}

async function editNote() {
  await signInForTest();
  await saveChanges([noteChange(1, 'Old text')]);
  const app = await launchApp(`/notes/edit?id=${idOf(1)}`);
  fireEvent.changeText(screen.getByLabelText('Note'), 'New text');
  return app;
}

describe('the note editor', () => {
  it('asks before edits are dropped, and leads to the list even when a link opened it', async () => {
    const app = await editNote();
    await press('Close');
    await answer('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('New text');

    await press('Close');
    await answer('Discard');

    expect(app.getPathname()).toBe('/notes');
    expect(await loadRecords('notes')).toMatchObject([{ body: 'Old text' }]);
  });

  it('keeps the typed text when the note is deleted from under it', async () => {
    await editNote();
    await act(() => saveChanges([{ kind: 'notes', remove: idOf(1) }]));
    await press('Save');

    expect(await loadRecords('notes')).toMatchObject([{ body: 'New text' }]);
  });
});
