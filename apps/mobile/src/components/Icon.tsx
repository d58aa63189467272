import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCramped } from '@/hooks/useIsCramped';

import glyphs from '../../assets/icons.json';
import iconFont from '../../assets/icons.ttf';
import { PillGlyph } from './PillGlyph';
import {
  type ColorName,
  corners,
  textScaleLimit,
  type Tone,
  toneColor,
  useTextScale,
  useTheme,
} from './theme';

const Ionicons = createIconSet(glyphs, 'ionicons', iconFont);

export const ICON_FONT = Ionicons.font;

/** The app holds only the Ionicons that its source names. After naming another, run `npm run icons`. */
export type IconName = keyof typeof glyphs | 'pill';

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decoration only: a word or a label beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  if (name === 'pill') return <PillGlyph size={size} color={colors[color]} />;
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** Stays level with the first line of the text beside it, however large. `size` is that line's usual height. */
export function LineIcon({ size = 20, ...icon }: IconProps): ReactElement {
  const height = size * Math.min(useTextScale(), textScaleLimit.content);
  return (
    <View style={[styles.line, { minHeight: height }]}>
      <Icon {...icon} size={size} />
    </View>
  );
}

interface IconTileProps {
  readonly name: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

export function IconTile({ name, tone = 'action', size = 38 }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={Math.round(size * 0.53)} color={toneColor(tone)} />
    </View>
  );
}

/** A tile beside words, which leaves them the whole row when the text is large. */
export function SideTile(props: IconTileProps): ReactElement | null {
  return useIsCramped() ? null : <IconTile {...props} />;
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.control },
});
