import type { BiomarkerId } from '../../catalogue';
import type { Outcome } from '../finding';
import type { PatientContext } from '../input';
import type { Urgency } from '../meaning';

/** Any of these biomarkers, or one on the same trend line, with this outcome. */
export interface Condition {
  readonly outcomes: readonly Outcome[];
  readonly ids: readonly BiomarkerId[];
}

/** Something to say about a result because of the rest of the report, or of who it belongs to. */
export interface Note {
  readonly on: Condition;
  /** All of these must hold elsewhere in the report. */
  readonly beside?: readonly Condition[];
  readonly when?: (patient: PatientContext) => boolean;
  readonly text: string;
  /** Takes the place of the entry's next step, which may ask for a test that this report already has. */
  readonly nextStep?: string;
  /** `harmless` settles the result; any other can only make it more pressing. */
  readonly urgency?: Urgency;
  /** The pattern in one sentence, for the summary. */
  readonly headline?: string;
}

function conditionOf(...outcomes: Outcome[]): (...ids: BiomarkerId[]) => Condition {
  return (...ids) => ({ outcomes, ids });
}

export const low = conditionOf('low');
export const normal = conditionOf('normal');
export const high = conditionOf('high', 'positive');
export const outside = conditionOf('low', 'high');
export const measured = conditionOf('low', 'normal', 'high', 'unjudged');
