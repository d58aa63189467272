import type { Urgency } from '@steadwell/domain/labs';

import type { Medicine } from '../person/person';
import type { EarlierResult } from '../report/history';
import type { Result } from '../report/result';

/** A finding with all that the draft's texts are made from. */
export interface DraftFinding {
  readonly id: string;
  readonly title: string;
  readonly urgency: Urgency;
  /** The results that it is about. */
  readonly anchors: readonly Result[];
  /** Those, and the ones that it accounts for. */
  readonly results: readonly Result[];
  /** It is told once: in the summary, or else above its rows. */
  readonly lead: string;
  /** It only names its rows, which then give their own general causes. */
  readonly isList?: true;
  readonly change?: string;
  readonly next: string;
  readonly ask: readonly string[];
  readonly warnings: readonly string[];
  readonly suspects: readonly Medicine[];
  readonly earlier: readonly EarlierResult[];
  readonly retestWeeks?: number;
  readonly maternity?: boolean;
  readonly isKnockOn?: boolean;
}
