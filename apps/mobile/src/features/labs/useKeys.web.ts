import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';

import type { KeyMap, KeyPress } from './keyPress';

function placeOf(target: EventTarget | null): KeyPress['within'] {
  if (document.querySelector('[aria-modal="true"]')) return 'dialog';
  if (!(target instanceof Element)) return 'page';
  if (target.matches('input, textarea, select')) return 'field';
  return target.matches('a, button, [role="button"], [role="radio"]') ? 'control' : 'page';
}

export function useKeys(keyMap: KeyMap): void {
  const isFocused = useIsFocused();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.altKey || event.isComposing) return;
    const name = event.key.length === 1 ? event.key.toLowerCase() : event.key;
    const key = event.ctrlKey || event.metaKey ? `Mod+${name}` : name;
    const act = keyMap({ key, within: placeOf(event.target), isRepeat: event.repeat });
    if (!act) return;
    event.preventDefault();
    event.stopPropagation();
    act();
  });

  useLayoutEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    // Fields and buttons stop their keys from bubbling.
    document.addEventListener('keydown', listener, { capture: true });
    return () => document.removeEventListener('keydown', listener, { capture: true });
  }, [isFocused]);
}
