import type { ReviewRow } from '@steadwell/domain/labs';
import { type ReactElement, useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { corners, fonts, scaled, showFailure, themedStyles } from '@/components';

import { useDesk } from '../desk/deskContext';
import { type Cell, CELL_LABELS, cellChange, cellText } from './cells';

interface CellEditorProps {
  readonly row: ReviewRow;
  readonly cell: Cell;
  readonly start: string;
  readonly onDone: () => void;
}

/** Enter or a click elsewhere saves. Text that makes no sense stays in the field, and is never saved. */
export function CellEditor({ row, cell, start, onDone }: CellEditorProps): ReactElement {
  const styles = useStyles();
  const { change } = useDesk();
  const [typed, setTyped] = useState(start);
  const [isRefused, setIsRefused] = useState(false);
  const isOver = useRef(false);

  function end(): void {
    isOver.current = true;
    onDone();
  }

  function save(): void {
    if (isOver.current) return;
    try {
      const fields = cellChange(row, cell, typed);
      if (fields) change({ biomarkers: [fields] });
      end();
    } catch (error) {
      setIsRefused(true);
      showFailure(error);
    }
  }

  return (
    <TextInput
      autoFocus
      aria-label={`${CELL_LABELS[cell]} of ${row.name}`}
      aria-invalid={isRefused}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus={start === cellText(row, cell) && start.length > 1}
      submitBehavior="submit"
      blurOnSubmit={false}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={save}
      onBlur={save}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && end()}
      style={[styles.field, isRefused && styles.refused]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 4,
    paddingVertical: 0,
    borderWidth: 2,
    borderRadius: corners.tight,
    borderColor: colors.action,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: scaled(14),
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  refused: { borderColor: colors.error },
}));
