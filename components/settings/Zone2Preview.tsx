import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { Card } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import type { ZoneSettings } from '@/src/domain/zoneForm';
import { getZoneUpperBpm, ZONES, type BpmRange } from '@/src/domain/zones';
import { useThemeColors } from '@/src/hooks/useTheme';
import { ZONE_FILLS } from '@/src/theme/tokens';
import { formatNumber, MISSING_VALUE } from '@/src/utils/format';
import { formatBpmRange } from '@/src/utils/labels';

const GAUGE_HEIGHT = 30;
const BAND_INSET = 7;
const BAND_GAP = 2;
const OUTLINE_WIDTH = 2.5;
/** Zone 1 has no lower bound, so the gauge shows this much of it. */
const ZONE1_SPAN_BPM = 20;

interface Zone2PreviewProps {
  /** Null while the editor has an error. */
  range: BpmRange | null;
  zones: ZoneSettings;
}

function RangeGauge({ range, zones, width }: Zone2PreviewProps & { width: number }) {
  const colors = useThemeColors();
  const upperBpm = getZoneUpperBpm(zones);
  const minBpm = Math.min(upperBpm[0] - ZONE1_SPAN_BPM, range?.lowBpm ?? Infinity);
  const maxBpm = Math.max(zones.maxHr, range?.highBpm ?? 0);
  const getX = scaleLinear([minBpm, maxBpm], [OUTLINE_WIDTH, width - OUTLINE_WIDTH]);
  return (
    <Svg width={width} height={GAUGE_HEIGHT}>
      {ZONES.map((zone) => {
        const left = getX(upperBpm[zone - 2] ?? minBpm);
        const right = getX(upperBpm[zone - 1] ?? maxBpm);
        return (
          <Rect
            key={zone}
            x={left + BAND_GAP / 2}
            y={BAND_INSET}
            width={Math.max(0, right - left - BAND_GAP)}
            height={GAUGE_HEIGHT - 2 * BAND_INSET}
            rx={4}
            fill={ZONE_FILLS[zone]}
          />
        );
      })}
      {range && (
        <Rect
          x={getX(range.lowBpm)}
          y={OUTLINE_WIDTH}
          width={getX(range.highBpm) - getX(range.lowBpm)}
          height={GAUGE_HEIGHT - 2 * OUTLINE_WIDTH}
          rx={7}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={OUTLINE_WIDTH}
        />
      )}
    </Svg>
  );
}

/** The range in bpm and as a share of max heart rate, outlined on the five zones. */
export function Zone2Preview({ range, zones }: Zone2PreviewProps) {
  const formatPercent = (bpm: number) => formatNumber((100 * bpm) / zones.maxHr);
  return (
    <Card className="gap-2">
      <View className="items-center">
        <NumberText
          value={range ? formatBpmRange(range) : MISSING_VALUE}
          unit={range ? 'bpm' : undefined}
          size={48}
        />
        <Text variant="caption" className="text-center">
          {range
            ? `${formatPercent(range.lowBpm)}–${formatPercent(range.highBpm)}% of your max of ${zones.maxHr}`
            : `Your max is ${zones.maxHr}`}
        </Text>
      </View>
      <ChartFrame spokenSummary="The range, outlined on your five heart rate zones" height={GAUGE_HEIGHT}>
        {({ width }) => <RangeGauge range={range} zones={zones} width={width} />}
      </ChartFrame>
    </Card>
  );
}
