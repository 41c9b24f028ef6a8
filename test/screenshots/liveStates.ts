import type { Sample } from '@/src/domain/session';
import { GRAPH_WINDOW_SEC, IDLE_RIDE_STATE, type RideState } from '@/src/services/ride/rideState';
import { buildModelRide } from '@/test/support/buildModelRide';
import { buildStructure, type Segment } from '@/test/support/buildRecording';

const LONG_NAME = 'Wednesday Morning Threshold Builder No 2';
const TABATA = buildStructure({ rounds: 8, warmupSec: 300, cooldownSec: 180 });
const TABATA_ROUND = [
  { durationSec: 20, watts: 524 },
  { durationSec: 10, watts: 90 },
];

function buildGraphSamples(...segments: Segment[]): Sample[] {
  return buildModelRide({ segments }).samples.slice(-GRAPH_WINDOW_SEC);
}

const FREE: RideState = {
  ...IDLE_RIDE_STATE,
  status: 'active',
  watts: 240,
  rpm: 60,
  hr: 148,
  hrZone: 3,
  hasHrSource: true,
  calories: 84,
  distanceM: 4310,
  paceSecPerKm: 98,
  elapsedSec: 462,
  avgWatts: 212,
  maxWatts: 418,
  graphSamples: buildGraphSamples(
    { durationSec: 260, watts: 180 },
    { durationSec: 40, watts: 410 },
    { durationSec: 162, watts: 240 },
  ),
};

const WORK: RideState = {
  ...FREE,
  mode: 'interval',
  workoutName: 'Tabata 20/10',
  structure: TABATA,
  watts: 524,
  rpm: 79,
  hr: 173,
  hrZone: 5,
  paceSecPerKm: 88,
  graphSamples: buildGraphSamples({ durationSec: 300, watts: 148 }, ...Array(5).fill(TABATA_ROUND).flat(), {
    durationSec: 12,
    watts: 524,
  }),
  step: { kind: 'work', round: 6, durationSec: 20 },
  nextStep: { kind: 'rest', round: 6, durationSec: 10 },
  stepRemainingSec: 8,
  stepCalories: 5,
  stepProgress: 0.6,
  lastRound: { round: 5, durationSec: 20, calories: 9, avgWatts: 501 },
};

const REST: RideState = {
  ...WORK,
  watts: 108,
  rpm: 44,
  step: WORK.nextStep,
  nextStep: { kind: 'work', round: 7, durationSec: 20 },
};

const WARM_UP: RideState = {
  ...WORK,
  workoutName: LONG_NAME,
  watts: 148,
  rpm: 50,
  hr: 121,
  hrZone: 2,
  calories: 12,
  distanceM: 790,
  paceSecPerKm: 120,
  elapsedSec: 95,
  graphSamples: buildGraphSamples({ durationSec: 95, watts: 148 }),
  step: { kind: 'warmup', round: 0, durationSec: 300 },
  nextStep: { kind: 'work', round: 1, durationSec: 20 },
  stepRemainingSec: 205,
  stepProgress: 0.32,
  lastRound: null,
};

const ZONE2: RideState = {
  ...FREE,
  mode: 'zone2',
  watts: 148,
  rpm: 50,
  hr: 128,
  hrZone: 2,
  calories: 203,
  distanceM: 13_500,
  paceSecPerKm: 120,
  elapsedSec: 1625,
  graphSamples: buildGraphSamples({ durationSec: 600, watts: 148 }),
  zone2Position: 'in',
  timeInZone2Sec: 1456,
};

const TARGET: RideState = { ...WORK, structure: { ...TABATA, targetWatts: 520 }, targetPosition: 'in' };
const NO_HEART_RATE = { hr: null, hrZone: null, zone2Position: null };
const NO_BIKE = { watts: null, rpm: null, paceSecPerKm: null, isBikeLost: true };
const NO_TOTALS = { calories: 0, distanceM: 0, paceSecPerKm: null, elapsedSec: 0, graphSamples: [] };
const WIDEST_VALUES = {
  watts: 1888,
  rpm: 128,
  hr: 208,
  calories: 8888,
  distanceM: 123_450,
  paceSecPerKm: 1248,
  elapsedSec: 36_000,
  avgWatts: 1888,
  maxWatts: 1888,
};

/** Every state of the live screen, by the name of its screenshot. */
export const LIVE_STATES = {
  'get-ready': { ...WARM_UP, ...NO_TOTALS, status: 'getReady', getReadyCount: 4 },
  'warm-up': WARM_UP,
  work: WORK,
  rest: REST,
  'cool-down': {
    ...REST,
    step: { kind: 'cooldown', round: 0, durationSec: 180 },
    nextStep: null,
    stepRemainingSec: 134,
    stepProgress: 0.26,
  },
  skipping: { ...WORK, skipCount: 2 },
  paused: { ...WORK, status: 'paused', watts: 0, rpm: 0, paceSecPerKm: null },

  'calorie-goal': {
    ...WORK,
    structure: { ...TABATA, workSec: 60, workCalorieGoal: 12 },
    stepRemainingSec: 34,
    stepCalories: 8,
    caloriesToGo: 4,
    caloriesAheadOfBest: 2,
  },
  'race-rest': { ...REST, caloriesAheadOfBest: -1 },
  'race-one-round': {
    ...WORK,
    structure: { ...TABATA, rounds: 1, workSec: 600 },
    step: { kind: 'work', round: 1, durationSec: 600 },
    stepRemainingSec: 438,
    stepProgress: 0.27,
    stepCalories: 47,
    lastRound: null,
    caloriesAheadOfBest: 3,
    projectedScore: { kind: 'calories', value: 174, tiebreak: 0 },
  },
  'target-below': { ...TARGET, watts: 431, targetPosition: 'below' },
  'target-on': TARGET,
  'target-above': { ...TARGET, watts: 604, targetPosition: 'above' },

  free: FREE,
  'free-first-second': { ...FREE, ...NO_TOTALS, watts: 0, rpm: 0, avgWatts: null, maxWatts: null },
  'auto-paused': { ...FREE, status: 'autoPaused', watts: 0, rpm: 0, paceSecPerKm: null },
  'zone2-below': { ...ZONE2, hr: 106, hrZone: 1, zone2Position: 'below' },
  'zone2-in': ZONE2,
  'zone2-above': { ...ZONE2, hr: 140, hrZone: 3, zone2Position: 'above' },
  'zone2-no-hr': { ...ZONE2, ...NO_HEART_RATE, hasHrSource: false, timeInZone2Sec: 0 },

  'no-hr-source': { ...FREE, ...NO_HEART_RATE, hasHrSource: false },
  'hr-gap': {
    ...FREE,
    ...NO_HEART_RATE,
    graphSamples: buildGraphSamples(
      { durationSec: 420, watts: 240 },
      { durationSec: 42, watts: 240, hr: null },
    ),
  },
  reconnecting: { ...WORK, ...NO_BIKE },
  'write-failure': { ...FREE, hasWriteFailure: true },
  'write-failure-at-end': { ...FREE, status: 'saving', hasWriteFailure: true },

  'widest-free': { ...FREE, ...WIDEST_VALUES, hrZone: 5 },
  'widest-zone2': { ...ZONE2, ...WIDEST_VALUES, hrZone: 5, zone2Position: 'above', timeInZone2Sec: 36_000 },
  'widest-goal': {
    ...WORK,
    ...WIDEST_VALUES,
    structure: { ...TABATA, rounds: 50, workSec: 3600, workCalorieGoal: 1000 },
    step: { kind: 'work', round: 38, durationSec: 3600 },
    stepRemainingSec: 3599,
    stepCalories: 112,
    caloriesToGo: 888,
    caloriesAheadOfBest: -28,
    lastRound: { round: 37, durationSec: 3000, calories: 888, avgWatts: 1888 },
  },
  'widest-rest': {
    ...REST,
    ...WIDEST_VALUES,
    structure: { ...TABATA, rounds: 50 },
    step: { kind: 'rest', round: 50, durationSec: 3600 },
    nextStep: { kind: 'cooldown', round: 0, durationSec: 1800 },
    stepRemainingSec: 3600,
    caloriesAheadOfBest: 28,
    lastRound: { round: 50, durationSec: 3000, calories: 888, avgWatts: 1888 },
  },
} satisfies Record<string, RideState>;
