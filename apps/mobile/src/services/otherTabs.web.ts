const saves = new BroadcastChannel('steadwell-saves');

export const otherTabs = {
  mayExist: true,
  // A page that is served without TLS has no locks.
  inTurn: async (name: string, task: () => Promise<void>): Promise<void> =>
    navigator.locks ? navigator.locks.request(`steadwell-${name}`, task) : task(),
  announceSave: (): void => saves.postMessage(null),
  onSave: (listener: () => void, signal: AbortSignal): void =>
    saves.addEventListener('message', listener, { signal }),
};
