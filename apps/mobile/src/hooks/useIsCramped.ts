import { useIsWide } from './useIsWide';

/** The narrowest phones have 320. */
const ROOMY_WIDTH = 280;

/** Whether the text is so large for this screen that words need the whole width of a row. */
export function useIsCramped(): boolean {
  return !useIsWide(ROOMY_WIDTH);
}
