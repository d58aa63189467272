import { z } from 'zod';

/** How soon a report should reach a clinician, most pressing first. A report has exactly one. */
export const URGENCIES = ['emergency', 'today', 'days', 'routine', 'none'] as const;
export const urgencySchema = z.enum(URGENCIES);
export type Urgency = z.infer<typeof urgencySchema>;

export const URGENCY_LABELS: Readonly<Record<Urgency, string>> = {
  emergency: 'Emergency',
  today: 'Today',
  days: 'Within days',
  routine: 'Routine',
  none: 'No action',
};

/** Sorts the most pressing first. */
export function byUrgency(a: Urgency, b: Urgency): number {
  return URGENCIES.indexOf(a) - URGENCIES.indexOf(b);
}

export function mostUrgent(urgencies: readonly Urgency[]): Urgency {
  return URGENCIES.find((urgency) => urgencies.includes(urgency)) ?? 'none';
}

export function isAtLeast(urgency: Urgency, floor: Urgency): boolean {
  return byUrgency(urgency, floor) <= 0;
}

export function isSameDay(urgency: Urgency | null | undefined): boolean {
  return urgency === 'emergency' || urgency === 'today';
}
