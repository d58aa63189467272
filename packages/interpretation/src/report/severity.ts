import { standardValue } from '@steadwell/catalogue/biomarkers';
import { type Flag, flagOf, isSameDay, mostUrgent, type Urgency } from '@steadwell/domain/labs';

import { BANDS } from '../bands';
import { all, lasting, stable } from '../rules';
import { type Band, limitsOf } from '../rules/band';
import type { EarlierResult } from './history';
import { outcomeAgainst } from './outcome';
import type { Report } from './report';
import { type Limits, meaningOf, reaches, type Result } from './result';

const SIDES = ['low', 'high'] as const;
type Side = (typeof SIDES)[number];

/** A value this close to a limit, as a share of the range's width, is only just outside. */
const NEAR_SHARE = 0.1;
const LONG_STANDING = all(lasting(90), stable());
const FAR = { below: 0.65, above: 2.5 };
export const PACE_DAYS = { back: 30, ahead: 7 };

function bandFor({ key }: Result, report: Report): Band {
  const [general, ...special] = (key && BANDS[key]) ?? [];
  return { ...general, ...special.find((band) => band.for.match(report)) };
}

function urgencyReached(result: Result, band: Band, side: Side): Urgency | undefined {
  return limitsOf(band[side]).find(({ value }) => reaches(result, side, value))?.urgency;
}

function flagAgainst({ value, row }: Result, { low, high }: Limits): Flag | null {
  return flagOf({ value, comparator: row.comparator, refLow: low, refHigh: high });
}

function withUsualRange(result: Result, { usual }: Band): Result {
  if (!usual || result.outcome !== 'unjudged' || (result.row.refLow ?? result.row.refHigh) !== null)
    return result;
  const [low, high] = usual;
  const flag = flagAgainst(result, { low, high });
  const outcome = outcomeAgainst({ flag, refLow: low, refHigh: high }, result.words);
  return flag === null ? result : { ...result, outcome, range: { low, high }, judgedBy: 'usual range' };
}

function asCritical(result: Result, band: Band): Result | null {
  if (band.anyRise && ['high', 'positive', 'abnormal'].includes(result.outcome)) {
    return { ...result, critical: true, urgency: band.anyRise };
  }
  for (const outcome of SIDES) {
    const urgency = urgencyReached(result, band, outcome);
    if (urgency && isSameDay(urgency)) return { ...result, outcome, critical: true, urgency };
  }
  return null;
}

function ownTarget({ entry, key }: Result, { person }: Report): Limits | null {
  const target = person.targets.find(({ trendKey }) => trendKey === key);
  if (!target || !entry) return null;
  const standard = (limit?: number | null): number | null =>
    typeof limit === 'number' ? (standardValue(entry, limit, target.unit)?.value ?? null) : null;
  const limits = { low: standard(target.low), high: standard(target.high) };
  return (limits.low ?? limits.high) === null ? null : limits;
}

/** A target takes the place of the range, on the sides on which it has a limit. */
function againstTarget(result: Result, band: Band, report: Report): Result | null {
  const own = ownTarget(result, report);
  const target = own ?? (band.target ? { low: band.target[0], high: band.target[1] } : null);
  const outcome = target && flagAgainst(result, target);
  if (
    !target ||
    !outcome ||
    SIDES.some((side) => result.outcome === side && outcome === 'normal' && target[side] === null)
  )
    return null;
  const side = SIDES.find((each) => each === outcome);
  const urgency = side ? mostUrgent(['routine', urgencyReached(result, band, side) ?? 'none']) : 'none';
  return { ...result, outcome, target, urgency, judgedBy: own ? 'own target' : 'usual target' };
}

function isNear({ value, range, row, entry }: Result, side: Side, { leeway }: Band): boolean {
  const limit = range[side];
  if (!entry || value === null || !limit || row.comparator) return false;
  const width = Math.min((range.high ?? Infinity) - (range.low ?? 0), Math.abs(limit));
  return (
    Math.abs(value - limit) <= (leeway === undefined ? width * NEAR_SHARE : limit * leeway) && leeway !== 0
  );
}

/** The laboratory may know of something that makes its range right for this patient, and our limits wrong. */
function isFar({ value, range }: Result, side: Side): boolean {
  const limit = range[side] ?? 0;
  return limit > 0 && value !== null && (value / limit <= FAR.below || value / limit >= FAR.above);
}

function againstRange(result: Result, band: Band, report: Report): Result {
  const usually = meaningOf(result)?.urgency ?? 'none';
  const side = result.outcome === 'positive' ? 'high' : SIDES.find((each) => each === result.outcome);
  if (!side || usually === 'none' || result.value === null) return { ...result, urgency: usually };

  const limits = band[side];
  const reached = urgencyReached(result, band, side);
  if (reached === 'routine' && result.judgedBy === 'report' && isNear(result, side, band))
    return { ...result, trivial: true };
  if (reached === 'days' && band.mayBeUsual && LONG_STANDING.match({ ...report, results: [result] }))
    return { ...result, urgency: 'routine' };
  if (reached) return { ...result, urgency: reached };
  const urgency = limits ? 'routine' : usually;
  const isSlight = limits?.routine === undefined ? isNear(result, side, band) : !isFar(result, side);
  if (!isSlight || isSameDay(urgency)) return { ...result, urgency };
  return urgency === 'routine' ? { ...result, trivial: true } : { ...result, urgency: 'routine' };
}

/** How pressing a result is on its own. A critical limit comes first, so that no target or range can soften it. */
export function withSeverity(printed: Result, report: Report): Result {
  const band = bandFor(printed, report);
  const result = withUsualRange(printed, band);
  return (
    asCritical(result, band) ?? againstTarget(result, band, report) ?? againstRange(result, band, report)
  );
}

/** The last result, if this one is over halfway from its `days` limit to a critical one, and will soon be there at that pace. */
export function closingInFrom(result: Result, report: Report): EarlierResult | null {
  const side = SIDES.find((each) => each === result.outcome);
  const last = report.history.last(result);
  if (!side || !last || last.daysAgo > PACE_DAYS.back || result.value === null) return null;
  const limits = limitsOf(bandFor(result, report)[side]).reverse();
  const days = limits.find(({ urgency }) => urgency === 'days');
  const critical = limits.find(({ urgency }) => isSameDay(urgency));
  if (!days || !critical || !reaches(result, side, (days.value + critical.value) / 2)) return null;
  const soon = result.value + ((result.value - last.value) * PACE_DAYS.ahead) / last.daysAgo;
  return reaches({ ...result, value: soon }, side, critical.value) ? last : null;
}
