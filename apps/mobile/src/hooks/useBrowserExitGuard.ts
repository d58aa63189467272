/** On a phone every way out of a screen passes through the navigator: only the web version has work to do. */
export const useBrowserExitGuard: (hasEdits: boolean, ask: () => Promise<boolean>) => void = () => undefined;
