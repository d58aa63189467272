import { isAtLeast, mostUrgent } from '@steadwell/domain/labs';
import { trendKeyOf } from '@steadwell/domain/trends';
import { draftReport } from '@steadwell/interpretation';

import { type Background, earlierSamples, patientContext } from './background';
import { type Draft, factsOf, keptRows, oldDateDoubtId, type Row } from './draft';
import { otherPatient } from './otherPatient';
import { supersededTests } from './superseded';
import { redrafted } from './wording';

/** Every text is drafted again, since one row's explanation can speak of another row. */
export function redraft(draft: Draft, background: Background): Draft {
  const { choice, ...unchosen } = draft;
  const superseded = supersededTests(draft, background);
  const { explanations, critical, summary, interpretation, ...found } = draftReport({
    rows: factsOf(draft).map((facts) => ({ ...facts, superseded: superseded.has(trendKeyOf(facts)) })),
    sampleDate: draft.sampleDate,
    uploadDate: background.uploadDate,
    sampleDateConfirmed: draft.settled.includes(oldDateDoubtId(draft)),
    patient: patientContext(draft.sampleDate, background),
    earlier: earlierSamples(draft, background),
    chosenUrgency: choice?.urgency,
    dismissedFindings: draft.dismissedFindings.map(({ id }) => id),
  });
  const { suggestedUrgency, needsUrgencyChoice, needsDateConfirmation } = found;
  // An urgency that was chosen for milder results must not hold graver ones down.
  if (choice && !isAtLeast(mostUrgent([choice.urgency, choice.insteadOf]), suggestedUrgency))
    return redraft(unchosen, background);

  const places = new Map(keptRows(draft).map((row, place) => [row.id, place]));
  function withDraft(row: Row): Row {
    const place = places.get(row.id);
    if (place === undefined) return row;
    return {
      ...row,
      facts: { ...row.facts, critical: critical[place] ?? false },
      explanation: redrafted(row.explanation, explanations[place] ?? ''),
    };
  }
  return {
    ...draft,
    interpretation,
    summary: redrafted(draft.summary, summary),
    rows: draft.rows.map(withDraft),
    checks: {
      suggestedUrgency,
      needsUrgencyChoice,
      needsDateConfirmation,
      otherPatient: otherPatient(draft, background),
    },
  };
}
