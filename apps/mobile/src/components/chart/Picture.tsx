import type { ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import { fonts, useTheme } from '../theme';
import { type Drawing, pathLook, textLook } from './shapes';

export function Picture({ drawing }: { readonly drawing: Drawing }): ReactElement {
  const theme = useTheme();
  const { width, height, fontSize, shapes } = drawing;
  return (
    <Svg width={width} height={height}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {shapes.map((shape, index) => {
          if ('d' in shape)
            return shape.d ? <Path key={index} testID={shape.name} {...pathLook(shape, theme)} /> : null;
          const fontFamily = shape.bold ? fonts.bold : fonts.semibold;
          return (
            <Text key={index} fontFamily={fontFamily} fontSize={fontSize} {...textLook(shape, theme)}>
              {shape.text}
            </Text>
          );
        })}
      </G>
    </Svg>
  );
}
