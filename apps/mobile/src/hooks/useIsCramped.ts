import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/components/theme';

/** Counted at the usual text size. The narrowest phones have 320. */
const ROOMY_WIDTH = 280;

/** Whether the text is so large for this screen that words need the whole width of a row. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;
}
