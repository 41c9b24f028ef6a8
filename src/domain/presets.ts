import type { WorkoutCategory, WorkoutStructure, WorkoutTemplate } from './workout';

export const PRESET_CATEGORIES = [
  'conditioning',
  'endurance',
  'performance',
] as const satisfies WorkoutCategory[];

interface PresetDefinition
  extends
    Pick<WorkoutTemplate, 'id' | 'name' | 'category'>,
    Pick<WorkoutStructure, 'rounds' | 'workSec' | 'restSec' | 'warmupSec' | 'cooldownSec'>,
    Partial<Pick<WorkoutStructure, 'workCalorieGoal' | 'isRoundDurationFixed'>> {
  guidance: string;
}

/** Rides store these ids, so they never change. */
const DEFINITIONS: readonly PresetDefinition[] = [
  {
    id: 'f56bf329-eda3-4f8e-9150-91f778458647',
    name: 'Tabata 20/10',
    category: 'conditioning',
    rounds: 8,
    workSec: 20,
    restSec: 10,
    warmupSec: 300,
    cooldownSec: 180,
    guidance:
      'Go all out for 20 seconds, keep the fan turning for 10, and try to make round 8 look like round 1.',
  },
  {
    id: '24d07763-29a8-46a2-9eb5-cf280d93f53f',
    name: 'Sprints 10/20',
    category: 'conditioning',
    rounds: 8,
    workSec: 10,
    restSec: 20,
    warmupSec: 300,
    cooldownSec: 180,
    guidance: 'Wind the fan up as fast as you can with arms and legs, then spin easily until the next beep.',
  },
  {
    id: '371648c2-f17a-4d5d-82ba-877ecbaa07e9',
    name: '30/30',
    category: 'conditioning',
    rounds: 20,
    workSec: 30,
    restSec: 30,
    warmupSec: 300,
    cooldownSec: 300,
    guidance: 'Pick a hard pace that you can repeat twenty times, and pedal lightly through every rest.',
  },
  {
    id: '2899bfb7-62e0-4341-ac2f-c24e59f0eb23',
    name: 'Minute Repeats',
    category: 'conditioning',
    rounds: 10,
    workSec: 60,
    restSec: 75,
    warmupSec: 300,
    cooldownSec: 180,
    guidance: 'Ride each minute hard but evenly, aiming for the same watts in all ten.',
  },
  {
    id: 'a1c65366-7692-41ba-a828-3050c4add882',
    name: 'EMOM 10 × 12 Cal',
    category: 'conditioning',
    rounds: 10,
    workSec: 60,
    restSec: 0,
    warmupSec: 300,
    cooldownSec: 180,
    workCalorieGoal: 12,
    isRoundDurationFixed: true,
    guidance:
      'Start 12 calories at the top of every minute: the sooner you finish them, the longer you rest.',
  },
  {
    id: '8dbf7c5c-d449-450f-a6d5-6d7bf3502f9e',
    name: 'Steady 30',
    category: 'endurance',
    rounds: 1,
    workSec: 1800,
    restSec: 0,
    warmupSec: 300,
    cooldownSec: 300,
    guidance: 'Settle into a pace at which you can talk in short sentences, and hold it for half an hour.',
  },
  {
    id: '92c97276-d7dd-4316-bb88-00359a26a500',
    name: 'Aerobic Hour',
    category: 'endurance',
    rounds: 1,
    workSec: 3600,
    restSec: 0,
    warmupSec: 600,
    cooldownSec: 300,
    guidance:
      'Keep it easy enough to hold a conversation, and ease off if your heart rate creeps above zone 2.',
  },
  {
    id: '4c3bf0c2-6341-41c3-83a7-102f62d1c7bf',
    name: 'Threshold 4 × 10',
    category: 'endurance',
    rounds: 4,
    workSec: 600,
    restSec: 150,
    warmupSec: 600,
    cooldownSec: 300,
    guidance: 'Ride each block just under the pace at which your breathing runs away from you.',
  },
  {
    id: '8b46a1ec-c64a-426e-a8c0-2d645352f4e2',
    name: 'Norwegian 4 × 4',
    category: 'endurance',
    rounds: 4,
    workSec: 240,
    restSec: 180,
    warmupSec: 600,
    cooldownSec: 300,
    guidance:
      'Build to about 90% of your max heart rate in each round, and keep pedalling through the recoveries.',
  },
  {
    id: '547464ab-6920-442a-a7fe-069cade89d03',
    name: '30-Second Sprint Test',
    category: 'performance',
    rounds: 1,
    workSec: 30,
    restSec: 0,
    warmupSec: 600,
    cooldownSec: 300,
    guidance: 'Warm up well, then give it everything from the first second and don’t pace yourself.',
  },
  {
    id: 'f81a0ff9-7f1b-4c57-a958-1e32343ef6ce',
    name: 'Sprint Repeats',
    category: 'performance',
    rounds: 5,
    workSec: 30,
    restSec: 240,
    warmupSec: 600,
    cooldownSec: 180,
    guidance:
      'Sprint flat out, then use all four minutes of easy spinning so that the next one is just as fast.',
  },
  {
    id: '61fa6557-97f8-495a-872c-c20942a54a45',
    name: '50 Calories for Time',
    category: 'performance',
    rounds: 1,
    workSec: 600,
    restSec: 0,
    warmupSec: 300,
    cooldownSec: 180,
    workCalorieGoal: 50,
    guidance:
      'Start fast to get the fan up to speed, settle into a pace you can just hold, and sprint the last 10 calories.',
  },
  {
    id: '07478100-8fa7-4da3-818a-77471bd718e8',
    name: '10-Minute Calorie Test',
    category: 'performance',
    rounds: 1,
    workSec: 600,
    restSec: 0,
    warmupSec: 600,
    cooldownSec: 300,
    guidance: 'Start slower than feels right, hold that pace to minute 8, then spend whatever is left.',
  },
  {
    id: '47a95044-47fa-40a3-a6d8-2ad20c1a93c5',
    name: '20-Minute Test',
    category: 'performance',
    rounds: 1,
    workSec: 1200,
    restSec: 0,
    warmupSec: 900,
    cooldownSec: 600,
    guidance:
      'Find the highest watts that you can hold evenly for 20 minutes, and lift the pace only in the last three.',
  },
];

interface PresetWorkout extends WorkoutTemplate {
  /** One sentence on how to ride it. */
  guidance: string;
}

export const PRESET_WORKOUTS: readonly PresetWorkout[] = DEFINITIONS.map((definition) => ({
  workCalorieGoal: null,
  isRoundDurationFixed: false,
  targetWatts: null,
  audioCues: true,
  isPreset: true,
  createdAt: 0,
  updatedAt: 0,
  ...definition,
}));

export function findPreset(id: string): PresetWorkout | null {
  return PRESET_WORKOUTS.find((preset) => preset.id === id) ?? null;
}
