import { router } from 'expo-router';
import Fan from 'lucide-react-native/icons/fan';
import Play from 'lucide-react-native/icons/play';
import SearchX from 'lucide-react-native/icons/search-x';

import { RestoreButton } from '@/components/data/RestoreButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { WorkoutFilter } from '@/src/domain/history';
import { getRideTitle } from '@/src/utils/labels';

/** Leads to Train, where a ride is chosen and the bike is connected. */
export function StartButton() {
  return <Button label="Start" icon={Play} isIconFilled onPress={() => router.navigate('/')} />;
}

export function NoRides() {
  return (
    <EmptyState
      icon={Fan}
      title="No workouts yet"
      message="Finish a ride and it appears here, with every interval, graph and record."
    >
      <StartButton />
      <RestoreButton />
    </EmptyState>
  );
}

export function NoMatchingRides({ filter, onClear }: { filter: WorkoutFilter; onClear: () => void }) {
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="No rides match"
      message={`You haven’t ridden ${getRideTitle(filter)} yet.`}
    >
      <Button label="Show all rides" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
