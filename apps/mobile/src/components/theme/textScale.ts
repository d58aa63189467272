import { type TextStyle, useWindowDimensions } from 'react-native';

/** A font size or line height that follows the system's text size. A phone scales these by itself. */
export const scaled = (points: number): number => points;

/** The style that stands in for `maxFontSizeMultiplier` where that is not heeded. */
export const scaledUpTo = (_limit: number): TextStyle | undefined => undefined;

/** How many times larger than usual the person wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
