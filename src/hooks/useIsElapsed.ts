import { useState } from 'react';

import { useTimeout } from './useTimeout';

/** False until `delayMs` after the component mounts. */
export function useIsElapsed(delayMs: number): boolean {
  const [isElapsed, setIsElapsed] = useState(false);
  useTimeout(true, delayMs, () => setIsElapsed(true));
  return isElapsed;
}
