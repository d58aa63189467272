import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

const SIZE = 220;
/** The white border that scanners need, in modules. */
const QUIET_ZONE = 4;

/** Black on white in both themes, since not every scanner reads the reverse. */
export function QrCode({
  content,
  label,
}: {
  readonly content: string;
  readonly label: string;
}): ReactElement {
  const modules = toQR(content);
  const width = Math.sqrt(modules.length);
  const extent = width + 2 * QUIET_ZONE;
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${QUIET_ZONE + (index % width)} ${QUIET_ZONE + Math.floor(index / width)}h1v1h-1z` : '',
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${extent} ${extent}`}>
        <Rect width={extent} height={extent} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center' } });
