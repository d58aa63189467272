import type { Doubt, ReviewChange, RowChange } from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';

import type { Background } from './background';
import { blankRow, correctRow } from './correctRow';
import type { Draft } from './draft';
import { doubtsOf, SUMMARY_DOUBT_ID } from './doubts';
import { redraft } from './redraft';
import { NO_WORDS, outdated, reviewed } from './wording';

/** The other doubts that can be confirmed are marks on a row or a text, which confirming takes off. */
const SETTLED_BY_ID: readonly Doubt['kind'][] = ['duplicate', 'page', 'patient', 'sent_back', 'old_date'];

export function withSampleDate({ undated: _undated, ...draft }: Draft, sampleDate: CalendarDate): Draft {
  return sampleDate === draft.sampleDate ? draft : { ...draft, sampleDate, supersededAtApproval: [] };
}

function withRows(draft: Draft, changes: readonly RowChange[]): Draft {
  const rows = new Map(draft.rows.map((row) => [row.id, row]));
  let { summary, note } = draft;
  for (const change of changes) {
    const before = rows.get(change.id) ?? blankRow(change);
    const after = correctRow(before, change);
    if (after.facts !== before.facts || after.removed !== before.removed)
      [summary, note] = [outdated(summary), outdated(note)];
    rows.set(after.id, after);
  }
  return { ...draft, summary, note, rows: [...rows.values()] };
}

function withUrgency(draft: Draft, urgency: ReviewChange['urgency']): Draft {
  const { choice: _choice, ...unchosen } = draft;
  if (urgency === undefined) return draft;
  if (urgency === null) return unchosen;
  return { ...draft, choice: { urgency, insteadOf: draft.checks?.suggestedUrgency ?? urgency } };
}

function withDismissed(draft: Draft, ids: readonly string[] | undefined): Draft {
  if (!ids) return draft;
  const known = [...draft.dismissedFindings, ...(draft.interpretation?.findings ?? [])];
  const dismissedFindings = known
    .filter(({ id }) => ids.includes(id))
    .map(({ id, title }) => ({ id, title }));
  return { ...draft, dismissedFindings };
}

/** Only a doubt that the reviewer could see can be settled, by its id or by confirming its row. */
function settledBy(draft: Draft, { settled = [], biomarkers = [] }: ReviewChange): Doubt[] {
  const confirmed = biomarkers.filter((row) => row.confirmed).map((row) => row.id);
  return doubtsOf(draft).filter(({ id, rowId = '' }) => settled.includes(id) || confirmed.includes(rowId));
}

/** Results change first and texts last, so that a text written together with its value needs no second look. */
export function applyChange(draft: Draft, change: ReviewChange, background: Background): Draft {
  const settled = settledBy(draft, change);
  const rowChanges = new Map(change.biomarkers?.map((row) => [row.id, row]));
  for (const { rowId: id } of settled)
    if (id) rowChanges.set(id, { ...rowChanges.get(id), id, confirmed: true });

  let next = change.sampleDate ? withSampleDate(draft, change.sampleDate) : draft;
  next = withDismissed(
    withUrgency(withRows(next, [...rowChanges.values()]), change.urgency),
    change.dismissed,
  );
  const settledIds = settled.filter(({ kind }) => SETTLED_BY_ID.includes(kind)).map(({ id }) => id);
  next = redraft({ ...next, settled: [...draft.settled, ...settledIds] }, background);

  const seenRows = new Map(draft.rows.map((row) => [row.id, row]));
  const confirmed = change.summaryConfirmed ?? settled.some(({ id }) => id === SUMMARY_DOUBT_ID);
  return {
    ...next,
    summary: reviewed(next.summary, draft.summary, { text: change.summary, confirmed }),
    note: reviewed(next.note, draft.note, { text: change.note, confirmed }),
    rows: next.rows.map((row) => {
      const seen = seenRows.get(row.id);
      const { explanation, note, confirmed } = rowChanges.get(row.id) ?? {};
      return {
        ...row,
        explanation: reviewed(row.explanation, seen?.explanation ?? NO_WORDS, {
          text: explanation,
          confirmed,
        }),
        note: reviewed(row.note, seen?.note ?? NO_WORDS, { text: note, confirmed }),
      };
    }),
  };
}

const FIELD_NAMES: Readonly<Record<string, string>> = {
  code: 'catalogue match',
  printedName: 'name',
  refLow: 'lower limit',
  refHigh: 'upper limit',
  refText: 'reference',
  earlierColumns: 'earlier columns',
  sampleDate: 'sample date',
  summaryConfirmed: 'summary confirmed',
  settled: 'a doubt settled',
  dismissed: 'findings',
  alone: 'taken out of its batch',
};
const UNLOGGED_FIELDS = [
  'id',
  'revision',
  'biomarkers',
  'page',
  'printedDecimals',
  'refLowStrict',
  'refHighStrict',
];

function namesOf(fields: object): string[] {
  return Object.keys(fields)
    .filter((field) => !UNLOGGED_FIELDS.includes(field))
    .map((field) => FIELD_NAMES[field] ?? field);
}

/** For the log: which fields of which rows a change names, without their content. */
export function describeChange(draft: Draft, change: ReviewChange): string {
  const rows = (change.biomarkers ?? []).map((fields) => {
    const number = draft.rows.findIndex((row) => row.id === fields.id) + 1;
    return `row ${number}: ${namesOf(fields).join(', ')}`;
  });
  return [...namesOf(change), ...rows].join('; ');
}
