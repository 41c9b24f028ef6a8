import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState icon={Compass} title="Nothing here" message="That link doesn’t lead to a screen in Squall.">
        <Button label="Go to Train" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
