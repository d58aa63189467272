import type { Result } from '../../report/result';
import { BLOOD_DANGERS } from './blood';
import type { Danger } from './danger';
import { ORGAN_DANGERS } from './organs';

export const DANGERS: readonly Danger[] = [...BLOOD_DANGERS, ...ORGAN_DANGERS];

export function dangerOf({
  key,
  outcome,
  critical,
}: Pick<Result, 'key' | 'outcome' | 'critical'>): Danger | undefined {
  const side = outcome === 'low' ? 'low' : 'high';
  return critical
    ? DANGERS.find((each) => each.side === side && each.tests.some((test) => test === key))
    : undefined;
}
