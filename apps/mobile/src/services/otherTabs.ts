/** Other windows of the app that use the same storage. A phone has none. */
export const otherTabs = {
  mayExist: false,
  /** Runs the task while no other tab runs one of this name. */
  inTurn: (_name: string, task: () => Promise<void>): Promise<void> => task(),
  announceSave: (): void => undefined,
  onSave: (_listener: () => void, _signal: AbortSignal): void => undefined,
};
