import { getEchoRpm, getEchoWatts } from '@/src/domain/echoPower';

const RESTING_BPM = 68;
const MAX_BPM = 187;
const BPM_PER_WATT = 0.4;
const HR_RISE_TIME_CONSTANT_SEC = 24;
const HR_FALL_TIME_CONSTANT_SEC = 45;

/** The share of the gap to the target cadence that closes in one second. The fan coasts down more slowly. */
const SPIN_UP_RATE = 0.5;
const SPIN_DOWN_RATE = 0.2;
/** Below this cadence the console of a coasting bike reads 0. */
const CUTOFF_RPM = 23;
const CADENCE_NOISE_RPM = 2;

const JOULES_PER_CALORIE = 1200;
const TENTHS_OF_MPH_PER_RPM = 3.727;
/** The console counts distance in hundredths of a mile. */
const METERS_PER_DISTANCE_STEP = 16.09;

/** What the console and a strap show after one second. */
export interface RiderSample {
  rpm: number;
  watts: number;
  speedKmh: number;
  totalDistanceM: number;
  totalCalories: number;
  bpm: number;
}

export interface RiderOptions {
  seed: number;
  /** Scales the power held at a given heart rate. 1.1 is 10 % fitter than the default. */
  fitness?: number;
}

/** Mulberry32. Returns numbers in [0, 1). */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** The cadence at which the rider's heart rate settles at `bpm`. */
export function getRpmForHeartRate(bpm: number, fitness = 1): number {
  return getEchoRpm((Math.max(0, bpm - RESTING_BPM) * fitness) / BPM_PER_WATT);
}

/** A rider on an Echo Bike. The same seed and inputs always give the same samples. */
export function createRiderModel({ seed, fitness = 1 }: RiderOptions) {
  const getRandom = createSeededRandom(seed);
  let fanRpm = 0;
  let bpm = RESTING_BPM + 12;
  let joules = 0;
  let distanceSteps = 0;

  function recordSecond(rpm: number, watts: number): RiderSample {
    const settledBpm = Math.min(MAX_BPM, RESTING_BPM + (watts * BPM_PER_WATT) / fitness);
    bpm += (settledBpm - bpm) / (settledBpm > bpm ? HR_RISE_TIME_CONSTANT_SEC : HR_FALL_TIME_CONSTANT_SEC);

    const tenthsOfMph = Math.floor(rpm * TENTHS_OF_MPH_PER_RPM);
    distanceSteps += (tenthsOfMph * 10) / 3600;
    joules += watts;
    return {
      rpm,
      watts,
      speedKmh: Math.floor(tenthsOfMph * METERS_PER_DISTANCE_STEP) / 100,
      totalDistanceM: Math.floor(Math.floor(distanceSteps) * METERS_PER_DISTANCE_STEP),
      totalCalories: Math.floor(joules / JOULES_PER_CALORIE),
      bpm: Math.round(bpm + getRandom() - 0.5),
    };
  }

  return {
    /** Rides for one second toward `targetRpm`. 0 stops pedalling. */
    stepTowardRpm(targetRpm: number): RiderSample {
      const noisyTargetRpm = targetRpm === 0 ? 0 : targetRpm + (getRandom() * 2 - 1) * CADENCE_NOISE_RPM;
      fanRpm += (noisyTargetRpm - fanRpm) * (noisyTargetRpm > fanRpm ? SPIN_UP_RATE : SPIN_DOWN_RATE);
      if (targetRpm === 0 && fanRpm < CUTOFF_RPM) fanRpm = 0;
      const rpm = Math.max(0, Math.round(fanRpm));
      return recordSecond(rpm, getEchoWatts(rpm));
    },

    /** Rides for one second at exactly `watts`, which the console's curve may not contain. */
    stepAtWatts(watts: number): RiderSample {
      fanRpm = getEchoRpm(watts);
      return recordSecond(fanRpm, watts);
    },

    /** Zeroes distance and calories, as the console does on each connection. */
    resetCounters(): void {
      joules = 0;
      distanceSteps = 0;
    },
  };
}
