import { DEFAULT_DISPLAY, type Display, setDisplay, withChoices } from '@steadwell/domain/text';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { deviceDisplay } from '@/services/deviceDisplay';

import { preferences } from './preferences';
import { useSession } from './sessionStore';

interface DisplayState {
  /** The device's settings with the person's choices over them. */
  readonly settings: Display;
  /** What the screens were last drawn afresh with. */
  readonly drawnWith: Display;
}

export const useDisplay = create<DisplayState>(() => ({
  settings: DEFAULT_DISPLAY,
  drawnWith: DEFAULT_DISPLAY,
}));

let device = DEFAULT_DISPLAY;
let holds = 0;

function publish(settings: Display): void {
  useDisplay.setState(holds > 0 ? { settings } : { settings, drawnWith: settings });
}

function apply(): void {
  const settings = withChoices(device, preferences());
  if (shallow(settings, useDisplay.getState().settings)) return;
  setDisplay(settings);
  publish(settings);
}

function readDevice(): void {
  device = deviceDisplay();
  apply();
}

/** Keeps the formatters in step for the life of the process, with or without a screen. */
export function followDisplaySettings(): void {
  let stopWatching: (() => void) | undefined;
  readDevice();
  AppState.addEventListener('change', readDevice);
  useSession.subscribe(({ account }, before) => {
    if (account === before.account) return;
    stopWatching?.();
    stopWatching = account?.records.subscribe(apply);
    apply();
  });
}

/** While the caller is mounted no screen is drawn afresh, which would close it and lose what was typed. */
export function useScreensHeld(): void {
  useEffect(() => {
    holds += 1;
    return () => {
      holds -= 1;
      publish(useDisplay.getState().settings);
    };
  }, []);
}
