import { type Doubt, isConfirmable, type Review } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';

import { Button, corners, Icon, Row, space, Text, themedStyles } from '@/components';
import { formatDate } from '@/core/format';

import { type Desk, useDesk } from './deskContext';

interface Remedy {
  readonly label: string;
  readonly onPress: () => unknown;
}

const CONFIRMATIONS: Readonly<Partial<Record<Doubt['kind'], string>>> = {
  page: 'Go on without it',
  patient: 'It is this patient’s',
  sent_back: 'It can be used',
  old_date: 'The date is right',
};

export function reportDoubts({ doubts }: Review): Doubt[] {
  return doubts.filter(({ rowId }) => rowId === undefined);
}

function remediesOf({ kind, page }: Doubt, desk: Desk): Remedy[] {
  const { review, change, openSheet } = desk;
  const changeDate = {
    label: kind === 'undated' ? 'Enter the date' : 'Change the date',
    onPress: () => openSheet({ name: 'date' }),
  };
  const showPage = { label: 'Show the page', onPress: () => desk.showPlace({ page: page ?? 1 }) };
  switch (kind) {
    case 'page':
      return [showPage, { label: 'Type a result', onPress: () => desk.addRow(page) }];
    case 'patient':
    case 'sent_back':
      return [showPage];
    case 'old_date':
      return [changeDate];
    case 'undated':
      return [
        showPage,
        ...review.dateChoices.map((date) => ({
          label: formatDate(date),
          onPress: () => change({ sampleDate: date }),
        })),
        changeDate,
      ];
    case 'urgency':
      return [{ label: 'Choose the urgency', onPress: () => openSheet({ name: 'urgency' }) }];
    case 'second_look':
    case 'contradiction':
      return [
        ...(review.summaryEdited
          ? [{ label: 'Change the summary', onPress: () => openSheet({ name: 'summary' }) }]
          : []),
        ...(review.note ? [{ label: 'Change the note', onPress: () => openSheet({ name: 'note' }) }] : []),
      ];
    default:
      return [];
  }
}

interface DoubtCardProps {
  readonly doubt: Doubt;
  /** Names the report, in a batch. */
  readonly lead?: string;
  readonly isInFocus?: boolean;
}

/** A doubt about the report as a whole, with the ways to settle it. */
export function DoubtCard({ doubt, lead, isInFocus }: DoubtCardProps): ReactElement {
  const styles = useStyles();
  const desk = useDesk();
  return (
    <Row wrap role="group" aria-label="To settle" gap="xs" style={[styles.card, isInFocus && styles.inFocus]}>
      <Row align="flex-start" style={styles.words}>
        <Icon name="eye" size={18} color="info" />
        <Text variant="label" weight="regular" style={styles.message}>
          {lead !== undefined && <Text variant="label" weight="bold">{`${lead}: `}</Text>}
          {doubt.message}
        </Text>
      </Row>
      <Row wrap gap="xs" style={styles.remedies}>
        {remediesOf(doubt, desk).map((remedy) => (
          <Button {...remedy} key={remedy.label} compact variant="outlined" />
        ))}
        {isConfirmable(doubt) && (
          <Button
            compact
            label={CONFIRMATIONS[doubt.kind] ?? 'It still holds'}
            onPress={() => desk.change({ settled: [doubt.id] })}
          />
        )}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: corners.card,
    borderWidth: 2,
    borderColor: colors.infoTint,
    backgroundColor: colors.infoTint,
  },
  inFocus: { borderColor: colors.action },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 260, paddingVertical: space.xs },
  message: { flex: 1 },
  remedies: { flexShrink: 1 },
}));
