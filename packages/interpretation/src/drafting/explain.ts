import type { Urgency } from '@steadwell/domain/labs';

import { dangerOf } from '../bands/dangers';
import { isTrait } from '../meaning';
import type { Report } from '../report/report';
import type { Result } from '../report/result';
import type { DraftFinding } from './finding';
import { forSex, generalWords } from './generalWords';
import { inParagraphs, inThePast } from './phrases';
import { mildStepFor, stepFor, warningFor } from './safetyWords';
import { standingText } from './standing';

const UNREAD = 'This result could not be read from the report. Please look at the original, or ask the lab.';
const TRIVIAL = 'A difference this small is common in healthy people, and rarely means anything on its own.';

function remarkOn({ entry, outcome, row, words }: Result, { person }: Report): string {
  if (!entry) return 'The doctor who ordered it can tell you more.';
  if (outcome === 'normal' || outcome === 'negative') return forSex(words.caveat ?? '', person);
  if (outcome !== 'unjudged' || isTrait(words)) return '';
  const lacksNumber = row.value === null && !entry.inWords && entry.specimen === 'blood';
  return lacksNumber
    ? 'Ask your doctor whether the test should be repeated.'
    : 'Ask your doctor what it means for you.';
}

/** A finding speaks for the rows that it takes, so that they neither repeat nor contradict it. */
function meaningText(
  result: Result,
  finding: DraftFinding | undefined,
  report: Report,
  urgency: Urgency | null,
): string[] {
  if (finding && !finding.isList) return [`It belongs with the finding “${finding.title}”, explained above.`];
  if (result.trivial) return [TRIVIAL];
  const { reasons, next } = generalWords(result, report);
  return urgency === null ? [reasons] : [reasons, mildStepFor(next, urgency), remarkOn(result, report)];
}

/** One row's explanation: what it measures, where it stands and what that means. It gives no timing. `urgency` is the report's, or null for history. */
export function explain(
  result: Result,
  finding: DraftFinding | undefined,
  report: Report,
  urgency: Urgency | null,
): string {
  if (result.outcome === 'unread') return `${result.words.about} ${UNREAD}`;
  const danger =
    dangerOf(result) ??
    finding?.results
      .filter(({ place }) => place === result.place)
      .map(dangerOf)
      .find(Boolean);
  const text = inParagraphs([
    [result.words.about, standingText(result)],
    meaningText(result, finding, report, urgency),
    urgency === null || !danger
      ? []
      : [stepFor(danger.step, report.person), warningFor(danger.warning, urgency, report.person)],
  ]);
  return urgency === null ? inThePast(text) : text;
}
