import { createContext, type ReactNode, use, useEffect, useId, useState } from 'react';
import { create } from 'zustand';

import { useAppLock } from '@/state/appLock';

/** A few frames, in which iOS takes the previous modal down. */
const HANDOVER_MS = 80;

const useLine = create<{ ids: readonly string[] }>(() => ({ ids: [] }));
const IsInsideModal = createContext(false);

interface Props {
  readonly children: ReactNode;
}

function InLine({ children }: Props): ReactNode {
  const id = useId();
  const isFirst = useLine(({ ids }) => (ids[0] ?? id) === id);
  // A modal that opened now would lie over the lock. One that is open already stays beneath it.
  const isLocked = useAppLock((lock) => lock.isLocked);
  const [hasTurn, setHasTurn] = useState(isFirst && !isLocked);

  useEffect(() => {
    useLine.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLine.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  useEffect(() => {
    if (isFirst === hasTurn || isLocked) return undefined;
    const timer = setTimeout(() => setHasTurn(isFirst), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [isFirst, hasTurn, isLocked]);

  return isFirst && hasTurn && <IsInsideModal value>{children}</IsInsideModal>;
}

/**
 * Goes around a Modal. iOS silently refuses one while another is up or still closing, unless it is that
 * one's child, so each waits for the one before it.
 */
export function OneAtATime({ children }: Props): ReactNode {
  return use(IsInsideModal) ? children : <InLine>{children}</InLine>;
}
