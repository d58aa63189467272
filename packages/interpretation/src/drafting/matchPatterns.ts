import { byUrgency, isAtLeast, isSameDay, mostUrgent, type Urgency } from '@steadwell/domain/labs';

import { dangerOf } from '../bands/dangers';
import { PATTERNS } from '../patterns';
import type { Report } from '../report/report';
import type { Result } from '../report/result';
import { type Pattern, takes } from '../rules';
import { all, type Match, merged } from '../rules/criterion';
import { KNOWN_CONDITION, type Note } from '../rules/pattern';
import { hasRedFlag } from '../rules/redFlags';
import { changeOf, dangersText, medicinesMoving, missedDosesText, wasTaken } from './context';
import type { DraftFinding } from './finding';
import { filled, inParagraphs, medicinesText } from './phrases';

const UNKNOWN_MEDICINE = 'We don’t know every medicine on your list, so ask whether one could play a part.';
const RULES = PATTERNS.map((pattern) => ({ pattern, conditions: all(...(pattern.when ?? [])) }));

interface Candidate {
  readonly pattern: Pattern;
  readonly match: Match;
  readonly notes: readonly (Note & { readonly match: Match })[];
  /** Without that of its rows. */
  readonly urgency: Urgency;
}

function candidatesIn(report: Report): Candidate[] {
  return RULES.flatMap(({ pattern, conditions }) => {
    const on = pattern.on.match(report);
    const when = on && conditions.match(report);
    if (!on || !when) return [];
    const notes = (pattern.notes ?? []).flatMap((note) => {
      const match = note.when.match(report);
      return match ? [{ ...note, match }] : [];
    });
    const urgency = mostUrgent(
      [pattern, ...notes].map((each) => each.urgency ?? pattern.settlesAs ?? 'none'),
    );
    return [{ pattern, match: { ...merged([on, when]), results: on.results }, notes, urgency }];
  });
}

function findingOf(
  { pattern, match, notes, urgency }: Candidate,
  results: readonly Result[],
  report: Report,
): DraftFinding {
  const { id, title, warning, retestWeeks, maternity, settlesAs, seenIn, isKnockOn } = pattern;
  const isKnown = !!seenIn && report.person.conditions.has(seenIn);
  const { next, ask } = isKnown ? KNOWN_CONDITION : pattern;
  const anchors = match.results;
  const main = anchors.slice(0, 1);
  const whole = settlesAs ? urgency : mostUrgent([urgency, ...results.map((result) => result.urgency)]);
  const lead = filled(pattern.lead, match, report);
  const noted = notes.map((note) => filled(note.text, note.match, report));
  const suspects = [
    ...(takes(...(pattern.suspects ?? [])).match(report)?.medicines ?? []),
    ...notes.flatMap((note) =>
      isSameDay(note.urgency) && /\{medicine\}/i.test(note.text) ? note.match.medicines : [],
    ),
    ...results.flatMap((result) => (result.critical ? medicinesMoving(result, report, 'further') : [])),
  ].filter(wasTaken);
  const told = [lead, ...noted].join(' ').toLowerCase();
  // "Your potassium is high" has not yet named a potassium supplement.
  const isMineral = (ingredient: string): boolean =>
    results.some(({ key, entry }) => key === ingredient && !entry?.isMedicine);
  const unnamed = suspects.filter(({ ingredient }) => !told.includes(ingredient) || isMineral(ingredient));
  const quotesEarlier = [{ text: pattern.lead, match }, ...notes].some(
    (each) => each.text.includes('{was}') && each.match.earlier.length > 0,
  );
  const [change] = quotesEarlier ? [] : anchors.flatMap((anchor) => changeOf(anchor, report) ?? []);
  return {
    id,
    title,
    next,
    ask,
    retestWeeks,
    maternity,
    isKnockOn,
    anchors,
    results,
    suspects,
    urgency: whole,
    lead: inParagraphs([
      [
        lead,
        dangersText(main, main),
        ...noted,
        isKnown && KNOWN_CONDITION.note,
        unnamed.length > 0 && `Of your medicines, ${medicinesText(unnamed)} can cause this or add to it.`,
        pattern.suspects && report.person.hasUnknownMedicine && UNKNOWN_MEDICINE,
        anchors[0] && missedDosesText(anchors[0], report),
        dangersText(
          results.filter((result) => !main.map(dangerOf).includes(dangerOf(result))),
          [],
        ),
      ],
    ]),
    change: change?.text,
    warnings:
      warning && (settlesAs || isAtLeast(whole, 'days') || hasRedFlag(whole, [warning], report.person))
        ? [warning]
        : [],
    earlier: [
      ...merged([match, ...notes.map((note) => note.match)]).earlier,
      ...(change ? [change.from] : []),
    ],
  };
}

function sameDayFirst(a: Candidate, b: Candidate): number {
  return isSameDay(a.urgency) || isSameDay(b.urgency) ? byUrgency(a.urgency, b.urgency) : 0;
}

/** The patterns that a report shows, each with the rows that no pattern before it took. */
export function matchPatterns(report: Report, dismissed: readonly string[]): DraftFinding[] {
  const candidates = candidatesIn(report).filter(({ pattern }) => !dismissed.includes(pattern.id));
  // A pattern that settles its own rows must not quietly settle these with them.
  const pressing = new Set([
    ...report.results.filter(({ urgency }) => isAtLeast(urgency, 'days')),
    ...candidates.flatMap(({ urgency, match }) => (isAtLeast(urgency, 'days') ? match.results : [])),
  ]);
  const taken = new Set<Result>();
  const claims = candidates.sort(sameDayFirst).flatMap((candidate) => {
    const { explains = [], settlesAs } = candidate.pattern;
    const anchors = candidate.match.results.filter(
      (result) => !taken.has(result) && !(settlesAs && result.critical),
    );
    if (anchors.length === 0 && !candidate.pattern.needsNoRow) return [];
    const explained = explains
      .flatMap((criterion) => criterion.match(report)?.results ?? [])
      .filter((result) => !taken.has(result) && !(settlesAs && pressing.has(result)))
      // A finding is history as a whole or not at all.
      .filter(({ row }) => anchors.some((anchor) => !anchor.row.superseded === !row.superseded));
    const results = [...new Set([...anchors, ...explained])];
    for (const result of results) taken.add(result);
    return [{ candidate: { ...candidate, match: { ...candidate.match, results: anchors } }, results }];
  });

  // A result that a finding's notes speak of must not then be put down to its everyday causes.
  return claims.map(({ candidate, results }) => {
    const cited = candidate.notes
      .flatMap(({ urgency, match }) =>
        isSameDay(urgency) || !candidate.pattern.settlesAs ? match.results : [],
      )
      .filter(
        (result) =>
          result.urgency !== 'none' && !result.critical && !result.row.superseded && !taken.has(result),
      );
    for (const result of cited) taken.add(result);
    return findingOf(candidate, [...new Set([...results, ...cited])], report);
  });
}
