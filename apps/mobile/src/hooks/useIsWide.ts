import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_WIDTH = 900;

/** Whether the window has room for two columns side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TWO_COLUMN_WIDTH;
}
