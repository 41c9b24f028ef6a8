import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useHealthStore, useHealthSyncState, useRetryHealthSync } from '@/src/hooks/useHealthSync';
import { useSettings } from '@/src/hooks/useSettings';
import type { HealthPermission } from '@/src/services/health/healthSink';

function describeFailure(permission: HealthPermission | null): string {
  if (permission?.status === 'denied') return 'Squall needs your permission.';
  if (permission?.status === 'updateRequired') return 'Install or update it, then retry.';
  return 'The ride is safe in Squall.';
}

/** A ride's save status. It belongs in a wrapping row: a failure takes a line of its own. */
export function HealthSyncStatus({ sessionId }: { sessionId: string }) {
  const query = useHealthSyncState(sessionId);
  const { storeName, permission } = useHealthStore();
  const isSyncOn = useSettings().healthSync;
  const retrySync = useRetryHealthSync(sessionId);

  if (query.status !== 'ready' || query.data === null) return null;
  const syncState = query.data;

  if (syncState === 'saved') return <Badge tone="success" icon={Check} label={`Saved to ${storeName}`} />;
  if (syncState === 'pending')
    return <Badge tone="muted" icon={RefreshCw} label={`Saving to ${storeName}…`} />;
  if (permission?.status === 'unavailable')
    return <Badge tone="muted" label={`${storeName} not available`} />;
  if (!isSyncOn) return <Badge tone="muted" label="Health sync is off" />;
  if (syncState === 'off') {
    return (
      <Button
        variant="secondary"
        size="small"
        icon={Activity}
        label={`Save to ${storeName}`}
        onPress={retrySync}
      />
    );
  }

  return (
    <View
      aria-live="polite"
      className="w-full flex-row items-center gap-3 rounded-card bg-warning-tint py-2.5 pl-3.5 pr-2.5"
    >
      <View className="flex-1">
        <Text className="font-bold text-[14px] text-warning">Not saved to {storeName}</Text>
        <Text variant="caption">{describeFailure(permission)}</Text>
      </View>
      <Button
        variant="inverse"
        size="small"
        label="Retry"
        spokenLabel={`Retry saving to ${storeName}`}
        onPress={retrySync}
      />
    </View>
  );
}
