import { themes } from './themes';

/** As WCAG 2 defines it. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

it.each(Object.values(themes))(
  'keeps all text of the $scheme theme at a contrast of 4.5 or more',
  ({ colors, tones }) => {
    const pairs = [
      ...Object.values(tones).flatMap(({ strong, tint }) => [
        [strong, tint],
        [strong, colors.card],
        [strong, colors.page],
        [strong, colors.finished],
        [colors.text, tint],
        [colors.textSecondary, tint],
      ]),
      [colors.onAction, colors.action],
      [colors.onHero, colors.heroStart],
      [colors.onToast, colors.toast],
      [colors.toastAction, colors.toast],
    ];

    expect(pairs.filter((pair) => !(contrast(pair) >= 4.5))).toEqual([]);
  },
);
