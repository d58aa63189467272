import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribe(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** The system's word, overruled whenever the server answers. Sync itself never waits for it. */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}

export function setOnline(online: boolean): void {
  onlineManager.setOnline(online);
}
