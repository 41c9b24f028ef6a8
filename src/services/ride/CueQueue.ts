import type { CueKind } from '@/src/domain/cue';

import type { RideCue } from './rideState';

const MAX_CUE_LATENESS_MS = 1000;

export function isTransitionCue(kind: CueKind): boolean {
  return kind === 'workStart' || kind === 'restStart' || kind === 'complete';
}

/** Collects the cues that fall due while the clock advances, which can be many after a suspension. */
export class CueQueue {
  private entries: { cue: RideCue; dueMs: number }[] = [];

  add(cue: RideCue, dueMs: number): void {
    this.entries.push({ cue, dueMs });
  }

  /** Empties the queue and returns the one cue to play: none that is late, and a transition before others. */
  takeCue(nowMs: number): RideCue | null {
    const cues = this.entries
      .filter(({ dueMs }) => nowMs - dueMs <= MAX_CUE_LATENESS_MS)
      .map(({ cue }) => cue);
    this.entries = [];
    return cues.findLast(({ kind }) => isTransitionCue(kind)) ?? cues.at(-1) ?? null;
  }
}
