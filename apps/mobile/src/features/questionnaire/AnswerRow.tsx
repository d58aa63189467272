import type { QuestionKind } from '@steadwell/domain/content';
import type { ReactElement } from 'react';

import {
  corners,
  Icon,
  type IconName,
  OUTLINE_WIDTH,
  space,
  Text,
  themedStyles,
  Touchable,
} from '@/components';

interface AnswerRowProps {
  readonly kind: QuestionKind;
  readonly position: number;
  readonly label: string;
  readonly chosen: boolean;
  readonly onPress: () => void;
}

function markOf(kind: QuestionKind, chosen: boolean): IconName {
  if (kind === 'multi') return chosen ? 'checkbox' : 'square-outline';
  return chosen ? 'radio-button-on' : 'radio-button-off';
}

export function AnswerRow({ kind, position, label, chosen, onPress }: AnswerRowProps): ReactElement {
  const styles = useStyles();
  const color = chosen ? 'action' : 'textSecondary';
  return (
    <Touchable
      role={kind === 'multi' ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <Icon name={markOf(kind, chosen)} size={24} color={color} />
      <Text weight="semibold" style={styles.label}>
        {label}
      </Text>
      {kind === 'scale' && (
        <Text variant="heading" color={color} tabular>
          {position + 1}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corners.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.actionTint },
  label: { flex: 1 },
}));
