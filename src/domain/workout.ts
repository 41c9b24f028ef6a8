export type WorkoutCategory = 'conditioning' | 'endurance' | 'performance' | 'custom';

/** What a workout asks of the rider. A ride stores a copy, so that edits never change history. */
export interface WorkoutStructure {
  rounds: number;
  /** The length of a work interval, or its time limit when `workCalorieGoal` is set. */
  workSec: number;
  restSec: number;
  warmupSec: number;
  cooldownSec: number;
  workCalorieGoal: number | null;
  /** "Every minute on the minute": unused work time is added to the round's rest. */
  isRoundDurationFixed: boolean;
  targetWatts: number | null;
}

export interface WorkoutTemplate extends WorkoutStructure {
  id: string;
  name: string;
  isPreset: boolean;
  category: WorkoutCategory;
  audioCues: boolean;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Epoch milliseconds. */
  updatedAt: number;
}
