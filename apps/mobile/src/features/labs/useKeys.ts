import type { KeyMap } from './keyPress';

/** React Native reports keys only to a text field. */
export function useKeys(_keyMap: KeyMap): void {}
