import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { loadRecords } from '@/state/records';

import { closeApp, signInForTest } from '../../../test/account';
import { GoalEditorScreen } from './GoalEditorScreen';

const openEditor = (query: string) =>
  renderRouter(
    { 'goal/edit': GoalEditorScreen, 'goal/[id]': () => null },
    { initialUrl: `/goal/edit?${query}` },
  );

beforeEach(() => signInForTest());
afterEach(() => act(async () => closeApp()));

describe('the goal editor', () => {
  it('saves a goal prefilled from a trend and leads to its page', async () => {
    const app = openEditor('title=Lower%20my%20LDL&kind=monitoring&trendKey=ldl');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(app.getPathname()).not.toBe('/goal/edit'));
    const [goal] = await loadRecords('goals');
    expect(goal).toMatchObject({
      title: 'Lower my LDL',
      kind: 'monitoring',
      trendKey: 'ldl',
      status: 'active',
    });
    expect(app.getPathname()).toBe(`/goal/${goal?.id}`);
  });

  it('shows a missing title and an impossible weight together, and keeps what was typed', async () => {
    openEditor('kind=weight');
    fireEvent.changeText(screen.getByLabelText('Target weight'), '700');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Give the goal a title.')).toBeOnTheScreen();
    expect(screen.getByText('Weight must be between 20 and 400 kg.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('700');
  });
});
