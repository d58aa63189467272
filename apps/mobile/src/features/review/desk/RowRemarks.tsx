import { isConfirmable, type Review, type ReviewRow, valueLabel } from '@steadwell/domain/labs';
import { trendKeyOf } from '@steadwell/domain/trends';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, Row, Text } from '@/components';
import { dotted, formatDate } from '@/core/format';

import { useDesk } from './deskContext';
import { doubtsAbout } from './rowOrder';
import { targetLabel } from './sharedWords';

const EARLIER_VALUES_NAMED = 3;

function datedValues(
  values: readonly (Omit<ReviewRow['earlier'][number], 'text'> & { text?: string | null })[],
): string {
  return values
    .map((was) => `${valueLabel({ text: null, ...was })} (${formatDate(was.sampleDate)})`)
    .join(', ');
}

export function remarksOn(row: ReviewRow, { shared, pageCount }: Review): string {
  const target = shared?.targets.find(({ trendKey }) => trendKey === trendKeyOf(row));
  const { earlierColumns = [] } = row;
  const earlier = row.earlier.filter(
    (was) => !earlierColumns.some(({ sampleDate }) => sampleDate === was.sampleDate),
  );
  return dotted(
    row.code === null && 'Not in the catalogue',
    row.source === null && pageCount > 0 && 'Added',
    row.explanationEdited && 'Text edited',
    row.checkReasons.length > 0 && !row.needsCheck && 'Confirmed',
    target && `Patient’s target ${targetLabel(target)}`,
    earlier.length > 0 && `Earlier: ${datedValues(earlier.slice(0, EARLIER_VALUES_NAMED))}`,
    earlierColumns.length > 0 && `Earlier columns, approved with this row: ${datedValues(earlierColumns)}`,
  );
}

export function RowNote({ row }: { readonly row: ReviewRow }): ReactElement | null {
  if (row.note === undefined) return null;
  return (
    <Text variant="label" weight="regular">
      <Text variant="label" weight="bold">
        {'Reviewer’s note: '}
      </Text>
      {row.note}
    </Text>
  );
}

/** Why a row blocks approval, and the two likeliest answers. */
export function RowDoubts({ row }: { readonly row: ReviewRow }): ReactElement | null {
  const { review, change, remove, openSheet } = useDesk();
  const doubts = doubtsAbout(review, row);
  if (doubts.length === 0) return null;

  const isUnread = valueLabel(row) === '';
  const mayGo = isUnread || doubts.some(({ kind }) => kind === 'duplicate');
  const choices = [
    mayGo && { label: 'Remove', onPress: () => remove(row) },
    { label: isUnread ? 'Enter result' : 'Edit', onPress: () => openSheet({ name: 'row', rowId: row.id }) },
    !isUnread &&
      doubts.some(isConfirmable) && {
        label: 'Confirm',
        onPress: () => change({ biomarkers: [{ id: row.id, confirmed: true }] }),
      },
  ].filter((choice) => choice !== false);
  return (
    <Column gap="sm">
      <Banner icon="eye" message={doubts.map(({ message }) => message).join(' ')} />
      <Row wrap>
        {choices.map((choice) => (
          <Button
            {...choice}
            key={choice.label}
            compact
            variant={choice === choices.at(-1) ? 'filled' : 'outlined'}
            aria-label={`${choice.label}: ${row.name}`}
            style={styles.choice}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
