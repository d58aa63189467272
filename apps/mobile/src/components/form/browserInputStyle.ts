import type { CSSProperties } from 'react';

import { corners, fonts, scaled, type Theme } from '../theme';
import { INPUT_HEIGHT, INPUT_PADDING } from './InputBox';

/** Makes a browser's own control fill an `InputBox`. */
export function browserInputStyle({ colors }: Theme): CSSProperties {
  return {
    flex: 1,
    width: 0,
    height: INPUT_HEIGHT,
    padding: `0 ${INPUT_PADDING}px`,
    border: 0,
    borderRadius: corners.control,
    outlineColor: colors.action,
    background: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: scaled(16),
    appearance: 'none',
  };
}
