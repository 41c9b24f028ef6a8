import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Replaces a screen that failed to render. The recorder lives outside React, so a ride goes on behind it. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="This screen hit a problem"
        message="Your rides are safe, and a ride in progress is still being recorded."
      >
        <Button label="Reload screen" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
