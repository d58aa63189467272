import type { Version } from '@steadwell/domain/sync';

import { dueAtOf } from './storedRecord';

/** An action that has moved further than this says so, since finding its earlier version takes every shard. */
const ACTION_DRIFT_MS = 50 * 3_600_000;

/** The shards from one period to another, both included. */
export interface Span {
  readonly first: string;
  readonly last: string;
}

export const ALL_TIME: Span = { first: '0000', last: '9999' };

/** A plan action is filed under the UTC day when it is due, anything else under the month of its stamp. */
export function periodOf(version: Version): string {
  return dueAtOf(version)?.slice(0, 10) ?? version.updatedAt.slice(0, 7);
}

export function isWithin(period: string, { first, last }: Span): boolean {
  return first <= period && period <= last;
}

/** An end that is left out is open. */
export function spanOfDays(from?: Date, to?: Date): Span {
  return {
    first: from?.toISOString().slice(0, 10) ?? ALL_TIME.first,
    last: to?.toISOString().slice(0, 10) ?? ALL_TIME.last,
  };
}

/** Where an earlier version of this record could be filed. */
export function spanAround(version: Version): Span {
  const dueMs = Date.parse(dueAtOf(version) ?? '');
  if (Number.isNaN(dueMs) || 'movedFar' in version) return ALL_TIME;
  return spanOfDays(new Date(dueMs - ACTION_DRIFT_MS), new Date(dueMs + ACTION_DRIFT_MS));
}

export function withMoveNoted(version: Version, replaced: Version | null): Version {
  const distanceMs = Math.abs(
    Date.parse(dueAtOf(version) ?? '') - Date.parse((replaced && dueAtOf(replaced)) ?? ''),
  );
  if (!replaced || Number.isNaN(distanceMs)) return version;
  // Half, because another device may still hold the version before the replaced one.
  const isFar = 'movedFar' in replaced || distanceMs > ACTION_DRIFT_MS / 2;
  return isFar ? Object.assign({}, version, { movedFar: true }) : version;
}

export function joinSpans(a: Span, b: Span): Span {
  return { first: a.first < b.first ? a.first : b.first, last: a.last > b.last ? a.last : b.last };
}
