import type { ReactElement } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { space, type SpaceName, useTheme } from './theme';

interface RowProps extends ViewProps {
  readonly gap?: SpaceName;
  readonly wrap?: boolean;
  readonly align?: FlexStyle['alignItems'];
  readonly justify?: FlexStyle['justifyContent'];
}

export function Row({ gap = 'sm', wrap, align = 'center', justify, style, ...rest }: RowProps): ReactElement {
  const placement = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[styles.row, placement, wrap && styles.wrap, style]} />;
}

interface ColumnProps extends ViewProps {
  readonly gap?: SpaceName;
  /** Takes the room that its neighbours leave. */
  readonly grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: ColumnProps): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: 1 },
});
