import { getCounterDelta, interpolateCounters, type Counter } from '@/src/domain/samples';
import type { SessionDetail } from '@/src/domain/session';
import { getActiveSpans, getSampleTimesMs, type ActiveSpan } from '@/src/domain/timeline';
import { getRideTitle } from '@/src/utils/labels';

import type { HealthIncrement, HealthPoint, HealthWorkout } from './healthSink';

const INCREMENT_DURATION_SEC = 60;

/** Splits `counter` into minutes that never span a pause, so that the store's hourly totals are true. */
function buildIncrements(counter: Counter, spans: readonly ActiveSpan[]): HealthIncrement[] {
  const increments: HealthIncrement[] = [];
  for (const span of spans) {
    for (let offsetSec = 0; offsetSec < span.durationSec; offsetSec += INCREMENT_DURATION_SEC) {
      const durationSec = Math.min(INCREMENT_DURATION_SEC, span.durationSec - offsetSec);
      const value = getCounterDelta(counter, { startSec: span.startSec + offsetSec, durationSec });
      const startMs = span.startMs + offsetSec * 1000;
      if (value > 0) increments.push({ startMs, endMs: startMs + durationSec * 1000, value });
    }
  }
  return increments;
}

export function buildHealthWorkout(detail: SessionDetail): HealthWorkout {
  const { session, samples } = detail;
  const counters = interpolateCounters(samples);
  const spans = getActiveSpans(detail);
  const sampleTimesMs = getSampleTimesMs(detail);

  const buildSeries = (field: 'hr' | 'watts' | 'rpm'): HealthPoint[] =>
    sampleTimesMs.flatMap((timeMs, index) => {
      const value = samples[index]?.[field] ?? null;
      return value === null ? [] : [{ timeMs, value }];
    });

  return {
    sessionId: session.id,
    title: getRideTitle(session),
    startMs: session.startedAt,
    endMs: session.endedAt,
    calories: session.calories,
    distanceM: session.distanceM,
    calorieIncrements: buildIncrements(counters.calories, spans),
    distanceIncrements: buildIncrements(counters.distanceM, spans),
    heartRateBpm: buildSeries('hr'),
    powerWatts: buildSeries('watts'),
    cadenceRpm: buildSeries('rpm'),
  };
}
