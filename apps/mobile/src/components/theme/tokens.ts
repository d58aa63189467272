export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpaceName = keyof typeof space;

export const corners = { tight: 6, control: 10, card: 12, panel: 16, round: 999 } as const;

export const OUTLINE_WIDTH = 1.5;

/** The least height and width of anything that can be pressed. */
export const MIN_TARGET = 44;

/** The height of buttons and inputs. */
export const CONTROL_HEIGHT = 50;

/** How far text follows the system's size. iOS goes beyond 3, where common words no longer fit a line. */
export const textScaleLimit = { content: 2, heading: 1.8, stat: 1.6, title: 1.4, bar: 1.4 } as const;

/** Each weight is a family of its own: Android can't pick a weight from a font that is loaded at run time. */
export const fonts = {
  regular: 'Assistant_400Regular',
  semibold: 'Assistant_600SemiBold',
  bold: 'Assistant_700Bold',
  extrabold: 'Assistant_800ExtraBold',
} as const;
export type FontWeight = keyof typeof fonts;
