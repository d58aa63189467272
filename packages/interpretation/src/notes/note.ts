import type { BiomarkerId } from '@steadwell/catalogue/biomarkers';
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
  /** Only for values from the first up to the second, in the standard unit. */
  readonly between?: readonly [number, number];
  /** A reassurance that must not be given for a value far outside its range. */
  readonly mildOnly?: boolean;
  readonly text: string;
  /** Takes the place of the entry's next step, which may ask for a test that this report already has. */
  readonly nextStep?: string;
  /** Makes the result at least this pressing. */
  readonly urgency?: Urgency;
  /** The note explains the result, so it takes the place of the common reasons and of their urgency. */
  readonly settlesAs?: Urgency;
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
