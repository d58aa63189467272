import type { Handover } from '@steadwell/domain/plan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, MIN_TARGET, space, Text, Touchable } from '@/components';
import { useToday } from '@/hooks/useClock';

import { handoverText } from './handoverText';

interface HandoverChoiceProps {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly handovers: readonly Handover[];
  readonly value: Handover | null | undefined;
  readonly onChange: (handover: Handover) => unknown;
}

/** The ways from old times to new ones, each as a sentence. */
export function HandoverChoice({ label, handovers, value, onChange }: HandoverChoiceProps): ReactElement {
  const today = useToday();
  return (
    <View role="radiogroup" aria-label={label}>
      {handovers.map((handover) => {
        const text = handoverText(handover, today);
        const isChosen = handover === value;
        return (
          <Touchable
            key={text}
            role="radio"
            aria-label={text}
            aria-checked={isChosen}
            onPress={() => isChosen || onChange(handover)}
            style={styles.option}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={isChosen ? 'action' : 'textSecondary'}
            />
            <Text
              variant="label"
              weight="regular"
              color={isChosen ? 'text' : 'textSecondary'}
              style={styles.words}
            >
              {text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: MIN_TARGET },
  words: { flex: 1 },
});
