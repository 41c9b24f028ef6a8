import type { RememberedDevice } from '@/src/domain/device';
import { formatDay } from '@/src/utils/formatDate';

/** `Used today` or `Used Fri 8 Jan`. */
export function describeLastUse({ lastConnectedAt }: RememberedDevice, nowMs: number): string {
  const day = formatDay(lastConnectedAt, nowMs);
  const isDate = /\d/.test(day);
  return `Used ${isDate ? day : day.toLowerCase()}`;
}
