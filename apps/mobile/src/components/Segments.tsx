import { useIsCramped } from '@/hooks/useIsCramped';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { haptic } from '@/core/haptics';

import type { Option } from './options';
import { Text } from './Text';
import { corners, MIN_TARGET, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A few views of one thing, side by side: a chart's periods, for example. Large text sets them in pairs. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const choose = (): void => {
          haptic('selection');
          onChange(option.value);
        };
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={choose}
            style={[styles.target, isCramped && styles.half]}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text variant="label" align="center" color={isChosen ? 'onAction' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TARGET / 2,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET, minWidth: MIN_TARGET, padding: space.xs },
  half: { flexBasis: '50%' },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: corners.round },
  chosen: { backgroundColor: colors.action },
}));
