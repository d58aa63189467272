import { flagTone, type ReviewRow, valueLabel } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toneColor } from '@/components';
import { drawSparkline, noonMs, Picture } from '@/components/chart';

export const SPARKLINE_SIZE = { width: 64, height: 22 };

/** A row's earlier values and its own, over its range. */
export function Sparkline({
  row,
  sampleDate,
}: {
  readonly row: ReviewRow;
  readonly sampleDate: string;
}): ReactElement | null {
  const mark = { shape: 'circle', color: toneColor(flagTone(row)) } as const;
  const points = [{ ...row, sampleDate }, ...row.earlier].reverse().flatMap((result) => {
    const { value } = result;
    if (value === null) return [];
    return {
      atMs: noonMs(result.sampleDate),
      value,
      label: valueLabel(result),
      mark,
      low: row.refLow,
      high: row.refHigh,
    };
  });
  if (points.length < 2 || row.value === null) return null;
  return (
    <View role="img" aria-label={`Trend: ${points.map(({ label }) => label).join(', ')}`}>
      <Picture drawing={drawSparkline(points, SPARKLINE_SIZE)} />
    </View>
  );
}
