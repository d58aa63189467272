import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/components/theme';

const TWO_COLUMN_WIDTH = 900;

/** Whether the window has this much room, counted at the usual text size. The default holds two columns. */
export function useIsWide(width: number = TWO_COLUMN_WIDTH): boolean {
  return useWindowDimensions().width / useTextScale() >= width;
}
