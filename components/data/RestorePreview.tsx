import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { NumberText } from '@/components/ui/NumberText';
import { ToggleRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { BackupPreview, RestoreOptions } from '@/src/domain/transfer';
import { useNowMs } from '@/src/hooks/usePlatform';
import { formatNumber } from '@/src/utils/format';
import { formatDayAndTime, formatShortDate } from '@/src/utils/formatDate';

function CountTile({ label, count, newCount }: { label: string; count: number; newCount: number }) {
  const note = newCount > 0 ? `${formatNumber(newCount)} to add` : 'Nothing to add';
  return (
    <View
      accessible
      aria-label={`${label}: ${count}. ${note}`}
      role="group"
      className="flex-1 rounded-control bg-raised p-3"
    >
      <Text variant="label">{label}</Text>
      <NumberText value={formatNumber(count)} size={30} />
      <Text variant="caption" className={newCount > 0 ? 'font-bold text-success' : undefined}>
        {note}
      </Text>
    </View>
  );
}

function DateLine({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row justify-between gap-3">
      <Text variant="caption">{label}</Text>
      <Text variant="caption" className="shrink text-right font-bold text-foreground">
        {value}
      </Text>
    </View>
  );
}

function formatDateRange(firstMs: number, lastMs: number, nowMs: number): string {
  const firstDate = formatShortDate(firstMs, nowMs);
  const lastDate = formatShortDate(lastMs, nowMs);
  return firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
}

interface RestorePreviewProps {
  preview: BackupPreview;
  /** Shared with the dialog's Restore action. */
  optionsStore: StoreApi<RestoreOptions>;
}

export function RestorePreview({ preview, optionsStore }: RestorePreviewProps) {
  const { shouldReplaceSettings } = useStore(optionsStore);
  const nowMs = useNowMs();
  const { firstRideAt, lastRideAt } = preview;
  return (
    <View className="gap-3">
      <Text className="text-muted">Rides and workouts already on this phone stay as they are.</Text>
      <View className="flex-row gap-2.5">
        <CountTile label="Rides" count={preview.rideCount} newCount={preview.newRideCount} />
        <CountTile label="Workouts" count={preview.workoutCount} newCount={preview.newWorkoutCount} />
      </View>
      <View className="gap-1">
        <DateLine label="Backed up" value={formatDayAndTime(preview.createdAt, nowMs)} />
        {firstRideAt !== null && lastRideAt !== null && (
          <DateLine label="Ridden" value={formatDateRange(firstRideAt, lastRideAt, nowMs)} />
        )}
      </View>
      <ToggleRow
        title="Replace my settings"
        subtitle="Zones, units, cues and health"
        className="border-t border-border pb-0"
        isOn={shouldReplaceSettings}
        onChange={(isOn) => optionsStore.setState({ shouldReplaceSettings: isOn })}
      />
    </View>
  );
}
