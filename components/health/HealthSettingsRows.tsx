import Activity from 'lucide-react-native/icons/activity';
import { View } from 'react-native';

import { ToggleRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useHealthStore } from '@/src/hooks/useHealthSync';
import { useSettings, useUpdateSettings } from '@/src/hooks/useSettings';

import { HealthPermissionPanel } from './HealthPermissionPanel';

/** The health sync switch and, while it is on, the permission. One row of a `RowGroup`. */
export function HealthSettingsRows() {
  const { storeName, permission } = useHealthStore();
  const isSyncOn = useSettings().healthSync;
  const updateSettings = useUpdateSettings();

  return (
    <View>
      <ToggleRow
        icon={Activity}
        title="Health sync"
        subtitle={isSyncOn ? `Save rides to ${storeName}` : 'Rides stay in Squall'}
        isOn={isSyncOn}
        onChange={(isOn) => void updateSettings({ healthSync: isOn })}
      />
      {isSyncOn && (
        <View className="gap-2 pb-3">
          <HealthPermissionPanel />
          {permission?.status !== 'unavailable' && (
            <Text variant="caption">Duration in {storeName} includes pauses.</Text>
          )}
        </View>
      )}
    </View>
  );
}
