import type { RangePosition } from '@/src/domain/zones';
import { getRideTitle, INTERVAL_KIND_LABELS } from '@/src/utils/labels';

import type { RideNotification } from '../platformServices';
import type { RideState } from './rideState';

const ZONE2_TEXTS: Record<RangePosition, string> = {
  below: 'Below zone',
  in: 'In zone',
  above: 'Above zone',
};

function getNotificationText({
  status,
  isBikeLost,
  mode,
  step,
  structure,
  zone2Position,
}: RideState): string {
  if (status === 'saving') return 'Saving your ride';
  if (isBikeLost) return 'Bike disconnected – reconnecting';
  if (status === 'getReady') return 'Get ready';
  if (status === 'paused') return 'Paused';
  if (status === 'autoPaused') return 'Paused – pedal to resume';
  if (step && structure) {
    const label = INTERVAL_KIND_LABELS[step.kind];
    return step.round > 0 ? `${label} · Round ${step.round} of ${structure.rounds}` : label;
  }
  if (mode === 'zone2') return zone2Position ? ZONE2_TEXTS[zone2Position] : 'No heart rate';
  return 'Recording';
}

/** Holds no running figure, since Android limits how often a notification can change. */
export function getRideNotification(state: RideState): RideNotification {
  return { title: getRideTitle(state), text: getNotificationText(state) };
}
