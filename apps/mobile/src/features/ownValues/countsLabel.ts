import { formatCount, formatList } from '@/core/format';

/** "12 lab values and 3 measurements", or nothing where there are none. */
export function countsLabel(values: number, measurements: number): string {
  return formatList([
    ...(values > 0 ? [formatCount(values, 'lab value')] : []),
    ...(measurements > 0 ? [formatCount(measurements, 'measurement')] : []),
  ]);
}
