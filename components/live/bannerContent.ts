import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { RideState } from '@/src/services/ride/rideState';
import { INTERVAL_FILLS, ZONE_FILLS } from '@/src/theme/tokens';
import { formatDuration, formatNumber, formatSpokenDuration } from '@/src/utils/format';
import { formatBpmRange, getIntervalTitle, getRideTitle, MODE_LABELS } from '@/src/utils/labels';

import { NEUTRAL_FILL, type BannerContent } from './bannerTypes';
import { describeInterval } from './intervalBannerContent';
import { hasRideEnded, isRidePaused } from './rideStatus';

/** A free ride's track fills toward each multiple of this. */
export const CALORIE_MILESTONE = 50;

const ZONE2_STATES = {
  below: { fill: ZONE_FILLS[1], icon: ArrowDown, title: 'Below', detail: 'Pick up the pace' },
  in: { fill: ZONE_FILLS[2], icon: Check, title: 'In zone', detail: 'Hold this pace' },
  above: { fill: ZONE_FILLS[4], icon: ArrowUp, title: 'Above', detail: 'Ease off' },
};

function describeElapsedTime(elapsedSec: number) {
  return {
    figure: formatDuration(elapsedSec),
    spokenFigure: `${formatSpokenDuration(elapsedSec)} elapsed`,
    aside: 'Elapsed',
  };
}

function describeFreeRide({ elapsedSec, calories, maxWatts }: RideState): BannerContent {
  const nextMilestone = (Math.floor(calories / CALORIE_MILESTONE) + 1) * CALORIE_MILESTONE;
  return {
    fill: INTERVAL_FILLS.work,
    title: MODE_LABELS.free,
    subtitle: maxWatts ? `Peak ${formatNumber(maxWatts)} W` : 'Start pedalling',
    detail: `Heading for ${formatNumber(nextMilestone)} cal`,
    announcement: MODE_LABELS.free,
    ...describeElapsedTime(elapsedSec),
  };
}

function describeZone2({ zone2Position, zone2Range, timeInZone2Sec, hasHrSource }: RideState): BannerContent {
  const common = {
    figure: formatDuration(timeInZone2Sec),
    spokenFigure: `${formatSpokenDuration(timeInZone2Sec)} in zone`,
    aside: 'Time in zone',
    hasWideHeading: true,
  };
  if (zone2Position === null) {
    return {
      ...common,
      fill: NEUTRAL_FILL,
      icon: TriangleAlert,
      title: MODE_LABELS.zone2,
      subtitle: 'Needs heart rate',
      detail: hasHrSource ? 'Waiting for a signal' : 'Connect a strap or watch',
      announcement: 'Zone 2 needs heart rate',
    };
  }
  const zoneState = ZONE2_STATES[zone2Position];
  return {
    ...common,
    ...zoneState,
    subtitle: `${formatBpmRange(zone2Range)} bpm`,
    announcement: `${zoneState.title}. ${zoneState.detail}`,
  };
}

function describeMode(state: RideState): BannerContent {
  const { step, structure, mode } = state;
  if (step && structure) return describeInterval(state, step, structure);
  return mode === 'zone2' ? describeZone2(state) : describeFreeRide(state);
}

function describePause(state: RideState): BannerContent {
  const content = describeMode(state);
  const paused = { ...content, fill: NEUTRAL_FILL, icon: undefined, title: 'Paused', announcement: 'Paused' };
  if (state.status === 'autoPaused') {
    return { ...paused, subtitle: 'Pedal to resume', announcement: 'Paused. Pedal to resume' };
  }
  if (state.step) return { ...paused, subtitle: getIntervalTitle(state.step) };
  return { ...paused, subtitle: getRideTitle(state), detail: 'Tap Resume to carry on' };
}

function describeEnding(state: RideState): BannerContent {
  const subtitle = state.hasWriteFailure ? 'Not saved yet' : 'Finishing…';
  return {
    fill: NEUTRAL_FILL,
    title: 'Ended',
    subtitle,
    detail: getRideTitle(state),
    announcement: `Ride ended. ${subtitle}`,
    ...describeElapsedTime(state.elapsedSec),
  };
}

export function getBannerContent(state: RideState): BannerContent {
  if (hasRideEnded(state.status)) return describeEnding(state);
  return isRidePaused(state.status) ? describePause(state) : describeMode(state);
}
