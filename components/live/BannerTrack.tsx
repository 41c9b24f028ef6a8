import { memo } from 'react';
import { View } from 'react-native';

import { useRideState } from '@/src/hooks/useRide';
import type { RideState } from '@/src/services/ride/rideState';
import { clamp } from '@/src/utils/clamp';

import { CALORIE_MILESTONE } from './bannerContent';

const MAX_WIDE_GAP_PILL_COUNT = 16;
/** The gauge's in-zone band, as shares of its length. */
const ZONE_BAND = { start: 0.3, length: 0.4 };
const MARKER_MARGIN = 0.02;

const formatPercent = (share: number) => `${share * 100}%` as const;

const Pill = memo(function Pill({ progress }: { progress: number }) {
  return (
    <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-black/20">
      <View className="h-full bg-on-fill" style={{ width: formatPercent(progress) }} />
    </View>
  );
});

/** One pill per round during the rounds, and a single bar otherwise. `filledCount` is fractional. */
function selectPills({ step, structure, stepProgress, status, calories }: RideState) {
  if (!step || !structure)
    return { count: 1, filledCount: (calories % CALORIE_MILESTONE) / CALORIE_MILESTONE };
  if (status === 'getReady') return { count: structure.rounds, filledCount: 0 };
  if (step.round === 0) return { count: 1, filledCount: stepProgress };
  return {
    count: structure.rounds,
    filledCount: step.kind === 'work' ? step.round - 1 + stepProgress : step.round,
  };
}

function ProgressPills() {
  const { count, filledCount } = useRideState(selectPills);
  return (
    <View className={count > MAX_WIDE_GAP_PILL_COUNT ? 'flex-row gap-0.5' : 'flex-row gap-1'}>
      {Array.from({ length: count }, (_, index) => (
        <Pill key={index} progress={clamp(filledCount - index, 0, 1)} />
      ))}
    </View>
  );
}

function selectGaugePosition({ hr, zone2Range: { lowBpm, highBpm } }: RideState): number | null {
  if (hr === null) return null;
  const position = ZONE_BAND.start + (ZONE_BAND.length * (hr - lowBpm)) / (highBpm - lowBpm);
  return clamp(position, MARKER_MARGIN, 1 - MARKER_MARGIN);
}

function ZoneGauge({ fill }: { fill: string }) {
  const position = useRideState(selectGaugePosition);
  return (
    <View className="h-1.5 rounded-full bg-black/20">
      <View
        className="h-full bg-black/50"
        style={{ marginLeft: formatPercent(ZONE_BAND.start), width: formatPercent(ZONE_BAND.length) }}
      />
      {position !== null && (
        <View
          className="absolute -top-1.5 -ml-[9px] h-[18px] w-[18px] rounded-full border-2 bg-on-fill"
          style={{ left: formatPercent(position), borderColor: fill }}
        />
      )}
    </View>
  );
}

/** The banner's line of progress: the rounds, the current step, the next calorie milestone or the Zone 2 gauge. */
export function BannerTrack({ fill }: { fill: string }) {
  const isZone2 = useRideState((state) => state.mode === 'zone2');
  return isZone2 ? <ZoneGauge fill={fill} /> : <ProgressPills />;
}
