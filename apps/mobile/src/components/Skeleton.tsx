import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, Easing, View } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import { Card } from './Card';
import { Column, Row } from './Layout';
import { corners, useTheme } from './theme';

const BREATH_MS = 1400;

interface BlockProps {
  readonly height?: number;
  readonly width?: DimensionValue;
}

function Block({ height = 16, width = '100%' }: BlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: corners.control, backgroundColor: colors.outline }} />;
}

function Pulse({ children }: { readonly children: ReactNode }): ReactElement {
  const [phase] = useState(() => new Animated.Value(0));
  const isStill = useReducedMotion();

  useEffect(() => {
    const breath = { toValue: 1, duration: BREATH_MS, easing: Easing.linear, useNativeDriver: true };
    if (!isStill) Animated.loop(Animated.timing(phase, breath)).start();
    return () => phase.resetAnimation();
  }, [isStill, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.1, 0.5, 0.9, 1], outputRange: [1, 1, 0.5, 1, 1] });
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

export function Skeleton(props: BlockProps): ReactElement {
  return (
    <Pulse>
      <Block {...props} />
    </Pulse>
  );
}

export function SkeletonList({ rows = 4 }: { readonly rows?: number }): ReactElement {
  return (
    <Pulse>
      <Column gap="sm">
        {Array.from({ length: rows }, (_, row) => (
          <Card key={row}>
            <Row gap="md">
              <Block width={38} height={38} />
              <Column gap="sm" grow>
                <Block width="65%" height={14} />
                <Block width="40%" height={10} />
              </Column>
            </Row>
          </Card>
        ))}
      </Column>
    </Pulse>
  );
}
