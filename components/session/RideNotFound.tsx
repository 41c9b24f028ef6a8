import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { openHistory } from './openHistory';

export function RideNotFound() {
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="Ride not found"
      message="It may have been deleted. Your other rides are in History."
    >
      <Button label="Go to History" onPress={openHistory} />
    </EmptyState>
  );
}
