import { trendKeyOf } from '@steadwell/catalogue/biomarkers';
import { byUrgency, type Finding, isSameDay, type Urgency } from '@steadwell/domain/labs';
import { daysBetween } from '@steadwell/domain/plan';

import { explain } from './drafting/explain';
import type { DraftFinding } from './drafting/finding';
import { hurried } from './drafting/hurried';
import { type DraftTexts, inVoice } from './drafting/inVoice';
import { leftOverFindings } from './drafting/leftOver';
import { matchPatterns } from './drafting/matchPatterns';
import { nextStepsOf, warningSignsOf } from './drafting/nextSteps';
import { amountText, inParagraphs, inThePast } from './drafting/phrases';
import { mildStepFor } from './drafting/safetyWords';
import { isUnjudged, leadingFindings, summarise } from './drafting/summary';
import type { DraftInput } from './input';
import type { Report } from './report/report';
import { reportOf } from './report/reportOf';
import { isOnTarget, type Result } from './report/result';
import { adviceFor, historyAdvice, NOTHING_JUDGED_ADVICE } from './timing';

export interface ReportDraft extends DraftTexts {
  /** For each row. It depends on age, pregnancy and earlier results, so no row can be judged alone. */
  readonly critical: boolean[];
  /** What the rules say, whatever the reviewer chose. */
  readonly suggestedUrgency: Urgency;
  /** The rules can't weigh a result that may matter, and no urgency has been chosen. */
  readonly needsUrgencyChoice: boolean;
  /** An old sample has a same-day finding, which stands until the reviewer confirms the date. */
  readonly needsDateConfirmation: boolean;
}

/** A sample from longer than this before its upload is history. */
export const HISTORY_AFTER_DAYS = 90;
const DAYS_IN_YEAR = 365.25;

function byUrgencyOf(a: DraftFinding, b: DraftFinding): number {
  return byUrgency(a.urgency, b.urgency) || Number(!!a.isKnockOn) - Number(!!b.isKnockOn);
}

function asHistory(finding: DraftFinding): DraftFinding {
  return {
    ...finding,
    urgency: 'none',
    lead: inThePast(finding.lead),
    change: finding.change && inThePast(finding.change),
    next: '',
    ask: [],
    warnings: [],
    retestWeeks: undefined,
  };
}

/** A flagged or positive test that the catalogue lacks or has in no such unit, or an answer that can't be placed to a test that can be an emergency. */
function isUnweighed({ entry, row, outcome, words, value }: Result): boolean {
  if (row.superseded) return false;
  const isUnknown = !entry || (row.value !== null && value === null && !entry.inWords);
  return isUnknown
    ? (row.flag ?? 'normal') !== 'normal' || outcome === 'positive'
    : outcome === 'unjudged' && words.positive?.urgency === 'emergency';
}

/** A printed row goes under the finding that took it, or else under one that took a value calculated from it. */
function findingsByRow(findings: readonly DraftFinding[]): Map<number, DraftFinding> {
  const places = (isCalculated: boolean): [number, DraftFinding][] =>
    findings.flatMap((finding) =>
      finding.results
        .filter(({ method }) => !!method === isCalculated)
        .map(({ place }): [number, DraftFinding] => [place, finding]),
    );
  return new Map([...places(true).reverse(), ...places(false)]);
}

function rowsOnTarget({ urgency, anchors }: DraftFinding): number[] | undefined {
  const places = anchors.filter((result) => !result.method && isOnTarget(result)).map(({ place }) => place);
  return urgency === 'none' && places.length > 0 ? places : undefined;
}

function published(findings: readonly DraftFinding[], byRow: ReadonlyMap<number, DraftFinding>): Finding[] {
  const leading = leadingFindings(findings);
  return findings.map((finding, index) => ({
    id: finding.id,
    title: finding.title,
    rows: [...new Set(finding.results.map(({ place }) => place))].filter(
      (place) => byRow.get(place) === finding,
    ),
    rowsOnTarget: rowsOnTarget(finding),
    change: finding.change,
    outlook: finding.isList
      ? ''
      : inParagraphs([[!leading.includes(finding) && finding.lead], [finding.next]]),
    questions: finding.ask.filter(
      (question) => findings.findIndex(({ ask }) => ask.includes(question)) === index,
    ),
    restsOn: [...new Map(finding.earlier.map((each) => [each.row, each])).values()].map(
      ({ sampleDate, value, entry }) => ({ sampleDate, value, trendKey: trendKeyOf(entry) }),
    ),
  }));
}

function adviceOf(urgency: Urgency, [first]: readonly DraftFinding[], { person, results }: Report): string {
  if (urgency === 'none' && results.some((result) => !result.method && isUnjudged(result)))
    return NOTHING_JUDGED_ADVICE;
  const isForMaternity = isSameDay(urgency) ? first?.maternity : person.pregnancy?.stage === 'pregnant';
  return adviceFor(urgency, isForMaternity ? 'maternity' : 'doctor');
}

/** Drafts what a report means, for a reviewer to check. */
export function draftReport(input: DraftInput): ReportDraft {
  const { sampleDate, uploadDate = sampleDate, chosenUrgency = null } = input;
  const report = reportOf(input);
  const printed = report.results.slice(0, input.rows.length);
  const matched = matchPatterns(report, input.dismissedFindings ?? []);
  const found = [...matched, ...leftOverFindings(report, matched)]
    .map((finding) => hurried(finding, report))
    .sort(byUrgencyOf);
  const standing = found.filter(
    ({ anchors }) => anchors.length === 0 || anchors.some(({ row }) => !row.superseded),
  );

  const daysOld = daysBetween(sampleDate, uploadDate);
  const isOld = daysOld > HISTORY_AFTER_DAYS;
  const needsDateConfirmation = isOld && !input.sampleDateConfirmed && isSameDay(standing[0]?.urgency);
  const countsAsOld = isOld && !needsDateConfirmation;
  const suggestedUrgency = countsAsOld ? 'none' : (standing[0]?.urgency ?? 'none');
  const urgency = chosenUrgency ?? suggestedUrgency;
  const isHistory =
    urgency === 'none' && (countsAsOld || (printed.length > 0 && printed.every(({ row }) => row.superseded)));

  const current = isHistory ? [] : standing;
  const findings = [
    ...current.map((finding) =>
      isSameDay(finding.urgency) && !finding.isKnockOn
        ? finding
        : { ...finding, next: mildStepFor(finding.next, urgency) },
    ),
    ...found.filter((finding) => !current.includes(finding)).map(asHistory),
  ];
  const byRow = findingsByRow(findings);
  const summary = summarise(printed, findings);
  // Whoever has grown up since the sample reads for themselves.
  const { ageYears } = input.patient;
  const ageNow = ageYears === null ? null : ageYears + daysOld / DAYS_IN_YEAR;
  const texts = inVoice(ageNow, {
    explanations: printed.map((result) =>
      explain(result, byRow.get(result.place), report, isHistory || result.row.superseded ? null : urgency),
    ),
    summary: isHistory ? inThePast(summary) : summary,
    interpretation: {
      urgency,
      isHistory,
      advice: isHistory
        ? historyAdvice(sampleDate, found[0]?.urgency ?? 'none')
        : adviceOf(urgency, current, report),
      warningSigns: warningSignsOf(current, urgency, report),
      findings: published(findings, byRow),
      nextSteps: nextStepsOf(current, urgency, report),
      calculated: report.results.flatMap(({ key, name, row, method }) =>
        key && method ? [{ id: key, name, result: amountText(row), note: method }] : [],
      ),
    },
  });
  return {
    ...texts,
    critical: printed.map(({ place }) =>
      report.results.some((result) => result.place === place && result.critical),
    ),
    suggestedUrgency,
    needsUrgencyChoice:
      chosenUrgency === null && !countsAsOld && suggestedUrgency !== 'emergency' && printed.some(isUnweighed),
    needsDateConfirmation,
  };
}
