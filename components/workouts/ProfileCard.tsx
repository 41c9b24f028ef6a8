import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import { getPlanDurationSec } from '@/src/domain/plan';
import type { WorkoutStructure } from '@/src/domain/workout';
import { isDurationVariable } from '@/src/utils/describeWorkout';
import { formatDuration } from '@/src/utils/format';

import { formatSpokenTotal } from './workoutLabels';
import { WorkoutProfile } from './WorkoutProfile';

interface ProfileCardProps {
  structure: WorkoutStructure;
  profileHeight: number;
  /** True while the editor has an invalid number: `structure` is dimmed and has no total. */
  isOutdated?: boolean;
  children?: ReactNode;
}

/** A workout's total time over its profile. */
export function ProfileCard({ structure, profileHeight, isOutdated = false, children }: ProfileCardProps) {
  return (
    <Card className="gap-2 pt-2.5">
      <View
        accessible
        role="group"
        aria-label={`Total, ${isOutdated ? 'not available' : formatSpokenTotal(structure)}`}
        className="flex-row items-center justify-between"
      >
        <Text variant="label">{isDurationVariable(structure) ? 'Total, at most' : 'Total'}</Text>
        <NumberText value={formatDuration(isOutdated ? null : getPlanDurationSec(structure))} size={28} />
      </View>
      <View style={{ opacity: isOutdated ? 0.35 : 1 }}>
        <WorkoutProfile structure={structure} height={profileHeight} />
      </View>
      {children}
    </Card>
  );
}
