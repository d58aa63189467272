import { isAtLeast, mostUrgent } from '@steadwell/domain/labs';

import type { Report } from '../report/report';
import type { Result } from '../report/result';
import { changeOf, dangersText, medicinesMoving, missedDosesText, sideOf, wasTaken } from './context';
import type { DraftFinding } from './finding';
import { generalWords } from './generalWords';
import { capitalised, inParagraphs, namesText } from './phrases';

/** More mild results than this are listed together. */
const MAX_TOLD_ALONE = 2;
const BARE = {
  isKnockOn: true,
  next: '',
  ask: [],
  warnings: [],
  suspects: [],
  earlier: [],
} as const;

function verdictOf({ outcome, target }: Result): string {
  if (target) return outcome === 'low' ? 'below target' : 'above target';
  return ['low', 'high', 'negative', 'positive', 'borderline'].includes(outcome)
    ? outcome
    : 'not as expected';
}

/** A result that matters is a finding even where no pattern fits it. */
function alone(result: Result, report: Report): DraftFinding {
  const { reasons, next, warnings } = generalWords(result, report);
  const [name, side, change] = [namesText([result]), sideOf(result), changeOf(result, report)];
  // The everyday reasons for a critical value would read as leave to wait.
  const meaning = result.critical
    ? dangersText([result], [])
    : `Your result for ${name} is ${verdictOf(result)}. ${reasons}`;
  return {
    ...BARE,
    id: `${result.key}-${result.outcome}`,
    title: side ? `${capitalised(side)} ${name}` : result.name,
    urgency: result.urgency,
    anchors: [result],
    results: [result],
    lead: inParagraphs([[meaning.trim(), missedDosesText(result, report)]]),
    change: change?.text,
    ...(!result.critical && { next, warnings }),
    ask: [
      side && result.row.value !== null
        ? 'What is the likely cause, and what happens next?'
        : 'What happens next?',
    ],
    suspects: medicinesMoving(result, report, 'further').filter(wasTaken),
    earlier: change ? [change.from] : [],
  };
}

function others(results: readonly Result[], report: Report): DraftFinding {
  const listed = (label: string, side: string | null): string | false => {
    const members = results.filter((result) => (result.target ? null : sideOf(result)) === side);
    return members.length > 0 && `${label} ${namesText(members)}.`;
  };
  const changes = results.flatMap((result) => changeOf(result, report) ?? []).slice(0, 2);
  return {
    ...BARE,
    id: 'other-results',
    isList: true,
    title: 'Results to talk over',
    urgency: mostUrgent(results.map(({ urgency }) => urgency)),
    anchors: results,
    results,
    lead: inParagraphs([
      [listed('Above range:', 'high'), listed('Below range:', 'low'), listed('To follow up:', null)],
    ]),
    change: changes.map(({ text }) => text).join(' ') || undefined,
    warnings: results.flatMap((result) => generalWords(result, report).warnings),
    earlier: changes.map(({ from }) => from),
  };
}

function slight(results: readonly Result[]): DraftFinding {
  return {
    ...BARE,
    id: 'slight-flags',
    isList: true,
    title: 'Flagged, but of little concern',
    urgency: 'none',
    anchors: results,
    results,
    lead: `Outside the range, but of little concern: ${namesText(results)}. Results like this are common in healthy people.`,
  };
}

/** Findings for the results that no pattern took. A calculated value counts alone only where it is critical. */
export function leftOverFindings(report: Report, found: readonly DraftFinding[]): DraftFinding[] {
  const taken = new Set(found.flatMap(({ results }) => results));
  const left = report.results.filter((result) => !taken.has(result) && (!result.method || result.critical));
  const mild = left.filter(({ urgency }) => urgency === 'routine');
  const routine = mild.length > MAX_TOLD_ALONE ? mild : mild.filter(({ key }) => !key);
  const single = new Map<string, DraftFinding>();
  for (const result of left.filter((each) => each.urgency !== 'none' && !routine.includes(each))) {
    const finding = alone(result, report);
    const twin = single.get(finding.id);
    const results = [...(twin?.results ?? []), result];
    single.set(finding.id, {
      ...(twin && isAtLeast(twin.urgency, finding.urgency) ? twin : finding),
      anchors: results,
      results,
    });
  }
  const harmless = left.filter(
    (result) =>
      result.urgency === 'none' && (result.row.flag ? result.row.flag !== 'normal' : sideOf(result)),
  );
  return [
    ...single.values(),
    ...(routine.length > 0 ? [others(routine, report)] : []),
    ...(harmless.length > 0 ? [slight(harmless)] : []),
  ];
}
