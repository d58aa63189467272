/** A share wakes the app with a link that names no screen. `useArrivals` opens one if there are files. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.includes('://expo-sharing')) return path;
  return initial ? '/' : null;
}
