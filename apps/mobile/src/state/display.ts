import { DEFAULT_DISPLAY, type Display, setDisplay } from '@steadwell/domain/text';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { deviceDisplay } from '@/services/deviceDisplay';

interface DisplayState {
  readonly device: Display;
  /** The device's settings with the person's choices over them. */
  readonly shown: Display;
}

export const useDisplay = create<DisplayState>(() => ({ device: DEFAULT_DISPLAY, shown: DEFAULT_DISPLAY }));

function readDevice(): void {
  const device = deviceDisplay();
  setDisplay(device);
  useDisplay.setState({ device, shown: device });
}

/** Keeps the formatters in step for the life of the process, with or without a screen. */
export function followDisplaySettings(): void {
  readDevice();
  AppState.addEventListener('change', readDevice);
}
