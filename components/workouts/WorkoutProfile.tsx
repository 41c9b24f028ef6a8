import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/ChartFrame';
import type { WorkoutStructure } from '@/src/domain/workout';
import { INTERVAL_FILLS } from '@/src/theme/tokens';
import { describeWorkout } from '@/src/utils/describeWorkout';

import { layOutProfileBars } from './profileBars';

const EASY_STEP_OPACITY = 0.75;

interface WorkoutProfileProps {
  structure: WorkoutStructure;
  height?: number;
}

/** The workout's steps as bars. Screen readers skip it, so describe the workout in text beside it. */
export function WorkoutProfile({ structure, height = 24 }: WorkoutProfileProps) {
  return (
    <View aria-hidden>
      <ChartFrame spokenSummary={describeWorkout(structure)} height={height}>
        {(size) => (
          <Svg {...size}>
            {layOutProfileBars(structure, size).map(({ kind, radius, ...frame }, index) => (
              <Rect
                key={index}
                {...frame}
                rx={radius}
                fill={INTERVAL_FILLS[kind]}
                opacity={kind === 'work' ? 1 : EASY_STEP_OPACITY}
              />
            ))}
          </Svg>
        )}
      </ChartFrame>
    </View>
  );
}
