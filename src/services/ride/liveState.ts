import { shallow } from 'zustand/vanilla/shallow';

import { getCaloriesAhead, projectScore, type RaceReference } from '@/src/domain/race';
import { getTargetPosition } from '@/src/domain/target';
import { getBpmPosition, getZone } from '@/src/domain/zones';

import { GRAPH_WINDOW_SEC, type RideState } from './rideState';
import type { SensorValues } from './SensorReadings';
import type { SessionRecorder } from './SessionRecorder';

const DISCARD_OFFER_LIMIT_SEC = 60;

function getReadingState({ setup, sequencer, pace }: SessionRecorder, { watts, rpm, hr }: SensorValues) {
  const targetWatts = sequencer.step?.kind === 'work' ? (setup.structure?.targetWatts ?? null) : null;
  return {
    watts,
    rpm,
    hr,
    hrZone: hr === null ? null : getZone(hr, setup.zoneUpperBpm),
    paceSecPerKm: rpm ? pace.getPaceSecPerKm() : null,
    zone2Position: hr !== null && setup.mode === 'zone2' ? getBpmPosition(hr, setup.zone2Range) : null,
    targetPosition: watts !== null && targetWatts !== null ? getTargetPosition(watts, targetWatts) : null,
  } satisfies Partial<RideState>;
}

function getStepState(recorder: SessionRecorder): Partial<RideState> {
  const { sequencer, totals, samples } = recorder;
  const { step, nextStep, lastRound } = sequencer;
  if (!recorder.setup.structure) return {};
  // A completed workout keeps its last step on screen while it is saved.
  if (!step) return { lastRound, stepRemainingSec: 0, stepProgress: 1 };

  const stepCalories = totals.getStepCalories();
  const calorieGoal = sequencer.getCalorieGoal();
  const timeProgress = (samples.length - sequencer.getStepStartSec()) / step.durationSec;
  return {
    step,
    nextStep,
    lastRound,
    stepCalories,
    stepRemainingSec: sequencer.getRemainingSec(samples.length),
    caloriesToGo: calorieGoal === null ? null : Math.max(0, calorieGoal - stepCalories),
    stepProgress: calorieGoal === null ? timeProgress : Math.min(1, stepCalories / calorieGoal),
  };
}

/** Both sides of the race are read at the last sample, so that the lead does not flicker between packets. */
function getRaceState(recorder: SessionRecorder, reference: RaceReference | null, previous: RideState) {
  const { setup, sequencer, totals, samples } = recorder;
  const { step, lastRound } = sequencer;
  const workProgress =
    step?.kind === 'work'
      ? {
          round: step.round,
          durationSec: samples.length - sequencer.getStepStartSec(),
          calories: totals.getSampledStepCalories(),
        }
      : null;
  const racedProgress = workProgress ?? lastRound;
  const projectedScore = setup.structure && workProgress && projectScore(setup.structure, workProgress);
  return {
    bestScore: reference?.score ?? null,
    caloriesAheadOfBest: reference && racedProgress && getCaloriesAhead(reference, racedProgress),
    projectedScore: shallow(projectedScore, previous.projectedScore)
      ? previous.projectedScore
      : projectedScore,
  } satisfies Partial<RideState>;
}

/** The part of the live screen that follows from the recorder. Its cost does not grow with the ride. */
export function getLiveState(
  recorder: SessionRecorder,
  context: { values: SensorValues; raceReference: RaceReference | null; previous: RideState },
): Partial<RideState> {
  const { values, raceReference, previous } = context;
  const { status, samples, totals, activeSec } = recorder;
  const isCounting = status === 'getReady' || status === 'active';
  const hasNewSample = samples.at(-1) !== previous.graphSamples.at(-1);
  return {
    status,
    getReadyCount: status === 'getReady' ? -activeSec : null,
    calories: totals.getCalories(),
    distanceM: totals.getDistanceM(),
    avgWatts: recorder.power.getAvgWatts(),
    maxWatts: recorder.power.maxWatts,
    elapsedSec: samples.length,
    graphSamples: hasNewSample ? samples.slice(-GRAPH_WINDOW_SEC) : previous.graphSamples,
    skipCount: recorder.pendingSkip?.count ?? null,
    countdownCount: isCounting ? recorder.getCountdownCount() : null,
    timeInZone2Sec: recorder.zone2?.timeInZoneSec ?? 0,
    shouldOfferDiscard: samples.length < DISCARD_OFFER_LIMIT_SEC,
    ...getReadingState(recorder, values),
    ...getStepState(recorder),
    ...getRaceState(recorder, raceReference, previous),
  };
}
