import { View } from 'react-native';

import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import type { ZoneBounds } from '@/src/domain/settings';
import { ZONES } from '@/src/domain/zones';
import { ZONE_FILLS } from '@/src/theme/tokens';
import { MISSING_VALUE } from '@/src/utils/format';
import { formatZoneRange } from '@/src/utils/labels';

/** The five zones with their ranges in bpm. `zoneUpperBpm` is null while the editor has an error. */
export function ZoneStrip({ zoneUpperBpm }: { zoneUpperBpm: ZoneBounds | null }) {
  return (
    <View className="flex-row gap-[3px]">
      {ZONES.map((zone) => {
        const range = zoneUpperBpm && formatZoneRange(zone, zoneUpperBpm);
        return (
          <View
            key={zone}
            accessible
            role="group"
            aria-label={`Zone ${zone}, ${range ? `${range} bpm` : 'no range'}`}
            className="flex-1 gap-1"
          >
            <View className="items-center rounded-lg py-1" style={{ backgroundColor: ZONE_FILLS[zone] }}>
              <Text maxFontSizeMultiplier={1.3} className="font-bold text-[12px] leading-[17px] text-on-fill">
                Z{zone}
              </Text>
            </View>
            <NumberText
              value={range ?? MISSING_VALUE}
              size={14}
              maxFontSizeMultiplier={1.1}
              className="text-center text-muted"
            />
          </View>
        );
      })}
    </View>
  );
}
