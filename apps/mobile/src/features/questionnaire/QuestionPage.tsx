import type { Question } from '@steadwell/domain/content';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, space, Text } from '@/components';
import { haptic } from '@/core/haptics';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AnswerRow } from './AnswerRow';

interface QuestionPageProps {
  readonly question: Question;
  readonly chosen: readonly number[];
  readonly onChange: (chosen: readonly number[]) => void;
}

function hintFor({ kind, options }: Question): string {
  if (kind === 'scale') return `Choose a place on the scale, from 1 to ${options.length}.`;
  return kind === 'multi' ? 'Choose all that apply, or none.' : 'Choose one.';
}

export function QuestionPage({ question, chosen, onChange }: QuestionPageProps): ReactElement {
  const { kind, text, options } = question;
  useAnnouncement(text);

  function pick(position: number): void {
    haptic('selection');
    if (kind !== 'multi') onChange([position]);
    else
      onChange(chosen.includes(position) ? chosen.filter((one) => one !== position) : [...chosen, position]);
  }

  return (
    <>
      <Column gap="xs" style={styles.question}>
        <Text variant="stat" role="heading">
          {text}
        </Text>
        <Text color="textSecondary">{hintFor(question)}</Text>
      </Column>
      <View role={kind === 'multi' ? 'group' : 'radiogroup'} aria-label={text} style={styles.answers}>
        {options.map(({ label }, position) => (
          <AnswerRow
            key={position}
            kind={kind}
            position={position}
            label={label}
            chosen={chosen.includes(position)}
            onPress={() => pick(position)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: space.md },
  answers: { gap: space.sm },
});
