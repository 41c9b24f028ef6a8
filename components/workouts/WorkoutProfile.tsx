import { View } from 'react-native';

import type { IntervalKind } from '@/src/domain/session';
import type { WorkoutStructure } from '@/src/domain/workout';
import { INTERVAL_FILLS } from '@/src/theme/tokens';

import { buildProfileBars } from './profileBars';

const HEIGHT_RATIOS: Record<IntervalKind, number> = { warmup: 0.4, work: 1, rest: 0.28, cooldown: 0.4 };
const EASY_STEP_OPACITY = 0.8;
const MIN_BAR_WIDTH = 1;
const BAR_RADIUS = 3;
const MAX_GAP = 2;
/** Gaps narrow as bars are added, so that 102 bars fit a small phone. */
const MAX_TOTAL_GAP = 80;

interface WorkoutProfileProps {
  structure: WorkoutStructure;
  height?: number;
}

/** The workout's steps as bars. Screen readers skip it, so describe the workout in text beside it. */
export function WorkoutProfile({ structure, height = 24 }: WorkoutProfileProps) {
  const bars = buildProfileBars(structure);
  return (
    <View
      aria-hidden
      className="flex-row items-end"
      style={{ height, gap: Math.min(MAX_GAP, MAX_TOTAL_GAP / bars.length) }}
    >
      {bars.map(({ kind, weight }, index) => (
        <View
          key={index}
          style={{
            flexGrow: weight,
            flexShrink: 1,
            flexBasis: MIN_BAR_WIDTH,
            height: height * HEIGHT_RATIOS[kind],
            borderRadius: BAR_RADIUS,
            backgroundColor: INTERVAL_FILLS[kind],
            opacity: kind === 'work' ? 1 : EASY_STEP_OPACITY,
          }}
        />
      ))}
    </View>
  );
}
