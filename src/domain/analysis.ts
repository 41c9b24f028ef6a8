import { getRangeEndSec, getSampleValues, sliceSamples } from './samples';
import { getWorkIntervals, isIntervalCompleted } from './score';
import type { Interval, Sample, SessionDetail } from './session';
import { getMaximum, getMean, getSum } from './statistics';
import { getWattsPerBpm } from './summary';
import { hasPauseInside } from './timeline';

const MIN_DROP_OFF_ROUND_COUNT = 3;
const FATIGUE_WINDOW_SEC = 5;
const MIN_FATIGUE_INTERVAL_SEC = 15;
const MAX_FATIGUE_INTERVAL_SEC = 60;
const RECOVERY_SEC = 60;
const MIN_DRIFT_SEC = 20 * 60;
const MIN_DRIFT_HR_COVERAGE = 0.9;

/** A measure is null when the ride or interval does not meet its conditions. */
export interface Analysis {
  powerDropOffPct: number | null;
  fatigueIndexPct: number | null;
  hrRecoveryBpm: number | null;
  aerobicDriftPct: number | null;
}

function getPowerDropOffPct(workIntervals: readonly Interval[]): number | null {
  const roundWatts = workIntervals
    .filter(isIntervalCompleted)
    .map((interval) => interval.avgWatts)
    .filter((watts) => watts !== null);
  const bestWatts = getMaximum(roundWatts);
  if (roundWatts.length < MIN_DROP_OFF_ROUND_COUNT || !bestWatts) return null;
  return 100 * (1 - getSum(roundWatts) / roundWatts.length / bestWatts);
}

/** Null when a gap could hide the peak or the lowest mean, or a pause let the rider recover. */
function getFatigueIndexPct({ samples, pauses }: SessionDetail, work: Interval): number | null {
  if (work.durationSec < MIN_FATIGUE_INTERVAL_SEC || work.durationSec > MAX_FATIGUE_INTERVAL_SEC) return null;
  const wattValues = getSampleValues(sliceSamples(samples, work), 'watts');
  if (wattValues.length < work.durationSec || hasPauseInside(work, pauses)) return null;

  const windowMeans = Array.from(
    { length: wattValues.length - FATIGUE_WINDOW_SEC + 1 },
    (_, offsetSec) =>
      getSum(wattValues.slice(offsetSec, offsetSec + FATIGUE_WINDOW_SEC)) / FATIGUE_WINDOW_SEC,
  );
  const peakWatts = Math.max(...windowMeans);
  const lowestWatts = Math.min(...windowMeans.slice(windowMeans.indexOf(peakWatts)));
  return peakWatts === 0 ? null : (100 * (peakWatts - lowestWatts)) / peakWatts;
}

function getHrRecoveryBpm({ samples, intervals, pauses }: SessionDetail, work: Interval): number | null {
  const lastWorkSec = getRangeEndSec(work) - 1;
  const recoveredSec = lastWorkSec + RECOVERY_SEC;
  const nextWork = getWorkIntervals(intervals).find((interval) => interval.index > work.index);
  if (nextWork && nextWork.startSec <= recoveredSec) return null;
  if (hasPauseInside({ startSec: lastWorkSec, durationSec: RECOVERY_SEC + 1 }, pauses)) return null;

  const workBpm = samples[lastWorkSec]?.hr ?? null;
  const recoveredBpm = samples[recoveredSec]?.hr ?? null;
  return workBpm === null || recoveredBpm === null ? null : workBpm - recoveredBpm;
}

/** The samples without warm-up and cool-down. Empty for a workout of several rounds. */
function getSteadySamples({ session, samples, intervals }: SessionDetail): readonly Sample[] {
  if (session.structure === null) return samples;
  if (session.structure.rounds > 1) return [];
  return intervals
    .filter(({ kind }) => kind === 'work' || kind === 'rest')
    .flatMap((interval) => sliceSamples(samples, interval));
}

function getAerobicDriftPct(detail: SessionDetail): number | null {
  const samples = getSteadySamples(detail);
  const hrSampleCount = getSampleValues(samples, 'hr').length;
  if (samples.length < MIN_DRIFT_SEC || hrSampleCount / samples.length < MIN_DRIFT_HR_COVERAGE) return null;

  const middleIndex = Math.floor(samples.length / 2);
  const firstEfficiency = getWattsPerBpm(samples.slice(0, middleIndex));
  const secondEfficiency = getWattsPerBpm(samples.slice(middleIndex));
  if (!firstEfficiency || secondEfficiency === null) return null;
  return (100 * (firstEfficiency - secondEfficiency)) / firstEfficiency;
}

/** The fatigue index and the heart rate recovery are means over the work intervals that have one. */
export function analyzeSession(detail: SessionDetail): Analysis {
  const workIntervals = getWorkIntervals(detail.intervals);
  const getMeanOverWork = (getMeasure: (detail: SessionDetail, work: Interval) => number | null) =>
    getMean(workIntervals.map((work) => getMeasure(detail, work)).filter((value) => value !== null));
  return {
    powerDropOffPct: getPowerDropOffPct(workIntervals),
    fatigueIndexPct: getMeanOverWork(getFatigueIndexPct),
    hrRecoveryBpm: getMeanOverWork(getHrRecoveryBpm),
    aerobicDriftPct: getAerobicDriftPct(detail),
  };
}

/** The heart rate recovery belongs to a work interval and to the rest or cool-down that directly follows it. */
export function analyzeInterval(detail: SessionDetail, interval: Interval): Analysis {
  const isWork = interval.kind === 'work';
  const effort = isWork ? interval : detail.intervals[interval.index - 1];
  return {
    powerDropOffPct: null,
    fatigueIndexPct: isWork ? getFatigueIndexPct(detail, interval) : null,
    hrRecoveryBpm: effort?.kind === 'work' ? getHrRecoveryBpm(detail, effort) : null,
    aerobicDriftPct: isWork ? getAerobicDriftPct(detail) : null,
  };
}
