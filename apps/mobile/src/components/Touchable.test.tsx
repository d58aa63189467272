import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

let startMs = 0;

test.each([
  ['a double tap counts once', 'Next', 150, 3, 1],
  ['its second half does not land on the control that has come under the finger', 'Other', 150, 3, 1],
  ['a quick tap on the next row counts', 'Other', 150, 60, 2],
  ['a tap after a pause counts', 'Next', 600, 0, 2],
  ['each tap on a control that repeats counts', 'Zoom', 150, 0, 2],
])('%s', async (_, second, afterMs, distance, count) => {
  const onPress = jest.fn();
  await render(
    <>
      {['Next', 'Other', 'Zoom'].map((name) => (
        <Touchable key={name} aria-label={name} repeats={name === 'Zoom'} onPress={onPress} />
      ))}
    </>,
  );
  const tap = (name: string, atMs: number, pageY: number) =>
    fireEvent.press(screen.getByLabelText(name), {
      nativeEvent: { timestamp: startMs + atMs, pageX: 200, pageY },
    });
  startMs += 10_000;
  await tap('Next', 0, 700);
  await tap(second, afterMs, 700 + distance);

  expect(onPress).toHaveBeenCalledTimes(count);
});
