import type { TestKey } from '../../report/result';

/** What a critical value can do, the first step, and the signs that mean an emergency. */
export interface Danger {
  readonly tests: readonly TestKey[];
  readonly side: 'low' | 'high';
  readonly risk: string;
  readonly step: string;
  readonly warning: string;
}

type Entry = (tests: readonly TestKey[], risk: string, step: string, warning: string) => Danger;

function dangerOn(side: Danger['side']): Entry {
  return (tests, risk, step, warning) => ({ tests, side, risk, step, warning });
}

export const [low, high] = [dangerOn('low'), dangerOn('high')];
export const ECG = 'Ask for a heart tracing (ECG) and a repeat blood test.';
export const COMPANY = 'Have someone stay with you, and don’t drive yourself.';
export const TEMPERATURE = 'Take your temperature, and tell the doctor what it is.';
export const PACKETS = 'Bring the packets of all your medicines, and note when you last took each.';
export const NO_KNOCKS = 'Avoid knocks and falls, and check your skin for new bruises or red spots.';
