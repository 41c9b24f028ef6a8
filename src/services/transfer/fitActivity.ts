import { FitWriter } from '@markw65/fit-file-writer';

import { getRangeEndSec, getSampleValues, type SampleRange } from '@/src/domain/samples';
import type { IntervalKind, SampleStatistics, SessionDetail } from '@/src/domain/session';
import { getSum } from '@/src/domain/statistics';
import { getActiveSpans, getSampleTimesMs } from '@/src/domain/timeline';
import { getRideTitle } from '@/src/utils/labels';

const SPORT = { sport: 'cycling', sub_sport: 'indoor_cycling' } as const;

const INTENSITY_BY_KIND = {
  warmup: 'warmup',
  work: 'active',
  rest: 'rest',
  cooldown: 'cooldown',
} as const satisfies Record<IntervalKind, string>;

interface Lap extends SampleRange, SampleStatistics {
  kind: IntervalKind;
}

/** FIT strings are null-terminated UTF-8, and the writer stores one byte per UTF-16 code unit. */
function encodeFitString(text: string): string {
  return String.fromCharCode(...new TextEncoder().encode(text), 0);
}

/** The writer truncates fractions, and omits a field that is undefined. */
function roundValue(value: number | null): number | undefined {
  return value === null ? undefined : Math.round(value);
}

/** The fields that `lap` and `session` messages share. */
function getTotals(writer: FitWriter, lap: Lap, sampleTimesMs: readonly number[]) {
  const firstSampleMs = sampleTimesMs[lap.startSec];
  const lastSampleMs = sampleTimesMs[getRangeEndSec(lap) - 1];
  if (firstSampleMs === undefined || lastSampleMs === undefined) {
    throw new RangeError(`lap [${lap.startSec}, ${getRangeEndSec(lap)}) must cover at least one sample`);
  }
  const startTime = writer.time(firstSampleMs - 1000);
  const endTime = writer.time(lastSampleMs);
  return {
    ...SPORT,
    event_type: 'stop',
    timestamp: endTime,
    start_time: startTime,
    total_elapsed_time: endTime - startTime,
    total_timer_time: lap.durationSec,
    total_distance: lap.distanceM,
    total_calories: lap.calories,
    avg_speed: lap.distanceM / lap.durationSec,
    avg_power: roundValue(lap.avgWatts),
    max_power: roundValue(lap.maxWatts),
    avg_cadence: roundValue(lap.avgRpm),
    max_cadence: roundValue(lap.maxRpm),
    avg_heart_rate: roundValue(lap.avgHr),
    max_heart_rate: roundValue(lap.maxHr),
  } as const;
}

/** Writes the records, with a timer event on each side of every run of samples. */
function writeRecords(writer: FitWriter, detail: SessionDetail): void {
  for (const span of getActiveSpans(detail)) {
    const startTime = writer.time(span.startMs);
    writer.writeMessage('event', { timestamp: startTime, event: 'timer', event_type: 'start' });
    for (const sample of detail.samples.slice(span.startSec, getRangeEndSec(span))) {
      writer.writeMessage('record', {
        timestamp: startTime + sample.tSec - span.startSec + 1,
        power: sample.watts ?? undefined,
        cadence: sample.rpm ?? undefined,
        heart_rate: sample.hr ?? undefined,
        distance: sample.distanceM ?? undefined,
        calories: sample.calories ?? undefined,
      });
    }
    writer.writeMessage('event', {
      timestamp: writer.time(span.endMs),
      event: 'timer',
      event_type: 'stop_all',
    });
  }
}

/** Encodes a ride of at least one sample as a FIT activity file. */
export function encodeFitActivity(detail: SessionDetail): Uint8Array {
  const { session, intervals, samples } = detail;
  const writer = new FitWriter();
  const sampleTimesMs = getSampleTimesMs(detail);
  const wholeRide: Lap = { ...session, kind: 'work', startSec: 0, durationSec: session.activeSec };
  // FIT requires at least one lap.
  const laps: readonly Lap[] = intervals.length > 0 ? intervals : [wholeRide];
  const rideTotals = getTotals(writer, wholeRide, sampleTimesMs);
  const title = encodeFitString(getRideTitle(session));

  writer.writeMessage('file_id', {
    type: 'activity',
    manufacturer: 'development',
    product: 0,
    product_name: encodeFitString('Squall'),
    time_created: writer.time(session.startedAt),
  });
  writer.writeMessage('sport', { ...SPORT, name: title });
  writeRecords(writer, detail);
  for (const [index, lap] of laps.entries()) {
    writer.writeMessage('lap', {
      ...getTotals(writer, lap, sampleTimesMs),
      message_index: { value: index },
      event: 'lap',
      intensity: INTENSITY_BY_KIND[lap.kind],
    });
  }
  writer.writeMessage('session', {
    ...rideTotals,
    message_index: { value: 0 },
    event: 'session',
    trigger: 'activity_end',
    sport_profile_name: title,
    first_lap_index: 0,
    num_laps: laps.length,
    total_work: session.avgWatts === null ? undefined : getSum(getSampleValues(samples, 'watts')),
  });
  writer.writeMessage('activity', {
    timestamp: rideTotals.timestamp,
    local_timestamp: rideTotals.timestamp - new Date(session.endedAt).getTimezoneOffset() * 60,
    total_timer_time: session.activeSec,
    num_sessions: 1,
    type: 'manual',
    event: 'activity',
    event_type: 'stop',
  });

  const view = writer.finish();
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}
