import { useEffect, useEffectEvent } from 'react';

import { useApp } from './useApp';

/** Calls `onTimeout` once, `delayMs` after `isActive` becomes true, unless the component unmounts first. */
export function useTimeout(isActive: boolean, delayMs: number, onTimeout: () => void): void {
  const { clock } = useApp();
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(
    () => (isActive ? clock.startTimer(() => handleTimeout(), delayMs) : undefined),
    [isActive, delayMs, clock],
  );
}
