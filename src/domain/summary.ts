import { findBests } from './bests';
import {
  getCounterDelta,
  getRangeEndSec,
  getSampleValues,
  interpolateCounters,
  sliceSamples,
  type Counters,
  type SampleRange,
} from './samples';
import { getScore, getWorkIntervals } from './score';
import type {
  HealthSyncState,
  Interval,
  IntervalBoundary,
  Recording,
  Sample,
  SampleStatistics,
  Session,
  SessionDetail,
} from './session';
import type { ZoneBounds } from './settings';
import { getMaximum, getMean, getSum } from './statistics';
import { getTargetPosition } from './target';
import { getActiveSpans, normalizePauses } from './timeline';
import { getBpmPosition, getZone, type Zone } from './zones';

const MIN_CONSISTENCY_INTERVAL_SEC = 5;

interface SummaryOptions {
  createId(): string;
  healthSyncState: HealthSyncState;
}

function getRangeStatistics(
  samples: readonly Sample[],
  counters: Counters,
  range: SampleRange,
): SampleStatistics {
  const rangeSamples = sliceSamples(samples, range);
  const wattValues = getSampleValues(rangeSamples, 'watts');
  const rpmValues = getSampleValues(rangeSamples, 'rpm');
  const bpmValues = getSampleValues(rangeSamples, 'hr');
  const meanBpm = getMean(bpmValues);
  return {
    avgWatts: getMean(wattValues),
    maxWatts: getMaximum(wattValues),
    avgRpm: getMean(rpmValues),
    maxRpm: getMaximum(rpmValues),
    avgHr: meanBpm === null ? null : Math.round(meanBpm),
    maxHr: getMaximum(bpmValues),
    distanceM: getCounterDelta(counters.distanceM, range),
    calories: getCounterDelta(counters.calories, range),
  };
}

function getTimeInZoneSec(bpmValues: readonly number[], zoneUpperBpm: ZoneBounds): Session['timeInZoneSec'] {
  const secondsByZone: Record<Zone, number> = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (const bpm of bpmValues) secondsByZone[getZone(bpm, zoneUpperBpm)] += 1;
  return [secondsByZone[1], secondsByZone[2], secondsByZone[3], secondsByZone[4], secondsByZone[5]];
}

function getConsistencyPct(workIntervals: readonly Interval[]): number | null {
  const roundWatts = workIntervals
    .filter((interval) => interval.durationSec >= MIN_CONSISTENCY_INTERVAL_SEC)
    .map((interval) => interval.avgWatts)
    .filter((watts) => watts !== null);
  const meanWatts = getMean(roundWatts);
  if (roundWatts.length < 2 || !meanWatts) return null;

  const variance = getSum(roundWatts.map((watts) => (watts - meanWatts) ** 2)) / roundWatts.length;
  return Math.max(0, 100 - (100 * Math.sqrt(variance)) / meanWatts);
}

/** The efficiency factor: mean watts over mean bpm, of the samples that have both. */
export function getWattsPerBpm(samples: readonly Sample[]): number | null {
  const pairedSamples = samples.filter((sample) => sample.watts !== null && sample.hr !== null);
  if (pairedSamples.length === 0) return null;
  return getSum(getSampleValues(pairedSamples, 'watts')) / getSum(getSampleValues(pairedSamples, 'hr'));
}

export function getAveragePaceSecPerKm(durationSec: number, distanceM: number): number | null {
  return distanceM > 0 ? (durationSec * 1000) / distanceM : null;
}

/** A boundary that reaches past the last sample was cut short by the end of the ride. */
function clipBoundary(boundary: IntervalBoundary, sampleCount: number): IntervalBoundary {
  if (getRangeEndSec(boundary) <= sampleCount) return boundary;
  const startSec = Math.min(boundary.startSec, sampleCount);
  return { ...boundary, startSec, durationSec: sampleCount - startSec, endReason: 'end' };
}

function summarizeIntervals(recording: Recording, counters: Counters, createId: () => string): Interval[] {
  return recording.boundaries
    .filter((boundary) => boundary.durationSec > 0)
    .map((boundary, index) => {
      const statistics = getRangeStatistics(recording.samples, counters, boundary);
      return {
        ...boundary,
        ...statistics,
        id: createId(),
        sessionId: recording.setup.id,
        index,
        avgPaceSecPerKm: getAveragePaceSecPerKm(boundary.durationSec, statistics.distanceM),
      };
    });
}

/** Summarizes a ride, whether it ended normally or was recovered, in time linear in its length. */
export function summarizeSession(recording: Recording, options: SummaryOptions): SessionDetail {
  const { setup, samples } = recording;
  const activeSec = samples.length;
  const boundaries = recording.boundaries.map((boundary) => clipBoundary(boundary, activeSec));
  const pauses = normalizePauses(recording.pauses, activeSec);
  const pausedMs = getSum(pauses.map((pause) => pause.durationMs));
  const counters = interpolateCounters(samples);
  const intervals = summarizeIntervals({ ...recording, boundaries }, counters, options.createId);

  const workIntervals = getWorkIntervals(intervals);
  const workSamples = workIntervals.flatMap((interval) => sliceSamples(samples, interval));
  const workWatts = getSampleValues(workSamples, 'watts');
  const bpmValues = getSampleValues(samples, 'hr');
  const targetWatts = setup.structure?.targetWatts ?? null;

  const session: Session = {
    ...setup,
    ...getRangeStatistics(samples, counters, { startSec: 0, durationSec: activeSec }),
    state: 'finished',
    endedAt: setup.startedAt + activeSec * 1000 + pausedMs,
    activeSec,
    pausedSec: Math.round(pausedMs / 1000),
    timeInZoneSec: getTimeInZoneSec(bpmValues, setup.zoneUpperBpm),
    timeInZone2Sec:
      setup.mode === 'zone2' && bpmValues.length > 0
        ? bpmValues.filter((bpm) => getBpmPosition(bpm, setup.zone2Range) === 'in').length
        : null,
    timeOnTargetSec:
      targetWatts === null || workWatts.length === 0
        ? null
        : workWatts.filter((watts) => getTargetPosition(watts, targetWatts) === 'in').length,
    avgWorkWatts: getMean(workWatts),
    consistencyPct: getConsistencyPct(workIntervals),
    wattsPerBpm: getWattsPerBpm(samples),
    score: setup.structure && getScore(setup.structure, { samples, boundaries, pauses }, counters.calories),
    healthSyncState: options.healthSyncState,
    healthRecordId: null,
  };
  const bests = findBests(samples, getActiveSpans({ session, pauses }));
  return { session, intervals, samples, pauses, bests };
}
