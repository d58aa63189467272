import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { textLayout } from './textLayout';
import {
  type ColorName,
  fonts,
  type FontWeight,
  scaled,
  scaledUpTo,
  textScaleLimit,
  useTheme,
} from './theme';

interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof variants;
  readonly color?: ColorName;
  readonly weight?: FontWeight;
  readonly align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, so that columns of numbers line up. */
  readonly tabular?: boolean;
}

/** Large styles grow less with the system's text size, but never fall behind a smaller one. */
const VARIANT_LIMITS: Partial<Record<keyof typeof variants, number>> = {
  figure: textScaleLimit.title,
  title: textScaleLimit.title,
  stat: textScaleLimit.stat,
  heading: textScaleLimit.heading,
};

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
  maxFontSizeMultiplier,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const usualLimit = use(ScaleLimit);
  const limit = maxFontSizeMultiplier ?? Math.min(VARIANT_LIMITS[variant] ?? usualLimit, usualLimit);
  const usualColor = variant === 'caption' || variant === 'overline' ? 'textSecondary' : 'text';
  return (
    <NativeText
      role={variant === 'title' ? 'heading' : undefined}
      maxFontSizeMultiplier={limit}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        limit !== textScaleLimit.content && scaledUpTo(limit),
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
  figure: {
    fontFamily: fonts.extrabold,
    fontSize: scaled(34),
    lineHeight: scaled(42),
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.extrabold, fontSize: scaled(28), lineHeight: scaled(34), letterSpacing: -0.3 },
  stat: {
    fontFamily: fonts.bold,
    fontSize: scaled(24),
    lineHeight: scaled(30),
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: fonts.bold, fontSize: scaled(18), lineHeight: scaled(24) },
  body: { fontFamily: fonts.regular, fontSize: scaled(16), lineHeight: scaled(22) },
  label: { fontFamily: fonts.semibold, fontSize: scaled(15), lineHeight: scaled(20) },
  caption: { fontFamily: fonts.regular, fontSize: scaled(13), lineHeight: scaled(18) },
  overline: {
    fontFamily: fonts.bold,
    fontSize: scaled(12),
    lineHeight: scaled(16),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  text: { ...textLayout, ...scaledUpTo(textScaleLimit.content) },
  tabular: { fontVariant: ['tabular-nums'] },
});
