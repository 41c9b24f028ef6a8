import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import type { Session } from '@/src/domain/session';
import { ZONES } from '@/src/domain/zones';
import { ZONE_FILLS } from '@/src/theme/tokens';
import { formatDuration, formatSpokenDuration } from '@/src/utils/format';
import { formatZoneRange } from '@/src/utils/labels';

import { ProportionBar } from './ProportionBar';

/** For a ride with a heart rate. The ranges are those in force when it was ridden. */
export function ZonesCard({ session }: { session: Session }) {
  const longestSec = Math.max(...session.timeInZoneSec);
  return (
    <Card className="gap-1.5">
      <CardHeader title="Time in zones" />
      {ZONES.map((zone) => {
        const zoneSec = session.timeInZoneSec[zone - 1] ?? 0;
        const range = formatZoneRange(zone, session.zoneUpperBpm);
        return (
          <View
            key={zone}
            accessible
            role="group"
            aria-label={`Zone ${zone}, ${range}, ${formatSpokenDuration(zoneSec)}`}
            className="flex-row items-center gap-2"
          >
            <Text variant="caption" className="min-w-5 font-bold text-foreground">
              Z{zone}
            </Text>
            <Text variant="caption" className="min-w-[54px] text-[12px]">
              {range}
            </Text>
            <View className="flex-1">
              <ProportionBar proportion={zoneSec / longestSec} color={ZONE_FILLS[zone]} />
            </View>
            <NumberText
              value={formatDuration(zoneSec)}
              size={17}
              className={longestSec < 3600 ? 'min-w-11 text-right' : 'min-w-16 text-right'}
            />
          </View>
        );
      })}
    </Card>
  );
}
