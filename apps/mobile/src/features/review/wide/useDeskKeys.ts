import { isConfirmable, type ReviewRow } from '@steadwell/domain/labs';

import { useKeys } from '@/features/labs/useKeys';

import { type Desk, useDesk } from '../desk/deskContext';
import { doubtsAbout } from '../desk/rowOrder';
import type { Decision } from '../desk/useDecision';
import { cellText } from './cells';
import type { Cursor } from './useCursor';

const LINES_IN_A_PAGE = 20;
const STARTS_A_VALUE = /^[\d<>.,-]$/;

type Actions = Readonly<Record<string, (() => unknown) | undefined>>;

interface DeskKeys {
  readonly cursor: Cursor;
  readonly decision: Decision;
  readonly page: number;
  readonly showHindrance: () => void;
  readonly skip: () => void;
}

function moves({ moveBy, moveAcross }: Cursor): Actions {
  return {
    ArrowDown: () => moveBy(1),
    ArrowUp: () => moveBy(-1),
    PageDown: () => moveBy(LINES_IN_A_PAGE),
    PageUp: () => moveBy(-LINES_IN_A_PAGE),
    End: () => moveBy(Infinity),
    Home: () => moveBy(-Infinity),
    ArrowRight: () => moveAcross(1),
    ArrowLeft: () => moveAcross(-1),
  };
}

function rowActions(row: ReviewRow, cursor: Cursor, { review, change, remove, openSheet }: Desk): Actions {
  function confirm(): void {
    if (doubtsAbout(review, row).some(isConfirmable))
      change({ biomarkers: [{ id: row.id, confirmed: true }] });
    cursor.moveBy(1);
  }
  return {
    Enter: () => cursor.type(cellText(row, cursor.cell)),
    c: confirm,
    e: () => openSheet({ name: 'row', rowId: row.id }),
    n: () => openSheet({ name: 'note', rowId: row.id }),
    x: () => remove(row),
    Delete: () => remove(row),
  };
}

function reportActions(
  { cursor: { doubt }, decision, page, showHindrance, skip }: DeskKeys,
  desk: Desk,
): Actions {
  const { review, change, openSheet, showPlace } = desk;
  const { main, other, hindrance } = decision;
  return {
    'Mod+Enter': () => (hindrance === null ? !main?.disabled && main?.run(true) : showHindrance()),
    'Mod+ArrowRight': skip,
    c: () => doubt && isConfirmable(doubt) && change({ settled: [doubt.id] }),
    b: () =>
      review.work === 'amendment'
        ? other?.run()
        : review.work === 'review' && openSheet({ name: 'sendBack' }),
    i: () => desk.addRow(page),
    u: () => openSheet({ name: 'urgency' }),
    o: () => openSheet({ name: 'note' }),
    s: () => openSheet({ name: 'summary' }),
    d: () => openSheet({ name: 'date' }),
    m: () => openSheet({ name: 'thread' }),
    h: () => openSheet({ name: 'log' }),
    '?': () => openSheet({ name: 'keys' }),
    '[': () => showPlace({ page: Math.max(1, page - 1) }),
    ']': () => showPlace({ page: Math.min(review.pageCount, page + 1) }),
  };
}

/** `KeysSheet` lists these for the reviewer. Only a move repeats, so that a held key approves no second report. */
export function useDeskKeys(keys: DeskKeys): void {
  const desk = useDesk();
  const { cursor } = keys;
  useKeys(({ key, within, isRepeat }) => {
    if (within === 'dialog' || within === 'field' || (within === 'control' && key === 'Enter'))
      return undefined;
    if (isRepeat) return moves(cursor)[key];
    if (cursor.row && STARTS_A_VALUE.test(key)) return () => cursor.type(key);
    const ofRow = cursor.row ? rowActions(cursor.row, cursor, desk) : {};
    return { ...moves(cursor), ...reportActions(keys, desk), ...ofRow }[key];
  });
}
