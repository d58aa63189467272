import { textLayout } from './textLayout';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, fonts, type FontWeight, textScaleLimit, useTheme } from './theme';

interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof variants;
  readonly color?: ColorName;
  readonly weight?: FontWeight;
  readonly align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, so that columns of numbers line up. */
  readonly tabular?: boolean;
}

/** Large styles grow less with the system's text size, as the system's own titles do. */
const LARGE_VARIANTS: readonly string[] = ['figure', 'title', 'stat'];

const ScaleLimit = createContext<number>(textScaleLimit.content);

/** Goes around a bar that stays in view, so that large text leaves room for the content. */
export function BarText({ children }: { readonly children: ReactNode }): ReactElement {
  return <ScaleLimit value={textScaleLimit.bar}>{children}</ScaleLimit>;
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  tabular,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const limit = use(ScaleLimit);
  const usualColor = variant === 'caption' || variant === 'overline' ? 'textSecondary' : 'text';
  return (
    <NativeText
      role={variant === 'title' ? 'heading' : undefined}
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? textScaleLimit.title : limit}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        { color: colors[color ?? usualColor] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  figure: { fontFamily: fonts.extrabold, fontSize: 34, lineHeight: 42, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  stat: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  text: textLayout,
  tabular: { fontVariant: ['tabular-nums'] },
});
