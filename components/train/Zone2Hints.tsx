import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { useLinkStatus } from '@/src/hooks/useDevices';
import { useSettings } from '@/src/hooks/useSettings';

import { HintRow } from './HintRow';

interface Zone2HintsProps {
  isSelected: boolean;
  onWarningLayout: () => void;
}

export function Zone2Hints({ isSelected, onWarningLayout }: Zone2HintsProps) {
  const { maxHr, isMaxHrSet, zone2LowBpm } = useSettings();
  const hasHrSource = useLinkStatus('hr').state === 'connected';
  const hasWarning = isSelected && !hasHrSource;
  const isRangeAssumed = !isMaxHrSet && zone2LowBpm === null;

  if (!hasWarning && !isRangeAssumed) return null;

  return (
    <View aria-live="polite" className="px-3.5">
      <Divider />
      {hasWarning && (
        <View onLayout={onWarningLayout}>
          <HintRow
            icon={TriangleAlert}
            tone="warning"
            message="Zone 2 needs heart rate"
            actionLabel="Connect"
            spokenActionLabel="Connect a heart rate source"
            onPress={() => router.navigate('/scan')}
          />
        </View>
      )}
      {isRangeAssumed && (
        <HintRow
          icon={Info}
          message={`Assumes max heart rate ${maxHr}`}
          actionLabel="Set yours"
          onPress={() => router.navigate('/settings/zones')}
        />
      )}
    </View>
  );
}
