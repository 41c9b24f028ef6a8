import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';

import { useRideState } from '@/src/hooks/useRide';
import { useThemeColors } from '@/src/hooks/useTheme';
import { ON_FILL_COLOR, ZONE_FILLS } from '@/src/theme/tokens';
import { formatNumber } from '@/src/utils/format';

import { Figure } from './Figure';
import type { TileFrame } from './liveLayout';
import { LiveText } from './LiveText';
import { openScan } from './openScan';
import { describeReading } from './spokenLabels';
import { fitTextSize } from './textFit';
import { getContentWidth, Tile, TileLine } from './Tile';

const MIN_FULL_ZONE_LABEL_WIDTH = 104;
const NO_SOURCE_TEXTS = { title: 'No HR source', action: 'Tap to connect' };
const GAP_TEXTS = { title: 'No signal', action: 'Tap to scan' };

function HeartRateLabel({ color }: { color: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <Heart size={12} color={color} fill={color} />
      <LiveText variant="label" style={{ color }}>
        BPM
      </LiveText>
    </View>
  );
}

function MissingHeartRateTile({ frame }: { frame: TileFrame }) {
  const { title, action } = useRideState((state) => (state.hasHrSource ? GAP_TEXTS : NO_SOURCE_TEXTS));
  const colors = useThemeColors();
  const maxWidth = getContentWidth(frame);
  return (
    <Tile frame={frame} spokenLabel={`Heart rate, ${title}. ${action}`} onPress={openScan}>
      <HeartRateLabel color={colors.muted} />
      <View className="-mb-1">
        <LiveText size={fitTextSize(title, { maxWidth, maxSize: 20 })} className="font-bold">
          {title}
        </LiveText>
        <LiveText size={fitTextSize(action, { maxWidth, maxSize: 14 })} className="font-bold text-primary">
          {action}
        </LiveText>
      </View>
    </Tile>
  );
}

export function HeartRateTile({ frame }: { frame: TileFrame }) {
  const { hr, hrZone } = useRideState(({ hr, hrZone }) => ({ hr, hrZone }));
  if (hrZone === null) return <MissingHeartRateTile frame={frame} />;

  const contentWidth = getContentWidth(frame);
  return (
    <Tile
      frame={frame}
      spokenLabel={`${describeReading('Heart rate', hr, 'beats per minute')}, zone ${hrZone}`}
      colors={{ backgroundColor: ZONE_FILLS[hrZone], borderColor: ZONE_FILLS[hrZone] }}
    >
      <TileLine>
        <HeartRateLabel color={ON_FILL_COLOR} />
        <LiveText variant="label" className="text-on-fill">
          {contentWidth < MIN_FULL_ZONE_LABEL_WIDTH ? `Z${hrZone}` : `Zone ${hrZone}`}
        </LiveText>
      </TileLine>
      <Figure
        value={formatNumber(hr)}
        colorClass="text-on-fill"
        maxSize={frame.figureSize}
        maxWidth={contentWidth}
      />
    </Tile>
  );
}
