import { v5 as uuidFrom } from 'uuid';

import { type RecordKind, recordSchemas } from '../records';
import { justAfter } from './clock';
import { asSuccessor, commonBase, supersedes } from './lineage';
import { mergeFields } from './mergeFields';
import { MERGE_RULES } from './mergeRules';
import { compareVersions, isSameContent, isTombstone, restamped, type Version } from './version';

/**
 * What the author of an edit needs to be told: the record was `deleted` elsewhere; it was `changed` there, and
 * that version stands; the dose was `taken` there; the note was edited there too, and holds `bothTexts`; or their
 * deletion `erased` a change that they had not seen.
 */
export const CLASHES = ['deleted', 'changed', 'taken', 'bothTexts', 'erased'] as const;
export type Clash = (typeof CLASHES)[number];

export interface Merged {
  /** What is left to write over the other version. Empty if that one stands as it is. */
  readonly versions: readonly Version[];
  readonly clash?: Clash;
}

interface Outcome {
  readonly winner: Version;
  readonly copy?: Version;
  readonly clash?: Clash;
}

const COPY_NAMESPACE = '6f1d3c0e-52b7-4a49-8d0c-9b7e2a41c5f3';

function laterOf(mine: Version, theirs: Version): Version {
  return compareVersions(mine, theirs) > 0 ? mine : theirs;
}

function isTaken(action: Version | null): boolean {
  return action !== null && 'status' in action && action.status === 'done';
}

/** Neither answer knew of the other. Two corrections of a dose that both knew as taken are the one exception. */
function settleAnswers(base: Version | null, mine: Version, theirs: Version): Outcome {
  if (isTaken(mine) && isTaken(theirs)) {
    if (isTaken(base) && laterOf(mine, theirs) === mine) return { winner: mine };
    // The second tick leaves a mark, or an undo that knew only of the first would take both back.
    return { winner: Object.assign({}, theirs, { tickedAgainAt: mine.updatedAt }) };
  }
  if (isTaken(theirs)) return { winner: theirs, clash: 'taken' };
  return { winner: isTaken(mine) ? mine : laterOf(mine, theirs) };
}

function settleDeletion(kind: RecordKind, base: Version | null, mine: Version, theirs: Version): Outcome {
  if (isTombstone(mine) && isTombstone(theirs)) return { winner: theirs };
  const isFinal = MERGE_RULES[kind]?.staysDeleted && base !== null && !isTombstone(base);
  const deletion = isTombstone(mine) ? mine : theirs;
  const winner = isFinal ? deletion : laterOf(mine, theirs);
  if (winner === theirs) return { winner, clash: isTombstone(theirs) ? 'deleted' : 'changed' };
  const erases = winner === deletion && !isFinal && base !== null && !isSameContent(base, theirs);
  return erases ? { winner, clash: 'erased' } : { winner };
}

function bodyOf(note: Version): unknown {
  return 'body' in note ? note.body : undefined;
}

function settle(kind: RecordKind, base: Version | null, mine: Version, theirs: Version): Outcome {
  if (isTombstone(theirs) && isSameContent(base, theirs)) return { winner: mine };
  if (isTombstone(mine) || isTombstone(theirs)) return settleDeletion(kind, base, mine, theirs);
  if (MERGE_RULES[kind]?.isAnswer) {
    return isSameContent(base, theirs) ? { winner: mine } : settleAnswers(base, mine, theirs);
  }

  const merged = mergeFields(kind, base, mine, theirs);
  const isValid = recordSchemas[kind].safeParse(merged).success;
  if (kind === 'notes' && ![bodyOf(mine), bodyOf(theirs)].includes(bodyOf(merged))) {
    // Two texts that are too long for one note become two notes.
    const copy = { ...mine, id: uuidFrom(mine.id + mine.updatedAt, COPY_NAMESPACE) };
    return { ...(isValid ? { winner: merged } : { winner: theirs, copy }), clash: 'bothTexts' };
  }
  if (isValid) return { winner: merged };
  // Each version is valid alone, like one's start date after the other's end date.
  const winner = laterOf(mine, theirs);
  return winner === mine ? { winner } : { winner, clash: 'changed' };
}

/** Lays an edit, `mine`, that was made from `base`, over the version that has replaced `base` since. */
export function mergeEdit(kind: RecordKind, base: Version | null, mine: Version, theirs: Version): Merged {
  const { winner, copy, clash } = settle(kind, base, mine, theirs);
  // Under the stamp of either, it could be replaced by an edit that was made from that one alone.
  const updatedAt = justAfter(laterOf(mine, theirs).updatedAt);
  const written = isSameContent(winner, theirs)
    ? []
    : [asSuccessor(kind, restamped(winner, updatedAt), [mine, theirs])];
  return { versions: copy ? [...written, copy] : written, clash };
}

/** Joins `mine`, which holds changes that a restored server may have lost, with the version that it holds now. */
export function mergeRestored(kind: RecordKind, mine: Version, theirs: Version): Merged {
  if (supersedes(kind, theirs, mine)) return { versions: [] };
  if (supersedes(kind, mine, theirs)) return { versions: [mine] };
  return mergeEdit(kind, commonBase(kind, mine, theirs), mine, theirs);
}
