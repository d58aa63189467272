import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, View } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import { Card } from './Card';
import { Column, Row } from './Layout';
import { radius, useTheme } from './theme';

const PULSE_MS = 700;

interface BlockProps {
  readonly height?: number;
  readonly width?: DimensionValue;
}

function Block({ height = 16, width = '100%' }: BlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius.md, backgroundColor: colors.outline }} />;
}

function Pulse({ children }: { readonly children: ReactNode }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isStill = useReducedMotion();

  useEffect(() => {
    if (isStill) return undefined;
    const fades = [0.45, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [isStill, opacity]);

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
