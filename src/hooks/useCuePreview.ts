import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { CueKind } from '@/src/domain/cue';

import { useApp } from './useApp';

const PREVIEW_CUES: readonly CueKind[] = ['countdown', 'countdown', 'countdown', 'workStart'];
const CUE_INTERVAL_MS = 1000;
/** Time for the player to load its tones. */
const LEAD_IN_MS = 300;
const PREVIEW_DURATION_MS = LEAD_IN_MS + PREVIEW_CUES.length * CUE_INTERVAL_MS;

/** Plays the countdown into a work interval, as a ride would. */
export function useCuePreview() {
  const { cuePlayer, clock } = useApp();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) return undefined;
    cuePlayer.prepare();
    const cancelTimers = [
      ...PREVIEW_CUES.map((kind, index) =>
        clock.startTimer(() => cuePlayer.play(kind), LEAD_IN_MS + index * CUE_INTERVAL_MS),
      ),
      clock.startTimer(() => setIsPlaying(false), PREVIEW_DURATION_MS),
    ];
    return () => {
      for (const cancelTimer of cancelTimers) cancelTimer();
      cuePlayer.release();
    };
  }, [isPlaying, cuePlayer, clock]);

  // Stops with the screen, so that a late release cannot take the player from a ride.
  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

  return { isPlaying, playPreview: () => setIsPlaying(true) };
}
