import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getZone2Range, getZoneUpperBpm } from '@/src/domain/zones';
import { useSettings } from '@/src/hooks/useSettings';
import { formatBpmRange } from '@/src/utils/labels';

import { ZoneStrip } from './ZoneStrip';

export function HeartRateSection() {
  const settings = useSettings();
  const { maxHr, isMaxHrSet, zone2LowBpm } = settings;
  return (
    <>
      <SectionLabel title="Heart rate" />
      <RowGroup>
        <View className="pb-3">
          <ActionRow
            icon={HeartPulse}
            title="Zones"
            subtitle={isMaxHrSet ? `Max heart rate ${maxHr} bpm` : `Assuming a max of ${maxHr} bpm`}
            onPress={() => router.navigate('/settings/zones')}
          />
          <ZoneStrip zoneUpperBpm={getZoneUpperBpm(settings)} />
        </View>
        <ActionRow
          icon={Heart}
          title="Zone 2 range"
          subtitle={`${formatBpmRange(getZone2Range(settings))} bpm${zone2LowBpm === null ? '' : ' · Set by you'}`}
          onPress={() => router.navigate('/settings/zone2')}
        />
      </RowGroup>
    </>
  );
}
