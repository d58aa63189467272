import type { ReactElement } from 'react';
import { View } from 'react-native';

import { haptic } from '@/core/haptics';

import type { Option } from './options';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** The segments share one line, so their labels have little room to grow. */
const MAX_TEXT_SCALE = 1.3;

interface SegmentsProps<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A few views of one thing, side by side: a chart's periods, for example. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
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
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text
                variant="label"
                align="center"
                color={isChosen ? 'onAction' : 'text'}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
              >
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
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.track },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET, minWidth: MIN_TARGET, padding: space.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.action },
}));
