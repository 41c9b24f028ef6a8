import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function WorkoutNotFound() {
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="Workout not found"
      message="It may have been deleted. Any rides you did with it are still in History."
    >
      <Button label="Go to Workouts" onPress={() => router.dismissTo('/workouts')} />
    </EmptyState>
  );
}
