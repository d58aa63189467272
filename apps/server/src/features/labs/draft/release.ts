import {
  type Biomarker,
  DISCLAIMER,
  flagLabel,
  type LabResult,
  rangeLabel,
  resultLabel,
  type UnreadPage,
  URGENCY_LABELS,
} from '@steadwell/domain/labs';
import { formatDate } from '@steadwell/domain/text';

import { type Draft, keptRows, type Row } from './draft';
import { isSameJson } from './sameJson';
import { ownSentences, type Wording } from './wording';

export function biomarkerOf({ id, facts, explanation, note }: Row, labResultId: string): Biomarker {
  return {
    ...facts,
    id,
    labResultId,
    explanation: explanation.text,
    ...(note.edited && { note: note.text }),
  };
}

/** The pages of which the patient should know that they gave nothing. */
export function unreadPagesOf(draft: Draft): UnreadPage[] {
  const typedPages = keptRows(draft).map((row) => row.addedFromPage);
  return draft.emptyPages
    .filter(({ page, isLikelyProse }) => !isLikelyProse && !typedPages.includes(page))
    .map(({ page, message, documentId }) => ({ page, message, documentId }));
}

/** All of a draft that approval lets its patient see. */
export function contentOf(draft: Draft, resultId: string): Partial<LabResult> {
  return {
    ...draft.interpretation,
    sampleDate: draft.sampleDate,
    summary: draft.summary.text,
    ...(draft.note.edited && { note: draft.note.text }),
    biomarkers: keptRows(draft).map((row) => biomarkerOf(row, resultId)),
    disclaimer: DISCLAIMER,
  };
}

/** As the patient would read it, so that a value that is corrected and corrected back counts as unchanged. */
function legibleContentOf(draft: Draft): unknown {
  const { biomarkers = [], ...report } = contentOf(draft, '');
  const rows = biomarkers.map((row) => [
    [row.code, row.printedName, resultLabel(row), rangeLabel(row), flagLabel(row)],
    [row.explanation, row.note, row.earlierColumns],
  ]);
  return { report, rows };
}

export function readsTheSame(a: Draft, b: Draft): boolean {
  return a === b || isSameJson(legibleContentOf(a), legibleContentOf(b));
}

function changeOf(subject: string, before: string | null, after: string | null): string[] {
  return before === after ? [] : [`${subject} changed from ${before ?? 'none'} to ${after ?? 'none'}.`];
}

function wasRewritten(before: Wording, after: Wording): boolean {
  return !isSameJson(ownSentences(before), ownSentences(after));
}

function changesInRow(before: Row, after: Row): string[] {
  const [was, is] = [before.facts, after.facts];
  return [
    ...(was.name === is.name ? [] : [`${was.name} is now named ${is.name}.`]),
    ...changeOf(is.name, resultLabel(was), resultLabel(is)),
    ...changeOf(`The range of ${is.name}`, rangeLabel(was), rangeLabel(is)),
    ...(flagLabel(was) === flagLabel(is) ? [] : [`${is.name} is now marked “${flagLabel(is)}”.`]),
    ...(isSameJson(was.earlierColumns ?? [], is.earlierColumns ?? [])
      ? []
      : [`Earlier values of ${is.name} were corrected.`]),
    ...(wasRewritten(before.explanation, after.explanation)
      ? [`The explanation of ${is.name} was rewritten.`]
      : []),
    ...(wasRewritten(before.note, after.note) ? [`The specialist’s note on ${is.name} changed.`] : []),
  ];
}

function urgencyLabelOf({ interpretation }: Draft): string | null {
  return interpretation ? `“${URGENCY_LABELS[interpretation.urgency]}”` : null;
}

/** What an amendment changes, in sentences for the patient. */
export function amendmentsBetween(before: Draft, after: Draft): string[] {
  if (readsTheSame(before, after)) return [];
  const [rowsBefore, rowsAfter] = [keptRows(before), keptRows(after)];
  const changes = [
    ...changeOf('The urgency', urgencyLabelOf(before) ?? urgencyLabelOf(after), urgencyLabelOf(after)),
    ...changeOf('The sample date', formatDate(before.sampleDate), formatDate(after.sampleDate)),
    ...rowsAfter.flatMap((row) => {
      const was = rowsBefore.find(({ id }) => id === row.id);
      return was ? changesInRow(was, row) : `${row.facts.name} was added: ${resultLabel(row.facts)}.`;
    }),
    ...rowsBefore.flatMap((row) =>
      rowsAfter.some(({ id }) => id === row.id) ? [] : `${row.facts.name} was removed.`,
    ),
    ...(wasRewritten(before.summary, after.summary) ? ['The summary was rewritten.'] : []),
    ...(wasRewritten(before.note, after.note) ? ['The specialist’s note changed.'] : []),
    ...(after.rechecks.length > 0 ? ['An earlier result that this one was compared with has changed.'] : []),
  ];
  return changes.length > 0 ? changes : ['The explanations were brought up to date. No value changed.'];
}
