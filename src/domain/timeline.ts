import { getRangeEndSec, type SampleRange } from './samples';
import type { Pause } from './session';

/** A run of samples with no pause inside it. */
export interface ActiveSpan extends SampleRange {
  /** Epoch milliseconds. */
  startMs: number;
  /** Epoch milliseconds. */
  endMs: number;
}

/** A `SessionDetail` is one. `pauses` is ordered by `atSec`. */
interface Timeline {
  session: { startedAt: number; activeSec: number };
  pauses: readonly Pause[];
}

/** The runs of samples between the pauses, with their true start and end times. */
export function getActiveSpans({ session, pauses }: Timeline): ActiveSpan[] {
  const spans: ActiveSpan[] = [];
  let startSec = 0;
  let startMs = session.startedAt;
  for (const pause of [...pauses, { atSec: session.activeSec, durationMs: 0 }]) {
    const durationSec = pause.atSec - startSec;
    const endMs = startMs + durationSec * 1000;
    if (durationSec > 0) spans.push({ startSec, durationSec, startMs, endMs });
    startSec = pause.atSec;
    startMs = endMs + pause.durationMs;
  }
  return spans;
}

/**
 * Index n holds the epoch milliseconds at which sample n was taken, which is the end of the second that it
 * covers. The last one equals `endedAt`.
 */
export function getSampleTimesMs(timeline: Timeline): number[] {
  return getActiveSpans(timeline).flatMap(({ startMs, durationSec }) =>
    Array.from({ length: durationSec }, (_, offsetSec) => startMs + (offsetSec + 1) * 1000),
  );
}

/** Drops the pauses that no sample follows, and merges those that no sample separates. */
export function normalizePauses(pauses: readonly Pause[], sampleCount: number): Pause[] {
  const durationMsBySec = new Map<number, number>();
  for (const { atSec, durationMs } of pauses) {
    if (atSec < sampleCount) durationMsBySec.set(atSec, (durationMsBySec.get(atSec) ?? 0) + durationMs);
  }
  return Array.from(durationMsBySec, ([atSec, durationMs]) => ({
    atSec,
    durationMs: Math.round(durationMs),
  }));
}

/** Whether a pause separates two samples of `range`. */
export function hasPauseInside(range: SampleRange, pauses: readonly Pause[]): boolean {
  return pauses.some(({ atSec }) => atSec > range.startSec && atSec < getRangeEndSec(range));
}
