import { type Doubt, resultLabel } from '@steadwell/domain/labs';
import { formatDate } from '@steadwell/domain/text';
import { trendKeyOf } from '@steadwell/domain/trends';

import { contradictionInRow, contradictionInSummary } from './contradictions';
import { type Draft, type Facts, keptRows, oldDateDoubtId, patientDoubtId, type Row } from './draft';

export const SUMMARY_DOUBT_ID = 'second_look';

type Candidate = Omit<Doubt, 'message'> & { readonly message: string | null | undefined | false };

export function testOf(facts: Facts): string {
  return [trendKeyOf(facts), facts.analyte?.variant, facts.timing].join('/');
}

/** A laboratory that prints a test twice on one page means two results. */
function arePrintedTogether(a: Row, b: Row): boolean {
  return a.source?.page === b.source?.page && [a, b].every((row) => row.asRead?.code === row.facts.code);
}

function rowDoubts(draft: Draft): Candidate[] {
  const rowsByTest = new Map<string, Row[]>();
  return keptRows(draft).flatMap((row) => {
    const { id: rowId, facts } = row;
    const sameTest = rowsByTest.get(testOf(facts)) ?? [];
    rowsByTest.set(testOf(facts), [...sameTest, row]);
    const twin = sameTest.find((other) => !arePrintedTogether(other, row));
    const candidates: Candidate[] = [
      {
        id: `row:${rowId}`,
        kind: 'row',
        message: row.needsCheck && (row.checkReasons.join(' ') || 'Check this row.'),
      },
      {
        id: `duplicate:${rowId}:${twin?.id}`,
        kind: 'duplicate',
        message:
          twin &&
          `${facts.name} is on this report already, as ${resultLabel(twin.facts)}. Remove one, or confirm that there are two results.`,
      },
      {
        id: `second_look:${rowId}`,
        kind: 'second_look',
        message:
          (row.explanation.secondLook || row.note.secondLook) &&
          'The results changed after a reviewer wrote about this row. Check that those words still hold.',
      },
      { id: `contradiction:${rowId}`, kind: 'contradiction', message: contradictionInRow(row, draft) },
    ];
    return candidates.map((candidate) => ({ ...candidate, rowId }));
  });
}

function dateQuestion(choices: readonly string[]): string {
  return choices.length > 0
    ? `The printed date may mean ${choices.map(formatDate).join(' or ')}. Choose one, or wait for the patient to.`
    : 'No sample date was found on the report. Enter it, or wait for the patient to.';
}

function reportDoubts(draft: Draft): Candidate[] {
  const { checks, undated, sentBackFor, choice } = draft;
  const rows = keptRows(draft);
  return [
    { id: patientDoubtId(checks?.otherPatient), kind: 'patient', message: checks?.otherPatient },
    {
      id: 'sent_back',
      kind: 'sent_back',
      message: sentBackFor && `This same file was sent back before: “${sentBackFor}”`,
    },
    ...draft.emptyPages.map(({ page, message }): Candidate => ({
      id: `page:${page}`,
      kind: 'page',
      page,
      message,
    })),
    { id: 'undated', kind: 'undated', message: undated && dateQuestion(undated.choices) },
    {
      id: oldDateDoubtId(draft),
      kind: 'old_date',
      message:
        !undated &&
        checks?.needsDateConfirmation &&
        `A result would need a clinician the same day, but the sample is dated ${formatDate(draft.sampleDate)}. If that is right, it is written as history.`,
    },
    {
      id: 'urgency',
      kind: 'urgency',
      message:
        checks?.needsUrgencyChoice && 'A flagged test is one that the rules don’t know. Choose the urgency.',
    },
    {
      id: 'urgency:critical',
      kind: 'urgency',
      message:
        choice?.urgency === 'none' &&
        checks?.suggestedUrgency !== 'none' &&
        rows.some((row) => row.facts.critical) &&
        'A report with a critical value can’t say that nothing needs action. Choose another urgency.',
    },
    {
      id: SUMMARY_DOUBT_ID,
      kind: 'second_look',
      message:
        (draft.summary.secondLook || draft.note.secondLook) &&
        'The results changed after a reviewer wrote the summary or the note. Check that those words still hold.',
    },
    { id: 'contradiction', kind: 'contradiction', message: contradictionInSummary(draft) },
    {
      id: 'no_rows',
      kind: 'no_rows',
      message: rows.length === 0 && 'No results are left. Add one, or send the file back.',
    },
  ];
}

/** All that stands in the way of approval. The desk shows this list, and approval needs it empty. */
export function doubtsOf(draft: Draft): Doubt[] {
  return [...reportDoubts(draft), ...rowDoubts(draft)].flatMap(({ message, ...doubt }) =>
    message && !draft.settled.includes(doubt.id) ? { ...doubt, message } : [],
  );
}

/** Null if the draft may be released. */
export function refusalOf(draft: Draft): string | null {
  const doubts = doubtsOf(draft);
  const rows = draft.rows.filter((row) => doubts.some((doubt) => doubt.rowId === row.id));
  const names = rows.map((row) => row.facts.name).join(', ');
  const sentences = [
    ...(names ? [`Confirm or correct these before you approve: ${names}.`] : []),
    ...doubts.filter(({ rowId, kind }) => !rowId || kind === 'contradiction').map(({ message }) => message),
  ];
  return sentences.join(' ') || null;
}
