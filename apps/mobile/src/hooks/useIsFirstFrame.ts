import { useDeferredValue } from 'react';

/** True in a component's first render. The next follows at once, but lets the screen be painted and touched. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
