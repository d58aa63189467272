import { isAtLeast, isSameDay, type NextStep, type Urgency } from '@steadwell/domain/labs';

import { dangerOf } from '../bands/dangers';
import type { Person } from '../person/person';
import type { Report } from '../report/report';
import type { Result } from '../report/result';
import { redFlagWarnings } from '../rules/redFlags';
import type { DraftFinding } from './finding';
import { medicinesText, namesText } from './phrases';
import { stepFor, warningFor } from './safetyWords';

const VISIT_IN_DAYS: Readonly<Partial<Record<Urgency, number>>> = { days: 2, routine: 14 };
/** More would push the reason for the emergency off the screen. */
const MAX_EMERGENCY_SIGNS = 2;
const MAX_TITLE_CHARS = 80;
const WEEKS_IN_MONTH = 4.33;
/** A draft knows the medicines only as on the sample date, so its list must not read as complete. */
const NEWER_MEDICINES = 'Ask too about any medicine that is new since the test.';

function visit(urgency: Urgency): NextStep[] {
  const inDays = VISIT_IN_DAYS[urgency];
  if (inDays === undefined) return [];
  const plan = { type: 'doctor_visit' as const, title: 'Talk over my lab results', inDays, trendKeys: [] };
  return [{ id: 'visit', text: 'Book a visit, and bring this report.', plan }];
}

/** A draft never says to stop a medicine, only to ask first. */
function askBeforeDose(sameDay: readonly DraftFinding[]): string[] {
  const taken = sameDay.flatMap(({ suspects }) => suspects).filter(({ hasEnded }) => !hasEnded);
  const toxic = sameDay
    .flatMap(({ results }) => results)
    .filter(
      ({ outcome, entry, key }) => outcome === 'high' && (entry?.isMedicine || key === 'adjustedPhenytoin'),
    )
    .map(({ entry }) => ({
      label: entry?.name.toLowerCase().replace('salicylate', 'aspirin') ?? 'phenytoin',
    }))
    .filter(({ label }) => !taken.some(({ ingredient }) => ingredient === label));
  const medicines = [...toxic, ...taken];
  return medicines.length > 0
    ? [`Ask a doctor before your next dose of ${medicinesText(medicines)}. ${NEWER_MEDICINES}`]
    : [];
}

function firstSteps(findings: readonly DraftFinding[], person: Person): NextStep[] {
  const { pregnancy } = person;
  const sameDay = findings.filter(({ urgency }) => isSameDay(urgency));
  const saysPregnant = pregnancy && sameDay.length > 0 && !sameDay[0]?.maternity;
  const texts = new Set([
    ...sameDay
      .flatMap(({ results }) => results.flatMap((result) => dangerOf(result)?.step ?? []))
      .map((step) => stepFor(step, person)),
    ...askBeforeDose(sameDay),
    ...(saysPregnant
      ? [`Say that you ${pregnancy.stage === 'pregnant' ? 'are pregnant' : 'have just given birth'}.`]
      : []),
    'Have this report with you when you call or go in.',
  ]);
  return [...texts].map((text, index) => ({ id: `first-${index + 1}`, text }));
}

function retests(findings: readonly DraftFinding[], printed: readonly Result[]): NextStep[] {
  const byWeeks = new Map<number, Result[]>();
  for (const { retestWeeks, anchors, urgency } of findings) {
    const tests = anchors.flatMap(({ place }) => printed[place] ?? []).slice(0, 2);
    if (retestWeeks && !isAtLeast(urgency, 'days'))
      byWeeks.set(retestWeeks, [...(byWeeks.get(retestWeeks) ?? []), ...tests]);
  }
  return [...byWeeks]
    .sort(([a], [b]) => a - b)
    .map(([weeks, tests]) => {
      const title = `Retest ${namesText(tests)}`;
      const wait = weeks < 12 ? `${weeks} weeks` : `${Math.round(weeks / WEEKS_IN_MONTH)} months`;
      return {
        id: `retest-${weeks}`,
        text: `${title}, usually after about ${wait}.`,
        plan: {
          type: 'examination',
          title: title.length > MAX_TITLE_CHARS ? 'Repeat lab tests' : title,
          inDays: weeks * 7,
          trendKeys: [...new Set(tests.flatMap(({ key }) => key ?? []))],
        },
      };
    });
}

/** Beside a same-day call, a visit or a later retest would read as leave to wait. */
export function nextStepsOf(
  findings: readonly DraftFinding[],
  urgency: Urgency,
  { person, results }: Report,
): NextStep[] {
  if (isSameDay(urgency)) return firstSteps(findings, person);
  return [...visit(urgency), ...retests(findings, results)];
}

/** Beside a same-day call, only the signs of what caused it. */
export function warningSignsOf(
  findings: readonly DraftFinding[],
  urgency: Urgency,
  { person }: Report,
): string[] {
  const signs = findings
    .filter((finding) => !isSameDay(urgency) || isSameDay(finding.urgency))
    .flatMap(({ results, warnings }) => [
      ...warnings,
      ...results.flatMap((result) => dangerOf(result)?.warning ?? []),
    ])
    .filter((sign) => !isSameDay(urgency) || !sign.includes('same day'))
    .map((sign) => warningFor(sign, urgency, person));
  const ofSymptoms = isSameDay(urgency) ? [] : redFlagWarnings(person);
  return [...new Set([...ofSymptoms, ...signs])].slice(
    0,
    urgency === 'emergency' ? MAX_EMERGENCY_SIGNS : undefined,
  );
}
