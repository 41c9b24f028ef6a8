import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { WeekTotals } from '@/components/history/WeekTotals';
import { BikeCard } from '@/components/train/BikeCard';
import { HrSourceCard } from '@/components/train/HrSourceCard';
import { QuickStart } from '@/components/train/QuickStart';
import { StartFooter } from '@/components/train/StartFooter';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { SessionMode } from '@/src/domain/session';
import type { WorkoutTemplate } from '@/src/domain/workout';
import { useLastUsedWorkout } from '@/src/hooks/useWorkouts';
import type { RideRequest } from '@/src/services/ride/rideState';

/** Falls back to Free Ride when the selected workout has been deleted. */
function buildRideRequest(mode: SessionMode, workout: WorkoutTemplate | null): RideRequest {
  if (mode !== 'interval') return { mode };
  return workout ? { mode, workout } : { mode: 'free' };
}

export default function TrainScreen() {
  const [selectedMode, setSelectedMode] = useState<SessionMode>('free');
  const scrollRef = useRef<ScrollView>(null);
  const workoutQuery = useLastUsedWorkout();
  const request = buildRideRequest(selectedMode, workoutQuery.status === 'ready' ? workoutQuery.data : null);

  return (
    <Screen
      isTab
      scrollRef={scrollRef}
      header={<PageHeader title="Train" accessory={<WeekTotals />} />}
      footer={<StartFooter request={request} />}
    >
      <BikeCard />
      <HrSourceCard />
      <QuickStart
        workoutQuery={workoutQuery}
        selectedMode={request.mode}
        onSelect={setSelectedMode}
        onWarningLayout={() => scrollRef.current?.scrollToEnd()}
      />
    </Screen>
  );
}
