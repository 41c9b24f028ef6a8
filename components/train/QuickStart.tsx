import { View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import type { WorkoutTemplate } from '@/src/domain/workout';
import { getZone2Range } from '@/src/domain/zones';
import type { DataQuery } from '@/src/hooks/useDataQuery';
import { useSettings } from '@/src/hooks/useSettings';
import { formatBpmRange, MODE_LABELS } from '@/src/utils/labels';

import { LastWorkoutOption } from './LastWorkoutOption';
import { RideOption, type RideSelection } from './RideOption';
import { Zone2Hints } from './Zone2Hints';

interface QuickStartProps extends RideSelection {
  workoutQuery: DataQuery<WorkoutTemplate | null>;
  /** Called when the heart rate warning appears, which on a small phone is below the fold. */
  onWarningLayout: () => void;
}

export function QuickStart({ workoutQuery, onWarningLayout, ...selection }: QuickStartProps) {
  const zone2Range = getZone2Range(useSettings());
  return (
    <>
      <SectionLabel title="Quick start" />
      <View role="radiogroup" aria-label="Ride" className="gap-2.5">
        <RideOption
          {...selection}
          mode="free"
          title={MODE_LABELS.free}
          subtitle="No timer. Pauses when you stop."
        />
        <RideOption
          {...selection}
          mode="zone2"
          title={MODE_LABELS.zone2}
          subtitle={`Hold ${formatBpmRange(zone2Range)} bpm`}
          hints={
            <Zone2Hints isSelected={selection.selectedMode === 'zone2'} onWarningLayout={onWarningLayout} />
          }
        />
        <LastWorkoutOption {...selection} query={workoutQuery} />
      </View>
    </>
  );
}
