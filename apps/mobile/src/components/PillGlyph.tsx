import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CAPSULE = 'M4.2 13.4l9.2-9.2a4.5 4.5 0 0 1 6.4 6.4l-9.2 9.2a4.5 4.5 0 0 1-6.4-6.4zM8.8 8.8l6.4 6.4';

/** Ionicons has no pill, so this one is drawn to match its outlines. */
export function PillGlyph({ size, color }: { readonly size: number; readonly color: string }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={CAPSULE} fill="none" stroke={color} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
