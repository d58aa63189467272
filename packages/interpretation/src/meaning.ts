import type { BiomarkerId } from '@steadwell/catalogue/biomarkers';
import type { Urgency } from '@steadwell/domain/labs';

/** What one outcome of a test tends to mean. */
export interface Meaning {
  /** Counts where the test has no severity band for that side. */
  readonly urgency: Urgency;
  /** Common reasons. A sentence that starts "In women," or "In men," is left out for the other sex. */
  readonly reasons: string;
  readonly nextStep?: string;
}

/** An amount has `low` and `high`, a test that looks for something `negative` and `positive`, a blood group neither. */
export interface Words {
  readonly about: string;
  readonly low?: Meaning;
  readonly high?: Meaning;
  readonly negative?: Meaning;
  readonly positive?: Meaning;
  /** What a result in range does not prove. */
  readonly caveat?: string;
}

/** A result such as a blood group, of which no outcome is better than another. */
export function isTrait({ high, positive }: Words): boolean {
  return !high && !positive;
}

export type PanelWords = Partial<Record<BiomarkerId, Words>>;

function meaningWith(urgency: Urgency): (reasons: string, nextStep?: string) => Meaning {
  return (reasons, nextStep) => ({ urgency, reasons, nextStep });
}

export const harmless = meaningWith('none');
export const routine = meaningWith('routine');
export const soon = meaningWith('days');
export const today = meaningWith('today');
export const now = meaningWith('emergency');
