import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Follows `value` only while the screen is in front, so a hidden tab doesn't recount years at every tick. */
export function useWhileFocused<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
}
