import { useLocalSearchParams } from 'expo-router';

import { WorkoutDetail } from '@/components/workouts/WorkoutDetail';

export default function WorkoutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WorkoutDetail id={id} />;
}
