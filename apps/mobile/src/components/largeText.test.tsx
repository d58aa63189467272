import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow } from './ListRow';
import { BarText, Text } from './Text';
import { themes } from './theme/themes';

function setPhone(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
}

test('content doubles at most, while titles and bars grow less', async () => {
  await render(
    <>
      <Text>Dose</Text>
      <Text variant="heading">Sodium</Text>
      <Text variant="stat">118</Text>
      <Text variant="title">Today</Text>
      <BarText>
        <Text>Save</Text>
      </BarText>
    </>,
  );

  expect(screen.getByText('Dose')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('Sodium')).toHaveProp('maxFontSizeMultiplier', 1.8);
  expect(screen.getByText('118')).toHaveProp('maxFontSizeMultiplier', 1.6);
  expect(screen.getByText('Today')).toHaveProp('maxFontSizeMultiplier', 1.4);
  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test.each([
  { width: 320, fontScale: 1, lines: 2, color: 'text' },
  { width: 390, fontScale: 1.3, lines: 2, color: 'text' },
  { width: 320, fontScale: 1.3, lines: 4, color: 'error' },
  { width: 390, fontScale: 2, lines: 4, color: 'error' },
] as const)(
  'at $width wide with text at $fontScale, the title of an urgent row has $lines lines in the $color colour',
  async ({ width, fontScale, lines, color }) => {
    setPhone(width, fontScale);

    await render(<ListRow icon="flask" tone="error" title="Sodium" value="118" maxLines={2} />);

    expect(screen.getByText('Sodium')).toHaveProp('numberOfLines', lines);
    expect(screen.getByText('Sodium')).toHaveStyle({ color: themes.light.colors[color] });
    expect(screen.getByText('118')).toBeVisible();
  },
);
