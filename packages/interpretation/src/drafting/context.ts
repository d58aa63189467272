import { classMoves } from '@steadwell/catalogue/medicines';
import { isAtLeast } from '@steadwell/domain/labs';
import { formatDate } from '@steadwell/domain/text';

import { dangerOf } from '../bands/dangers';
import type { Medicine } from '../person/person';
import type { EarlierResult } from '../report/history';
import type { Report } from '../report/report';
import type { Result } from '../report/result';
import { improved, lasting } from '../rules';
import { amountText, medicinesText, namesText } from './phrases';

// Sentences that any finding can gain from the patient's history and plan.

const IMPROVED = improved();
const WAS_OUT = lasting(1);
const GOOD_ADHERENCE_PERCENT = 80;
const COMPARED_WITHIN_DAYS = 1100;

export function sideOf({ outcome }: Result): 'low' | 'high' | null {
  return outcome === 'low' || outcome === 'high' ? outcome : null;
}

/** The medicines that push a result to the side that it is on, or away from it. */
export function medicinesMoving(result: Result, { person }: Report, way: 'further' | 'back'): Medicine[] {
  const [side, { key }] = [sideOf(result), result];
  if (!side || !key) return [];
  const effect = (side === 'high') === (way === 'further') ? 'raises' : 'lowers';
  return person.medicines.filter(({ medicineClass }) => classMoves(medicineClass, key, effect));
}

export function wasTaken({ adherencePercent }: Medicine): boolean {
  return adherencePercent !== 0;
}

export function missedDosesText(result: Result, report: Report): string | null {
  const missed = medicinesMoving(result, report, 'back').find(
    ({ adherencePercent }) => (adherencePercent ?? 100) < GOOD_ADHERENCE_PERCENT,
  );
  if (!missed) return null;
  const share = Math.round(missed.adherencePercent ?? 0);
  return `Before this test, ${share}% of the doses of ${medicinesText([missed])} in your plan were marked as taken.`;
}

/** How a result that is out of range, or has a target, has moved. A critical or newly pressing value is never called stable. */
export function changeOf(result: Result, report: Report): { text: string; from: EarlierResult } | null {
  const { history } = report;
  const side = sideOf(result);
  const movement = (side ?? result.target) && history.movementOf(result);
  if (!movement || movement.pace === 'unknown' || (history.last(result)?.daysAgo ?? 0) > COMPARED_WITHIN_DAYS)
    return null;
  const { pace, direction, from } = movement;
  const subject = `Your level of ${namesText([result])} has`;
  if (pace === 'stable') {
    const isNew = isAtLeast(result.urgency, 'days') && !WAS_OUT.match({ ...report, results: [result] });
    return result.critical || isNew
      ? null
      : { from, text: `${subject} been stable since ${formatDate(from.sampleDate)}.` };
  }
  const isBetter = !result.critical && IMPROVED.match({ ...report, results: [result] });
  const moved = direction === 'rising' ? 'risen' : 'fallen';
  const verb = isBetter ? 'improved' : moved;
  return {
    from,
    text: `${subject} ${verb}${pace === 'drifting' ? ' steadily' : ''} since ${formatDate(from.sampleDate)}.`,
  };
}

function criticalText(result: Result): string {
  const { row, outcome, method } = result;
  const verdict =
    row.value === null
      ? 'positive'
      : `critically ${outcome === 'low' ? 'low' : 'high'}, at ${amountText(row)}`;
  return `Your ${method ? 'calculated level of' : 'result for'} ${namesText([result])} is ${verdict}.`;
}

/** What each critical value can do. Those that the lead is not about are named first. */
export function dangersText(results: readonly Result[], named: readonly Result[]): string {
  const byDanger = new Map(results.map((result) => [dangerOf(result), result]));
  const texts = [...byDanger].flatMap(([danger, result]) => {
    const isNamed = named[0] && dangerOf(named[0]) === danger;
    return danger ? [isNamed ? danger.risk : `${criticalText(result)} ${danger.risk}`] : [];
  });
  return texts.join(' ');
}
