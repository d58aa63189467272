import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from './Sheet';

function sheets(titles: string[], content: ReactNode = null) {
  return (
    <View>
      {titles.map((title) => (
        <Sheet key={title} visible title={title} onClose={jest.fn()}>
          {content}
        </Sheet>
      ))}
    </View>
  );
}

const shown = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
const aMoment = () => act(() => jest.advanceTimersByTimeAsync(500));

beforeEach(() => jest.useFakeTimers());

test('a sheet that replaces another is presented only after that one has gone', async () => {
  render(sheets(['Reading']));
  expect(shown()).toEqual(['Reading']);

  screen.rerender(sheets(['Advice']));
  expect(shown()).toEqual([]);
  await aMoment();
  expect(shown()).toEqual(['Advice']);
});

test('of two sheets side by side, the second waits until the first is closed', async () => {
  render(sheets(['Dose', 'Reading']));
  await aMoment();
  expect(shown()).toEqual(['Dose']);

  screen.rerender(sheets(['Reading']));
  await aMoment();
  expect(shown()).toEqual(['Reading']);
});

test('a sheet inside another opens over it', async () => {
  render(sheets(['Reading'], sheets(['Date'])));
  await aMoment();
  expect(shown()).toEqual(['Reading', 'Date']);
});
