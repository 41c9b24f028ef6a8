import type { Units } from '@/src/domain/settings';

export const MISSING_VALUE = '--';

const METERS_PER_UNIT = { metric: 1000, imperial: 1609.344 };
export const DISTANCE_UNIT_LABELS = { metric: 'km', imperial: 'mi' };

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `1,888`, or `6.52` with two `fractionDigits`. */
export function formatNumber(value: number | null, fractionDigits = 0): string {
  if (value === null) return MISSING_VALUE;
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(magnitude) !== 0 ? '−' : '';
  return sign + magnitude.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `+29` or `−2`. A difference that rounds to zero has no sign. */
export function formatDifference(difference: number, fractionDigits = 0): string {
  const isPositive = Number(difference.toFixed(fractionDigits)) > 0;
  return (isPositive ? '+' : '') + formatNumber(difference, fractionDigits);
}

/** `1 ride` or `3 rides`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** `7:42` or `1:07:42`. */
export function formatDuration(durationSec: number | null): string {
  if (durationSec === null) return MISSING_VALUE;
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `45 s`, `12 min` or `2 h 31 min`. */
export function formatRoundedDuration(durationSec: number): string {
  if (durationSec < 60) return `${Math.round(durationSec)} s`;
  const minutes = Math.round(durationSec / 60);
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${padToTwoDigits(minutes % 60)} min`;
}

/** `7 minutes 42 seconds`, for screen readers. */
export function formatSpokenDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const counts = {
    hour: Math.floor(totalSeconds / 3600),
    minute: Math.floor(totalSeconds / 60) % 60,
    second: totalSeconds % 60,
  };
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit));
  return parts.length > 0 ? parts.join(' ') : '0 seconds';
}

/** Converts metres to kilometres or miles. */
export function convertDistance(distanceM: number, units: Units): number {
  return distanceM / METERS_PER_UNIT[units];
}

/** `6.52`, without its unit. */
export function formatDistance(distanceM: number | null, units: Units): string {
  return distanceM === null ? MISSING_VALUE : formatNumber(convertDistance(distanceM, units), 2);
}

/** Converts seconds per kilometre to seconds per kilometre or mile. */
export function convertPace(paceSecPerKm: number, units: Units): number {
  return (paceSecPerKm * METERS_PER_UNIT[units]) / 1000;
}

/** `1:28`, without its unit. */
export function formatPace(paceSecPerKm: number | null, units: Units): string {
  return paceSecPerKm === null ? MISSING_VALUE : formatDuration(convertPace(paceSecPerKm, units));
}
