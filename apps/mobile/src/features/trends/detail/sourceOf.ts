import type { TrendPoint } from '@steadwell/domain/trends';
import type { Href } from 'expo-router';

/** A point's report, or the editor of the patient's own value. */
export function sourceOf({ labResultId, biomarker }: TrendPoint): Href {
  return labResultId === null ? `/values/edit?id=${biomarker.id}` : `/labs/${labResultId}`;
}
