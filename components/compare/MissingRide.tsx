import SearchX from 'lucide-react-native/icons/search-x';

import { openHistory } from '@/components/session/openHistory';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function MissingRide() {
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="A ride was deleted"
      message="One of these two rides is no longer in your history. Choose another to compare."
    >
      <Button label="Go to History" onPress={openHistory} />
    </EmptyState>
  );
}
