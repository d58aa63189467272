import type { Doubt, ReviewRow } from '@steadwell/domain/labs';
import { useState } from 'react';

import { useDesk } from '../desk/deskContext';
import { reportDoubts } from '../desk/DoubtCard';
import { type Cell, CELLS } from './cells';

interface Position {
  /** A row's id, or that of a doubt about the whole report. */
  readonly id: string | undefined;
  /** Where the cursor goes when that line is gone. */
  readonly index: number;
  readonly cell: Cell;
  /** What the cell's field starts with, while it is edited. */
  readonly typed: string | null;
}

/** The place in focus. It runs through the report's own doubts and then through its rows. */
export interface Cursor extends Pick<Position, 'cell' | 'typed'> {
  readonly row: ReviewRow | undefined;
  readonly doubt: Doubt | undefined;
  readonly moveBy: (lines: number) => void;
  readonly moveAcross: (cells: number) => void;
  readonly moveTo: (id: string | undefined, cell?: Cell) => void;
  /** Null ends the editing. */
  readonly type: (typed: string | null) => void;
}

function within(index: number, length: number): number {
  return Math.max(0, Math.min(index, length - 1));
}

export function useCursor(): Cursor {
  const { review, rows, showPlace } = useDesk();
  const doubts = reportDoubts(review);
  const ids = [...doubts, ...rows].map(({ id }) => id);
  const [position, setPosition] = useState<Position>({ id: ids[0], index: 0, cell: 'result', typed: null });
  const heldIndex = ids.indexOf(position.id ?? '');
  const index = heldIndex < 0 ? within(position.index, ids.length) : heldIndex;

  function moveTo(id: string | undefined, cell: Cell = position.cell, typed: string | null = null): void {
    setPosition({ id, index: ids.indexOf(id ?? ''), cell, typed });
    if (id !== ids[index]) showPlace(null);
  }

  return {
    cell: position.cell,
    typed: heldIndex < 0 ? null : position.typed,
    doubt: doubts[index],
    row: rows[index - doubts.length],
    moveTo,
    moveBy: (lines) => moveTo(ids[within(index + lines, ids.length)]),
    moveAcross: (cells) =>
      moveTo(ids[index], CELLS[within(CELLS.indexOf(position.cell) + cells, CELLS.length)]),
    type: (typed) =>
      typed === null ? setPosition((now) => ({ ...now, typed })) : moveTo(ids[index], position.cell, typed),
  };
}
