import { useLocalSearchParams } from 'expo-router';

import { Comparison } from '@/components/compare/Comparison';
import { MissingRide } from '@/components/compare/MissingRide';
import { BackHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useComparedRides } from '@/src/hooks/useHistory';

export default function CompareScreen() {
  const { first = '', second = '' } = useLocalSearchParams<{ first?: string; second?: string }>();
  return (
    <Screen header={<BackHeader title="Compare" />}>
      <QueryView query={useComparedRides(first, second)} subject="these rides">
        {(rides) => (rides ? <Comparison {...rides} /> : <MissingRide />)}
      </QueryView>
    </Screen>
  );
}
