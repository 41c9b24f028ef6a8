import { useRideState } from '@/src/hooks/useRide';
import { useUnits } from '@/src/hooks/useSettings';
import {
  convertPace,
  DISTANCE_UNIT_LABELS,
  formatDistance,
  formatDuration,
  formatNumber,
  formatPace,
  formatSpokenDuration,
} from '@/src/utils/format';

import type { TileFrame } from './liveLayout';
import { MetricTile } from './MetricTile';
import { describeReading } from './spokenLabels';

const SPOKEN_DISTANCE_UNITS = { metric: 'kilometre', imperial: 'mile' };

export function CadenceTile({ frame }: { frame: TileFrame }) {
  const rpm = useRideState((state) => state.rpm);
  return (
    <MetricTile
      frame={frame}
      label="RPM"
      value={formatNumber(rpm)}
      spokenLabel={describeReading('Cadence', rpm, 'rpm')}
    />
  );
}

export function ElapsedTile({ frame }: { frame: TileFrame }) {
  const elapsedSec = useRideState((state) => state.elapsedSec);
  return (
    <MetricTile
      frame={frame}
      label="Elapsed"
      value={formatDuration(elapsedSec)}
      spokenLabel={`Elapsed, ${formatSpokenDuration(elapsedSec)}`}
    />
  );
}

export function AveragePowerTile({ frame }: { frame: TileFrame }) {
  const avgWatts = useRideState((state) => state.avgWatts);
  return (
    <MetricTile
      frame={frame}
      label="Avg watts"
      value={formatNumber(avgWatts)}
      spokenLabel={describeReading('Average power', avgWatts, 'watts')}
    />
  );
}

export function DistanceTile({ frame }: { frame: TileFrame }) {
  const units = useUnits();
  const distance = useRideState((state) => formatDistance(state.distanceM, units));
  return (
    <MetricTile
      frame={frame}
      label="Distance"
      value={distance}
      unit={DISTANCE_UNIT_LABELS[units]}
      spokenLabel={`Distance, ${distance} ${SPOKEN_DISTANCE_UNITS[units]}s`}
    />
  );
}

export function PaceTile({ frame }: { frame: TileFrame }) {
  const units = useUnits();
  const { pace, spokenPace } = useRideState(({ paceSecPerKm }) => ({
    pace: formatPace(paceSecPerKm, units),
    spokenPace:
      paceSecPerKm === null
        ? 'no reading'
        : `${formatSpokenDuration(convertPace(paceSecPerKm, units))} per ${SPOKEN_DISTANCE_UNITS[units]}`,
  }));
  return (
    <MetricTile
      frame={frame}
      label="Pace"
      value={pace}
      unit={`/${DISTANCE_UNIT_LABELS[units]}`}
      spokenLabel={`Pace, ${spokenPace}`}
    />
  );
}
