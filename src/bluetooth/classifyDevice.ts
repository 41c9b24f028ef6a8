import { ECHO_BIKE_NAME_PREFIX, type DeviceKind } from '@/src/domain/device';

import type { Advertisement } from './bleTransport';
import { FITNESS_MACHINE_SERVICE, HEART_RATE_SERVICE } from './gatt';

/** Only the icon and the label depend on this guess. */
const WATCH_NAME_PATTERN =
  /watch|forerunner|f[eē]nix|epix|enduro|venu|v[ií]voactive|instinct|vantage|grit|ignite|pacer|whoop|amazfit|fitbit|charge|coros pace|apex|suunto (race|run|vertical)/i;

/** Returns null when a later advertisement has to decide: a fitness machine is recognized by its name. */
export function classifyDevice({
  name,
  serviceUuids,
}: Pick<Advertisement, 'name' | 'serviceUuids'>): DeviceKind | 'unsupported' | null {
  if (serviceUuids.includes(FITNESS_MACHINE_SERVICE)) {
    if (!name) return null;
    return ECHO_BIKE_NAME_PREFIX.test(name) ? 'bike' : 'unsupported';
  }
  if (serviceUuids.includes(HEART_RATE_SERVICE))
    return name && WATCH_NAME_PATTERN.test(name) ? 'watch' : 'hrStrap';
  return null;
}
