import { MINUTE_MS } from '@steadwell/domain/time';
import { AppState, type AppStateStatus } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';

import { AppError } from '@/core/errors';
import { deviceStore } from '@/data/deviceStore';
import { Shelf } from '@/data/shelf';
import { askForOwner, HAS_PHONE_LOCK } from '@/services/phoneLock';

/** Long enough to take a photo, pick a file or change a setting without being asked again. */
const GRACE_MS = MINUTE_MS;

// The choice belongs to the device, so signing out and in again doesn't lift it.
const KEY = 'app-lock';
const shelf = new Shelf(deviceStore);

interface AppLock {
  /** Null until it has been read. */
  readonly isOn: boolean | null;
  readonly isLocked: boolean;
  /** The app is in the switcher or behind something else. */
  readonly isAway: boolean;
  /** The system's prompt is up, which looks to the app like being left. */
  readonly isAsking: boolean;
  readonly leftAtMs: number | null;
}

export const useAppLock = create<AppLock>(() => ({
  isOn: HAS_PHONE_LOCK ? null : false,
  isLocked: false,
  isAway: false,
  isAsking: false,
  leftAtMs: null,
}));

function followAppState(appState: AppStateStatus): void {
  useAppLock.setState(({ isOn, isLocked, leftAtMs }) => {
    if (appState === 'background') return { isAway: true, leftAtMs: leftAtMs ?? Date.now() };
    if (appState !== 'active') return { isAway: true };
    const awayMs = leftAtMs === null ? 0 : Date.now() - leftAtMs;
    // Setting the clock back must not pass for a short absence.
    const wasLong = awayMs < 0 || awayMs >= GRACE_MS;
    return { isAway: false, leftAtMs: null, isLocked: isLocked || (isOn === true && wasLong) };
  });
}

/** Reads the choice, and locks at once and after each absence. A choice that can't be read counts as on. */
export function keepLocking(): () => void {
  if (!HAS_PHONE_LOCK) return () => undefined;
  void shelf
    .get(KEY, z.boolean())
    .catch(() => true)
    .then((isOn = false) => useAppLock.setState({ isOn, isLocked: isOn }));
  const subscription = AppState.addEventListener('change', followAppState);
  return () => {
    subscription.remove();
    useAppLock.setState(useAppLock.getInitialState());
  };
}

async function ask(promptMessage: string): ReturnType<typeof askForOwner> {
  if (useAppLock.getState().isAsking) return 'refused';
  useAppLock.setState({ isAsking: true });
  try {
    const answer = await askForOwner(promptMessage);
    if (answer === 'confirmed') useAppLock.setState({ leftAtMs: null });
    return answer;
  } finally {
    useAppLock.setState({ isAsking: false });
  }
}

/** Whoever took the phone's screen lock away knew it, and must not be shut out of their records. */
export async function unlockApp(): Promise<void> {
  if ((await ask('Unlock Steadwell')) !== 'refused') useAppLock.setState({ isLocked: false });
}

export async function switchAppLock(isOn: boolean): Promise<void> {
  const answer = await ask(isOn ? 'Switch the app lock on' : 'Switch the app lock off');
  if (answer === 'refused') return;
  if (answer === 'noScreenLock' && isOn) {
    throw new AppError('This phone has no screen lock. Set one in its settings, then try again.');
  }
  await shelf.set(KEY, isOn);
  useAppLock.setState({ isOn, isLocked: false });
}
