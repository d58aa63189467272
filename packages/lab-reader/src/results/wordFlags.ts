import type { Flag } from '@steadwell/domain/labs';

import { keyOf } from '../vocabulary/phrases';
import { findingOf } from '../vocabulary/resultWords';

/** The flag of a result in words against a reference in words, or null where the two don't settle it. */
export function flagOfWords(text: string, refText: string | null): Flag | null {
  const [found, expected] = [keyOf(text.trim()), keyOf(refText?.trim() ?? '')];
  if (found !== '' && found === expected) return 'normal';
  const finding = findingOf(found);
  if (finding === null || findingOf(expected) !== 'absent') return null;
  return finding === 'absent' ? 'normal' : 'abnormal';
}
